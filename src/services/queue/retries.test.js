import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inboxOf } from '../../../tests/support/notifications.js';
import { faults } from '../../../tests/support/queue/faults.js';
import { fieldTrips } from '../../../tests/support/queue/fieldTrip.js';
import { addPerson } from '../../../tests/support/serverSeed.js';
import { canReopen } from '../drafts.js';

const startTrip = fieldTrips();
const carries = (request, village) => JSON.stringify(request.data ?? '').includes(`"${village}"`);

const MINUTE = 60_000;

test('a failing item is tried after 30 s, 2 min and 10 min, then gets a badge and keeps trying', async () => {
  const trip = await startTrip();
  const start = trip.device.clock.now();
  const minutes = [];
  trip.onRequest(({ url }) => {
    if (url === '/submissions') minutes.push((trip.device.clock.now() - start) / MINUTE);
    return faults.dropped;
  });
  await trip.submit('A');
  await trip.pass(12 * MINUTE);
  const [{ state, nextTryAt }] = trip.app.queue.status().entries;
  assert.deepEqual([state, nextTryAt], ['waiting', start + 12.5 * MINUTE]);
  await trip.pass(21 * MINUTE);
  assert.deepEqual([minutes, trip.states()], [[0, 0.5, 2.5, 12.5, 22.5, 32.5], ['failed']]);
});

for (const name of ['dropped', 'stalled', 'badGateway', 'loginPage', 'loginPageInJson']) {
  test(`however long the fault ${name} lasts, records go within a minute of its end`, async () => {
    const trip = await startTrip();
    for (const minutes of [1, 3, 13, 14.2, 95]) {
      trip.onRequest(() => faults[name]);
      await trip.submit('A', { photos: 1 });
      await trip.submit('B');
      await trip.pass(minutes * MINUTE);
      assert.equal(trip.states().length, 2);
      trip.onRequest(() => {});
      await trip.pass(MINUTE + 1);
      assert.deepEqual(trip.states(), [], `after ${minutes} minutes`);
    }
    assert.equal((await trip.rows()).length, 10);
  });
}

test('Retry frees a photo that hangs', async () => {
  const trip = await startTrip();
  trip.onRequest(({ onUploadProgress }) => {
    onUploadProgress({ loaded: 1_000_000 });
    return faults.stalled;
  });
  await trip.submit('A', { photos: 1 });
  await trip.pass(MINUTE);
  trip.onRequest(() => {});
  trip.app.queue.retryAll();
  await trip.pass(5000);
  assert.deepEqual(await trip.villages(), ['A']);
});

test('progress never goes back, also past a refused record', async () => {
  const trip = await startTrip();
  await trip.submitOffline(
    ...[1, 2, 150, 4, 5].map((households) => ['A', { households, photos: 1 }]),
  );
  const shown = [];
  trip.app.queue.subscribe(() => shown.push(trip.app.queue.status().progress ?? []));
  await trip.rest();
  const done = shown.flat().map((progress) => progress.done);
  assert.deepEqual([...new Set(shown.flat().map(({ total }) => total))], [5]);
  assert.deepEqual([done, done.at(-1)], [done.toSorted(), 5]);
});

for (const [name, fault] of Object.entries(faults).filter(([key]) => key !== 'stalled')) {
  test(`after the fault ${name}, the record and its photos stay queued, then arrive once`, async () => {
    const trip = await startTrip();
    const officers = [await addPerson(trip, 'officer'), await addPerson(trip, 'officer')];
    trip.onRequest(({ url }) => url === '/submissions' && fault);
    const { id } = await trip.submit('A', { photos: 2 });
    await trip.rest();
    assert.deepEqual(trip.states(), ['waiting']);
    assert.equal(trip.device.photos.size, 2);

    trip.onRequest(() => {});
    await trip.wait();
    assert.deepEqual(
      (await trip.rows()).map(({ photoUrls }) => photoUrls.length),
      [2],
    );
    assert.equal(trip.device.photos.size, 0);
    for (const officer of officers) {
      const told = (await inboxOf(officer)).map(({ trigger, entityId }) => [trigger, entityId]);
      assert.deepEqual(told, [['submission_received', id]]);
    }
  });
}

test('a record that timed out may have arrived, so it cannot be edited', async () => {
  const trip = await startTrip();
  trip.onRequest(() => (call) => {
    const stalled = faults.stalled(call);
    trip.device.clock.skip();
    return stalled;
  });
  await trip.submit('A');
  await trip.rest();
  const [{ item, reason }] = trip.app.queue.status().entries;
  assert.equal(reason.code, 'timedOut');
  assert.equal(canReopen(item), false);
  await assert.rejects(trip.app.drafts.reopen(item.id));
});

