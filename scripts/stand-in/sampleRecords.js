import { randomUUID } from 'node:crypto';
import { dayBounds } from '../../domain/calendar.js';
import { MAX_BATCH_RECORDS } from '../../domain/limits.js';
import { inChunks } from '../../server/db/rows.js';

const HOUR_MS = 3_600_000;

/** Draws that are the same on every start, from the Park–Miller generator. */
export const createDraws = (seed) => {
  let state = seed;
  const random = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  const near = (degrees, spread) => Number((degrees + (random() - 0.5) * spread).toFixed(5));
  return {
    chance: (share) => random() < share,
    between: (min, max) => Math.round(min + random() * (max - min)),
    pick: (list) => list[Math.floor(random() * list.length)],
    pointNear: ({ lat, lng }, spread) => ({ lat: near(lat, spread), lng: near(lng, spread) }),
  };
};

/** A submission of `form`, finished at an `hour` of a `day` in the project's time zone. */
export const recordOf = ({ timeZone }, form, { day, hour, openSeconds, ...rest }) => {
  const capturedMs = dayBounds(day, timeZone).start + hour * HOUR_MS;
  return {
    id: randomUUID(),
    formId: form.id,
    formVersion: form.version,
    startedAt: new Date(capturedMs - openSeconds * 1000).toISOString(),
    capturedAt: new Date(capturedMs).toISOString(),
    openSeconds,
    ...rest,
  };
};

/** Sends each record as its `author`. */
export const send = async (records) => {
  for (const person of new Set(records.map(({ author }) => author))) {
    const own = records.flatMap(({ author, ...record }) => (author === person ? record : []));
    for (const items of inChunks(own, MAX_BATCH_RECORDS)) {
      const reply = await person.call('POST', '/submissions/batch', { items });
      const refused = reply.items.find(({ error }) => error);
      if (refused) throw new Error(`A sample record was refused: ${JSON.stringify(refused.error)}`);
    }
  }
};

/** Approves the records or, given a reason, rejects them. */
export const review = (officer, records, reason) =>
  officer.call('POST', '/submissions/review', {
    ids: records.map(({ id }) => id),
    decision: reason ? 'reject' : 'approve',
    reason,
  });
