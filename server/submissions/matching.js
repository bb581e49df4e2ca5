import { randomUUID } from 'node:crypto';
import { pathText } from '../../domain/answers/paths.js';
import { compareSortValues } from '../../domain/records/sorting.js';
import { inChunks } from '../db/rows.js';
import { NARROWINGS } from './narrowings.js';
import { requireSelection } from './selection.js';

// The one way from a request's filters to its records. The list, its total, exports, the summary
// and the map all start here, and so agree.

export { keysOf } from './scanning.js';

/**
 * @typedef {object} Match A record that the filters keep, or one row of a repeat in it.
 * @property {number} seq The record's key in `submissions`.
 * @property {(string|number)[]} [path] The row's path.
 * @property {number|string|null} [value] After a scan: what it is sorted by. `capturedMs`, and a
 *   row's `place` among those of its record, settle ties.
 */

const RECORDS_PER_JOB = 1250;

/** Whether the database alone cannot answer these filters. */
export const needsScan = (query) =>
  ['q', 'where', 'sort', 'repeat', ...Object.keys(NARROWINGS)].some((name) => query[name]);

/** Compares scanned matches. Records that the sort does not part stand by capture, in `tieSign`. */
export const matchOrder =
  ({ sort }, tieSign) =>
  (one, other) =>
    compareSortValues(one.value, other.value, sort?.sign) ||
    tieSign * (one.capturedMs - other.capturedMs || one.seq - other.seq) ||
    one.place - other.place;

const keepsRow = (kept, { seq, path }) => {
  const rows = path && kept.get?.(seq);
  return !rows || rows.some((row) => pathText(row) === pathText(path.slice(0, row.length)));
};

const listKeys = ({ threads }, { userId, projects, filters }) =>
  threads.run('listSubmissionKeys', userId, projects, filters);

/** The `Match`es of a `Selection`, in no order. */
export const scanSelection = async (app, selection) => {
  const { filters, scan } = selection;
  const narrowed = [];
  for (const [name, { find }] of Object.entries(NARROWINGS)) {
    if (filters[name] && selection.projects.length > 0)
      narrowed.push(await find(app, filters[name], filters));
  }
  const listed = await listKeys(app, selection);
  const keys = listed.filter((seq) => narrowed.every((kept) => kept.has(seq)));
  // Rows lie on disk in the order of their keys.
  const pages = inChunks(
    keys.sort((one, other) => one - other),
    RECORDS_PER_JOB,
  );
  const matches = (
    await app.threads.runOnPages('scanRecords', pages, scan, randomUUID()).toArray()
  ).flat();
  return matches.filter((match) => narrowed.every((kept) => keepsRow(kept, match)));
};

/**
 * The `Match`es of a request's filters, in the order of `sort` or else the earliest captured first.
 * They are from the projects where the user may do `needs`.
 */
export const findMatches = async (app, userId, query, { needs } = {}) => {
  const selection = await requireSelection(app.db, userId, query, needs);
  if (!needsScan(query)) return (await listKeys(app, selection)).map((seq) => ({ seq }));
  return (await scanSelection(app, selection)).sort(matchOrder(selection.scan, 1));
};
