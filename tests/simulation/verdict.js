import assert from 'node:assert/strict';

const checkRecord = async (admin, record, rows) => {
  const { photos: _, ...answers } = record.answers;
  const copies = rows.filter((row) => row.answers.village === answers.village);
  assert.ok(copies.length <= 1, `${answers.village} is on the server ${copies.length} times`);
  assert.ok(copies.length === 1 || !record.isSafe, `${answers.village} was lost`);
  if (copies.length === 0) return;
  const { photos: urls = [], ...stored } = copies[0].answers;
  assert.equal(copies[0].submittedBy, record.author, `${answers.village} has the wrong author`);
  assert.deepEqual(stored, answers, `${answers.village} has the wrong answers`);
  const photos = await Promise.all(urls.map(async (url) => (await admin.send('GET', url)).bytes));
  assert.deepEqual(photos, record.photos, `${answers.village} has the wrong photos`);
};

const checkOrder = (arrived) =>
  arrived.forEach((record, index) => {
    const early = arrived
      .slice(0, index)
      .find(({ author, turn }) => author === record.author && turn > record.turn);
    assert.ok(
      !early || record.mayBePassed,
      `${early?.answers.village} passed ${record.answers.village}`,
    );
  });

/** The last save that was called safe must stand, unless a later one got through as well. */
const checkDocument = async (admin, document, saves) => {
  const lastSafe = saves.findLastIndex(({ isSafe }) => isSafe);
  if (lastSafe < 0) return;
  const { name } = await admin.get(`/forms/${document.id}`);
  assert.ok(
    saves.slice(lastSafe).some((save) => save.name === name),
    `${saves[lastSafe].name} was lost`,
  );
};

/** Throws unless the server holds exactly what the diary says that people were promised. */
export const checkServer = async ({ admin, form, users, diary, arrivals }) => {
  const { items: rows } = await admin.get(`/submissions?formId=${form.id}&limit=1000`);
  for (const record of diary.records.values()) await checkRecord(admin, record, rows);
  checkOrder(arrivals.map((id) => diary.records.get(id)).filter(Boolean));
  for (const { id, document } of users) await checkDocument(admin, document, diary.saves.get(id));
};
