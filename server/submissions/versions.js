import { registerListsOf, withPersonalMarks } from '../../domain/registers/asList.js';
import { findPublishedVersion } from '../forms/versions.js';
import { findRegistersOf } from '../registers/stored.js';

/** A register's marks can change after a version is published, and `personalKeysOf` needs them. */
const findMarkedVersion = async (db, { formId, version: number }) => {
  const version = await findPublishedVersion(db, formId, number);
  if (registerListsOf(version).length === 0) return version;
  return withPersonalMarks(version, await findRegistersOf(db, version.projectId));
};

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
  for (const row of rows) versions.push(await findMarkedVersion(db, row));
  return versions;
};
