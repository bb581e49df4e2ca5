import * as is from '../http/schemas.js';

export const versionNumber = { ...is.count, minimum: 1 };

export const versionParams = is.object({ id: is.id, n: versionNumber });

export const form = is.record({
  id: is.id,
  projectId: is.id,
  name: is.text,
  version: versionNumber,
  status: is.oneOf(['draft', 'published', 'retired']),
  revision: is.count,
  fields: is.listOf(is.anyObject),
  sections: is.listOf(is.anyObject),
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
