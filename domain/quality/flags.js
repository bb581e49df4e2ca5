import { pathText } from '../answers/paths.js';
import { outlineOf } from '../forms/outline.js';
import { nameOf } from '../forms/texts.js';
import { forEachAnswer, isAmount, measureInterview } from './interview.js';
import { usualSeconds } from './norms.js';

/**
 * @typedef {object} Flag A reason to look at a record again. It never refuses one.
 * @property {string} code `duplicate`, `outlier`, `tooFast` or `sameSpot`. Other properties hold
 *   the figures that its message quotes.
 * @property {string} [key] The question that it is about, with its `label`.
 * @property {string} [path] Where that answer is, such as "members/2/age".
 * @property {string | number} [value] The answer.
 */

const SPOT_METRES = 15;
const SPOT_MS = 3_600_000;
const FEWEST_AT_A_SPOT = 3;
// Looking no further keeps the cost level, even if a program gives every record one time.
const NEIGHBOURS_EACH_WAY = 20;
const METRES_PER_DEGREE = 111_320;

/** The part of a `Flag` that says which answer it is about. */
export const aboutAnswer = (form, { key, path, value }) => ({
  key,
  path: pathText(path),
  label: nameOf(outlineOf(form).nodeOf(key).field),
  value,
});

/** The `outlier` and `tooFast` flags of a record, by its form's `Norms`. */
export const flagsAgainstNorms = (form, record, { ranges, pace }, measures) => {
  const flags = [];
  forEachAnswer(form, record.answers, (field, value, rowPath) => {
    const { key } = field;
    const range = value !== 0 && isAmount(field, value) && ranges.get(key);
    if (!range || (value >= range.lowest && value <= range.highest)) return;
    const about = aboutAnswer(form, { key, path: [...rowPath, key], value });
    flags.push({ code: 'outlier', ...about, usualFrom: range.usualFrom, usualTo: range.usualTo });
  });
  if (!pace) return flags;
  const { seconds, answered } = measures ?? measureInterview(form, record);
  const usual = usualSeconds(pace, answered);
  if (seconds !== null && seconds * pace.times < usual)
    flags.push({ code: 'tooFast', seconds, answered, usualSeconds: Math.round(usual) });
  return flags;
};

const isAtSpot = (one, other) => {
  const east = (one.lng - other.lng) * Math.cos((one.lat * Math.PI) / 180);
  return (
    Math.abs(one.capturedMs - other.capturedMs) <= SPOT_MS &&
    Math.sqrt(east ** 2 + (one.lat - other.lat) ** 2) * METRES_PER_DEGREE <= SPOT_METRES
  );
};

export const neighboursIn = (trail, at) =>
  trail.slice(Math.max(at - NEIGHBOURS_EACH_WAY, 0), at + NEIGHBOURS_EACH_WAY + 1);

/**
 * The `sameSpot` flag, if any, of the interview `at` a place in one person's `trail`: each of their
 * interviews that has a point, as `{ capturedMs, lat, lng, isRejected }`, in the order of capture.
 */
export const flagsOfPlace = (trail, at) => {
  const count = neighboursIn(trail, at).filter(
    (one) => one === trail[at] || (!one.isRejected && isAtSpot(one, trail[at])),
  ).length;
  return count >= FEWEST_AT_A_SPOT ? [{ code: 'sameSpot', count, metres: SPOT_METRES }] : [];
};
