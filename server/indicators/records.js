import { entriesOf, openRecord } from '../../domain/indicators/entries.js';
import { findPublishedVersion } from '../forms/versions.js';
import { findChosenEntries } from '../registers/namedEntries.js';

/** A query on a form's submissions with one status. It follows an index in the orders below. */
export const recordsOf = (db, formId, status) =>
  db.selectFrom('submissions').where((eb) => eb.and({ formId, status }));

export const OLDEST_FIRST = { by: { capturedMs: 'number', seq: 'number' }, direction: 'asc' };
export const NEWEST_FIRST = { ...OLDEST_FIRST, direction: 'desc' };

/** How many rows a query on `submissions` finds. */
export const countRecords = async (db, query) => {
  const counting = db.selectFrom(query.select('seq').as('found'));
  return (await counting.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
};

/** Makes a function that gives the entries of a row of `submissions`, for any indicator of its form. */
export const readEntries = async (db, row, { timeZone }) => {
  const form = await findPublishedVersion(db, row.formId, row.formVersion);
  const answers = JSON.parse(row.answers);
  const chosen = (await findChosenEntries(db, form, answers)).flatMap(([, entries]) => [
    ...entries,
  ]);
  const record = openRecord(form, row, answers, timeZone, new Map(chosen));
  return (indicator) => entriesOf(indicator, record);
};
