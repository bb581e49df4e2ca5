import { addPeriods, dayBounds, dayInZone, periodsBetween, periodStartOf } from '../calendar.js';
import { entryOf } from '../memoize.js';
import { isActive } from './register.js';

const periodAt = (ms, frequency, { timeZone, yearStartMonth }) =>
  periodStartOf(dayInZone(ms, timeZone), frequency, yearStartMonth);

const startMsOf = (periodStart, { timeZone }) => dayBounds(periodStart, timeZone).start;

/** Gives `(entry) => boolean`: whether the running period still lacks this form's record of it. */
export const dueCheckerFor = ({ formId, frequency }, project, today) => {
  const startMs = startMsOf(periodStartOf(today, frequency, project.yearStartMonth), project);
  return (entry) => isActive(entry) && !(entry.visits[formId] >= startMs);
};

/**
 * `{ periodStart, expected, visited }` for each period from the first visit on. `entries` are
 * `{ id, sinceMs, archivedMs }`, and `visits` are `{ entryId, atMs }`. An entry is expected from the
 * period in which it was added or first visited, until the one in which it was archived.
 */
export const coverageOf = ({ entries, visits, frequency, project, nowMs }) => {
  const visitedIn = new Map();
  for (const { entryId, atMs } of visits) {
    entryOf(visitedIn, periodAt(atMs, frequency, project), () => new Set()).add(entryId);
  }
  const last = periodAt(nowMs, frequency, project);
  const [first] = [...visitedIn.keys(), last].sort();
  const met = new Set();
  return periodsBetween(first, last, frequency, project.yearStartMonth).map((periodStart) => {
    const endMs = startMsOf(addPeriods(periodStart, frequency, 1), project);
    const isVisited = ({ id }) => visitedIn.get(periodStart)?.has(id) ?? false;
    const isListed = ({ id, sinceMs, archivedMs }) =>
      (sinceMs < endMs || met.has(id)) && (archivedMs ?? Infinity) >= endMs;
    const visited = entries.filter(isVisited);
    const missed = entries.filter((entry) => isListed(entry) && !isVisited(entry));
    visited.forEach(({ id }) => met.add(id));
    return {
      periodStart,
      expected: visited.length + missed.length,
      visited: visited.length,
      missedIds: missed.map(({ id }) => id),
    };
  });
};
