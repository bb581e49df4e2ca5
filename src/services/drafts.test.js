import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { draftOn, submitDraft } from '../../tests/support/queue/records.js';
import { formVersion, projectForms } from '../api/publishedForms.js';
import { SPARE_FOLDERS } from './recordStore.js';

const startTrip = fieldTrips();

const savedDraft = async ({ device, form, app }, ...content) => {
  const draft = draftOn(device, form, ...content);
  await app.drafts.save(draft);
  return draft;
};

test('killed at any point of Submit, a record is a whole draft or a whole queued item', async () => {
  const seen = new Set();
  for (let calls = 0; calls <= 7; calls += 1) {
    const trip = await startTrip();
    const draft = await savedDraft(trip, {}, 1);
    let left = calls;
    trip.device.isOffline = true;
    trip.device.intercept = ({ run, app }) => {
      left -= 1;
      return left === -1 ? app.kill() : run();
    };
    submitDraft(trip.app, trip.form, draft);
    await settle();
    left = Infinity;
    await trip.restart();

    const drafts = await trip.app.drafts.list();
    const queued = trip.app.queue.items.unsent().map(({ arg }) => arg);
    assert.deepEqual(
      [...drafts, ...queued].map(({ answers }) => answers),
      [draft.answers],
    );
    assert.equal(trip.device.photos.size, 1);
    seen.add(drafts.length === 1 ? 'draft' : 'queued');
  }
  assert.deepEqual([...seen], ['draft', 'queued']);
});

for (const [damage, bytes] of Object.entries({
  'cut short': Buffer.from('{"format":1,"value":{"answ'),
  'from a newer release': Buffer.from('{"format":2,"value":{}}'),
  'unreadable to the system': Buffer.alloc(2_100_000),
})) {
  test(`of three drafts, one ${damage} is kept and flagged and the others open`, async () => {
    const trip = await startTrip();
    const [first, bad, last] = [
      await savedDraft(trip),
      await savedDraft(trip),
      await savedDraft(trip),
    ];
    const key = [...trip.device.disk.keys()].find((name) => name.endsWith(bad.id));
    trip.device.disk.set(key, bytes);
    await trip.restart();

    const flags = (await trip.app.drafts.list()).map(({ id, unreadable }) => [
      id,
      Boolean(unreadable),
    ]);
    assert.deepEqual(flags, [
      [first.id, false],
      [last.id, false],
      [bad.id, true],
    ]);
    assert.deepEqual((await trip.app.drafts.get(last.id)).answers, last.answers);
    assert.equal(trip.device.disk.get(key), bytes);
  });
}

test('Submit tapped twice, with a save still on its way, makes one record and no draft', async () => {
  const trip = await startTrip();
  const draft = await savedDraft(trip);
  const tap = (now) => submitDraft(trip.app, trip.form, draft, now);
  await Promise.all([tap(Date.now()), trip.app.drafts.save(draft), tap(Date.now() + 200)]);
  await trip.rest();
  assert.deepEqual(
    [(await trip.rows()).length, trip.states(), await trip.app.drafts.list()],
    [1, [], []],
  );
});

test('a draft that one tab submitted can be neither saved nor submitted by another', async () => {
  const trip = await startTrip();
  const draft = await savedDraft(trip);
  const otherTab = trip.device.launch(trip.person);
  const open = await otherTab.drafts.get(draft.id);
  await submitDraft(trip.app, trip.form, draft);
  await assert.rejects(otherTab.drafts.save(open), { code: 'draftGone' });
  await assert.rejects(submitDraft(otherTab, trip.form, open), { code: 'draftGone' });
});

test('a tab that holds old answers cannot put them over those of another tab', async () => {
  const trip = await startTrip();
  const draft = await savedDraft(trip);
  const otherTab = trip.device.launch(trip.person);
  const open = await otherTab.drafts.get(draft.id);
  await otherTab.drafts.save({ ...open, place: 'village' });
  await trip.app.drafts.save(draft);

  const answers = { village: 'Newer' };
  await otherTab.drafts.save({ ...open, answers });
  await assert.rejects(trip.app.drafts.save(draft), { code: 'draftChanged' });
  await assert.rejects(submitDraft(trip.app, trip.form, draft), { code: 'draftChanged' });
  const newer = await trip.app.drafts.get(draft.id);
  assert.deepEqual(newer.answers, answers);
  await submitDraft(trip.app, trip.form, newer);
});

