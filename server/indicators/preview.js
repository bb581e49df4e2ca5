import { startCounting } from '../../domain/indicators/counting.js';
import { definitionOf } from '../../domain/indicators/definition.js';
import messages from '../../domain/indicators/messages.js';
import { findCountingProblems } from '../../domain/indicators/problems.js';
import { readPage } from '../db/paging.js';
import { findRow } from '../db/rows.js';
import { refuseProblems } from '../errors.js';
import { readExcerpts } from './labels.js';
import { countRecords, NEWEST_FIRST, readEntries, recordsOf } from './records.js';
import { checkSource } from './sources.js';
import { readCounted } from './zeros.js';

// Enough for most forms whole, and few enough to answer while someone is still choosing.
const MAX_PREVIEWED = 5000;
const RECORDS_PER_READ = 250;

/** Checks how an unsaved indicator would count, and gives it ready for `previewIndicator`. */
export const checkPreview = async (db, projectId, given) => {
  const indicator = definitionOf({ ...given, source: 'form', targets: [] });
  refuseProblems('invalid_indicator', messages, findCountingProblems(indicator));
  refuseProblems('invalid_indicator', messages, await checkSource(db, projectId, indicator));
  const { yearStartMonth, startDate, endDate, timeZone } = await findRow(db, 'projects', projectId);
  return { ...indicator, yearStartMonth, project: { startDate, endDate, timeZone } };
};

/** A job: what the latest approved records come to under a definition, storing nothing. */
export const previewIndicator = async (db, { project, ...indicator }) => {
  const approved = recordsOf(db, indicator.formId, 'approved');
  const { tallies, add } = startCounting(indicator);
  let [page, read] = [{}, 0];
  do {
    const paging = { cursor: page.next, limit: RECORDS_PER_READ };
    page = await readPage(approved.selectAll(), paging, NEWEST_FIRST);
    for (const row of page.items) (await readEntries(db, row, project))(indicator).forEach(add);
    read += page.items.length;
  } while (page.next && read < MAX_PREVIEWED);

  const results = { ...indicator, ...(await readCounted(db, { ...indicator, project }, tallies)) };
  return {
    indicator: results,
    form: (await readExcerpts(db, [results]))[indicator.formId],
    read,
    approved: page.next ? await countRecords(db, approved) : read,
  };
};
