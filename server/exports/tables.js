import { describeTables } from '../../domain/tables/describeTables.js';
import { findPublishedVersion } from '../forms/versions.js';

/**
 * A thread's job: the `tables` of one form, or of all the forms of these projects, across their
 * published versions. `formNames` has each form's newest name, by id.
 */
export const readTables = async (db, projectIds, { formId, language }) => {
  const query = db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .select(['formId', 'version'])
    .where('projectId', 'in', projectIds)
    .where('publishedAt', 'is not', null)
    .where((eb) => eb.and({ formId }))
    .orderBy('forms.createdAt')
    .orderBy('version');
  const versions = [];
  for (const row of projectIds.length > 0 ? await query.execute() : []) {
    versions.push(await findPublishedVersion(db, row.formId, row.version));
  }
  return {
    tables: describeTables(versions, language),
    formNames: Object.fromEntries(versions.map((form) => [form.formId, form.name])),
  };
};
