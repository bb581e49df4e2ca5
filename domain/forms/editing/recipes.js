import { conditionToFormula, rowsFormula } from '../../formulas/conditionToFormula.js';
import { numberLiteral, textLiteral } from '../../formulas/literals.js';
import { keysIn, referenceTo } from '../../formulas/references.js';
import { comparisonsIn } from '../conditions.js';
import { outlineOf } from '../outline.js';
import { isBlank, isSet } from '../values.js';
import { isFinished } from './comparisons.js';

/**
 * @typedef {object} Recipe A calculation as its author chose it, from which its formula is written.
 * @property {string} kind One of these, with the properties that go with it:
 *   - `sum`: `terms: [{ field, weight }]`
 *   - `points`: `terms: [{ field, scores: [{ value, points }] }]`
 *   - `arithmetic`: `left`, `op`, `right`; each side is `{ field }` or `{ number }`
 *   - `dates`: `from`, `to`, `unit`; each date is `{ field }` or `{ today: true }`
 *   - `bands`: `field`, `bands: [{ op, limit, result }]`, `otherwise`
 *   - `cases`: `cases: [{ when, result }]`, `otherwise`; each result is `{ text }` or `{ field }`
 *   - `rows`: `rows`, `measure`, `field`, `where`
 *   - `join`: `parts: [{ text } | { field }]`, `separator`
 *   - `lookup`: `list`, `column`, `keyColumn`, `field`
 *   - `rowCount`: `field`, for the number of a repeat's rows
 * @property {boolean} [skipsMissing] Work with the answers that there are. Without it, one that is
 *   blank, hidden or a special value leaves the result blank.
 * @property {number} [decimals] Round the result.
 */

export const RECIPE_KINDS = [
  'sum',
  'points',
  'arithmetic',
  'dates',
  'bands',
  'cases',
  'rows',
  'join',
  'lookup',
];

const needed = (value, isThere = Boolean(value)) => {
  if (!isThere) throw new Error('The recipe is not finished');
  return value;
};
const several = (list) => needed(list, list.length > 0);
const number = (value) => numberLiteral(needed(value, Number.isFinite(value)));

/** `formula` while all of the tests hold, and otherwise blank. */
const provided = (tests, formula, join = 'and') => {
  const distinct = [...new Set(tests.filter(Boolean))];
  return distinct.length > 0 ? `if(${distinct.join(` ${join} `)}, ${formula}, '')` : formula;
};

/** A question as a formula reads it: its `value`, and the test of whether that `isThere`. */
const answer = (key, form) => {
  const { type, specialValues } = needed(outlineOf(form).nodeOf(needed(key))?.field);
  const value = referenceTo(key);
  const codes = (specialValues ?? []).map((special) => special.value).filter(Number.isFinite);
  return {
    value,
    // ODK's engine would write a whole decimal as 3.0.
    text: type === 'number' ? `number(${value})` : value,
    amount: type === 'yesno' ? `if(${value} = 'yes', 1, 0)` : value,
    isThere: ["''", ...codes.map(numberLiteral)].map((none) => `${value} != ${none}`).join(' and '),
  };
};

const rounded = (formula, { decimals }) =>
  isSet(decimals) ? `round(${formula}, ${number(decimals)})` : formula;

const total = (terms, recipe) =>
  provided(
    several(terms).map(({ isThere }) => isThere),
    rounded(terms.map(({ amount }) => amount).join(' + '), recipe),
    recipe.skipsMissing ? 'or' : 'and',
  );

/** Digits with no zero in front are a number; "007" is a code. */
export const isPlainNumber = (text) => /^-?(0|[1-9]\d*)(\.\d+)?$/.test(text?.trim());
const constant = (text) => (isPlainNumber(text) ? text.trim() : textLiteral(text.trim()));

const OPERATIONS = {
  plus: (left, right) => `${left} + ${right}`,
  minus: (left, right) => `${left} - ${right}`,
  times: (left, right) => `${left} * ${right}`,
  divide: (left, right) => `${left} div ${right}`,
  percent: (left, right) => `100 * ${left} div ${right}`,
};
export const ARITHMETIC_OPS = Object.keys(OPERATIONS);

const datePart = (date, pattern) => `number(format-date(${date}, '${pattern}'))`;
const dayNumber = (date) => `decimal-date-time(format-date(${date}, '%Y-%m-%d'))`;
// The day stands in the last two digits, so that a month counts only once its day has come.
const monthNumber = (date) => `${datePart(date, '%Y')} * 1200 + ${datePart(date, '%m%d')}`;
const daysBetween = (from, to) => `round(${dayNumber(to)} - ${dayNumber(from)}, 0)`;

const SPANS = {
  years: (from, to) => `int((${datePart(to, '%Y%m%d')} - ${datePart(from, '%Y%m%d')}) div 10000)`,
  months: (from, to) => `int((${monthNumber(to)} - (${monthNumber(from)})) div 100)`,
  weeks: (from, to) => `int(${daysBetween(from, to)} div 7)`,
  days: daysBetween,
};
export const DATE_UNITS = Object.keys(SPANS);

export const ROW_MEASURES = ['count', 'sum', 'mean', 'min', 'max'];

/** Bands from the lowest up. At one limit, "under" comes before "up to". */
export const sortedBands = (bands) =>
  [...bands].sort((one, other) => one.limit - other.limit || one.op.length - other.op.length);

const YES_NO = new Map([
  [true, 'yes'],
  [false, 'no'],
]);

