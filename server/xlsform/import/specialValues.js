import { comparisonOf, isSelf, joinedBy, numberIn } from '../../../domain/xlsform/formulas.js';

const LONGEST_RUN = 5;
const CODE_DIGITS = /^(9[6-9]|99+\d|88+|888+\d|77+|777+\d|66+|555+)$/;
const ANY_NUMBER = { min: -Infinity, max: Infinity };

/** Surveys write "Don't know" and "Refused" as negative numbers, or as 77, 98, 999.9 and the like. */
const looksLikeCode = (number) =>
  number < 0 || (number > 60 && CODE_DIGITS.test(String(number).replace('.', '')));

const rangeOfComparison = (tree, { key, integer }) => {
  const { op, other } = comparisonOf(tree, (side) => isSelf(side, key)) ?? {};
  if (!op || op === '!=') return ANY_NUMBER;
  const value = numberIn(other);
  if (op === '=')
    return value === undefined ? ANY_NUMBER : { min: value, max: value, isExact: true };
  // Another answer limits it, which is a range although its end is not known.
  if (value === undefined)
    return { ...ANY_NUMBER, isRange: true, isRelative: true, hasCeiling: op.startsWith('<') };
  const isStrict = op.length === 1;
  const nextWhole = op === '<' ? Math.ceil(value) - 1 : Math.floor(value) + 1;
  const side = op.startsWith('<') ? 'max' : 'min';
  const end = isStrict && integer ? nextWhole : value;
  return { ...ANY_NUMBER, [side]: end, isRange: true, isExact: integer || !isStrict };
};

/** The `min` and `max` outside which no number can meet a constraint. */
const rangeOf = (tree, field) => {
  if (tree.op !== 'and' && tree.op !== 'or') return rangeOfComparison(tree, field);
  const parts = joinedBy(tree.op, tree).map((part) => rangeOf(part, field));
  const [least, most] = tree.op === 'and' ? [Math.max, Math.min] : [Math.min, Math.max];
  const isCapped = ({ hasCeiling, max }) => hasCeiling || max < Infinity;
  return {
    min: least(...parts.map(({ min }) => min)),
    max: most(...parts.map(({ max }) => max)),
    isRange: parts.some(({ isRange }) => isRange),
    isRelative: parts.some(({ isRelative }) => isRelative),
    hasCeiling: tree.op === 'and' ? parts.some(isCapped) : parts.every(isCapped),
    isExact: tree.op === 'and' && parts.every(({ isExact }) => isExact),
  };
};

/** The numbers that an alternative such as `. = 99` or `. > 96 and . < 100` allows, if few. */
const numbersIn = (alternative, field) => {
  const { min, max, isExact } = rangeOf(alternative, field);
  const isRun = min === max || (field.integer && Number.isInteger(min) && max - min < LONGEST_RUN);
  return isExact && isRun ? Array.from({ length: max - min + 1 }, (_, index) => min + index) : [];
};

/** Where another answer ends the range, a code that is named beside it must lie beyond that end. */
const isOutside = (code, { min, max, isRange, isRelative, hasCeiling }) => {
  const isPastUnknownEnd =
    code < 0 ? isRelative && min === -Infinity : hasCeiling && max === Infinity;
  return isRange && (code < min || code > max || isPastUnknownEnd);
};

const join = (op, trees) => trees.reduce((left, right) => ({ type: 'binary', op, left, right }));

/**
 * Recognises "a range, or one of these codes" in a number's requirements, each of which is a list
 * of alternatives. Gives the `codes`, the `requirements` without them, and the `range` around those.
 * Special values are left out of sums, so a number is a code only if it is `declared` as one, or
 * looks like one and lies outside the range: in `. = 25 or . = 50 or . = 99` all are amounts.
 */
export const takeCodes = (requirements, field, declared) => {
  const numbersOf = (alternative) => numbersIn(alternative, field);
  const allows = (code) => (alternative) => {
    const { min, max, isExact } = rangeOf(alternative, field);
    return isExact && code >= min && code <= max;
  };
  const attempt = (codes) => {
    const isCode = (numbers) => numbers.length > 0 && numbers.every((one) => codes.includes(one));
    const rest = requirements.map((all) => all.filter((one) => !isCode(numbersOf(one))));
    if (codes.length === 0 || rest.some(({ length }) => length === 0)) {
      return { codes: [], requirements };
    }
    const range = rangeOf(
      join(
        'and',
        rest.map((all) => join('or', all)),
      ),
      field,
    );
    const kept = codes.filter((code) => declared.includes(code) || isOutside(code, range));
    // A number that proves to be an amount widens the range, which may then take in others.
    return kept.length < codes.length ? attempt(kept) : { codes, requirements: rest, range };
  };
  const named = new Set(requirements.flat().flatMap(numbersOf));
  return attempt(
    [...named]
      .filter((number) => looksLikeCode(number) || declared.includes(number))
      // No check runs on a special value, so it must meet every requirement.
      .filter((code) => requirements.every((alternatives) => alternatives.some(allows(code)))),
  );
};
