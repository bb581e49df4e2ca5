import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('fieldframe-photos', 'photos');
const objectUrls = new Map();

/** Puts a blob into durable storage. */
export const keep = (name, blob) => set(name, blob, store);

export const exists = async (name) => (await get(name, store)) !== undefined;

/** What FormData takes for this photo. */
export const uploadPart = async (name) =>
  new File([await get(name, store)], name, { type: 'image/jpeg' });

/** What an Image takes for this photo, or null when it has gone. */
export const displayUri = async (name) => {
  const blob = await get(name, store);
  if (!blob) return null;
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name);
};

export const readBase64 = async (name) => {
  const blob = await get(name, store);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};

/** Deletes a photo, if it is there. */
export const remove = (name) => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
  return del(name, store);
};
