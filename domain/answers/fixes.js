import { knownAccuracy, meetsAccuracy } from './accuracy.js';

const EXCELLENT_ACCURACY_M = 5;
/** By then the user may have walked away from where the best fix was made. */
const BEST_FIX_LASTS_MS = 60_000;
const SHORTEST_GAP_MS = 400;
const STEADY_LAG_MS = 2000;

/** On a phone with a wrong clock every fix looks old, but live ones keep pace with that clock. */
const keepsPace = (fix, previous) =>
  previous !== undefined &&
  fix.timestamp > previous.timestamp &&
  fix.receivedAt - previous.receivedAt >= SHORTEST_GAP_MS &&
  Math.abs(fix.receivedAt - fix.timestamp - (previous.receivedAt - previous.timestamp)) <=
    STEADY_LAG_MS;

const isBetter = (fix, best) =>
  !best ||
  fix.receivedAt - best.receivedAt > BEST_FIX_LASTS_MS ||
  (knownAccuracy(fix) ?? Infinity) <= (knownAccuracy(best) ?? Infinity);

/** Adds a fix to a search, `{ best, last }`, which keeps the most accurate fresh one. */
export const withFix = ({ best, last }, fix, maxAgeMs) => {
  const isFresh = Math.abs(fix.receivedAt - fix.timestamp) <= maxAgeMs || keepsPace(fix, last);
  return { best: isFresh && isBetter(fix, best) ? fix : best, last: fix };
};

/** What is left of a search when the app returns to the front: its best fix, unless that is old. */
export const afterPause = ({ best }, now) =>
  best && Math.abs(now - best.receivedAt) <= BEST_FIX_LASTS_MS ? { best } : {};

/** Whether waiting any longer is pointless. */
export const isExcellent = (fix) => (knownAccuracy(fix) ?? Infinity) <= EXCELLENT_ACCURACY_M;

/** Rounds up, so that 50.04 m never passes for 50, but not for the noise in a 32-bit float. */
const roundUpToTenths = (metres) => Math.max(1, Math.ceil(metres * 10 - 0.001)) / 10;

/** The answer that accepting a fix gives. */
export const pointFrom = (fix) => {
  const accuracyM = knownAccuracy(fix) && roundUpToTenths(fix.accuracyM);
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM,
    ...(!meetsAccuracy({ accuracyM }) && { lowAccuracyAccepted: true }),
    ...(fix.mocked && { mocked: true }),
  };
};
