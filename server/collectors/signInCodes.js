import {
  formatSignInCode,
  readCode,
  SIGN_IN_CODE_LENGTH,
  withCheckCharacter,
} from '../../domain/codes.js';
import { randomCode } from '../accounts/codes.js';
import { digestOf, inSeconds } from '../accounts/sessions.js';
import { now, updateRow, upsertRows } from '../db/rows.js';
import { ApiError } from '../errors.js';

const VALID_SECONDS = 14 * 86_400;
const RETRY_SECONDS = 3600;

const REFUSALS = {
  unknown: ['wrong_code', 'This code is not known. Check it, or ask your manager for a new one.'],
  used: ['code_used', 'This code has already been used. Ask your manager for a new one.'],
  expired: ['code_expired', 'This code has expired. Ask your manager for a new one.'],
};

export const refuseCode = (state) => new ApiError(401, ...REFUSALS[state]);

/** 'ready', 'used' or 'expired'. */
export const stateOfCode = ({ usedAt, expiresAt }) => {
  if (usedAt) return 'used';
  return expiresAt > now() ? 'ready' : 'expired';
};

/** What a card shows of a stored code. */
export const describeCode = ({ code, expiresAt }, origin) => ({
  code: formatSignInCode(code),
  link: `${origin}/app/code/${formatSignInCode(code)}`,
  expiresAt,
});

/**
 * Gives each collector a new code in place of their last. Like an invitation's, it is stored as it
 * is, so that a card can be printed again until it is used.
 */
export const issueCodes = async (trx, userIds) => {
  const rows = userIds.map((id) => ({
    id,
    code: withCheckCharacter(randomCode(SIGN_IN_CODE_LENGTH - 1)),
    expiresAt: inSeconds(VALID_SECONDS),
    usedAt: null,
    retryKey: null,
  }));
  await upsertRows(trx, 'signInCodes', ['id'], rows);
  return rows;
};

/** A typed code's row, with its holder's `name` and `orgName`. A removed member has none. */
export const findCode = (db, typed) =>
  db
    .selectFrom('signInCodes')
    .innerJoin('users', 'users.id', 'signInCodes.id')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .innerJoin('orgs', 'orgs.id', 'memberships.orgId')
    .selectAll('signInCodes')
    .select(['users.name', 'orgs.name as orgName'])
    .where('signInCodes.code', '=', readCode(typed))
    .where('memberships.status', '=', 'active')
    .executeTakeFirst();

/**
 * Uses up a code, and gives its holder's id. The reply can be lost on a weak signal, so the device
 * that used the code may repeat the request for a while, known by the `retryKey` that it chose.
 */
export const spendCode = async (trx, { code, retryKey }) => {
  const stored = await findCode(trx, code);
  if (!stored) throw refuseCode('unknown');
  const key = retryKey ? digestOf(retryKey) : null;
  if (key && stored.retryKey === key && stored.usedAt > inSeconds(-RETRY_SECONDS)) return stored.id;
  if (stateOfCode(stored) !== 'ready') throw refuseCode(stateOfCode(stored));
  await updateRow(trx, 'signInCodes', stored.id, { usedAt: now(), retryKey: key });
  return stored.id;
};
