import { insertRows } from '../db/rows.js';

/** Keeps an import's report with the form that it made. */
export const keepReport = (trx, formId, report) =>
  insertRows(trx, 'importReports', [
    { formId, acknowledged: false, report: JSON.stringify(report) },
  ]);

/** A form's import report. It is empty for a form that was not imported, or has been published. */
export const readReport = async (db, formId) => {
  const row = await db
    .selectFrom('importReports')
    .innerJoin('forms', 'forms.id', 'importReports.formId')
    .select(['report', 'acknowledged'])
    .where('formId', '=', formId)
    .where('publishedVersion', 'is', null)
    .executeTakeFirst();
  return { report: JSON.parse(row?.report ?? '[]'), acknowledged: Boolean(row?.acknowledged) };
};

/** Records that someone has read a form's import report and accepts it. */
export const acknowledgeReport = (trx, formId) =>
  trx
    .updateTable('importReports')
    .set({ acknowledged: true })
    .where('formId', '=', formId)
    .execute();
