import { finishStoring } from '../readPage.js';

const putInDatabases = async ({ storage, photos }) => {
  const outcome = (request, event) =>
    new Promise((resolve) => {
      request.addEventListener(event, () => resolve(request.result));
    });
  const put = async (name, table, entries) => {
    const opening = indexedDB.open(name);
    opening.onupgradeneeded = () => opening.result.createObjectStore(table);
    const transaction = (await outcome(opening, 'success')).transaction(table, 'readwrite');
    entries.forEach(([key, value]) => transaction.objectStore(table).put(value, key));
    await outcome(transaction, 'complete');
  };
  const toBlob = (base64) =>
    new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' });

  await put('fieldframe', 'entries', Object.entries(storage));
  const blobs = Object.entries(photos).map(([name, base64]) => [name, toBlob(base64)]);
  await put('fieldframe-photos', 'photos', blobs);
};

export default ({ page }) => ({
  /** Gives the device these `storage` texts by key, and these `photos` in base64 by name. */
  putInStorage: async (content) => {
    await page.evaluate(finishStoring);
    await page.evaluate(putInDatabases, content);
  },
});
