import { OPS_FOR_TYPE } from '../../../domain/forms/fieldTypes.js';
import { isBlank } from '../../../domain/forms/values.js';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate.js';
import { allOf, answered, anyOf, codesOf, gap, not, TESTS } from './logic.js';
import { straightenQuotes } from './parseExpression.js';

/*
 * XPath's comparisons as conditions. An operand is `{ value }`, `{ question }`, `{ today }` or
 * `{ sizeOf, measure }`. A question is `{ name, field, choices }`, where `choices` maps a choice's name to its
 * stored value. In XPath a blank answer is the text '' and the number NaN.
 */

const BOUNDED_MEASURES = { multiselect: 'count-selected', text: 'string-length' };
const MIRRORED = { eq: 'eq', lt: 'gt', lte: 'gte', gt: 'lt', gte: 'lte' };

/** XPath's reading of a value as a number. */
export const toNumber = (value) =>
  typeof value !== 'string' || /^-?(\d+|\d+\.\d*|\.\d+)$/.test(value.trim()) ? Number(value) : NaN;

const cannotCompare = ({ name }) => gap('comparison', { name });

const choiceTest = ({ field }, value) => ({
  field: field.key,
  op: field.type === 'multiselect' ? 'has' : 'eq',
  value,
});

/** Holds when a choice whose name passes `test` is chosen. */
export const anyChoice = (question, test) =>
  anyOf(
    [...question.choices]
      .filter(([name]) => test(name))
      .map(([, value]) => choiceTest(question, value)),
  );

/** Holds when the choice of that name is chosen; false when the list has none. */
export const isChosen = (question, name) => {
  const value = question.choices.get(straightenQuotes(name));
  return value !== undefined && choiceTest(question, value);
};

/** A size is no condition. It stays on its gap, for a constraint to turn into a bound. */
const compareSize = ({ sizeOf: { name, field }, measure }, op, value) => {
  const test = (size) => TESTS[op](size, value);
  if (value >= 1 && !(value === 1 && (op === 'lt' || op === 'gte'))) {
    const isBound = BOUNDED_MEASURES[field.type] === measure;
    return { ...gap('size', { name }), ...(isBound && { size: { field: field.key, op, value } }) };
  }
  if (test(0) === test(1)) return test(0);
  return test(1) ? answered(field.key) : not(answered(field.key));
};

/** Unlike XPath, a form's orderings are false on a special value, so those are named one by one. */
const compareNumber = (field, op, value) => {
  if (!Number.isFinite(value)) return false;
  const codes = op === 'eq' ? [] : codesOf(field).filter((code) => TESTS[op](code, value));
  return anyOf([
    { field: field.key, op, value },
    ...codes.map((code) => ({ field: field.key, op: 'eq', value: code })),
  ]);
};

const isOnlyChoice = (question, name) => {
  const others = question.isSelf
    ? compareSize({ sizeOf: question, measure: 'count-selected' }, 'gt', 1)
    : anyChoice(question, (other) => other !== name);
  return allOf([isChosen(question, name), not(others)]);
};

const compareWithValue = (question, op, value) => {
  const { field, choices } = question;
  const isTextEquality = op === 'eq' && typeof value === 'string';
  if (value === '') return isTextEquality && not(answered(field.key));
  if (field.type === 'number') return compareNumber(field, op, toNumber(value));
  if (field.type === 'date' && isCalendarDate(value)) return { field: field.key, op, value };
  if (field.type === 'text' && isTextEquality) {
    return !isBlank(value) && { field: field.key, op, value };
  }
  if (field.type === 'multiselect') {
    const isOneName = op === 'eq' && !/\s/.test(value);
    return isOneName ? isOnlyChoice(question, String(value)) : cannotCompare(question);
  }
  if (!choices) return cannotCompare(question);
  if (isTextEquality) return isChosen(question, value);
  return anyChoice(question, (name) => TESTS[op](toNumber(name), toNumber(value)));
};

const compareQuestions = (left, op, right) => {
  const [first, second] = [left.field, right.field];
  if (first.type !== second.type || !OPS_FOR_TYPE[first.type].includes(op)) {
    return cannotCompare(left);
  }
  const comparison = { field: first.key, op, otherField: second.key };
  if (op === 'eq') {
    return anyOf([comparison, allOf([not(answered(first.key)), not(answered(second.key))])]);
  }
  const whenSpecial = (field, other, otherOp) =>
    codesOf(field).map((value) =>
      allOf([{ field: field.key, op: 'eq', value }, compareNumber(other, otherOp, value)]),
    );
  return anyOf([
    comparison,
    ...whenSpecial(first, second, MIRRORED[op]),
    ...whenSpecial(second, first, op),
  ]);
};

/** The condition for `left op right`, where `op` is any comparison but `ne`. */
export const compare = (left, op, right) => {
  if (left.gap || right.gap) return left.gap ? left : right;
  if ('value' in left && 'value' in right) {
    const areTexts = op === 'eq' && [left, right].every(({ value }) => typeof value === 'string');
    return areTexts
      ? left.value === right.value
      : TESTS[op](toNumber(left.value), toNumber(right.value));
  }
  if ('value' in left || (left.today && right.question)) return compare(right, MIRRORED[op], left);
  if (left.question && right.question) return compareQuestions(left.question, op, right.question);
  if (left.question && 'value' in right) return compareWithValue(left.question, op, right.value);
  if (left.sizeOf && 'value' in right) return compareSize(left, op, toNumber(right.value));
  if (left.question?.field.type === 'date' && right.today) {
    return { ...gap('today'), today: { field: left.question.field.key, op } };
  }
  const sized = left.sizeOf ?? right.sizeOf;
  return sized ? gap('size', { name: sized.name }) : gap('today');
};
