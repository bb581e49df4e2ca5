import { addDays, daysBetween, periodEndOf, periodsBetween } from '../calendar.js';
import { withoutNoise } from '../formulas/arithmetic.js';
import { quantileOf } from './statistics.js';

/**
 * @typedef {object} Bin One bar of a histogram.
 * @property {number | string} [from] Its lowest number, first day or hour. The first may have none.
 * @property {number | string} [to] Its highest whole number or last day.
 * @property {number} [below] In place of `to`, the number that it stops short of.
 * @property {number} count How many answers it holds.
 */

const MOST_BINS = 16;
const MOST_DATE_BINS = 45;
// The share at each end that may be gathered in one bar, so that a stray answer flattens nothing.
const TAIL = 0.02;

const roundStepAbove = (least) => {
  const power = 10 ** Math.floor(Math.log10(least));
  return withoutNoise(power * [1, 2, 5, 10, 20].find((times) => times * power >= least));
};

const spansOfNumbers = (sorted) => {
  if (sorted.length === 0) return [];
  const [min, max] = [sorted[0], sorted[sorted.length - 1]];
  const [low, high] = [quantileOf(sorted, TAIL), quantileOf(sorted, 1 - TAIL)];
  const reach = high > low ? (high - low) / 2 : Infinity;
  const [start, end] = [low - min > reach ? low : min, max - high > reach ? high : max];
  const isWhole = sorted.every(Number.isSafeInteger);
  const step = roundStepAbove(Math.max((end - start) / MOST_BINS, isWhole ? 1 : 0));
  // Past the precision of a number, edges could not be told apart.
  if (!(step > Math.abs(end) / 1e13 && step < Infinity)) return [{ from: min, to: max }];

  const [first, last] = [start, end].map((value) => Math.floor(withoutNoise(value / step)));
  const edges = Array.from({ length: last - first + 2 }, (_, n) =>
    withoutNoise((first + n) * step),
  );
  const spans = [undefined, ...edges].map((from, at) =>
    isWhole && at < edges.length ? { from, to: edges[at] - 1 } : { from, below: edges[at] },
  );
  return spans.slice(min < edges[0] ? 0 : 1, max < edges.at(-1) ? -1 : undefined);
};

/** The `Bin`s of numbers in rising order: with round edges, or those of the `spans` given. */
export const numberBins = (sorted, spans = spansOfNumbers(sorted)) => {
  let next = 0;
  return spans.map((span) => {
    const start = next;
    while (next < sorted.length && !(sorted[next] >= span.below || sorted[next] > span.to))
      next += 1;
    return { ...span, count: next - start };
  });
};

const spansBetween = (first, last) => {
  const days = daysBetween(first, last) + 1;
  const length = [1, 7].find((size) => days / size <= MOST_DATE_BINS);
  if (length) {
    return Array.from({ length: Math.ceil(days / length) }, (_, n) => ({
      from: addDays(first, n * length),
      to: addDays(first, Math.min((n + 1) * length, days) - 1),
    }));
  }
  const frequency = days / 30 <= MOST_DATE_BINS ? 'monthly' : 'annual';
  const starts = periodsBetween(first, last, frequency);
  const size = Math.ceil(starts.length / (MOST_DATE_BINS + 1));
  return starts.flatMap((from, at) =>
    at % size ? [] : { from, to: periodEndOf(starts[at + size - 1] ?? starts.at(-1), frequency) },
  );
};

/** The `Bin`s of a Map from date to count: days, weeks, months or years, whichever fit. */
export const dateBins = (counts, spans) => {
  const days = [...counts.keys()].sort();
  if (days.length === 0) return [];
  return (spans ?? spansBetween(days[0], days.at(-1))).map((span) => ({
    ...span,
    count: days
      .filter((day) => day >= span.from && day <= span.to)
      .reduce((sum, day) => sum + counts.get(day), 0),
  }));
};

/** The `Bin`s of a Map from an hour, such as "07", to its count. */
export const hourBins = (counts) =>
  Array.from({ length: counts.size > 0 ? 24 : 0 }, (_, hour) => {
    const from = String(hour).padStart(2, '0');
    return { from, count: counts.get(from) ?? 0 };
  });
