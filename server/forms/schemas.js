import * as is from '../http/schemas.js';

export const versionNumber = { ...is.count, minimum: 1 };

export const versionParams = is.object({ id: is.id, n: versionNumber });

export const ifAtRevision = is.object({}, { revision: is.count });

export const fileParams = is.object({ id: is.id, name: is.name });

const fileEntry = is.record({
  name: is.text,
  kind: is.oneOf(['list', 'picture']),
  hash: is.text,
  size: is.count,
  columns: is.listOf(is.text),
  rowCount: is.count,
});

const rows = is.listOf(is.listOf(is.text));

export const storedFile = { file: fileEntry, firstRows: rows };

export const table = { columns: is.listOf(is.text), rows };

export const listFile = is.object({ name: is.name, ...table });

/** What a version holds beside its name, fields and sections. A save that omits one keeps it. */
export const extras = {
  lists: is.orNull(is.listOf(is.anyObject)),
  files: is.orNull(is.listOf(is.object({ name: is.name, hash: is.text }))),
  languages: is.orNull(is.listOf(is.text)),
  metadata: is.orNull(is.listOf(is.anyObject)),
  recordName: is.orNull(is.text),
  entry: is.orNull(is.anyObject),
  translations: is.orNull(is.anyObject),
};

export const form = is.record({
  id: is.id,
  projectId: is.id,
  name: is.text,
  version: versionNumber,
  status: is.oneOf(['draft', 'published', 'retired']),
  revision: is.count,
  fields: is.listOf(is.anyObject),
  sections: is.listOf(is.anyObject),
  ...extras,
  files: is.listOf(fileEntry),
  format: is.count,
  warnings: is.listOf(is.record({ code: is.text, message: is.text, key: is.text })),
  publishedFormat: is.count,
  publishedVersion: is.orNull(versionNumber),
  publishedTypes: is.anyObject,
  retired: is.flag,
  imported: is.flag,
  versions: is.listOf(
    is.record({
      version: versionNumber,
      name: is.text,
      fieldCount: is.count,
      updatedAt: is.timestamp,
      publishedAt: is.orNull(is.timestamp),
      publishedByName: is.orNull(is.text),
    }),
  ),
});
