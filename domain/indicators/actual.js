import { addsUp, isRatio } from './definition.js';
import { figureOf } from './figures.js';
import { periodOf, spanAround, widen, within } from './periods.js';
import { sumOf } from './tally.js';

/**
 * Where an indicator stands.
 * @typedef {object} Standing
 * @property {?number} actual Null without data.
 * @property {object} [figure] The figure that the actual comes from.
 * @property {object} [span] The span of that figure.
 * @property {string} [actualPeriod] The last period with data that the actual covers.
 * @property {number} [soFar] The running period's value, unless the indicator is cumulative.
 * @property {boolean} [isSoFar] The actual takes in the running period, and may still move.
 */

const cumulativeStanding = (results, span, latest) => {
  const figure = figureOf(results, span);
  if (!figure) return { actual: null };
  if (!addsUp(results)) {
    return { actual: figure.value, figure, span, actualPeriod: latest?.periodStart };
  }
  return { actual: sumOf([results.baseline ?? 0, figure.value]), figure, span };
};

/**
 * Where an indicator stands today, or stood at the end of a `range` of dates. Unless it is
 * cumulative, that is its latest finished period with data, because the first record of a new month
 * says little. A range of several periods pools their records, but does not add up counts and sums:
 * three months' cases cannot be held against one month's target.
 */
export const standingOf = (results, today, range) => {
  const running = periodOf(results, today);
  const { to } = spanAround(results, range && range.to < today ? range.to : today);
  const known = within(results.values, { to }).filter(({ value }) => value !== null);
  if (results.cumulative) return cumulativeStanding(results, { to }, known.at(-1));

  const isRunning = ({ periodStart }) => results.source === 'form' && periodStart === running;
  const soFar = known.find(isRunning)?.value;
  const latest = known.filter((figure) => !isRunning(figure)).at(-1) ?? known.at(-1);
  if (!latest) return { actual: null };

  const whole = range && widen(results, range);
  const isPooled =
    whole && (isRatio(results) || results.oncePer) && within(known, whole).length > 1;
  const pooled = isPooled && figureOf(results, whole);
  // A figure that names a period is the latest alone, because the span could not be pooled.
  const [figure, span, last] =
    pooled && !pooled.periodStart
      ? [pooled, whole, known.at(-1)]
      : [latest, spanAround(results, latest.periodStart), latest];
  return {
    actual: figure.value,
    figure,
    span,
    actualPeriod: last.periodStart,
    soFar,
    ...(isRunning(last) && { isSoFar: true }),
  };
};
