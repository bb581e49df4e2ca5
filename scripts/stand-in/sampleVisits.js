import { addDays } from '../../domain/calendar.js';
import { pointOf } from '../../domain/registers/places.js';
import { createDraws, recordOf } from './sampleRecords.js';
import { FAULTS } from './visitForm.js';

const DAYS_OF_A_ROUND = 24;
const NORTH_OF = -1.4;

/** As `progress` goes from 0 to 1, more pumps work and queues shorten a little. */
const makeAnswers = ({ chance, between, pick, pointNear }, entry, day, progress) => {
  const working = chance(0.58 + 0.25 * progress);
  const households = between(12, 70);
  const findings = working
    ? { households, paying: between(4, households), wait: between(25, 65 - 9 * progress) }
    : { faults: [pick(Object.keys(FAULTS))], stopped: addDays(day, -between(2, 25)) };
  const place = { ...pointNear(pointOf(entry), 0.0004), accuracyM: between(4, 20) };
  const { area, kind } = entry.properties;
  return { point: entry.id, area, kind, working, ...findings, place };
};

/** A round of the water points in each month up to yesterday, oldest first. Each misses a few. */
export const makeVisits = ({ people, project, register, forms, today, months }) => {
  const draws = createDraws(2024);
  return months.flatMap((month, round) =>
    register.entries.flatMap((entry, at) => {
      const day = addDays(month, Math.floor((at * DAYS_OF_A_ROUND) / register.entries.length));
      const progress = round / (months.length - 1);
      if (day >= today || draws.chance(0.22 - 0.17 * progress)) return [];
      return recordOf(project, forms.visit, {
        author: pointOf(entry).lat > NORTH_OF ? people.field : people.field2,
        day,
        hour: 9 + 4 * (at % 2) + draws.between(0, 120) / 60,
        openSeconds: draws.between(240, 540),
        answers: makeAnswers(draws, entry, day, progress),
      });
    }),
  );
};
