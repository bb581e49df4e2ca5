import { summaryQuestionsOf } from '../../domain/summary/questions.js';
import { findPublishedVersion } from '../forms/versions.js';
import { withEntryLabels } from '../registers/labels.js';
import { nameOf } from '../submissions/describe.js';
import { hasKeyIn } from '../submissions/filters.js';
import { findPublishedVersions } from '../submissions/versions.js';

export const RECORDS_PER_JOB = 500;

/** The `SummaryQuestion`s of the form with `scope.formId`, with a label for each register entry. */
export const findQuestions = async (db, scope, language) => {
  const versions = await findPublishedVersions(db, scope);
  const newest = versions.pop();
  return newest
    ? summaryQuestionsOf([...versions, await withEntryLabels(db, newest)], language)
    : [];
};

/**
 * Some columns of the submissions with these keys, each as `{ row, form }` with its own version.
 * The column `username` is the author's name, which formulas can read.
 */
export const readWithForms = async (db, keys, columns) => {
  const rows = await db
    .selectFrom('submissions')
    .select(['seq', 'formId', 'formVersion'])
    .select((eb) =>
      columns.map((name) => (name === 'username' ? nameOf(eb, 'submittedBy').as(name) : name)),
    )
    .where(hasKeyIn(db, keys))
    .execute();
  const records = [];
  let form;
  for (const row of rows) {
    if (form?.formId !== row.formId || form.version !== row.formVersion)
      form = await findPublishedVersion(db, row.formId, row.formVersion);
    records.push({ row, form });
  }
  return records;
};
