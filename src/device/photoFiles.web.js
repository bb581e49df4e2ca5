import { createStore, del, get, set } from 'idb-keyval';
import { withRecovery } from './storageRecovery.web';

const store = createStore('fieldframe-photos', 'photos');
const objectUrls = new Map();

const toBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const toBytes = (base64) => Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));

const guarded = withRecovery('photos', async (changes) => {
  for (const [name, base64] of Object.entries(changes)) {
    await (base64 === null ? del(name, store) : set(name, toBytes(base64), store));
  }
});

const read = async (name) => {
  const stored = await guarded(() => get(name, store));
  return stored && new Blob([stored], { type: 'image/jpeg' });
};

/** Puts a blob into durable storage, as bytes: WebKit cannot store a blob in a private tab. */
export const keep = (name, blob) =>
  guarded(
    async () => set(name, await blob.arrayBuffer(), store),
    async () => ({ [name]: await toBase64(blob) }),
  );

export const exists = async (name) => (await read(name)) !== undefined;

/** What FormData takes for this photo. */
export const uploadPart = async (name) =>
  new File([await read(name)], name, { type: 'image/jpeg' });

/** What an Image takes for this photo, or null when it has gone. */
export const displayUri = async (name) => {
  const blob = await read(name);
  if (!blob) return null;
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name);
};

export const readBase64 = async (name) => toBase64(await read(name));

/** Deletes a photo, if it is there. */
export const remove = (name) => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
  return guarded(
    () => del(name, store),
    () => ({ [name]: null }),
  );
};
