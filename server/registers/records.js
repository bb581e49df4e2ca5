import { entryOf } from '../../domain/memoize.js';
import { effectsOf, usesOf } from '../../domain/registers/effects.js';
import { distinct, inChunks, insertRows, updateRow } from '../db/rows.js';
import { findPublishedVersion } from '../forms/versions.js';
import { recordFactsOf } from '../submissions/answers.js';
import { listsChosenIn } from './namedEntries.js';
import { addChanges, settleEntries } from './settling.js';
import { changeRow, findPresentEntries, findRegistersOf, selectAmong } from './stored.js';

// What records do to registers. These run in the write that stores, reviews, edits or deletes them.

const countsOf = (row) => Boolean(row) && row.status !== 'rejected';

const instantOf = (row) => (row.clockFlagged ? Date.parse(row.syncedAt) : row.capturedMs);

const looksUpItsEntry = ({ entry }) => /instance|pulldata/.test(JSON.stringify(entry ?? {}));

/** The effects of `{ row, seen }` records, in order, by the id of their register. */
const findEffects = async (trx, records) => {
  const [byProject, byRegister] = [new Map(), new Map()];
  for (const { row, seen } of records) {
    const version = await findPublishedVersion(trx, row.formId, row.formVersion);
    const { projectId } = version;
    const registers = await entryOf(byProject, projectId, () => findRegistersOf(trx, projectId));
    const answers = JSON.parse(row.answers);
    const facts = await recordFactsOf(trx, version, row);
    if (looksUpItsEntry(version)) facts.registers = await listsChosenIn(trx, version, answers);
    for (const effect of effectsOf(version, answers, facts)) {
      const register = registers.find(({ key }) => key === effect.register);
      if (register) entryOf(byRegister, register.id, () => []).push({ ...effect, row, seen });
    }
  }
  return byRegister;
};

/** Leads effects on a merged entry to the one that took its place, and drops those on erased ones. */
const redirected = async (trx, registerId, effects) => {
  const present = await findPresentEntries(trx, registerId, distinct(effects, 'entryId'));
  return effects.flatMap((effect) => {
    const { id = effect.entryId, state } = present.get(effect.entryId) ?? {};
    return state === 'erased' ? [] : { ...effect, entryId: id };
  });
};

const changeOf = ({ row, entryId, values, creates = false, seen }) => ({
  ...{ id: row.id, kind: 'record', userId: row.submittedBy, atMs: instantOf(row) },
  ...{ entryId, values, creates, seen, counts: countsOf(row) },
});

/**
 * Stores the records' visits and changes, and gives the visits. A change that is among the
 * `earlier` ones keeps its place in its entry's order, and the other earlier ones go.
 */
const storeEffects = async (trx, records, earlier = []) => {
  const effectsIn = new Map();
  for (const [registerId, effects] of await findEffects(trx, records)) {
    effectsIn.set(registerId, await redirected(trx, registerId, effects));
  }
  const kept = new Set();
  for (const { id, registerId, entryId } of earlier) {
    const isSame = (one) => one.values && one.row.id === id && one.entryId === entryId;
    const effect = effectsIn.get(registerId)?.find(isSame);
    kept.add(effect);
    if (effect) await updateRow(trx, 'entryChanges', id, changeRow(changeOf(effect)));
    else await trx.deleteFrom('entryChanges').where('id', '=', id).execute();
  }
  for (const [registerId, effects] of effectsIn) {
    const added = effects.filter((effect) => effect.values && !kept.has(effect));
    await addChanges(trx, registerId, added.map(changeOf));
  }
  const visits = [...effectsIn].flatMap(([registerId, effects]) =>
    effects.map(({ row, entryId }) => ({
      ...{ submissionId: row.id, registerId, entryId, formId: row.formId },
      ...{ atMs: instantOf(row), counts: countsOf(row) },
    })),
  );
  await insertRows(trx, 'entryVisits', visits);
  return visits;
};

/** Settles the entries that these rows of `entryVisits` name. */
export const settleVisited = async (trx, visits) => {
  for (const registerId of distinct(visits, 'registerId')) {
    const own = visits.filter((visit) => visit.registerId === registerId);
    await settleEntries(trx, registerId, distinct(own, 'entryId'));
  }
};

export const findVisits = (db, submissionIds) =>
  selectAmong(db.selectFrom('entryVisits').selectAll(), 'submissionId', submissionIds);

/** Applies new records, in order. Each is a `CheckedRecord`. */
export const applyNewRecords = async (trx, records) => {
  const using = records.filter(({ version }) => usesOf(version).length > 0);
  await settleVisited(trx, await storeEffects(trx, using));
};

/** An edit that no longer makes its entry leaves that as a rejection would. */
const reviseEffects = async (trx, row) => {
  const changes = trx.selectFrom('entryChanges').selectAll().where('id', '=', row.id);
  const earlier = await changes.execute();
  await trx.deleteFrom('entryVisits').where('submissionId', '=', row.id).execute();
  const visits = await storeEffects(trx, [{ row }], earlier);
  const isGone = ({ entryId }) => !visits.some((visit) => visit.entryId === entryId);
  const unmade = earlier.filter((change) => change.creates && isGone(change));
  for (const { registerId, entryId, kind, userId, atMs } of unmade) {
    await addChanges(trx, registerId, [
      { entryId, kind, userId, atMs, creates: true, counts: false },
    ]);
  }
  return visits;
};

const setCounts = async (trx, ids, counts) => {
  for (const chunk of inChunks(ids)) {
    await trx
      .updateTable('entryVisits')
      .set({ counts })
      .where('submissionId', 'in', chunk)
      .execute();
    await trx.updateTable('entryChanges').set({ counts }).where('id', 'in', chunk).execute();
  }
};

/** Revises the effects of records that were reviewed, corrected, edited, deleted or restored. */
export const reviseEntries = async (trx, userId, changes) => {
  const [edited, counted, uncounted] = [[], [], []];
  for (const { before, after } of changes) {
    const { id, formId, formVersion } = after ?? before;
    if (usesOf(await findPublishedVersion(trx, formId, formVersion)).length > 0) {
      if (before && after && before.answers !== after.answers) edited.push(after);
      else if (countsOf(before) !== countsOf(after))
        (countsOf(after) ? counted : uncounted).push(id);
    }
  }
  const visits = await findVisits(trx, [...distinct(edited, 'id'), ...counted, ...uncounted]);
  await setCounts(trx, counted, true);
  await setCounts(trx, uncounted, false);
  for (const row of edited) visits.push(...(await reviseEffects(trx, row)));
  await settleVisited(trx, visits);
};
