import { distinct, inChunks } from '../db/rows.js';
import { recountAfter } from './indicators.js';
import { findVisits, settleVisited } from './records.js';
import { saveEntries } from './settling.js';
import { entriesIn, entryFrom, findEntries, selectAmong } from './stored.js';

const ERASED = { state: 'erased', label: '', properties: {}, visits: {}, flags: [] };

/** Has devices rewrite their copy of a register, so that no earlier value stays in their storage. */
const noteErasure = (trx, registerId) =>
  trx
    .updateTable('registers')
    .set((eb) => ({ erasures: eb('erasures', '+', 1) }))
    .where('id', '=', registerId)
    .execute();

/** Erases entries, with their history and the duplicates merged into them. Only the ids remain. */
export const eraseEntries = async (trx, registerId, ids) => {
  const all = entriesIn(trx, registerId).selectAll();
  const merged = await selectAmong(all.where('state', '=', 'merged'), 'mergedInto', ids);
  const rows = [...(await selectAmong(all, 'id', ids)), ...merged];
  for (const table of ['entryChanges', 'entryVisits']) {
    const inRegister = trx.deleteFrom(table).where('registerId', '=', registerId);
    for (const chunk of inChunks(ids)) await inRegister.where('entryId', 'in', chunk).execute();
  }
  const moves = rows.map(entryFrom).map((before) => ({ before, after: { ...before, ...ERASED } }));
  await recountAfter(trx, moves);
  await saveEntries(
    trx,
    registerId,
    moves.map(({ after }) => after),
  );
  await noteErasure(trx, registerId);
};

/**
 * Erases what these erased records saved in registers. An entry that one of them made goes too,
 * unless other records name it: then it stays, flagged, with only what those saved.
 */
export const eraseSavedValues = async (trx, rows) => {
  const ids = distinct(rows, 'id');
  const visits = await findVisits(trx, ids);
  if (visits.length === 0) return;
  const changes = await selectAmong(trx.selectFrom('entryChanges').selectAll(), 'id', ids);
  for (const chunk of inChunks(ids)) {
    await trx.deleteFrom('entryVisits').where('submissionId', 'in', chunk).execute();
    const emptied = { values: '{}', counts: false };
    await trx.updateTable('entryChanges').set(emptied).where('id', 'in', chunk).execute();
  }
  await settleVisited(trx, visits);
  for (const registerId of distinct(changes, 'registerId')) {
    const made = changes.filter((change) => change.creates && change.registerId === registerId);
    const entries = await findEntries(trx, registerId, distinct(made, 'entryId'));
    const unnamed = [...entries.values()].filter(({ state }) => state === 'withdrawn');
    await eraseEntries(trx, registerId, distinct(unnamed, 'id'));
  }
};
