import { randomUUID } from 'node:crypto';
import { readCode } from '../../domain/codes.js';
import { normalEmail } from '../../domain/emails.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { acceptInvitation, findOpenInvitation } from '../orgs/invitations.js';
import { isLoopback } from '../settings.js';
import { randomCode } from './codes.js';
import { endSessionsOf } from './sessions.js';
import { findPasswordAccount, isCollector } from './users.js';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

const REFUSALS = {
  setup: ['setup_needed', 'The first account needs the set-up link that the server printed'],
  invitation: ['invitation_needed', 'You need an invitation to join this server'],
};

const namesThisMachine = (url) => URL.canParse(url) && isLoopback(new URL(url).hostname);

/**
 * A proxy connects from this machine, but its callers are anywhere. Most proxies add a header. A
 * bare nginx adds none, and shows by its HTTP/1.0 or by the origin of the caller's page.
 */
const cameThroughProxy = ({ headers, raw }) =>
  Object.keys(headers).some((name) => PROXY_HEADER.test(name)) ||
  raw.httpVersion === '1.0' ||
  !namesThisMachine(`http://${headers.host}`) ||
  Boolean(headers.origin && !namesThisMachine(headers.origin));

const hasAccounts = async (db) =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** What this caller needs to make an account: nothing ('open'), the 'setup' link or an 'invitation'. */
export const signupMode = async (db, request) => {
  const { openSignup, isLocalOnly } = request.server.settings;
  if (openSignup || (isLocalOnly && !cameThroughProxy(request))) return 'open';
  return (await hasAccounts(db)) ? 'invitation' : 'setup';
};

/** The code that makes the first account, while there is none. Every process gives the same. */
export const prepareSetupCode = async (store) => {
  if (await hasAccounts(store.db)) return undefined;
  return store.write(async (trx) => {
    const stored = await trx.selectFrom('setupCodes').select('id').executeTakeFirst();
    const id = stored?.id ?? randomCode();
    if (!stored) await insertRows(trx, 'setupCodes', [{ id }]);
    return id;
  });
};

export const isSetupCode = async (db, typed) =>
  Boolean(await findRow(db, 'setupCodes', readCode(typed))) && !(await hasAccounts(db));

/** The invitation that lets a new person in, or nothing if they need none. Otherwise it refuses. */
const admit = async (trx, request, code) => {
  if (code) return (await isSetupCode(trx, code)) ? undefined : findOpenInvitation(trx, code);
  const mode = await signupMode(trx, request);
  if (mode !== 'open') throw new ApiError(403, ...REFUSALS[mode]);
  return undefined;
};

/**
 * Gives a collector's account its own way in, keeping its records and projects. Managers could
 * sign in as that collector, so its code and its sessions end.
 */
const upgradeCollector = async (trx, id, person) => {
  await updateRow(trx, 'users', id, person);
  await trx.deleteFrom('signInCodes').where('id', '=', id).execute();
  await trx.deleteFrom('memberships').where('userId', '=', id).execute();
  await endSessionsOf(trx, id);
};

/** Makes an account if the sign-up rules allow it, accepts its invitation, and gives its id. */
export const createAccount = async (trx, request, { inviteCode, name, email, passwordHash }) => {
  const invitation = await admit(trx, request, inviteCode);
  if (passwordHash && (await findPasswordAccount(trx, email))) {
    const message = 'An account with this email address already exists';
    throw new ApiError(409, 'email_taken', message, { fields: { email: message } });
  }
  const person = { name: name.trim(), email: normalEmail(email), passwordHash };
  const earlier = invitation?.collectorId && (await findRow(trx, 'users', invitation.collectorId));
  const isUpgrade = Boolean(earlier) && isCollector(earlier);
  const id = isUpgrade ? earlier.id : randomUUID();
  if (isUpgrade) await upgradeCollector(trx, id, person);
  else await insertRows(trx, 'users', [{ id, ...person, createdAt: now() }]);
  if (invitation) await acceptInvitation(trx, id, inviteCode);
  return id;
};
