import { seriesShown } from '../../domain/indicators/figures.js';
import { isClosed, spanAround } from '../../domain/indicators/periods.js';
import { isEmpty, valueOfTally } from '../../domain/indicators/tally.js';
import { distinct } from '../db/rows.js';
import { notifyOfChangedValues } from '../notifications/lowIndicators.js';
import { findCounts, hasPassed } from './counts.js';
import { logCountedValues } from './history.js';
import { readEntries } from './records.js';
import { findIndicators, stampFigures } from './stored.js';
import { moveEntries } from './tallies.js';

const isCounted = (row) => row?.status === 'approved';

const valueChangeOf = ({ indicator, periodStart, before, after }) => {
  const valueOf = (tally) => (isEmpty(tally) ? null : valueOfTally(indicator, tally));
  const isLate = isClosed(indicator, spanAround(indicator, periodStart));
  return { indicator, periodStart, isLate, before: valueOf(before), after: valueOf(after) };
};

const followForm = async (trx, userId, formId, changes) => {
  const indicators = await findIndicators(trx, 'formId', [formId]);
  if (indicators.length === 0) return;
  const [{ project, projectId }] = indicators;
  const countsOf = await findCounts(trx, indicators);
  // The figures that a recount will replace stay as they are.
  const moves = indicators.map((indicator) => {
    const count = countsOf(indicator).recount ?? countsOf(indicator).finished;
    return { indicator, count, countId: count.id, removed: [], added: [] };
  });
  const entriesIn = (row) => (isCounted(row) ? readEntries(trx, row, project) : () => []);
  for (const { before, after } of changes) {
    const [entriesBefore, entriesAfter] = [await entriesIn(before), await entriesIn(after)];
    for (const move of moves.filter(({ count }) => hasPassed(count, before ?? after))) {
      const [removed, added] = [entriesBefore(move.indicator), entriesAfter(move.indicator)];
      // Most edits are to answers that an indicator does not read.
      if (removed.length !== added.length || JSON.stringify(removed) !== JSON.stringify(added)) {
        removed.forEach((entry) => move.removed.push(entry));
        added.forEach((entry) => move.added.push(entry));
      }
    }
  }
  const moved = (await moveEntries(trx, moves))
    .filter(({ indicator }) => !countsOf(indicator).recount)
    .filter(({ indicator, series }) => series === seriesShown(indicator))
    .map(valueChangeOf)
    .filter(({ before, after }) => before !== after);
  await stampFigures(trx, projectId);
  await logCountedValues(trx, userId, moved);
  await notifyOfChangedValues(trx, moved);
};

/**
 * Moves the figures by what a write did to some records, without reading any other record. A change
 * is `{ before, after }`: whole rows of `submissions`, either absent if the record was not there.
 */
export const followRecords = async (trx, userId, changes) => {
  const counted = changes
    .filter(({ before, after }) => isCounted(before) || isCounted(after))
    .map((change) => ({ ...change, formId: (change.before ?? change.after).formId }));
  for (const formId of distinct(counted, 'formId')) {
    const ofForm = counted.filter((change) => change.formId === formId);
    await followForm(trx, userId, formId, ofForm);
  }
};
