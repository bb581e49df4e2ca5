import { randomUUID } from 'node:crypto';
import { addDays, dayBounds, dayInZone } from '../../domain/calendar.js';
import { MAX_BATCH_RECORDS } from '../../domain/limits.js';
import { inChunks } from '../../server/db/rows.js';
import { FAULTS, SITES, SOURCES } from './sampleForm.js';

const VISITS = 320;
const AWAITING_REVIEW = 14;
const REJECT_EVERY = 40;
const HOUR_MS = 3_600_000;

/** The Park–Miller generator: numbers from 0 to 1 that are the same on every start. */
const createRandom = () => {
  let state = 2024;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
};

/** As `progress` goes from 0 to 1, more pumps work and queues shorten a little. */
const makeVisit = (random, day, progress) => {
  const between = (min, max) => Math.round(min + random() * (max - min));
  const pick = (list) => list[Math.floor(random() * list.length)];
  const near = (degrees) => Number((degrees + (random() - 0.5) * 0.14).toFixed(5));
  const site = pick(SITES);
  const working = random() < 0.58 + 0.22 * progress;
  const households = between(12, 70);
  const findings = working
    ? { households, paying: between(4, households), wait: between(25, 65 - 9 * progress) }
    : { faults: [pick(Object.keys(FAULTS))], stopped: addDays(day, -between(2, 60)) };
  const place = { lat: near(site.lat), lng: near(site.lng), accuracyM: between(4, 30) };
  return { area: site.name, source: pick(Object.keys(SOURCES)), working, ...findings, place };
};

const makeRecords = ({ project: { startDate, timeZone }, form, today }) => {
  const random = createRandom();
  const [first, last] = [startDate, today].map((day) => dayBounds(day, timeZone).start);
  return Array.from({ length: VISITS }, (_, index) => {
    const day = dayInZone(first + ((last - first) * index) / VISITS, timeZone);
    const capturedMs = dayBounds(day, timeZone).start + (8 + random() * 8) * HOUR_MS;
    return {
      id: randomUUID(),
      formId: form.id,
      formVersion: form.version,
      capturedAt: new Date(capturedMs).toISOString(),
      answers: makeVisit(random, day, index / VISITS),
    };
  });
};

const send = async ({ field, field2 }, records) => {
  const isNorth = ({ answers }) => answers.place.lat > -1.4;
  for (const monitor of [field, field2]) {
    const own = records.filter((record) => isNorth(record) === (monitor === field));
    for (const items of inChunks(own, MAX_BATCH_RECORDS)) {
      const reply = await monitor.call('POST', '/submissions/batch', { items });
      const refused = reply.items.find(({ error }) => error);
      if (refused) throw new Error(`A sample visit was refused: ${refused.error.message}`);
    }
  }
};

/** Sends months of visits. Most are approved, a few are rejected, and the latest await review. */
export const seedVisits = async (scene) => {
  const { officer } = scene.people;
  const records = makeRecords(scene);
  const older = records.slice(0, -AWAITING_REVIEW);
  await send(scene.people, older);

  const review = (isRejected, decision) =>
    officer.call('POST', '/submissions/review', {
      ids: older.filter((_, n) => (n % REJECT_EVERY === 0) === isRejected).map(({ id }) => id),
      ...decision,
    });
  await review(false, { decision: 'approve' });
  await review(true, { decision: 'reject', reason: 'The location is far from this water point' });
  const { newestIds } = await officer.call('GET', '/notifications/unread');
  await officer.call('POST', '/notifications/read', { upTo: newestIds[0] });

  await send(scene.people, records.slice(-AWAITING_REVIEW));
};
