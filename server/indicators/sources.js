import { findSourceProblems } from '../../domain/indicators/questions.js';
import { readPropertyKey } from '../../domain/registers/breakdowns.js';
import { findRow } from '../db/rows.js';
import { findPublishedVersion, findVersion, loadContent } from '../forms/versions.js';
import { findRegistersOf } from '../registers/stored.js';
import { findPersonalKeys } from '../submissions/personal.js';

/** A form's versions, the published ones from the newest back, and then its draft. */
export async function* versionsOf(db, { id, publishedVersion, newestVersion }) {
  for (let version = publishedVersion ?? 0; version > 0; version -= 1) {
    yield findPublishedVersion(db, id, version);
  }
  if (newestVersion !== publishedVersion) {
    const draft = await findVersion(db, id, newestVersion);
    yield { name: draft.name, ...(await loadContent(db, draft)) };
  }
}

/** What keeps an indicator from reading its form. A question may be in any version of the form. */
export const checkSource = async (db, projectId, indicator) => {
  const form = await findRow(db, 'forms', indicator.formId);
  if (form?.projectId !== projectId) return { formId: { code: 'unknownForm' } };
  const personal = await findPersonalKeys(db, form.id);
  const question = indicator.breakdowns.find(({ key }) => personal.has(key))?.key;
  if (question) return { breakdowns: { code: 'personalBreakdown', params: { question } } };
  const properties = (await findRegistersOf(db, projectId)).flatMap((one) => one.properties);
  const isUnknown = (property) => property !== undefined && !properties.includes(property);
  const fieldKey = indicator.breakdowns.find(({ key }) =>
    isUnknown(readPropertyKey(key).property),
  )?.key;
  if (fieldKey) return { breakdowns: { code: 'unknownField', params: { fieldKey } } };
  const versions = [];
  for await (const version of versionsOf(db, form)) {
    if (Object.keys(findSourceProblems(indicator, [version])).length === 0) return {};
    versions.push(version);
  }
  return findSourceProblems(indicator, versions);
};
