import { addPeriods, dayInZone } from '../../domain/calendar.js';
import { pagesOf } from './pagesOf.js';

const DAY_MS = 86_400_000;

const yearBefore = (date) => `${addPeriods(date, 'annual', -1).slice(0, 7)}${date.slice(7)}`;

/** A capture time over a day ahead of receipt, or over a year before the project's start. */
export const isWrongClock = (capturedMs, receivedMs, { startDate, timeZone }) =>
  capturedMs > receivedMs + DAY_MS || dayInZone(capturedMs, timeZone) < yearBefore(startDate);

/** Judges the clocks again after a project's start or zone has changed. Gives how many it altered. */
export const reflagClocks = async (trx, before, project) => {
  const laterStart = Math.max(Date.parse(before.startDate), Date.parse(project.startDate));
  const mayChange = trx
    .selectFrom('submissions')
    .select(['syncedAt', 'clockFlagged'])
    .where('projectId', '=', project.id)
    .where('capturedMs', '<', laterStart - 363 * DAY_MS);
  let altered = 0;
  for await (const rows of pagesOf(mayChange)) {
    const keys = rows
      .filter(
        (row) =>
          isWrongClock(row.capturedMs, Date.parse(row.syncedAt), project) !== row.clockFlagged,
      )
      .map(({ seq }) => seq);
    if (keys.length > 0) {
      await trx
        .updateTable('submissions')
        .set((eb) => ({ clockFlagged: eb.not(eb.ref('clockFlagged')) }))
        .where('seq', 'in', keys)
        .execute();
    }
    altered += keys.length;
  }
  return altered;
};
