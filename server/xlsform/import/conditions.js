import { parseFormula } from '../../../domain/formulas/parseFormula.js';
import { comparisonOf, isCall, joinedBy, numberIn } from '../../../domain/xlsform/formulas.js';
import { YES_NO_CHOICES } from '../extraColumns.js';

const MAX_DEPTH = 3;
const MAX_PARTS = 12;
const ORDERINGS = { '<': 'lt', '<=': 'lte', '>': 'gt', '>=': 'gte' };

const isInside = (entry, outer) =>
  entry === outer || (Boolean(entry) && isInside(entry.parent, outer));

const repeatAround = ({ parent }) =>
  !parent || parent.kind.begins === 'repeat' ? parent : repeatAround(parent);

/** A choice may be written as a number, if no other choice, such as "01", equals that too. */
const choiceIn = (tree, values = []) => {
  const number = numberIn(tree);
  if (number === undefined) return tree.type === 'text' && values.find((one) => one === tree.value);
  const [match, second] = values.filter((value) => Number(value) === number);
  return !second && match === String(number) && match;
};

const valueFor = ({ field, values }, tree) => {
  if (field.type === 'number') return numberIn(tree);
  if (field.type === 'select') return choiceIn(tree, values) || undefined;
  if (tree.type !== 'text' || tree.value !== tree.value.trim()) return undefined;
  return { text: tree.value, yesno: YES_NO_CHOICES.get(tree.value) }[field.type];
};

const comparisonFor = (tree, questionIn) => {
  const { subject, op, other } = comparisonOf(tree, questionIn) ?? {};
  if (!subject) return undefined;
  const question = questionIn(subject);
  const { key: field, type, specialValues } = question.field;
  if (other.type === 'text' && other.value === '' && !ORDERINGS[op]) {
    return op === '!=' ? { field, op: 'answered' } : { not: { field, op: 'answered' } };
  }
  const value = valueFor(question, other);
  if (value === undefined) return undefined;
  // In a formula a blank differs from every value, and a special value has a size.
  if (op === '=') return { field, op: 'eq', value };
  if (op === '!=') return { not: { field, op: 'eq', value } };
  return type === 'number' && !specialValues ? { field, op: ORDERINGS[op], value } : undefined;
};

const selectionFor = ({ args }, questionIn) => {
  const question = args.length === 2 && questionIn(args[0]);
  const value = question && choiceIn(args[1], question.values);
  const isMultiple = question?.field?.type === 'multiselect';
  if (!value || (!isMultiple && question.values.some((one) => /\s/.test(one)))) return undefined;
  return { field: question.field.key, op: isMultiple ? 'has' : 'eq', value };
};

const visualFor = (tree, questionIn, depth = 0) => {
  if (depth > MAX_DEPTH) return undefined;
  const inside = (part) => visualFor(part, questionIn, depth + 1);
  if (isCall(tree, 'selected')) return selectionFor(tree, questionIn);
  if (isCall(tree, 'not')) {
    const inner = tree.args.length === 1 ? inside(tree.args[0]) : undefined;
    return inner && (inner.not ?? { not: inner });
  }
  if (tree.op !== 'and' && tree.op !== 'or') return comparisonFor(tree, questionIn);
  const parts = joinedBy(tree.op, tree).map(inside);
  const isWhole = parts.length <= MAX_PARTS && parts.every(Boolean);
  return isWhole ? { [tree.op === 'and' ? 'all' : 'any']: parts } : undefined;
};

/**
 * An entry's formula as a condition. It stays as it is written, unless it only compares earlier
 * answers with fixed values: then it takes the shape that the builder's visual editor shows.
 */
export const conditionFor = (formula, entry, { questions }) => {
  const questionIn = ({ type, key, lastSaved }) => {
    const question = type === 'reference' && !lastSaved ? questions.get(key) : undefined;
    if (!question || ['note', 'calculated'].includes(question.field.type)) return undefined;
    // Seen from outside its repeat, a question has an answer for each row.
    return isInside(entry, repeatAround(question.entry)) ? question : undefined;
  };
  const { tree } = parseFormula(formula);
  return (tree && visualFor(tree, questionIn)) ?? { formula };
};
