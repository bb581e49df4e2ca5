import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inboxOf } from '../../../tests/support/notifications.js';
import { faults } from '../../../tests/support/queue/faults.js';
import { fieldTrips } from '../../../tests/support/queue/fieldTrip.js';
import { addPerson } from '../../../tests/support/serverSeed.js';
import { canReopen } from '../drafts.js';

const startTrip = fieldTrips();
const carries = (request, village) => JSON.stringify(request.data ?? '').includes(`"${village}"`);

test('a failing item is tried after 30 s, 2 min and 10 min, then stays with a badge', async () => {
  const trip = await startTrip();
  trip.onRequest(() => faults.dropped);
  await trip.submit('A');
  await trip.rest();
  assert.equal(trip.app.queue.status().pause.nextTryAt, trip.device.clock.now() + 30_000);

  const waits = [await trip.wait(), await trip.wait(), await trip.wait(), await trip.wait()];
  assert.deepEqual(waits, [30_000, 120_000, 600_000, undefined]);
  assert.equal(trip.requestsTo('/submissions').length, 4);
  assert.deepEqual(trip.states(), ['failed']);

  trip.onRequest(() => {});
  await trip.app.queue.retryAll();
  assert.deepEqual(await trip.villages(), ['A']);
  assert.deepEqual(trip.states(), []);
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

test('a record that breaks the server holds the order until its tries run out, then is passed', async () => {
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
});

test('a bad record deep in a batch costs only itself a badge', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...Array.from({ length: 100 }, (_, index) => `V${index}`));
  trip.onRequest((request) => carries(request, 'V1') && faults.serverError);
  await trip.rest();
  while ((await trip.wait()) !== undefined);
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
  while ((await trip.wait()) !== undefined);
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
