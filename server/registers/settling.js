import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { entryOf } from '../../domain/memoize.js';
import { findUnseen, replay } from '../../domain/registers/replay.js';
import { distinct, insertRows, upsertRows } from '../db/rows.js';
import { recountAfter } from './indicators.js';
import {
  changeRow,
  entryRow,
  findChanges,
  findEntries,
  findRegister,
  selectAmong,
  updateRegister,
} from './stored.js';

// Every write to a register adds or alters changes, and then settles the entries that they are of.

/** Appends changes to their entries. One may have `seen`: what its author saw of its properties. */
export const addChanges = async (trx, registerId, given) => {
  const updates = given.filter(({ creates }) => !creates);
  const known = await findChanges(trx, registerId, distinct(updates, 'entryId'));
  const rows = given.map(({ seen, id = randomUUID(), ...rest }) => {
    const usual = { values: {}, creates: false, counts: true, isMerged: false };
    const change = { id, registerId, ...usual, ...rest };
    const earlier = entryOf(known, change.entryId, () => []);
    change.unseen = change.creates ? {} : findUnseen(earlier, change, seen);
    earlier.push(change);
    return changeRow(change);
  });
  await insertRows(trx, 'entryChanges', rows);
};

/** Stores entries, each under a new revision, which is how devices find what to download. */
export const saveEntries = async (trx, registerId, entries) => {
  if (entries.length === 0) return;
  const { revision } = await findRegister(trx, registerId);
  const rows = entries.map(({ seq, ...entry }, at) =>
    entryRow({ ...entry, registerId, revision: revision + at + 1 }),
  );
  await upsertRows(trx, 'registerEntries', ['registerId', 'id'], rows);
  await updateRegister(trx, registerId, { revision: revision + entries.length });
};

const findLastVisits = async (trx, registerId, ids) => {
  const query = trx
    .selectFrom('entryVisits')
    .select((eb) => ['entryId', 'formId', eb.fn.max('atMs').as('atMs')])
    .where((eb) => eb.and({ registerId, counts: true }))
    .groupBy(['entryId', 'formId']);
  const visits = new Map();
  for (const { entryId, formId, atMs } of await selectAmong(query, 'entryId', ids)) {
    entryOf(visits, entryId, () => ({}))[formId] = atMs;
  }
  return visits;
};

/**
 * Works these entries out again from their changes and visits, and stores those that differ. New
 * ones are expected to be visited from `sinceMs`, or else from when they were made.
 */
export const settleEntries = async (trx, registerId, ids, { sinceMs } = {}) => {
  const stored = await findEntries(trx, registerId, ids);
  const changes = await findChanges(trx, registerId, ids);
  const visits = await findLastVisits(trx, registerId, ids);
  const moves = ids.flatMap((id) => {
    const [before, outcome] = [stored.get(id), replay(changes.get(id), visits.has(id))];
    if (!outcome) return [];
    const { userId, atMs } = changes.get(id).find(({ creates }) => creates);
    const origin = { id, mergedInto: null, createdBy: userId, sinceMs: sinceMs ?? atMs };
    const after = { ...origin, ...before, ...outcome, visits: visits.get(id) ?? {} };
    return before && isDeepStrictEqual(before, after) ? [] : { before, after };
  });
  await saveEntries(
    trx,
    registerId,
    moves.map(({ after }) => after),
  );
  await recountAfter(trx, moves);
};
