/**
 * A recount is a run of ordinary, short writes. Each counts the next few records and moves the
 * cursor, so it cannot cross with a review, any process can take the next step, and a restart
 * loses nothing. Reviews of records behind the cursor reach it through `followRecords`.
 */
import { cursorAt, sortedAfter } from '../db/paging.js';
import { followClosing } from './closings.js';
import { cursorOf, discardCounts, findCounts, placeAt } from './counts.js';
import { logRecountedValues } from './history.js';
import { OLDEST_FIRST, readEntries, recordsOf } from './records.js';
import { readTotals } from './results.js';
import { findIndicators, idsOf, stampFigures } from './stored.js';
import { moveEntries } from './tallies.js';

// A step ends at whichever of these comes first, since every other write waits for it.
const STEP = { records: 100, ms: 3, identities: 100 };
const ROWS_CLEARED_PER_STEP = 500;

const updateCounts = (trx, counts, changes) =>
  trx.updateTable('indicatorCounts').set(changes).where('id', 'in', idsOf(counts)).execute();

/** A value that had an id of its own keeps it. */
const carryIds = (trx, from, to) =>
  trx
    .updateTable('indicatorTallies')
    .from('indicatorTallies as earlier')
    .set((eb) => ({ id: eb.ref('earlier.id') }))
    .where((eb) => eb.and({ 'earlier.countId': from.id, 'indicatorTallies.countId': to.id }))
    .whereRef('earlier.periodStart', '=', 'indicatorTallies.periodStart')
    .where('earlier.id', 'is not', null)
    .execute();

const finish = async (trx, indicators, counts) => {
  const before = await readTotals(trx, indicators);
  const countsOf = await findCounts(trx, indicators);
  const replacing = indicators.map(countsOf).filter(({ finished }) => finished);
  for (const { finished, recount } of replacing) await carryIds(trx, finished, recount);
  await discardCounts(
    trx,
    replacing.map(({ finished }) => finished),
  );
  await updateCounts(trx, counts, { cursor: null, before: null });
  await followClosing(trx, indicators);
  await logRecountedValues(trx, before, await readTotals(trx, indicators));
};

/** Counts the next records for all the recounts of a form that stand at this cursor. */
const countNext = async (trx, { formId, cursor }) => {
  const counts = await trx
    .selectFrom('indicatorCounts')
    .select(['id', 'indicatorId', 'done', 'total'])
    .where((eb) => eb.and({ formId, cursor }))
    .where('indicatorId', 'is not', null)
    .execute();
  if (counts.length === 0) return;
  const countIds = new Map(counts.map(({ id, indicatorId }) => [indicatorId, id]));
  const indicators = await findIndicators(trx, 'id', [...countIds.keys()]);
  const [{ project, projectId }] = indicators;
  const approved = recordsOf(trx, formId, 'approved').selectAll();
  const limit = Math.ceil(STEP.records / Math.sqrt(counts.length));
  const after = cursor && cursorAt(placeAt(cursor), OLDEST_FIRST);
  const rows = await sortedAfter(approved, after, OLDEST_FIRST).limit(limit).execute();

  const moves = indicators.map((indicator) => ({
    indicator,
    countId: countIds.get(indicator.id),
    removed: [],
    added: [],
  }));
  const deadline = performance.now() + STEP.ms;
  let [counted, identities] = [0, 0];
  for (const row of rows) {
    const entriesFor = await readEntries(trx, row, project);
    for (const { indicator, added } of moves) {
      const entries = entriesFor(indicator);
      for (const entry of entries) added.push(entry);
      if (indicator.oncePer) identities += entries.length;
    }
    counted += 1;
    if (identities >= STEP.identities || performance.now() > deadline) break;
  }
  await moveEntries(trx, moves);

  const [{ done, total }] = counts;
  const isThrough = counted === rows.length && rows.length < limit;
  if (isThrough) await finish(trx, indicators, counts);
  else
    await updateCounts(trx, counts, { cursor: cursorOf(rows[counted - 1]), done: done + counted });
  const tenthAt = (records) => Math.floor((records * 10) / total);
  if (isThrough || tenthAt(done) < tenthAt(done + counted)) await stampFigures(trx, projectId);
};

/** Deletes some rows of a count that nothing uses, and the count itself with the last of them. */
const clearNext = async (trx, countId) => {
  for (const [table, key] of [
    ['earlierEntries', ['countId', 'identity', 'position']],
    ['latestEntries', ['identity', 'countId']],
  ]) {
    const some = trx.selectFrom(table).select(key).where('countId', '=', countId);
    const { numDeletedRows } = await trx
      .deleteFrom(table)
      .where((eb) => eb(eb.refTuple(...key), 'in', some.limit(ROWS_CLEARED_PER_STEP)))
      .executeTakeFirst();
    if (numDeletedRows > 0) return;
  }
  await trx.deleteFrom('indicatorCounts').where('id', '=', countId).execute();
};

/** The next step of each recount, and one of clearing. Taking turns, a small one never waits long. */
export const findSteps = async (db) => {
  const counts = db.selectFrom('indicatorCounts');
  const places = await counts
    .select(['formId', 'cursor'])
    .distinct()
    .where('cursor', '>=', '')
    .where('indicatorId', 'is not', null)
    .execute();
  const findUnused = (from) =>
    from
      .selectFrom('indicatorCounts')
      .select('id')
      .where('indicatorId', 'is', null)
      .limit(1)
      .executeTakeFirst();
  const clear = async (trx) => {
    const unused = await findUnused(trx);
    if (unused) await clearNext(trx, unused.id);
  };
  const counting = places.map((place) => (trx) => countNext(trx, place));
  return (await findUnused(db)) ? [...counting, clear] : counting;
};
