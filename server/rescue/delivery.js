import { Buffer } from 'node:buffer';
import { localPhotoName } from '../../domain/localPhotos.js';
import { listAnswers, withAnswerAt } from '../../domain/answers/paths.js';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '../../domain/limits.js';
import { findRow } from '../db/rows.js';
import { breaksRule, tooLarge } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { checkRecord } from '../submissions/checking.js';
import { checkCorrection, hasArrived, storeCorrection } from '../submissions/correction.js';
import { storeRecords } from '../submissions/storing.js';
import { idOfUpload, maySeeUpload } from '../uploads/queries.js';
import { storeUpload } from '../uploads/storing.js';

// A file of unsent work can be edited, and nothing in it proves who wrote it. So its records pass
// the same checks as any other, on a reviewer's authority, and each says who delivered it.

/** The author may have been removed since, which is one reason why a device cannot send. */
const requireAuthorIn = async (db, orgId, authorId) => {
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where('orgId', '=', orgId)
    .where('userId', '=', authorId)
    .executeTakeFirst();
  if (!membership) {
    throw breaksRule('unknown_author', 'The author has never belonged to this organisation');
  }
};

const photoMissing = (name) => breaksRule('photo_missing', `The photo ${name} is missing`);

/** Naming the author's photo from another project would open it to whoever delivers the file. */
const requireVisiblePhotos = async (db, userId, urls) => {
  for (const id of new Set(urls.flatMap((url) => idOfUpload(url) ?? []))) {
    const upload = await findRow(db, 'uploads', id);
    if (!upload || !(await maySeeUpload(db, userId, upload))) throw photoMissing(id);
  }
};

/**
 * Stores the photos that the answers name, and puts in their urls. Stored as the author's, they get
 * the urls that the device would get, so a later copy from it is known for a repeat.
 */
const withStoredPhotos = async (app, { formId, formVersion }, { userId, body }) => {
  const { authorId, answers, photos } = body;
  const files = new Map(Object.entries(photos ?? {}));
  if (files.size > MAX_PHOTOS) throw tooLarge(`A record has at most ${MAX_PHOTOS} photos`);
  const urls = new Map();
  for (const [name, base64] of files) {
    const bytes = Buffer.from(base64, 'base64');
    if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('A photo is larger than 1 MB');
    urls.set(name, await storeUpload(app, authorId, bytes));
  }

  const urlOf = (value) => {
    const name = localPhotoName(value);
    if (name && !urls.has(name)) throw photoMissing(name);
    return urls.get(name) ?? value;
  };
  const version = await findPublishedVersion(app.db, formId, formVersion);
  const named = (version ? listAnswers(version, answers, 'photo') : []).filter(
    ({ value }) => Array.isArray(value) && value.every((one) => typeof one === 'string'),
  );
  await requireVisiblePhotos(
    app.db,
    userId,
    named.flatMap(({ value }) => value),
  );
  return named.reduce((all, { path, value }) => withAnswerAt(all, path, value.map(urlOf)), answers);
};

export const deliverRecord = async (app, request) => {
  const { userId, access, body } = request;
  await requireAuthorIn(app.db, access.orgId, body.authorId);
  const answers = await withStoredPhotos(app, body, request);
  const record = await checkRecord(app.db, userId, { ...body, answers }, body.authorId);
  record.row.deliveredBy = userId;
  return request.write(async (trx) => {
    const [{ status, error }] = await storeRecords(trx, [record]);
    if (error) throw error;
    return { id: body.id, repeated: status === 200 };
  });
};

export const deliverCorrection = async (app, request) => {
  const { userId, params, body } = request;
  const { id, ...stored } = await findRow(app.db, 'submissions', params.id);
  if (stored.submittedBy !== body.authorId) {
    throw breaksRule('wrong_author', 'This correction is not by the author of the record');
  }
  const answers = await withStoredPhotos(app, stored, request);
  const correction = await checkCorrection(app.db, body.authorId, id, answers);
  const columns = { ...correction.columns, deliveredBy: userId };
  return request.write(async (trx) => {
    const repeated = await hasArrived(trx, id, correction);
    if (!repeated) await storeCorrection(trx, id, { ...correction, columns });
    return { id, repeated };
  });
};
