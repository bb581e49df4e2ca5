import { isCalendarDate } from '../../domain/calendar.js';
import { addsUp, byPeriod } from '../../domain/indicators/definition.js';
import { periodOf, within } from '../../domain/indicators/periods.js';
import { readPage } from '../db/paging.js';
import { conflict, malformed, notFound } from '../errors.js';
import { findCounts } from './counts.js';
import { OLDEST_FIRST, readEntries, recordsOf } from './records.js';
import { findIndicators } from './stored.js';

const RECORDS_PER_READ = 200;

const parseFigure = (text) => {
  try {
    const { indicatorId, from, to, key, group } = JSON.parse(text);
    const areDates = [from, to].every((date) => date === undefined || isCalendarDate(date));
    if (/^[\da-f-]{36}$/i.test(indicatorId) && areDates)
      return { indicatorId, from, to, key, group };
  } catch {
    // The refusal below says what is wanted.
  }
  const message = 'figure must be JSON with an indicatorId, and optionally from, to, key and group';
  throw malformed(message, { figure: message });
};

/** Reads the `figure` filter of a request on one form's records. Gives plain data for a thread. */
export const requireFigure = async (db, text, formId) => {
  const { indicatorId, from, to, key, group } = parseFigure(text);
  const [indicator] = await findIndicators(db, 'id', [String(indicatorId)]);
  if (!formId || indicator?.formId !== formId) throw notFound('indicator');
  const { finished, recount } = (await findCounts(db, [indicator]))(indicator);
  if (recount) {
    throw conflict('recount_running', 'Indicators are being recounted. Try again when that ends.');
  }
  const span = { from: from && periodOf(indicator, from), to };
  return { indicator, countId: finished.id, span, key, group };
};

/** What an entry adds to the figure, or undefined if it is no part of it. */
const amountIn = ({ indicator, key, group }, entry) => {
  const breakdown = indicator.breakdowns.findIndex((one) => one.key === key);
  return key === undefined || entry?.groups?.[breakdown]?.includes(group)
    ? entry?.amount
    : undefined;
};

/** Each identity's latest entry in the span. Of a running total, only those that changed it. */
async function* latestEntriesOf(db, figure) {
  const { indicator, countId, span } = figure;
  const query = db.selectFrom('latestEntries').select('entries').where('countId', '=', countId);
  for (const { entries } of await query.execute()) {
    const latest = JSON.parse(entries).sort(byPeriod);
    const entry = within(latest, span).at(-1);
    const earlier = latest.findLast(({ periodStart }) => periodStart < (span.from ?? ''));
    const before = addsUp(indicator) ? amountIn(figure, earlier) : undefined;
    if (entry && amountIn(figure, entry) !== before) yield entry;
  }
}

async function* allEntriesOf(db, figure) {
  const { indicator, span } = figure;
  const approved = recordsOf(db, indicator.formId, 'approved').selectAll();
  let page = {};
  do {
    page = await readPage(approved, { cursor: page.next, limit: RECORDS_PER_READ }, OLDEST_FIRST);
    for (const record of page.items) {
      const entries = (await readEntries(db, record, indicator.project))(indicator);
      yield* within(entries, span)
        .filter((entry) => amountIn(figure, entry) !== undefined)
        .map(({ row }) => ({ seq: record.seq, row }));
    }
  } while (page.next);
}

/**
 * The records behind a figure from `requireFigure`, as a map from each one's `seq` to the paths of
 * its rows that count; `[[]]` stands for the record itself. It may read the whole form, so call it
 * in a thread.
 */
export const findRowsBehind = async (db, figure) => {
  const found = new Map();
  const entriesOf = figure.indicator.oncePer ? latestEntriesOf : allEntriesOf;
  for await (const { seq, row } of entriesOf(db, figure)) {
    const rows = found.get(seq) ?? [];
    if (!rows.some((other) => `${other}` === `${row}`)) found.set(seq, [...rows, row]);
  }
  return found;
};
