import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faults } from '../../tests/support/queue/faults.js';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { draftOn } from '../../tests/support/queue/records.js';
import { addPerson } from '../../tests/support/serverSeed.js';
import { formVersion } from '../api/publishedForms.js';

const startTrip = fieldTrips();

const signInOn = async (trip) => {
  await trip.restart();
  await trip.app.start();
  return trip.app.reader;
};

test('five requests that meet an expired token share one refresh', async () => {
  const trip = await startTrip();
  trip.app.tokens.token = 'expired';
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => trip.app.client.request({ url: '/orgs' })),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200, 200],
  );
  assert.equal(trip.requestsTo('/auth/refresh').length, 1);
});

for (const name of [
  'lostReply',
  'serverError',
  'loginPage',
  'loginPageAskingForPassword',
  'loginPageInJson',
]) {
  test(`a refresh that meets the fault ${name} is not a sign-out`, async () => {
    const trip = await startTrip();
    trip.app.tokens.token = 'expired';
    trip.onRequest(({ url }) => url === '/auth/refresh' && faults[name]);
    await trip.submit('A');
    await trip.rest();
    trip.onRequest(() => {});
    await trip.wait();
    assert.deepEqual(await trip.villages(), ['A']);
  });
}

test('when refresh is refused, four items wait for a sign-in and then go', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...'ABCD');
  await trip.person.post('/auth/logout', { refreshToken: trip.person.refreshToken });
  await trip.rest();
  assert.deepEqual([trip.app.tokens, trip.app.queue.status().pause.reason], [null, 'signIn']);
  assert.deepEqual(trip.states(), ['waiting', 'waiting', 'waiting', 'waiting']);

  const { email, password } = trip.person;
  await trip.restart({
    ...trip.person,
    ...(await trip.admin.post('/auth/login', { email, password })),
  });
  await trip.rest();
  assert.deepEqual(await trip.villages(), [...'ABCD']);
});

test("the next user neither sees nor sends the first one's work", async () => {
  const trip = await startTrip();
  await signInOn(trip);
  await trip.submitOffline('A', 'B');
  await trip.app.drafts.save(draftOn(trip.device, trip.form));

  trip.app.close();
  await trip.restart(await addPerson(trip, 'field'));
  await trip.rest();
  const copy = await trip.app.reader.stored(formVersion, { formId: trip.form.id, version: 1 });
  assert.deepEqual(
    [trip.states(), await trip.app.drafts.list(), await trip.rows(), copy],
    [[], [], [], undefined],
  );

  await trip.restart();
  await trip.rest();
  assert.deepEqual(
    (await trip.rows()).map(({ submittedBy }) => submittedBy),
    [trip.person.id, trip.person.id],
  );
  assert.equal((await trip.app.drafts.list()).length, 1);
});
