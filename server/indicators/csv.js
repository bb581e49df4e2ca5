import { periodEndOf } from '../../domain/calendar.js';
import { periodOf, within } from '../../domain/indicators/periods.js';
import { readRecords } from '../db/documents.js';
import { inChunks } from '../db/rows.js';
import { csvLines } from '../http/csv.js';
import { describeValues } from './reading.js';
import { readResults } from './results.js';
import { findIndicators } from './stored.js';

const INDICATORS_PER_READ = 20;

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

const rowOf = (indicator, node, entry) => {
  const cells = {
    ...node,
    ...indicator,
    ...entry,
    indicator: indicator.name,
    periodEnd: periodEndOf(entry.periodStart, indicator.frequency),
    enteredBy: entry.enteredByName,
  };
  return COLUMNS.map((column) => cells[column]);
};

/** A CSV line for each of a project's indicator values whose period touches a range of dates. */
export async function* valueLines(db, access, { from, to }) {
  const { projectId } = access;
  const indicators = await findIndicators(db, 'projectId', [projectId]);
  const nodes = new Map((await readRecords(db, 'logframeNodes', projectId)).map((n) => [n.id, n]));
  const rowsOf = (results) =>
    within(describeValues(results, access), { from: from && periodOf(results, from), to })
      .filter(({ value }) => value !== null)
      .map((entry) => rowOf(results, nodes.get(results.nodeId), entry));
  for (const some of inChunks(indicators, INDICATORS_PER_READ)) {
    yield csvLines((await readResults(db, some)).flatMap(rowsOf));
  }
}
