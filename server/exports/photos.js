import { findRows } from '../db/rows.js';
import { idOfUpload } from '../uploads/queries.js';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };

/** The id of the record that a photo's name starts with. */
export const recordIdIn = (photoName) => photoName.split('_')[0];

/**
 * Gives `(row, key) => [{ id, name, type }]`, the photos of an answer in one of these `TableRow`s.
 * A name is the record's id, the key, and the numbers of the rows and of the photo: `ID_roof_2-1.jpg`.
 */
export const findPhotoNamer = async (db, rows) => {
  const urls = new Set(rows.flatMap(({ record }) => record.photoUrls));
  const uploads = await findRows(db, 'uploads', [...urls].map(idOfUpload), ['contentType']);
  return ({ record, path, answers }, key) =>
    (answers[key] ?? []).map(idOfUpload).map((id, at) => {
      const type = uploads.get(id)?.contentType ?? 'image/jpeg';
      const numbers = [...path.filter(Number.isInteger), at].map((index) => index + 1);
      return { id, type, name: `${record.id}_${key}_${numbers.join('-')}.${EXTENSIONS[type]}` };
    });
};
