import { allOf, anyOf, assume, leavesOf, requirementsOf, TESTS } from '../expression/logic.js';
import { takeBounds } from './bounds.js';

const MAX_CODES = 20;

/** Surveys write "Don't know" and "Refused" as negative numbers, or as 77, 98, 999 and the like. */
export const looksLikeCode = (number) => number < 0 || /^(9+\d|8+\d|7+\d|6+6|5+5)$/.test(number);

const isOwnValue = (leaf, { key }) => leaf.field === key && leaf.op in TESTS && !leaf.otherField;

/** Spells out a short run of codes, such as `. > 95 and . < 100`, as the codes themselves. */
const spellOut = (alternative, field) => {
  const { bounds, rest } = takeBounds(requirementsOf(alternative), field);
  const length = bounds.max - bounds.min + 1;
  if (!field.integer || rest.length > 0 || !(length >= 1 && length <= 5)) return alternative;
  const codes = Array.from({ length }, (_, index) => bounds.min + index);
  return codes.every((code) => Number.isInteger(code) && looksLikeCode(code))
    ? anyOf(codes.map((value) => ({ field: field.key, op: 'eq', value })))
    : alternative;
};

/**
 * Recognises "a range, or one of these codes". Gives the `codes`, each of which passes the whole
 * constraint, and the constraint for `ordinary` answers.
 */
export const splitCodes = (constraint, field) => {
  const whole = allOf(
    requirementsOf(constraint).map((requirement) =>
      requirement.any ? anyOf(requirement.any.map((one) => spellOut(one, field))) : requirement,
    ),
  );
  const named = leavesOf(whole).filter((leaf) => isOwnValue(leaf, field) && leaf.op === 'eq');
  const candidates = [...new Set(named.map(({ value }) => value))];
  if (candidates.length > MAX_CODES) return { codes: [] };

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
