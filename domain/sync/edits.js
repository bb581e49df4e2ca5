/**
 * An edit holds only the properties that someone changed, and in `base` what they saw of those
 * same properties. So edits to different properties never conflict.
 * @typedef {object} Conflict
 * @property {string} property The name of a property that two people changed.
 * @property {unknown} base What the later editor saw.
 * @property {unknown} yours What the later editor wants.
 * @property {unknown} theirs What is stored now.
 */

const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares JSON values. A missing value is the same as null, and the order of keys is ignored. */
const isSame = (one, other) =>
  isObject(one) && isObject(other)
    ? Object.keys({ ...one, ...other }).every((key) => isSame(one[key], other[key]))
    : (one ?? null) === (other ?? null);

const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));

/** The edit that gives `before` the properties of `after`. */
export const editOf = (before, after) => {
  const changed = Object.keys(after).filter((key) => !isSame(before[key], after[key]));
  return { ...pick(after, changed), base: pick(before, changed) };
};

/** An edit's new values. */
export const valuesOf = ({ base, ...values }) => values;

export const isEmptyEdit = (edit) => Object.keys(valuesOf(edit)).length === 0;

/** The properties that someone else has changed since the editor saw them, to another value. */
export const findConflicts = (stored, { base = {}, ...values }) =>
  Object.keys(base)
    .filter((key) => key in values)
    .filter((key) => !isSame(stored[key], base[key]) && !isSame(stored[key], values[key]))
    .map((property) => ({
      property,
      base: base[property],
      yours: values[property],
      theirs: stored[property] ?? null,
    }));

/** The edit to send again, once its author has chosen 'mine' or 'theirs' for its conflicts. */
export const resolveConflicts = (edit, conflicts, choice) => {
  const stored = Object.fromEntries(conflicts.map(({ property, theirs }) => [property, theirs]));
  return { ...edit, ...(choice === 'theirs' && stored), base: { ...edit.base, ...stored } };
};
