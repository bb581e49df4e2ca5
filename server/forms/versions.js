import { LruMap } from 'toad-cache';

const KEPT_VERSIONS = 200;

/** The `{ fields, sections }` of a row of `formVersions`. */
export const contentOf = ({ fields, sections }) => ({
  fields: JSON.parse(fields),
  sections: JSON.parse(sections),
});

export const findVersion = (db, formId, version) =>
  db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .selectAll('formVersions')
    .select('forms.projectId')
    .where('formId', '=', formId)
    .where('version', '=', version)
    .executeTakeFirst();

/**
 * Makes a function that finds `{ projectId, name, fields, sections }` for a published version.
 * Those never change, so each is read and prepared for validation once.
 */
export const createVersionCache = (db) => {
  const versions = new LruMap(KEPT_VERSIONS);
  return async (formId, version) => {
    const key = `${formId}/${version}`;
    if (!versions.get(key)) {
      const row = await findVersion(db, formId, version);
      if (!row?.publishedAt) return undefined;
      versions.set(key, { projectId: row.projectId, name: row.name, ...contentOf(row) });
    }
    return versions.get(key);
  };
};
