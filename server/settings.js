import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
// These sign each tenant's tokens under that tenant's own issuer, so no token would ever match.
const SHARED_ENTRA_ISSUER = /^https:\/\/login\.microsoftonline\.\w+\/(common|organizations)\b/i;

/** Whether a host's name or address means this machine. */
export const isLoopback = (host) => /^(localhost|::1|\[::1\]|127(\.\d+){3})$/i.test(host);

const userDataFolder = (env) => {
  if (process.platform === 'win32') return env.LOCALAPPDATA ?? join(homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return env.XDG_DATA_HOME || join(homedir(), '.local', 'share');
};

/** Readers for one environment. A blank value counts as unset; a bad one throws, naming it. */
const readersOf = (env) => {
  const text = (name) => env[name]?.trim() || undefined;
  const checked = (name, expected, isValid) => {
    const value = text(name);
    if (value !== undefined && !isValid(value)) throw new Error(`${name} must be ${expected}`);
    return value;
  };
  const oneOf = (name, choices) =>
    checked(name, `one of ${choices.join(', ')}`, (value) =>
      choices.includes(value.toLowerCase()),
    )?.toLowerCase();
  return {
    text,
    oneOf,
    flag: (name) => ['true', '1'].includes(oneOf(name, ['true', 'false', '1', '0'])),
    whole: (name, min, max, fallback) =>
      Number(
        checked(
          name,
          `a whole number from ${min} to ${max}`,
          (value) => /^\d+$/.test(value) && value >= min && value <= max,
        ) ?? fallback,
      ),
    url: (name, schemes) =>
      checked(name, `an address that starts with ${schemes.join(':// or ')}://`, (value) =>
        schemes.some((scheme) => value.startsWith(`${scheme}://`)),
      ),
  };
};

const readMail = ({ text, url }) => {
  const smtpUrl = url('SMTP_URL', ['smtp', 'smtps']);
  if (!smtpUrl) return undefined;
  if (!URL.canParse(smtpUrl)) {
    throw new Error(
      'SMTP_URL must be an address. Percent-encode special characters in its password',
    );
  }
  const address = new URL(smtpUrl);
  // Mail carries links that open accounts, so it leaves this machine only under TLS.
  if (!isLoopback(address.hostname) && !address.searchParams.has('requireTLS')) {
    address.searchParams.set('requireTLS', 'true');
  }
  return { smtpUrl: address.href, from: text('MAIL_FROM') };
};

const readOidc = ({ text, url }) => {
  const issuer = url('OIDC_ISSUER', ['https', 'http']);
  const clientId = text('OIDC_CLIENT_ID');
  if (!issuer && !clientId) return undefined;
  if (!issuer || !clientId) throw new Error('Set both OIDC_ISSUER and OIDC_CLIENT_ID, or neither');
  if (issuer.startsWith('http:') && !isLoopback(new URL(issuer).hostname)) {
    throw new Error('OIDC_ISSUER must start with https:// unless it is on this machine');
  }
  if (SHARED_ENTRA_ISSUER.test(issuer)) {
    const own = 'https://login.microsoftonline.com/TENANT_ID/v2.0';
    throw new Error(`OIDC_ISSUER must be your tenant's own, such as ${own}`);
  }
  return { issuer, clientId, clientSecret: text('OIDC_CLIENT_SECRET'), name: text('OIDC_NAME') };
};

/** The server's settings, from environment variables. */
export const readSettings = (env = process.env) => {
  const { text, oneOf, flag, whole, url } = readersOf(env);
  const host = text('HOST') ?? '127.0.0.1';
  const publicUrl = url('PUBLIC_URL', ['https', 'http'])?.replace(/\/+$/, '');
  const mail = readMail({ text, url });
  const oidc = readOidc({ text, url });
  if ((mail || oidc) && !publicUrl && !isLoopback(host)) {
    throw new Error('Mail and single sign-on need PUBLIC_URL, for their links to this server');
  }
  const trustProxy = flag('TRUST_PROXY');
  const dataDir = resolve(text('DATA_DIR') ?? join(userDataFolder(env), 'fieldframe'));
  return {
    host,
    port: whole('PORT', 0, 65_535, 4000),
    publicUrl,
    trustProxy,
    dataDir,
    sqliteFile: join(dataDir, 'fieldframe.db'),
    photosDir: join(dataDir, 'photos'),
    databaseUrl: url('DATABASE_URL', ['postgres', 'postgresql']),
    openSignup: flag('OPEN_SIGNUP'),
    isLocalOnly: isLoopback(host) && !publicUrl && !trustProxy,
    tokenSeconds: whole('TOKEN_SECONDS', 1, 86_400, 900),
    scryptCost: whole('SCRYPT_COST', 8, 17, 14),
    googleMapsApiKey: text('GOOGLE_MAPS_API_KEY'),
    mail,
    oidc,
    logLevel: oneOf('LOG_LEVEL', LOG_LEVELS) ?? 'info',
  };
};
