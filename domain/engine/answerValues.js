import { meetsAccuracy } from '../answers/accuracy.js';
import { withoutNoise } from '../formulas/arithmetic.js';
import { clockAt, dateAt, isTime, timestampAt } from '../formulas/dates.js';
import FormulaError from '../formulas/FormulaError.js';
import { numberLiteral } from '../formulas/literals.js';
import { toNodes, toNumber, toText } from '../formulas/values.js';
import { MAX_TEXT_LENGTH } from '../limits.js';

// Answers are stored as JSON, and formulas have values of their own. This module converts both ways.

/** Room to join a long text from every row of a roster. */
export const MAX_RESULT_LENGTH = 10 * MAX_TEXT_LENGTH;

const flag = (text, isTrue) => ({ text, number: Number(isTrue) });
const [YES, NO] = [flag('yes', true), flag('no', false)];
const NEITHER = { text: '', number: NaN };
const [TRUE, FALSE] = [flag('true', true), flag('false', false)];

/** An answer as formulas see it. A yes or no that is blank is not true. */
export const scalarOf = (value, { type }, answerType) => {
  if (value === undefined) return answerType === 'yesno' ? NEITHER : '';
  if (type === 'calculated' && (value === false || value === 'false')) return FALSE;
  if (type === 'calculated' && (value === true || value === 'true')) return TRUE;
  if (typeof value === 'boolean') return value ? YES : NO;
  if (typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.join(' ');
  return [value.lat, value.lng, 0, value.accuracyM ?? 0].map(numberLiteral).join(' ');
};

const CONVERTERS = {
  number: (result, { field, context }) => {
    const number = withoutNoise(toNumber(result, context));
    const limit = field.type === 'calculated' ? Number.MAX_VALUE : Number.MAX_SAFE_INTEGER;
    // Adding 0 turns -0 into 0.
    return Math.abs(number) <= limit ? (field.integer ? Math.trunc(number) : number) + 0 : '';
  },
  yesno: (result) => !/^(false|no|0)$/i.test(toText(result).trim()),
  date: (result, { context }) => dateAt(toNumber(result, context)),
  datetime: (result, { context }) =>
    timestampAt(toNumber(result, context), context.record.offset()),
  time: (result, { context }) =>
    isTime(toText(result)) ? toText(result) : clockAt(toNumber(result, context)).slice(11, 19),
  multiselect: (result) =>
    toNodes(result)[0]?.chosen?.() ?? [...new Set(toText(result).trim().split(/\s+/))],
  gps: (result) => {
    const [lat, lng, , accuracyM = null] = toText(result).trim().split(/\s+/).map(Number);
    return {
      lat,
      lng,
      accuracyM,
      ...(!meetsAccuracy({ accuracyM }) && { lowAccuracyAccepted: true }),
    };
  },
  photo: () => '',
};

/** A formula's result as an answer of this type. A blank, NaN and infinity are no answer. */
export const answerFrom = (result, type, field, context) => {
  const text = toText(result);
  if (text.length > MAX_RESULT_LENGTH) throw new FormulaError('formulaTooCostly');
  const answer =
    text !== '' && CONVERTERS[type] ? CONVERTERS[type](result, { field, context }) : text;
  return answer === '' ? undefined : answer;
};
