/**
 * A count holds the tallies of one indicator under one definition. Reports read the indicator's
 * finished count. A recount makes a second one, whose `cursor` says how far through the form's
 * approved records it has come; once it is through, its cursor becomes null and it takes the place
 * of the first, in one write. A count that no indicator has is cleared in the background.
 */
import { COUNTING } from '../../domain/indicators/definition.js';
import { insertRows } from '../db/rows.js';
import { announce } from '../db/transactions.js';
import { countRecords, recordsOf } from './records.js';
import { idsOf, readWhereIn, rowsBy } from './stored.js';

export const COUNTS_CHANGED = 'indicatorCounts';

// Until a recount ends, the old figures are shown with all that they were judged by.
const JUDGED_BY = [
  ...COUNTING,
  ...['unit', 'baseline', 'target', 'targets', 'direction', 'cumulative', 'countsEvents'],
  'yearStartMonth',
];

/** Makes a function that gives an indicator's `finished` count and its `recount`, where it has them. */
export const findCounts = async (db, indicators) => {
  const query = db.selectFrom('indicatorCounts').selectAll();
  const countsOf = rowsBy(
    'indicatorId',
    await readWhereIn(query, 'indicatorId', idsOf(indicators)),
  );
  return ({ id }) => ({
    finished: countsOf(id).find(({ cursor }) => cursor === null),
    recount: countsOf(id).find(({ cursor }) => cursor !== null),
  });
};

/** A query on the recounts that are under way in a project. */
export const recountsIn = (db, projectId) =>
  db
    .selectFrom('indicatorCounts')
    .innerJoin('indicators', 'indicators.id', 'indicatorId')
    .select('indicatorId')
    .where('projectId', '=', projectId)
    .where('cursor', 'is not', null);

export const discardCounts = async (trx, counts) => {
  const ids = idsOf(counts.filter(Boolean));
  if (ids.length === 0) return;
  const discarded = { indicatorId: null, cursor: null };
  await trx.updateTable('indicatorCounts').set(discarded).where('id', 'in', ids).execute();
  announce(trx, COUNTS_CHANGED);
};

const judgedBy = (indicator) =>
  JSON.stringify(Object.fromEntries(JUDGED_BY.map((name) => [name, indicator[name]])));

/** Starts counting these indicators afresh. `earlier` holds those that existed, as they were. */
export const startRecounts = async (trx, indicators, earlier = []) => {
  const countsOf = await findCounts(trx, indicators);
  const earlierOf = rowsBy('id', earlier);
  const totals = new Map([[null, 0]]);
  const [discarded, started] = [[], []];
  for (const indicator of indicators) {
    const { id: indicatorId, formId } = indicator;
    const { finished, recount } = countsOf(indicator);
    if (!totals.has(formId)) {
      totals.set(formId, await countRecords(trx, recordsOf(trx, formId, 'approved')));
    }
    const total = totals.get(formId);
    const [was = null] = earlierOf(indicatorId).map(judgedBy);
    const before = recount ? recount.before : was;
    // With no records to read, the new count is finished already.
    const progress = total > 0 ? { cursor: '', before } : { cursor: null, before: null };
    discarded.push(recount, total === 0 && finished);
    if (formId) started.push({ indicatorId, formId, done: 0, total, ...progress });
  }
  await discardCounts(trx, discarded);
  await insertRows(trx, 'indicatorCounts', started);
  announce(trx, COUNTS_CHANGED);
};

/** A record's place in the order in which a recount reads them. */
export const cursorOf = ({ capturedMs, seq }) => `${capturedMs} ${seq}`;

export const placeAt = (cursor) => {
  const [capturedMs, seq] = cursor.split(' ').map(Number);
  return { capturedMs, seq };
};

/** Whether a count has passed a record, and so must be told when it changes. */
export const hasPassed = ({ cursor }, record) => {
  if (!cursor) return cursor === null;
  const { capturedMs, seq } = placeAt(cursor);
  return (record.capturedMs - capturedMs || record.seq - seq) <= 0;
};
