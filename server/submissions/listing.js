import { LruMap } from 'toad-cache';
import { oncePerObject } from '../../domain/memoize.js';
import { readLastPosition } from '../changes/log.js';
import { readMergedPage } from '../db/paging.js';
import { malformed } from '../errors.js';
import { describeSubmission, withNames } from './describe.js';
import { BY_CAPTURE, groupAlike, matchingIn } from './filters.js';
import { keysOf, matchOrder, needsScan, scanSelection } from './matching.js';
import { readMatches } from './scanning.js';
import { requireSelection } from './selection.js';

const PAGE_SIZE = 250;
const NEWEST_FIRST = { by: BY_CAPTURE, direction: 'desc' };
const KEPT_SCANS = 8;
const KEPT_SCAN_MS = 600_000;

const countAll = async (runs) => {
  let total = 0;
  for (const run of runs)
    total += (await run.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
  return total;
};

const readIndexedPage = async ({ db }, { userId, projects, filters }, paging) => {
  const runs = groupAlike(projects, filters).map((group) => matchingIn(db, userId, group, filters));
  const all = withNames(db.selectFrom('submissions').selectAll());
  const { items, next } = await readMergedPage(runs, all, paging, NEWEST_FIRST);
  const rows = items.map((row) => ({ record: describeSubmission(row) }));
  return { rows, next, total: paging.total && (await countAll(runs)) };
};

const recentScans = oncePerObject(() => new LruMap(KEPT_SCANS, KEPT_SCAN_MS));

/**
 * A selection's sorted `matches`. A first page reuses an earlier scan only if nothing has been
 * written since. A later page reuses it anyway, and is told whether it `isCurrent`.
 */
const scanOnce = async (app, selection, order, isLaterPage) => {
  const [scans, name] = [recentScans(app.store), JSON.stringify(selection)];
  const position = await readLastPosition(app.db);
  let scan = scans.get(name);
  if (!scan || (scan.position !== position && !isLaterPage)) {
    scan = { position, found: scanSelection(app, selection).then((found) => found.sort(order)) };
    scan.found.catch(() => scans.delete(name));
    scans.set(name, scan);
  }
  return { matches: await scan.found, isCurrent: scan.position === position };
};

// A cursor is a match's place in the order, so any process can go on from it, whatever has changed.
const cursorAt = ({ value, capturedMs, seq, place }) =>
  Buffer.from(JSON.stringify([value, capturedMs, seq, place])).toString('base64url');

const readCursor = (cursor) => {
  try {
    const [value, capturedMs, seq, place] = JSON.parse(Buffer.from(cursor, 'base64url'));
    if ([capturedMs, seq, place].every(Number.isSafeInteger))
      return { value, capturedMs, seq, place };
  } catch {
    // It gets the refusal below.
  }
  throw malformed('The cursor is not one that this list gave');
};

const stillMatching = async (app, selection, matches) => {
  const filters = { ...selection.filters, keys: keysOf(matches) };
  const nameOf = ({ seq, place }) => `${seq} ${place}`;
  const present = new Set((await scanSelection(app, { ...selection, filters })).map(nameOf));
  return matches.filter((match) => present.has(nameOf(match)));
};

const readScannedPage = async (app, selection, { cursor, limit }) => {
  const last = cursor && readCursor(cursor);
  const order = matchOrder(selection.scan, selection.scan.sort ? 1 : -1);
  const { matches, isCurrent } = await scanOnce(app, selection, order, Boolean(last));
  const start = last ? matches.findIndex((match) => order(match, last) > 0) : 0;
  const page = start < 0 ? [] : matches.slice(start, start + limit);
  return {
    rows: await readMatches(app.db, isCurrent ? page : await stillMatching(app, selection, page)),
    next: page.length > 0 && page.at(-1) !== matches.at(-1) ? cursorAt(page.at(-1)) : null,
    total: matches.length,
  };
};

/** One page of the list. With `repeat`, an item is a record with the `path` of one of its rows. */
export const listSubmissions = async (app, userId, query) => {
  const { cursor, limit = PAGE_SIZE, total, ...filters } = query;
  const selection = await requireSelection(app.db, userId, filters);
  const read = needsScan(filters) ? readScannedPage : readIndexedPage;
  const { rows, next, ...page } = await read(app, selection, { cursor, limit, total });
  const items = rows.map(({ record: { seq, capturedMs, ...item }, path }) =>
    filters.repeat ? { ...item, path } : item,
  );
  return { items, next, ...(total && { total: page.total }) };
};
