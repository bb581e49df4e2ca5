import { isDeepStrictEqual } from 'node:util';
import { formatOf } from '../../domain/forms/format.js';
import { listNameOf } from '../../domain/xlsform/files.js';
import { findRow, insertOnce, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, notFound, requireRevision } from '../errors.js';
import { linkRegisters, noteRegistersUsed } from '../registers/forms.js';
import { checkDraft, checkPublishable } from './checks.js';
import { claimFiles, settleFiles, storeFile } from './files.js';
import { extras } from './schemas.js';
import { contentOf, findVersion } from './versions.js';

const hasDraft = (form) => form.newestVersion !== form.publishedVersion;

/** The extras that are set. One that `content` leaves out keeps its value from `earlier`. */
const extrasOf = (content, earlier = {}) =>
  Object.fromEntries(
    Object.keys(extras)
      .map((name) => [name, content[name] === undefined ? earlier[name] : content[name]])
      .filter(([, value]) => value !== undefined && value !== null),
  );

const draftColumns = async (trx, userId, formId, content, earlier) => {
  const { name, fields, sections } = content;
  const kept = extrasOf(content, earlier);
  if (content.files) kept.files = await claimFiles(trx, userId, formId, content.files);
  checkDraft({ fields, sections, ...kept });
  return {
    name: name.trim(),
    fieldCount: fields.length,
    fields: JSON.stringify(fields),
    sections: JSON.stringify(sections ?? []),
    extras: JSON.stringify(kept),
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

/**
 * Creates a form with version 1 as its draft, and gives `{ id, created }`. `newFiles` are the
 * contents of those of its `files` that are not stored yet.
 */
export const createForm = async (trx, userId, { id, projectId, ...content }, newFiles = []) => {
  const start = { revision: 1, newestVersion: 1, publishedTypes: '{}', retired: false };
  const row = { id, projectId, ...start, createdAt: now() };
  const form = await insertOnce(trx, 'forms', row, ['projectId']);
  if (!form.created) return form;
  for (const file of newFiles) await storeFile(trx, form.id, file);
  const draft = await draftColumns(trx, userId, form.id, content);
  await insertRows(trx, 'formVersions', [{ formId: form.id, version: 1, ...draft }]);
  return form;
};

/** Discards the draft. A form that was never published goes with it, and then this gives true. */
export const discardDraft = async (trx, id, revision) => {
  const form = await openForm(trx, id, revision);
  if (!hasDraft(form)) throw conflict('no_draft', 'This form has no draft');
  await settleFiles(trx, id);
  if (form.publishedVersion === null) {
    await trx.deleteFrom('forms').where('id', '=', id).execute();
    return true;
  }
  await trx.deleteFrom('formVersions').where(isDraftOf(form)).execute();
  await revise(trx, form, { newestVersion: form.publishedVersion });
  return false;
};

const isAsPublished = async (trx, form, draft) => {
  if (form.publishedVersion === null) return false;
  const published = await findVersion(trx, form.id, form.publishedVersion);
  return published.name === draft.name && isDeepStrictEqual(contentOf(published), contentOf(draft));
};

/**
 * Replaces the draft, or starts the next version when there is none. With `dropIfUnchanged`,
 * content that equals the published version leaves the form with no draft.
 */
export const saveDraft = async (trx, userId, id, { revision, dropIfUnchanged, ...content }) => {
  const form = await openForm(trx, id, revision);
  const newest = await findVersion(trx, id, form.newestVersion);
  const draft = await draftColumns(trx, userId, id, content, JSON.parse(newest.extras));
  if (dropIfUnchanged && (await isAsPublished(trx, form, draft))) {
    // The draft's files stay, since the builder may redo the edit that it has just undone.
    await trx.deleteFrom('formVersions').where(isDraftOf(form)).execute();
    await revise(trx, form, { newestVersion: form.publishedVersion });
    return;
  }
  const version = (form.publishedVersion ?? 0) + 1;
  if (hasDraft(form))
    await trx.updateTable('formVersions').set(draft).where(isDraftOf(form)).execute();
  else await insertRows(trx, 'formVersions', [{ formId: id, version, ...draft }]);
  await revise(trx, form, { newestVersion: version });
};

/** Puts a file in the draft, in place of any with its name. A list that is new gets an entry too. */
export const attachFile = async (trx, userId, id, file, revision) => {
  const form = await openForm(trx, id, revision);
  const newest = await findVersion(trx, id, form.newestVersion);
  const { files = [], lists = [], ...content } = contentOf(newest);
  const { entry } = file;
  const list = { name: listNameOf(entry.name), file: entry.name };
  const isNewList =
    entry.kind === 'list' && !lists.some((one) => one.file === list.file || one.name === list.name);
  await storeFile(trx, id, file);
  await saveDraft(trx, userId, id, {
    ...content,
    name: newest.name,
    files: [...files.filter(({ name }) => name !== entry.name), entry],
    ...(isNewList && { lists: [...lists, list] }),
  });
};

export const publishDraft = async (trx, userId, id, { revision }) => {
  const form = await openForm(trx, id, revision);
  if (!hasDraft(form)) throw conflict('no_draft', 'This form has no draft to publish');
  const draft = contentOf(await findVersion(trx, id, form.newestVersion));
  const content = await linkRegisters(trx, form.projectId, draft);
  const earlierTypes = JSON.parse(form.publishedTypes);
  checkPublishable(content, earlierTypes);
  await trx
    .updateTable('formVersions')
    .set({ publishedAt: now(), publishedBy: userId, extras: JSON.stringify(extrasOf(content)) })
    .where(isDraftOf(form))
    .execute();
  const types = Object.fromEntries(content.fields.map(({ key, type }) => [key, type]));
  const publishedTypes = JSON.stringify({ ...earlierTypes, ...types });
  await settleFiles(trx, id, content.files);
  await noteRegistersUsed(trx, form, content);
  await revise(trx, form, {
    publishedVersion: form.newestVersion,
    publishedFormat: formatOf(content),
    publishedTypes,
  });
};

// Retiring changes no content, so it leaves the revision, and anyone's open draft, as it is.

export const retireForm = async (trx, userId, id) => {
  const { publishedVersion, retiredAt } = await openForm(trx, id);
  if (publishedVersion === null) {
    throw conflict('never_published', 'Only a published form can be retired');
  }
  await updateRow(trx, 'forms', id, { retired: true, retiredAt: retiredAt ?? now() });
};

export const reopenForm = (trx, userId, id) =>
  updateRow(trx, 'forms', id, { retired: false, retiredAt: null });