test('with 1,000 queued and the server unreachable, there is one attempt and then a wait', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...Array.from({ length: 1000 }, (_, index) => `V${index}`));
  trip.onRequest(() => faults.dropped);
  await trip.restart();
  await trip.rest();
  await trip.submit('One more');
  await trip.rest();
  assert.equal(trip.device.requests.length, 1);

  trip.onRequest(() => {});
  assert.equal(await trip.wait(), 30_000);
  assert.equal(trip.device.requests.length, 12, 'the records share requests');
  assert.deepEqual(trip.states(), []);
});

test('three days in airplane mode use no attempts', async () => {
  const trip = await startTrip();
  trip.device.isOffline = true;
  await trip.submit('A');
  await trip.rest();
  for (let passed = 0; passed < 3 * 86_400_000;) passed += await trip.wait();
  assert.deepEqual(
    trip.app.queue.status().entries.map(({ state, reason }) => [state, reason]),
    [['waiting', undefined]],
  );

  trip.device.isOffline = false;
  await trip.app.queue.restart();
  assert.deepEqual(await trip.villages(), ['A']);
});

test('a record that breaks the server holds the order until its tries run out, then is skipped', async () => {
  const trip = await startTrip();
  await trip.submitOffline('A', 'B', 'C');
  trip.onRequest((request) => carries(request, 'A') && faults.serverError);
  await trip.rest();
  await trip.wait();
  await trip.wait();
  assert.deepEqual(await trip.villages(), []);
  await trip.wait();
  assert.deepEqual(await trip.villages(), ['B', 'C']);
  assert.deepEqual(trip.states(), ['failed']);

  await trip.pass(60 * MINUTE);
  assert.ok(trip.requestsTo('/submissions').length < 12);
  trip.onRequest(() => {});
  await trip.pass(10 * MINUTE);
  assert.deepEqual(trip.states(), []);
});

test('a bad record deep in a batch costs only itself a badge', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...Array.from({ length: 100 }, (_, index) => `V${index}`));
  trip.onRequest((request) => carries(request, 'V1') && faults.serverError);
  await trip.rest();
  await trip.pass(60 * MINUTE);
  assert.equal((await trip.rows()).length, 99);
  assert.deepEqual(trip.states(), ['failed']);
});

test('nothing passes an item that is out of tries while the server is silent', async () => {
  const trip = await startTrip();
  await trip.submitOffline('A', 'B');
  trip.onRequest(
    (request) => (carries(request, 'A') || request.url === '/health') && faults.dropped,
  );
  await trip.rest();
  await trip.pass(60 * MINUTE);
  assert.deepEqual(trip.states(), ['failed', 'waiting']);
  assert.deepEqual(await trip.villages(), []);
});

test('an answer to any other request ends the wait for the network', async () => {
  const trip = await startTrip();
  trip.onRequest(() => faults.dropped);
  await trip.submit('A');
  await trip.rest();
  trip.onRequest(() => {});
  await trip.app.client.request({ url: '/orgs' });
  await trip.rest();
  assert.deepEqual(await trip.villages(), ['A']);
});

test('a batch that a proxy finds too large goes in smaller ones, with no wait', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...'ABCDEFGH');
  const tooLarge = async () => ({ status: 413, headers: {}, data: 'Too large' });
  trip.onRequest(({ data }) => data?.items?.length > 3 && tooLarge);
  await trip.rest();
  assert.deepEqual(await trip.villages(), [...'ABCDEFGH']);
});

test('a clock reset to 1980 changes neither the order nor the wait', async () => {
  const trip = await startTrip();
  trip.onRequest(() => faults.dropped);
  await trip.submit('A');
  await trip.rest();
  trip.device.clock.setDate('1980-01-06');
  await trip.submit('B');
  trip.onRequest(() => {});
  assert.equal(await trip.wait(), 30_000);

  const sent = trip.device.requests.at(-1).data.items.map(({ answers }) => answers.village);
  assert.deepEqual(sent, ['A', 'B']);
  const flags = (await trip.rows()).map(({ answers, clockFlagged }) => [
    answers.village,
    clockFlagged,
  ]);
  assert.deepEqual(flags, [
    ['A', false],
    ['B', true],
  ]);
});

test('discarding the item that the queue waits on lets the others go at once', async () => {
  const trip = await startTrip();
  await trip.submitOffline('A', 'B');
  trip.onRequest((request) => carries(request, 'A') && faults.serverError);
  await trip.rest();
  await trip.app.queue.discard(trip.app.queue.status().entries[0].item.id);
  await trip.rest();
  assert.deepEqual(await trip.villages(), ['B']);
});
