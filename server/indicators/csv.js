import { periodEndOf } from '../../domain/calendar.js';
import { valuesWithin } from '../../domain/indicators/report.js';
import { readRecords } from '../db/documents.js';
import { inChunks } from '../db/rows.js';
import { csvLine } from '../http/csv.js';
import { byIndicator, describedValues } from './values.js';

const INDICATORS_PER_READ = 50;

export const COLUMNS = [
  'indicatorId',
  'indicator',
  'unit',
  'periodStart',
  'periodEnd',
  'value',
  'origin',
  'submissions',
  'enteredBy',
  'baseline',
  'target',
  'cumulative',
  'level',
  'narrative',
];

const lineOf = (indicator, node, entry) => {
  const cells = {
    ...node,
    ...indicator,
    ...entry,
    indicator: indicator.name,
    periodEnd: periodEndOf(entry.periodStart, indicator.frequency),
    enteredBy: entry.enteredByName,
  };
  return csvLine(COLUMNS.map((column) => cells[column]));
};

/** A CSV line for each of a project's indicator values whose period touches the `range` of dates. */
export async function* valueLines(db, projectId, range) {
  const indicators = await readRecords(db, 'indicators', projectId);
  const nodes = new Map((await readRecords(db, 'logframeNodes', projectId)).map((n) => [n.id, n]));
  for (const some of inChunks(indicators, INDICATORS_PER_READ)) {
    const values = await byIndicator(describedValues(db), some);
    yield some
      .flatMap((indicator) =>
        valuesWithin(values.get(indicator.id), indicator.frequency, range).map((entry) =>
          lineOf(indicator, nodes.get(indicator.nodeId), entry),
        ),
      )
      .join('');
  }
}