test('Retry in two tabs sends five items once', async () => {
  const trip = await startTrip();
  const otherTab = trip.device.launch(trip.person);
  await trip.submitOffline(...[...'ABCDE'].map((village) => [village, { photos: 1 }]));
  await Promise.all([trip.app.queue.retryAll(), otherTab.queue.retryAll()]);
  assert.deepEqual(await trip.villages(), [...'ABCDE']);
  assert.equal(trip.requestsTo('/uploads').length, 5);
  assert.deepEqual(otherTab.queue.status().entries, []);
});

test('photos go with a discarded draft, and with a question that ended up hidden', async () => {
  const trip = await startTrip();
  await trip.app.drafts.discard((await savedDraft(trip, {}, 2)).id);
  assert.deepEqual([trip.device.photos.size, await trip.app.drafts.list()], [0, []]);

  const result = {
    form: trip.form,
    answers: { village: 'A' },
    capturedAt: new Date().toISOString(),
  };
  await trip.app.drafts.submit(await savedDraft(trip, {}, 2), result);
  assert.equal(trip.device.photos.size, 0);
});

/** Makes the device refuse any write that would take it past its present use. */
const fillUp = ({ device }) => {
  const used = () => [...device.disk.values()].reduce((sum, { length }) => sum + length, 0);
  const limit = used();
  device.intercept = ({ name, args, run }) =>
    name === 'setMany' && used() + JSON.stringify(args[0]).length > limit
      ? Promise.reject(new Error('Disk full'))
      : run();
};

test('when storage is full, Submit drops cached lists, but no way to a form and no unsent work', async () => {
  const trip = await startTrip('admin');
  const version = { formId: trip.form.id, version: 1 };
  const list = `${SPARE_FOLDERS.seen}list`;
  await trip.app.download.run();
  await trip.app.store.commit({ put: { [list]: 'rows '.repeat(1000) } });
  const [kept, draft] = [await savedDraft(trip), await savedDraft(trip)];
  await trip.submitOffline('A');
  trip.device.isOffline = true;
  fillUp(trip);

  await submitDraft(trip.app, trip.form, draft);
  assert.equal(await trip.app.store.read(list), undefined);
  assert.ok(await trip.app.reader.stored(formVersion, version));
  assert.ok(await trip.app.reader.stored(projectForms, { projectId: trip.project.id }));
  assert.deepEqual(
    (await trip.app.drafts.list()).map(({ id }) => id),
    [kept.id],
  );
  assert.equal(trip.states().length, 2);
});

test('with nothing left to drop, Submit fails, the draft stays, and Submit works later', async () => {
  const trip = await startTrip();
  const draft = await savedDraft(trip, {}, 1);
  fillUp(trip);
  await assert.rejects(submitDraft(trip.app, trip.form, draft), { code: 'storageFull' });
  assert.deepEqual(
    [(await trip.app.drafts.get(draft.id)).answers, trip.states()],
    [draft.answers, []],
  );

  trip.onRequest(() => {});
  await submitDraft(trip.app, trip.form, draft);
  await trip.rest();
  assert.equal((await trip.rows()).length, 1);
});

test('a device that can write nothing more still empties its queue, photos and all', async () => {
  const trip = await startTrip();
  await trip.submitOffline(['A', { photos: 2 }], 'B');
  trip.device.intercept = ({ name, run }) =>
    name === 'setMany' ? Promise.reject(new Error('Disk full')) : run();
  await trip.rest();
  assert.deepEqual(
    [await trip.villages(), trip.states(), trip.device.photos.size],
    [['A', 'B'], [], 0],
  );
});

test('Submit does not wait for a long queue to load, and its record still goes last', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...Array.from({ length: 600 }, (_, index) => `V${index}`));
  trip.app.kill();
  trip.device.intercept = ({ run }) => settle().then(run);
  trip.app = trip.device.launch(trip.person);
  const loading = trip.app.queue.load();
  await settle();
  await trip.submit('Last');
  assert.ok(trip.states().length < 600);

  await loading;
  await trip.rest();
  const sent = trip.device.requests.flatMap(({ data }) => data.items ?? data);
  assert.deepEqual([sent.length, sent.at(-1).answers.village], [601, 'Last']);
});