const WRITERS = {
  sum: (recipe, form) => {
    const termOf = ({ field, weight = 1 }) => {
      const { amount, isThere } = answer(field, form);
      const counted = recipe.skipsMissing ? `if(${isThere}, ${amount}, 0)` : amount;
      return { isThere, amount: weight === 1 ? counted : `${counted} * ${number(weight)}` };
    };
    return total(recipe.terms.map(termOf), recipe);
  },

  points: (recipe, form) => {
    const termOf = ({ field, scores }) => {
      const { value, isThere } = answer(field, form);
      // A blank value is that of an option which has been deleted.
      const given = several(scores.filter((score) => score.value !== '' && isSet(score.points)));
      const pointsFor = (score) =>
        `if(selected(${value}, ${textLiteral(YES_NO.get(score.value) ?? score.value)}), ${number(score.points)}, 0)`;
      return { isThere, amount: given.map(pointsFor).join(' + ') };
    };
    return total(recipe.terms.map(termOf), recipe);
  },

  arithmetic: (recipe, form) => {
    const [left, right] = [recipe.left, recipe.right].map((side) =>
      'field' in side ? answer(side.field, form) : { amount: number(side.number) },
    );
    const divides = recipe.op === 'divide' || recipe.op === 'percent';
    return provided(
      [left.isThere, right.isThere, divides && `${right.amount} != 0`],
      rounded(OPERATIONS[recipe.op](left.amount, right.amount), recipe),
    );
  },

  dates: (recipe, form) => {
    const [from, to] = [recipe.from, recipe.to].map(({ today, field }) =>
      today ? { value: 'today()' } : answer(field, form),
    );
    return provided([from.isThere, to.isThere], SPANS[recipe.unit](from.value, to.value));
  },

  bands: ({ field, bands, otherwise }, form) => {
    const { amount, isThere } = answer(field, form);
    const named = (text) => constant(needed(text, !isBlank(text)));
    const banded = sortedBands(several(bands)).reduceRight(
      (above, { op, limit, result }) =>
        `if(${amount} ${op === 'lt' ? '<' : '<='} ${number(limit)}, ${named(result)}, ${above})`,
      named(otherwise),
    );
    return provided([isThere], banded);
  },

  cases: ({ cases, otherwise, skipsMissing }, form) => {
    const resultOf = (result) =>
      'field' in result
        ? provided([answer(result.field, form).isThere], referenceTo(result.field))
        : constant(result.text ?? '');
    // No case holds on a blank either, and that is no reason to say "otherwise".
    const known = cases
      .flatMap(({ when }) => comparisonsIn(needed(when, isFinished(when))))
      .flatMap(({ field, op, otherField }) => (op === 'answered' ? [] : [field, otherField]))
      .map((key) => !skipsMissing && key && answer(key, form).isThere);
    return several(cases).reduceRight(
      (rest, { when, result }) =>
        `if(${conditionToFormula(when, form)}, ${resultOf(result)}, ${rest})`,
      resultOf(otherwise) === "''" ? "''" : provided(known, resultOf(otherwise)),
    );
  },

  rows: (recipe, form) => {
    const { rows, measure, field, where, skipsMissing } = recipe;
    needed(outlineOf(form).sectionOf(rows)?.isRepeat && (!where || isFinished(where)));
    const matching = `count(${rowsFormula({ rows, where }, form)})`;
    if (measure === 'count') return matching;

    const codes = needed(outlineOf(form).nodeOf(needed(field))?.field).specialValues ?? [];
    const tests =
      codes.length > 0
        ? codes.map(({ value }) => ({ field, op: 'ne', value }))
        : [{ field, op: 'answered' }];
    const answered = { rows, where: { all: [...(where ? [where] : []), ...tests] } };
    const [size, values] = [
      `count(${rowsFormula(answered, form)})`,
      rowsFormula({ ...answered, field }, form),
    ];
    const formula = measure === 'mean' ? `sum(${values}) div ${size}` : `${measure}(${values})`;
    const result = provided(
      [`${size} > 0`, !skipsMissing && `${size} = ${matching}`],
      rounded(formula, recipe),
    );
    // No rows add up to 0, but have no average. ODK's engine leaves their sum() blank.
    return measure === 'sum' ? `if(${matching} = 0, 0, ${result})` : result;
  },

  join: ({ parts, separator = '' }, form) => {
    // Each part brings its separator, so that a blank one leaves no gap. The first is then cut off.
    const pieceOf = (part) => {
      if (!('field' in part)) return textLiteral(separator + needed(part.text));
      const { text, isThere } = answer(part.field, form);
      return provided([isThere], separator ? `concat(${textLiteral(separator)}, ${text})` : text);
    };
    const joined = `concat(${several(parts).map(pieceOf).join(', ')})`;
    return separator ? `substr(${joined}, ${separator.length})` : joined;
  },

  lookup: ({ list, column, keyColumn, field }, form) => {
    const { value, isThere } = answer(field, form);
    const rows = `instance(${textLiteral(needed(list))})/root/item[${needed(keyColumn)} = ${value}]`;
    return provided([isThere], `${rows}[1]/${needed(column)}`);
  },

  rowCount: ({ field }, form) => {
    const { value, isThere } = answer(field, form);
    return isThere.includes(' and ') ? `if(${isThere}, ${value}, 0)` : value;
  },
};

/** The formula that a recipe stands for; undefined while it is unfinished, or if it is no recipe. */
export const formulaOf = (recipe, form) => {
  try {
    return Object.hasOwn(WRITERS, recipe.kind) ? WRITERS[recipe.kind](recipe, form) : undefined;
  } catch {
    // Programs can store anything as a recipe, so a missing part is not the only way to fail.
    return undefined;
  }
};

/** The recipe of a repeat's `count`, if that is just the answer to one question. */
export const readRowCount = (count, form) => {
  if (typeof count !== 'string') return undefined;
  const recipe = { kind: 'rowCount', field: keysIn(count)[0] };
  return formulaOf(recipe, form) === count ? recipe : undefined;
};
