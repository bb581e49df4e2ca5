/**
 * Turns entries into an indicator's tallies: `{ SERIES: { PERIOD_START: Tally } }`.
 *
 * Most indicators have one series, named after their frequency, and longer spans add its tallies
 * up. That fails with `oncePer`, since a quarter has 80 pumps and not 240 visits. Such an indicator
 * also has a series for each longer frequency, and one called `added`: how each period changes the
 * tally of the whole project. To keep those, it needs each identity's latest entry of every period.
 */
import { periodStartOf } from '../calendar.js';
import { byPeriod } from './definition.js';
import { frequenciesFrom } from './periods.js';
import { addTo, emptyTally } from './tally.js';

const REPEATED = { leftOut: { repeated: 1 } };

const tallyOf = ({ breakdowns }, { amount, leftOut, groups, holdsRows }) => {
  if (holdsRows) return { submissions: 1 };
  if (leftOut) return { leftOut: { [leftOut]: 1 } };
  const own = { total: amount, count: 1 };
  const inGroups = ({ key }, index) => [
    key,
    Object.fromEntries(groups[index].map((group) => [group, own])),
  ];
  return { ...own, groups: Object.fromEntries(breakdowns.map(inGroups)) };
};

/** Each series and period, as `[series, start]`, that an entry belongs to. */
const placesOf = ({ frequency, yearStartMonth, oncePer }, { periodStart }) => {
  if (!oncePer) return [[frequency, periodStart]];
  const inSeries = (series) => [series, periodStartOf(periodStart, series, yearStartMonth)];
  return [...frequenciesFrom(frequency).map(inSeries), ['added', periodStart]];
};

const addAt = (tallies, [series, start], tally, times) => {
  tallies[series] ??= emptyTally();
  tallies[series][start] ??= emptyTally();
  addTo(tallies[series][start], tally, times);
};

/**
 * Adds an entry, or takes it out with -1 times. One with an identity goes in as "repeated", until
 * `moveLatest` makes it count.
 */
export const addEntry = (tallies, indicator, entry, times) => {
  const tally = entry.identity === undefined ? tallyOf(indicator, entry) : REPEATED;
  for (const place of placesOf(indicator, entry)) addAt(tallies, place, tally, times);
};

/** Where each of an identity's latest entries counts, and where a later one takes it out again. */
const effectsOf = (indicator, latest) => {
  const effects = new Map();
  [...latest].sort(byPeriod).forEach((entry, index, sorted) => {
    for (const place of placesOf(indicator, entry)) effects.set(`${place}`, [place, entry, 1]);
    const { periodStart } = entry;
    if (index > 0) effects.set(periodStart, [['added', periodStart], sorted[index - 1], -1]);
  });
  return effects;
};

/** Follows a change to one identity's latest entries: lists with at most one for each period. */
export const moveLatest = (tallies, indicator, before, after) => {
  const apply = (effects, others, sign) => {
    for (const [name, [place, entry, times]] of effects) {
      if (others.get(name)?.[1] !== entry) {
        addAt(tallies, place, tallyOf(indicator, entry), sign * times);
        addAt(tallies, place, REPEATED, -sign * times);
      }
    }
  };
  const [old, fresh] = [effectsOf(indicator, before), effectsOf(indicator, after)];
  apply(old, fresh, -1);
  apply(fresh, old, 1);
};

/** An identity's `latest` entries once one is added, and the `earlier` one of that period, if any. */
export const withEntry = (latest, entry) => {
  const rival = latest.find(({ periodStart }) => periodStart === entry.periodStart);
  if (rival && rival.position > entry.position) return { latest, earlier: entry };
  return { latest: [...latest.filter((other) => other !== rival), entry], earlier: rival };
};

/** Counts entries as they come, in memory. */
export const startCounting = (indicator) => {
  const tallies = emptyTally();
  const latestOf = new Map();
  const add = (entry) => {
    addEntry(tallies, indicator, entry, 1);
    if (entry.identity === undefined) return;
    const before = latestOf.get(entry.identity) ?? [];
    const { latest } = withEntry(before, entry);
    latestOf.set(entry.identity, latest);
    moveLatest(tallies, indicator, before, latest);
  };
  return { tallies, add };
};
