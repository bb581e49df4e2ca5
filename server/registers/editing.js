import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inEnglish } from '../../domain/problems.js';
import messages from '../../domain/registers/messages.js';
import { LABEL, MAX_ENTRIES } from '../../domain/registers/register.js';
import { planSheet } from '../../domain/registers/sheets.js';
import { distinct, inChunks } from '../db/rows.js';
import { ApiError, breaksRule, notFound } from '../errors.js';
import { recountAfter } from './indicators.js';
import { refuse, requireProperties } from './registers.js';
import { addChanges, saveEntries, settleEntries } from './settling.js';
import {
  countEntries,
  entriesIn,
  entryFrom,
  findEntries,
  findPresentEntries,
  findRegister,
  HELD,
  updateRegister,
} from './stored.js';

// What the office does to entries.

const MAX_PROBLEMS_TOLD = 1000;

const makeChanges = async (trx, userId, registerId, given, options) => {
  const atMs = Date.now();
  for (const chunk of inChunks(given)) {
    await addChanges(
      trx,
      registerId,
      chunk.map((change) => ({ ...change, userId, atMs })),
    );
    await settleEntries(trx, registerId, distinct(chunk, 'entryId'), options);
    // SQLite's driver never yields by itself, and reads must go on during a long sheet.
    await letOthersRun();
  }
};

/** An active or archived entry. A merged one's id gives the entry that took its place. */
export const requireEntry = async (db, registerId, id) => {
  const entry = (await findPresentEntries(db, registerId, [id])).get(id);
  if (!HELD.includes(entry?.state)) throw notFound('entry');
  return entry;
};

const valuesIn = async (trx, registerId, { label, properties = {} }) => {
  requireProperties(await findRegister(trx, registerId), Object.keys(properties));
  const given = Object.entries({ ...properties, [LABEL]: label });
  return Object.fromEntries(
    given.filter(([, value]) => value !== undefined).map(([name, value]) => [name, value.trim()]),
  );
};

/** Adds an entry by hand, and gives `{ id, created }`. */
export const addEntry = async (trx, userId, registerId, { id = randomUUID(), ...given }) => {
  if ((await findEntries(trx, registerId, [id])).size > 0) return { id, created: false };
  if ((await countEntries(trx, registerId, HELD)) >= MAX_ENTRIES) {
    refuse('label', 'tooManyEntries', { limit: MAX_ENTRIES });
  }
  const values = await valuesIn(trx, registerId, given);
  await makeChanges(trx, userId, registerId, [
    { entryId: id, kind: 'edit', creates: true, values },
  ]);
  return { id, created: true };
};

/** Sets values, which also settles their conflicts; archives or restores; or `keep`s an orphan. */
export const editEntry = async (
  trx,
  userId,
  registerId,
  id,
  { seen, archived, keep, ...given },
) => {
  const entry = await requireEntry(trx, registerId, id);
  const values = await valuesIn(trx, registerId, given);
  const changes = [
    Object.keys(values).length > 0 && { kind: 'edit', values, seen },
    keep && entry.flags.some(({ code }) => code === 'orphan') && { kind: 'keep', creates: true },
    archived === (entry.state === 'active') && { kind: archived ? 'archive' : 'restore' },
  ];
  const made = changes.filter(Boolean).map((change) => ({ ...change, entryId: entry.id }));
  await makeChanges(trx, userId, registerId, made);
};

/** Gives a duplicate's records and history to the entry that stays. Its values fill only blanks. */
export const mergeEntry = async (trx, userId, registerId, id, { into }) => {
  const duplicate = await requireEntry(trx, registerId, id);
  const kept = await requireEntry(trx, registerId, into);
  if (id === into) throw breaksRule('same_entry', 'An entry cannot be merged into itself', 'into');
  if (duplicate.id === kept.id) return;

  const isOfDuplicate = (eb) => eb.and({ registerId, entryId: duplicate.id });
  const moved = { entryId: kept.id };
  await trx.updateTable('entryVisits').set(moved).where(isOfDuplicate).execute();
  await trx
    .updateTable('entryChanges')
    .set({ ...moved, isMerged: true })
    .where(isOfDuplicate)
    .execute();
  const earlier = await entriesIn(trx, registerId)
    .selectAll()
    .where((eb) => eb.and({ state: 'merged', mergedInto: duplicate.id }))
    .execute();
  // Its values now live in the other's changes, where an erasure can find them.
  const emptied = { label: '', properties: {}, visits: {}, flags: [] };
  const asMerged = (entry) => ({ ...entry, ...emptied, state: 'merged', mergedInto: kept.id });
  await saveEntries(trx, registerId, [
    ...[duplicate, ...earlier.map(entryFrom)].map(asMerged),
    { ...kept, sinceMs: Math.min(kept.sinceMs, duplicate.sinceMs) },
  ]);
  await recountAfter(trx, [{ before: duplicate, after: asMerged(duplicate) }]);
  await makeChanges(trx, userId, registerId, [{ entryId: kept.id, kind: 'merge' }]);
};

const sheetRefusal = (problems) => {
  const told = problems
    .slice(0, MAX_PROBLEMS_TOLD)
    .map((problem) => ({ ...problem, message: inEnglish(messages, problem) }));
  const [{ row, message }] = told;
  const first = row ? `Row ${row}: ${message}` : message;
  return new ApiError(422, 'invalid_sheet', `${first} Nothing was imported.`, { problems: told });
};

/** Imports all of a sheet or none of it, and gives `{ added, updated, unchanged }`. */
export const importSheet = async (trx, userId, registerId, sheet) => {
  const register = await findRegister(trx, registerId);
  const held = entriesIn(trx, registerId).where('state', 'in', HELD);
  const entries = (await held.select(['id', 'label', 'properties']).execute()).map(entryFrom);
  const { properties, added, updated, unchanged, problems } = planSheet(sheet, register, entries);
  if (problems.length > 0) throw sheetRefusal(problems);

  await updateRegister(trx, registerId, { properties });
  const changes = [
    ...added.map((values) => ({ entryId: randomUUID(), creates: true, values })),
    ...updated,
  ].map((change) => ({ ...change, kind: 'sheet' }));
  // The first sheet lists what was there all along, so rounds entered later can have missed it.
  const sinceMs = entries.length === 0 ? 0 : undefined;
  await makeChanges(trx, userId, registerId, changes, { sinceMs });
  return { added: added.length, updated: updated.length, unchanged };
};
