import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldTrips } from '../../../tests/support/queue/fieldTrip.js';
import { submit } from '../../../tests/support/serverSeed.js';
import { asSeen, reviewSubmissions } from '../../api/review.js';

const startTrip = fieldTrips();

test('of 64 approvals sent as one, only the two stale ones are set aside, in few requests', async () => {
  const trip = await startTrip('officer');
  await Promise.all(Array.from({ length: 64 }, () => submit(trip.admin, trip.form)));
  const seen = (await trip.rows()).map(asSeen);
  const stale = [seen[0].id, seen[41].id];
  await trip.admin.post('/submissions/review', { ids: stale, decision: 'reject', reason: 'No' });

  const outcome = await trip.app.queue.send(reviewSubmissions, { seen, decision: 'approve' });
  assert.equal(outcome.split, true);
  await trip.rest();
  await trip.restart();

  const notApproved = (await trip.rows()).filter(({ status }) => status !== 'approved');
  assert.deepEqual(
    notApproved.map(({ id }) => id),
    stale,
  );
  const setAside = trip.app.queue
    .status()
    .entries.map(({ item, reason }) => [item.request.data.ids, reason.code]);
  assert.deepEqual(setAside.sort(), stale.map((id) => [[id], 'reviewed_since']).sort());
  assert.ok(trip.requestsTo('/submissions/review').length < 32);
});
