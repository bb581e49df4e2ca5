import { findPublishedVersion } from '../forms/versions.js';

/** The loaded, published versions of one form or of all the forms of some projects, oldest first. */
export const findPublishedVersions = async (db, { formId, projectIds }) => {
  if (projectIds?.length === 0) return [];
  const rows = await db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .select(['formId', 'version'])
    .where('publishedAt', 'is not', null)
    .where((eb) => eb.and({ formId }))
    .$if(Boolean(projectIds), (query) => query.where('projectId', 'in', projectIds))
    .orderBy('forms.createdAt')
    .orderBy('version')
    .execute();
  const versions = [];
  for (const row of rows) versions.push(await findPublishedVersion(db, row.formId, row.version));
  return versions;
};
