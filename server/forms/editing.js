import { findRow, insertOnce, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, notFound, requireRevision } from '../errors.js';
import { checkDraft, checkPublishable } from './checks.js';
import { contentOf, findVersion } from './versions.js';

const hasDraft = (form) => form.newestVersion !== form.publishedVersion;

const draftColumns = ({ name, fields, sections }) => {
  checkDraft({ fields, sections });
  return {
    name: name.trim(),
    fieldCount: fields.length,
    fields: JSON.stringify(fields),
    sections: JSON.stringify(sections ?? []),
    updatedAt: now(),
  };
};

/** Every write to a version goes through this condition, so none can touch a published one. */
const isDraftOf = (form) => (eb) =>
  eb.and([eb('formId', '=', form.id), eb('publishedAt', 'is', null)]);

/** The form to change. A caller who names a revision must have seen the current one. */
const openForm = async (trx, id, revision) => {
  const form = await findRow(trx, 'forms', id);
  if (!form) throw notFound('form');
  if (revision !== undefined) requireRevision(revision, form.revision);
  return form;
};

const revise = (trx, form, changes) =>
  updateRow(trx, 'forms', form.id, { ...changes, revision: form.revision + 1 });

/** Creates a form with version 1 as its draft, and gives `{ id, created }`. */
export const createForm = async (trx, userId, { id, projectId, ...content }) => {
  const draft = draftColumns(content);
  const start = { revision: 1, newestVersion: 1, publishedTypes: '{}', retired: false };
  const row = { id, projectId, ...start, createdAt: now() };
  const form = await insertOnce(trx, 'forms', row, ['projectId']);
  if (form.created)
    await insertRows(trx, 'formVersions', [{ formId: form.id, version: 1, ...draft }]);
  return form;
};

/** Replaces the draft, or starts the next version when there is none. */
export const saveDraft = async (trx, userId, id, { revision, ...content }) => {
  const form = await openForm(trx, id, revision);
  const draft = draftColumns(content);
  const version = (form.publishedVersion ?? 0) + 1;
  if (hasDraft(form))
    await trx.updateTable('formVersions').set(draft).where(isDraftOf(form)).execute();
  else await insertRows(trx, 'formVersions', [{ formId: id, version, ...draft }]);
  await revise(trx, form, { newestVersion: version });
};

/** Discards the draft. A form that was never published goes with it, and then this gives true. */
export const discardDraft = async (trx, id, revision) => {
  const form = await openForm(trx, id, revision);
  if (!hasDraft(form)) throw conflict('no_draft', 'This form has no draft');
  if (form.publishedVersion === null) {
    await trx.deleteFrom('forms').where('id', '=', id).execute();
    return true;
  }
  await trx.deleteFrom('formVersions').where(isDraftOf(form)).execute();
  await revise(trx, form, { newestVersion: form.publishedVersion });
  return false;
};

export const publishDraft = async (trx, userId, id, { revision }) => {
  const form = await openForm(trx, id, revision);
  if (!hasDraft(form)) throw conflict('no_draft', 'This form has no draft to publish');
  const content = contentOf(await findVersion(trx, id, form.newestVersion));
  const earlierTypes = JSON.parse(form.publishedTypes);
  checkPublishable(content, earlierTypes);
  await trx
    .updateTable('formVersions')
    .set({ publishedAt: now(), publishedBy: userId })
    .where(isDraftOf(form))
    .execute();
  const types = Object.fromEntries(content.fields.map(({ key, type }) => [key, type]));
  const publishedTypes = JSON.stringify({ ...earlierTypes, ...types });
  await revise(trx, form, { publishedVersion: form.newestVersion, publishedTypes });
};

// Retiring changes no content, so it leaves the revision, and anyone's open draft, as it is.

export const retireForm = async (trx, userId, id) => {
  if ((await openForm(trx, id)).publishedVersion === null) {
    throw conflict('never_published', 'Only a published form can be retired');
  }
  await updateRow(trx, 'forms', id, { retired: true });
};

export const reopenForm = (trx, userId, id) => updateRow(trx, 'forms', id, { retired: false });
