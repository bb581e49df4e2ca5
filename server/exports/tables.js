import { languageFor } from '../../domain/forms/languages.js';
import { describeTables } from '../../domain/tables/describeTables.js';
import { findPublishedVersions } from '../submissions/versions.js';

/**
 * A thread's job: the `tables` of one form, or of all the forms of these projects, across their
 * published versions. `formNames` has each form's newest name, by id, and `language` is the one of
 * the newest version's `languages` that a name or code means.
 */
export const readTables = async (db, projectIds, { formId, language: wanted }) => {
  const versions = await findPublishedVersions(db, { formId, projectIds });
  const { languages = [] } = (formId && versions.at(-1)) || {};
  const language = languageFor({ languages }, wanted) ?? wanted;
  return {
    tables: describeTables(versions, language),
    formNames: Object.fromEntries(versions.map((form) => [form.formId, form.name])),
    languages,
    language,
  };
};
