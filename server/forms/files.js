/*
 * Long lists and pictures are files of a version. Each content is stored once, under its hash, in
 * `fileContents`. `formFiles` says which forms have it, and that decides who may download it.
 */
import { createHash } from 'node:crypto';
import { rolesThatCan, visibleProjects } from '../access/roles.js';
import { inChunks } from '../db/rows.js';
import { breaksRule, notFound } from '../errors.js';

/**
 * @typedef {object} FileEntry One of a version's `files`.
 * @property {string} name What the form calls it.
 * @property {'list'|'picture'} kind A list is stored as the JSON of `{ columns, rows }`.
 * @property {string} hash The SHA-256 of the stored content.
 * @property {number} size The stored content's bytes.
 * @property {string[]} [columns] A list's headings.
 * @property {number} [rowCount] A list's rows.
 * @property {string} [type] A picture's media type.
 */

const giveToForm = async (trx, formId, hashes) => {
  for (const chunk of inChunks(hashes)) {
    await trx
      .insertInto('formFiles')
      .values(chunk.map((hash) => ({ formId, hash, published: false })))
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
};

/** A file's `content`, with the `entry` that describes it. */
export const describeFile = ({ content, ...description }) => {
  const hash = createHash('sha256').update(content).digest('hex');
  return { content: Buffer.from(content), entry: { ...description, hash, size: content.length } };
};

/** Stores what `describeFile` gave, so that the form's draft may name it. */
export const storeFile = async (trx, formId, { content, entry }) => {
  const { name, hash, ...description } = entry;
  await trx
    .insertInto('fileContents')
    .values({ hash, description: JSON.stringify(description), content })
    .onConflict((clash) => clash.doNothing())
    .execute();
  await giveToForm(trx, formId, [hash]);
};

const findDescriptions = async (trx, userId, hashes) => {
  const found = [];
  for (const chunk of inChunks(hashes)) {
    const inOwnForms = visibleProjects(trx, userId)
      .innerJoin('forms', 'forms.projectId', 'projects.id')
      .innerJoin('formFiles', 'formFiles.formId', 'forms.id')
      .select('formFiles.hash')
      .where('formFiles.hash', 'in', chunk)
      .where('role', 'in', rolesThatCan('editForms'));
    const query = trx.selectFrom('fileContents').select(['hash', 'description']);
    found.push(...(await query.where('hash', 'in', inOwnForms).execute()));
  }
  return new Map(found.map(({ hash, description }) => [hash, JSON.parse(description)]));
};

/** Those of the `{ name, hash }` pairs that `claimFiles` would accept from this user. */
export const findKnownFiles = async (trx, userId, files) => {
  const descriptions = await findDescriptions(
    trx,
    userId,
    files.map(({ hash }) => String(hash)),
  );
  return files.filter(({ hash }) => descriptions.has(hash));
};

/**
 * The whole entries for the `{ name, hash }` pairs that a draft is saved with. A hash may be that
 * of any form that the user edits, so a copy of a form needs no new upload.
 */
export const claimFiles = async (trx, userId, formId, files) => {
  const hashes = [...new Set(files.map(({ hash }) => hash))];
  const descriptions = await findDescriptions(trx, userId, hashes);
  const unknown = files.find(({ hash }) => !descriptions.has(hash));
  if (unknown) throw breaksRule('unknown_file', `Upload “${unknown.name}” again`, 'files');
  await giveToForm(trx, formId, hashes);
  return files.map(({ name, hash }) => ({ name, hash, ...descriptions.get(hash) }));
};

/** Deletes the contents that no form has any longer. */
const clearUnusedFiles = (trx) =>
  trx
    .deleteFrom('fileContents')
    .where('hash', 'not in', trx.selectFrom('formFiles').select('formFiles.hash'))
    .execute();

/**
 * Ends a draft's hold on its files: those in `published` stay for good, and its other uploads go.
 * Until then a replaced file is kept, so that the builder can undo the change.
 */
export const settleFiles = async (trx, formId, published = []) => {
  const ofDraft = (eb) => eb.and({ formId, published: false });
  for (const chunk of inChunks(published.map(({ hash }) => hash))) {
    const keeping = trx.updateTable('formFiles').set({ published: true });
    await keeping.where(ofDraft).where('hash', 'in', chunk).execute();
  }
  await trx.deleteFrom('formFiles').where(ofDraft).execute();
  await clearUnusedFiles(trx);
};

/** A form's file, as `{ content, type }`. Those of its draft are only for people who see drafts. */
export const readFile = async (db, formId, hash, { withDraft }) => {
  const file = await db
    .selectFrom('formFiles')
    .innerJoin('fileContents', 'fileContents.hash', 'formFiles.hash')
    .select(['published', 'description', 'content'])
    .where('formId', '=', formId)
    .where('formFiles.hash', '=', hash)
    .executeTakeFirst();
  if (!file || !(file.published || withDraft)) throw notFound('file');
  return { content: file.content, type: JSON.parse(file.description).type ?? 'application/json' };
};
