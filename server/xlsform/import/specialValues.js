import { allOf, anyOf, assume, leavesOf, requirementsOf, TESTS } from '../expression/logic.js';
import { takeBounds } from './bounds.js';

const LONGEST_RUN = 5;

/** Surveys write "Don't know" and "Refused" as negative numbers, or as 77, 98, 999 and the like. */
const looksLikeCode = (number) => number < 0 || /^(9+\d|8+\d|7+\d|6+6|5+5)$/.test(number);

const isOwnValue = (leaf, { key }) => leaf.field === key && leaf.op in TESTS && !leaf.otherField;

/** Spells out a short run of codes, such as `. > 95 and . < 100`, as the codes themselves. */
const spellOut = (alternative, field) => {
  const { bounds, rest } = takeBounds(requirementsOf(alternative), field);
  const length = bounds.max - bounds.min + 1;
  if (!field.integer || rest.length > 0 || !(length >= 1 && length <= LONGEST_RUN))
    return alternative;
  const codes = Array.from({ length }, (_, index) => bounds.min + index);
  return codes.every((code) => Number.isInteger(code) && looksLikeCode(code))
    ? anyOf(codes.map((value) => ({ field: field.key, op: 'eq', value })))
    : alternative;
};

/**
 * Recognises "a range, or one of these codes". Gives the `codes`, each of which passes the whole
 * constraint, and the constraint for `ordinary` answers. Special values are left out of sums and
 * averages, so a number is a code only if it looks like one or is `declared`: in `. = 0 or . > 500`
 * the 0 is an amount.
 */
export const splitCodes = (constraint, field, declared) => {
  const whole = allOf(
    requirementsOf(constraint).map((requirement) =>
      requirement.any ? anyOf(requirement.any.map((one) => spellOut(one, field))) : requirement,
    ),
  );
  const named = leavesOf(whole).filter((leaf) => isOwnValue(leaf, field) && leaf.op === 'eq');
  const candidates = [...new Set(named.map(({ value }) => value))].filter(
    (value) => looksLikeCode(value) || declared.includes(value),
  );

  const passes = (condition, answer) =>
    assume(condition, (leaf) =>
      isOwnValue(leaf, field) ? TESTS[leaf.op](answer, leaf.value) : undefined,
    ) === true;
  const codes = candidates.filter((value) => passes(whole, value));
  const excludeCodes = (condition) =>
    assume(condition, (leaf) =>
      isOwnValue(leaf, field) && codes.includes(leaf.value)
        ? { eq: false, ne: true }[leaf.op]
        : undefined,
    );
  const ordinary = excludeCodes(whole);
  return { codes, ordinary, excludeCodes, passesAnyway: (value) => passes(ordinary, value) };
};

/** The bounds around all the alternatives of a requirement such as `. = 0 or . >= 500`. */
export const boundsAround = ({ any = [] }, field) => {
  const ranges = any.map((one) =>
    isOwnValue(one, field) && one.op === 'eq'
      ? { min: one.value, max: one.value }
      : takeBounds(requirementsOf(one), field).bounds,
  );
  const outermost = (side, pick) => [side, pick(...ranges.map((range) => range[side]))];
  const sides = [outermost('min', Math.min), outermost('max', Math.max)];
  return Object.fromEntries(sides.filter(([, bound]) => Number.isFinite(bound)));
};
