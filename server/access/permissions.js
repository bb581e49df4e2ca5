import { LOWEST_ROLE_FOR } from '../../domain/roles.js';

export const PUBLIC = 'public';
const SIGNED_IN = 'signedIn';

// Every route's `config` is one of the three below.

export const anyone = { permission: PUBLIC };

/** For routes about the caller's own things, which they must pick out by `request.userId`. */
export const signedIn = { permission: SIGNED_IN };

/** The caller's role must allow the action in each of the scopes that the request names. */
export const needs = (action, ...scopes) => {
  if (!Object.hasOwn(LOWEST_ROLE_FOR, action)) throw new Error(`Unknown action "${action}"`);
  if (scopes.length === 0) throw new Error(`"${action}" needs a scope`);
  return { permission: action, scopes };
};
