import assert from 'node:assert/strict';
import { mapAnswers } from '../../domain/answers/paths.js';
import { sendable } from '../../src/services/queue/order.js';
import { diskOf } from './watch.js';

const checkRecord = async ({ admin, form }, { answers, author, isSafe }, rows) => {
  const { village } = answers;
  const [row, ...others] = rows.filter((one) => one.answers.village === village);
  assert.equal(others.length, 0, `${village} is on the server more than once`);
  assert.ok(row || !isSafe, `${village} was lost`);
  if (!row) return;
  assert.equal(row.submittedBy, author, `${village} has the wrong author`);
  const download = async (url) => [url, (await admin.send('GET', url)).bytes];
  const files = new Map(await Promise.all(row.photoUrls.map(download)));
  const stored = mapAnswers(form, row.answers, 'photo', (urls) =>
    urls.map((url) => files.get(url)),
  );
  assert.deepEqual(stored, answers, `${village} has the wrong answers or photos`);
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
export const checkServer = async ({ office, world, people: { diary } }) => {
  const { admin, form, users } = office;
  const { items: rows } = await admin.get(`/submissions?formId=${form.id}&limit=1000`);
  for (const record of diary.records.values()) await checkRecord(office, record, rows);
  checkOrder(world.arrivals.map((id) => diary.records.get(id)).filter(Boolean));
  for (const { id, document } of users) await checkDocument(admin, document, diary.saves.get(id));
  for (const [title, { isSafe, wasAsked, wasApplied }] of diary.taskEdits) {
    assert.ok(!isSafe || wasAsked || wasApplied, `${title} was lost`);
  }
};

/** A user's unsent items as they are on the disk, in order. */
export const unsentOnDisk = async (parts, user) => {
  const disk = diskOf(parts, user);
  return (await disk.readMany(await disk.namesIn('queue/')))
    .filter((item) => item && item.state !== 'sent')
    .sort((one, other) => one.order - other.order);
};

/** Throws if anyone who is signed in has something left that needs no decision of theirs. */
export const checkSentByItself = async (parts) => {
  for (const user of parts.office.users.filter(({ id }) => parts.phone.tokens.get(id))) {
    const items = await unsentOnDisk(parts, user);
    const left = [
      ...sendable(items, () => false),
      ...items.filter((it) => it.state === 'noAccess'),
    ];
    assert.ok(left.length === 0, `A ${left[0]?.state} ${left[0]?.write} did not go without a tap`);
  }
};

/** Throws unless a tab's stored copies are what the server would give its user now. */
export const checkCopies = async (copies, user) => {
  for (const { read, arg, data } of copies) {
    const { url, params } = read.request(arg);
    const fresh = await user.get(`${url}?${new URLSearchParams(params)}`);
    const expected = ['list', 'pages'].includes(read.kind) ? fresh.items : fresh;
    assert.deepEqual(data, expected, `The copy of ${read.name} is stale`);
  }
};
