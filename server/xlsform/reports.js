import { asksForFile, IMPORTED_VERSION } from '../../domain/xlsform/report.js';
import { insertRows } from '../db/rows.js';
import { linkRegisters } from '../registers/forms.js';

/** Keeps an import's report with the form that it made. */
export const keepReport = (trx, formId, report) =>
  insertRows(trx, 'importReports', [
    { formId, acknowledged: false, report: JSON.stringify(report) },
  ]);

/**
 * A form's import report, which is empty if it was not imported. An entry that asks for a file goes
 * once the version has that file, or a register of its name.
 */
export const readReport = async (db, formId) => {
  const row = await db
    .selectFrom('importReports')
    .innerJoin('formVersions', 'formVersions.formId', 'importReports.formId')
    .innerJoin('forms', 'forms.id', 'importReports.formId')
    .select(['report', 'acknowledged', 'extras', 'projectId'])
    .where('importReports.formId', '=', formId)
    .where('version', '=', IMPORTED_VERSION)
    .executeTakeFirst();
  if (!row) return { report: [], acknowledged: false };
  const { files = [], lists = [] } = await linkRegisters(db, row.projectId, JSON.parse(row.extras));
  const isSettled = (entry) =>
    asksForFile(entry) &&
    (files.some(({ name }) => name === entry.params.file) ||
      lists.some(({ name, register }) => register && name === entry.params.list));
  return {
    report: JSON.parse(row.report).filter((entry) => !isSettled(entry)),
    acknowledged: row.acknowledged,
  };
};

/** Records that someone has read a form's import report and accepts it. */
export const acknowledgeReport = (trx, formId) =>
  trx
    .updateTable('importReports')
    .set({ acknowledged: true })
    .where('formId', '=', formId)
    .execute();
