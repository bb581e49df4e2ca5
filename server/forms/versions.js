import { LruMap } from 'toad-cache';
import { withListRows } from '../../domain/forms/lists.js';

const KEPT_VERSIONS = 200;
const KEPT_LISTS = 20;

/** A version's fields, sections, lists and the rest. Lists that are files have no rows yet. */
export const contentOf = ({ fields, sections, extras }) => ({
  fields: JSON.parse(fields),
  sections: JSON.parse(sections),
  ...JSON.parse(extras),
});

// A hash names its content for good, so all the versions that have a list can share one copy.
const listsByHash = new LruMap(KEPT_LISTS);

const readList = async (db, { kind, hash }) => {
  if (kind !== 'list') return { columns: [], rows: [] };
  if (!listsByHash.get(hash)) {
    const query = db.selectFrom('fileContents').select('content').where('hash', '=', hash);
    listsByHash.set(hash, JSON.parse((await query.executeTakeFirstOrThrow()).content));
  }
  return listsByHash.get(hash);
};

/** A form with the rows of every list in place, as the engine takes it. */
export const withFileRows = (db, form) => withListRows(form, (file) => readList(db, file));

export const loadContent = (db, row) => withFileRows(db, contentOf(row));

export const findVersion = (db, formId, version) =>
  db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .selectAll('formVersions')
    .select('forms.projectId')
    .where('formId', '=', formId)
    .where('version', '=', version)
    .executeTakeFirst();

const published = new LruMap(KEPT_VERSIONS);

/**
 * A published version's loaded content, with its `formId`, `version`, `projectId` and `name`. Such
 * a version is never changed or deleted, so it is read, and compiled by the engine, only once.
 */
export const findPublishedVersion = async (db, formId, version) => {
  const key = `${formId}/${version}`;
  if (!published.get(key)) {
    const row = await findVersion(db, formId, version);
    if (!row?.publishedAt) return undefined;
    const { projectId, name } = row;
    const loaded = { formId, version, projectId, name, ...(await loadContent(db, row)) };
    // Another request may have loaded it meanwhile, and the engine compiles each object anew.
    if (!published.get(key)) published.set(key, loaded);
  }
  return published.get(key);
};
