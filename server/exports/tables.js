import { describeTables } from '../../domain/tables/describeTables.js';
import { findPublishedVersions } from '../submissions/versions.js';

/**
 * A thread's job: the `tables` of one form, or of all the forms of these projects, across their
 * published versions. `formNames` has each form's newest name, by id.
 */
export const readTables = async (db, projectIds, { formId, language }) => {
  const versions = await findPublishedVersions(db, { formId, projectIds });
  return {
    tables: describeTables(versions, language),
    formNames: Object.fromEntries(versions.map((form) => [form.formId, form.name])),
  };
};
