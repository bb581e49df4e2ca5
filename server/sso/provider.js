import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as openid from 'openid-client';
import { ApiError } from '../errors.js';

const TIMEOUT_SECONDS = 10;
const CLOCK_TOLERANCE_SECONDS = 30;

// The provider could not be asked, which is no fault of the token or the code.
const OUTAGE_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
  'OAUTH_TIMEOUT',
  'OAUTH_RESPONSE_IS_NOT_CONFORM',
];
const isOutage = (error) => error.message === 'fetch failed' || OUTAGE_CODES.includes(error.code);

const unavailable = () =>
  new ApiError(503, 'sso_unavailable', 'The sign-in provider is not answering. Try again later.');

const refused = () =>
  new ApiError(401, 'sso_refused', 'Single sign-on was cancelled or could not be verified');

/** The operator's OpenID Connect provider. `redirectUri()` is where it sends people back to. */
export const connectProvider = ({ issuer, clientId, clientSecret }, redirectUri, log) => {
  const fail = (error, refusal) => {
    log.warn({ code: error.code, reason: error.error ?? error.message }, 'single sign-on failed');
    throw refusal;
  };
  const explain = (error) => fail(error, isOutage(error) ? unavailable() : refused());

  const discover = async () => {
    const config = await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      // The settings allow plain HTTP only for a provider on this machine.
      execute: issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [],
    });
    return { config, keys: createRemoteJWKSet(new URL(config.serverMetadata().jwks_uri)) };
  };

  // Found on first use, so that a provider's outage never stops the server from starting.
  let discovery;
  const discovered = () => {
    discovery ??= discover().catch((error) => {
      discovery = undefined;
      fail(error, unavailable());
    });
    return discovery;
  };

  return {
    /**
     * The provider's sign-in address, and the secrets that the app keeps until it returns. They are
     * made here because the phone's JavaScript engine has no secure random source. With `askAgain`,
     * the provider asks who is there even if the browser still has a session with it.
     */
    start: async (statePrefix, { askAgain }) => {
      const { config } = await discovered();
      const state = `${statePrefix}${openid.randomState()}`;
      const nonce = openid.randomNonce();
      const verifier = openid.randomPKCECodeVerifier();
      const { href } = openid.buildAuthorizationUrl(config, {
        redirect_uri: redirectUri(),
        scope: 'openid email profile',
        code_challenge: await openid.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        state,
        nonce,
        ...(askAgain && { prompt: 'login' }),
      });
      return { url: href, state, nonce, verifier };
    },

    /** Trades the query that the provider sent back for an identity token. */
    finish: async (query, { state, nonce, verifier }) => {
      const { config } = await discovered();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier };
      const returnedTo = Object.assign(new URL(redirectUri()), { search: query });
      const tokens = await openid.authorizationCodeGrant(config, returnedTo, checks).catch(explain);
      return tokens.id_token;
    },

    /** The claims of an identity token that the provider signed for us, and that is still valid. */
    verify: async (idToken) => {
      const { config, keys } = await discovered();
      const { payload } = await jwtVerify(idToken, keys, {
        issuer: config.serverMetadata().issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch(explain);
      // A token may list us among its audiences and yet belong to another client.
      if ((payload.azp ?? clientId) !== clientId) throw refused();
      return payload;
    },
  };
};
