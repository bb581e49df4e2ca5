const readEntries = async () => {
  const resultOf = (request) =>
    new Promise((resolve) => {
      request.addEventListener('success', () => resolve(request.result));
    });
  const database = await resultOf(indexedDB.open('fieldframe'));
  const entries = database.transaction('entries').objectStore('entries');
  const [keys, texts] = await Promise.all([entries.getAllKeys(), entries.getAll()].map(resultOf));
  database.close();
  return [...keys.map((key, at) => [key, texts[at]]), ...Object.entries(localStorage)].join('\n');
};

export default ({ page }) => ({
  /** All that the device stores but photos, a line for each key. */
  storedText: () => page.evaluate(readEntries),
});
