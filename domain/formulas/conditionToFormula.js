import { isWithin, outlineOf, pathNameOf } from '../forms/outline.js';
import { isSet } from '../forms/values.js';
import { numberLiteral, textLiteral } from './literals.js';
import { referenceTo } from './references.js';

const OPERATORS = { eq: '=', ne: '!=', lt: '<', lte: '<=', gt: '>', gte: '>=' };
const NEVER = { text: 'false()' };

const isOrdering = (op) => op !== 'eq' && op !== 'ne';

const joiner = (operator, whenEmpty) => (parts) => {
  if (parts.length < 2) return parts[0] ?? whenEmpty;
  const texts = parts.map(({ text, isCompound }) => (isCompound ? `(${text})` : text));
  return { text: texts.join(` ${operator} `), isCompound: true };
};
const allOf = joiner('and', { text: 'true()' });
const anyOf = joiner('or', NEVER);
const not = ({ text }) => ({ text: `not(${text})` });

/** The steps that lead from one node of the outline to another. */
const stepsBetween = (from, to) => {
  if (from === to) return [];
  if (isWithin(to, from)) return [...stepsBetween(from, to.parent), pathNameOf(to)];
  return ['..', ...stepsBetween(from.parent, to)];
};

/** Inside a test of rows, `${key}` would mean other things in other tools, so rows are read by path. */
const pathTo = (node, { self, counted }) => {
  if (!counted) return node === self && node.field ? '.' : referenceTo(node.key);
  if (!node.repeat) return referenceTo(node.key);
  if (isWithin(counted, node.repeat)) return stepsBetween(counted, node).join('/') || '.';
  return self ? ['current()', ...stepsBetween(self, node)].join('/') : referenceTo(node.key);
};

const operandFor = (key, scope) => {
  const node = scope.outline.nodeOf(key);
  if (!node?.field) return undefined;
  const path = pathTo(node, scope);
  const codes = (node.field.specialValues ?? []).map(({ value }) => value).filter(Number.isFinite);
  // A check runs only on an answer that is there and is no special value.
  const isChecked = scope.isCheck && node === scope.self && !scope.counted;
  return {
    path,
    field: node.field,
    answered: isChecked ? [] : [{ text: `${path} != ''` }],
    notSpecial: isChecked
      ? []
      : codes.map((code) => ({ text: `${path} != ${numberLiteral(code)}` })),
    amount: node.field.type === 'time' ? `decimal-time(${path})` : path,
  };
};

const literalFor = ({ type }, { op, value }, { nameOfChoice }) => {
  if (typeof value === 'number') return numberLiteral(value);
  if (typeof value === 'boolean') {
    if (type === 'calculated') return `'${value}'`;
    return value ? "'yes'" : "'no'";
  }
  if (type === 'select' || type === 'multiselect') return textLiteral(nameOfChoice(value));
  if (type === 'time') return `decimal-time(${textLiteral(value)})`;
  if (type === 'datetime') return `date-time(${textLiteral(value)})`;
  return type === 'date' || isOrdering(op) ? `date(${textLiteral(value)})` : textLiteral(value);
};

/**
 * In a check, a comparison with a blank or special answer is skipped: it takes whichever side lets
 * the check pass, so that the check fails only when its other parts settle that.
 */
const withOther = (comparison, op, other, { isCheck, isNegated, counted }) => {
  const usable = [...other.answered, ...other.notSpecial];
  if (!isCheck || counted) {
    return allOf([...(isOrdering(op) ? other.notSpecial : other.answered), comparison]);
  }
  if (usable.length === 0) return comparison;
  return isNegated ? allOf([...usable, comparison]) : anyOf([not(allOf(usable)), comparison]);
};

const compared = (left, condition, scope) => {
  const { op, value, otherField } = condition;
  const other = otherField ? operandFor(otherField, scope) : undefined;
  if (!OPERATORS[op] || (otherField ? !other : !isSet(value))) return NEVER;
  const right = other?.amount ?? literalFor(left.field, condition, scope);
  // In a formula a blank differs from any value, and a special value is just a number.
  const comparison = allOf([
    ...(op === 'ne' ? left.answered : []),
    { text: `${left.amount} ${OPERATORS[op]} ${right}` },
    ...(isOrdering(op) ? left.notSpecial : []),
  ]);
  return other ? withOther(comparison, op, other, scope) : comparison;
};

const fieldTest = (condition, scope) => {
  const left = operandFor(condition.field, scope);
  if (!left) return NEVER;
  if (condition.op === 'answered') return { text: `${left.path} != ''` };
  if (condition.op !== 'has') return compared(left, condition, scope);
  if (left.field.type !== 'multiselect' || !isSet(condition.value)) return NEVER;
  return { text: `selected(${left.path}, ${literalFor(left.field, condition, scope)})` };
};

const matchingRows = (counted, where, scope) =>
  `${pathTo(counted, scope)}${where ? `[${write(where, { ...scope, counted }).text}]` : ''}`;

const rowsTest = (condition, scope) => {
  const counted = scope.outline.sectionOf(condition.rows);
  if (!counted?.isRepeat) return NEVER;
  const rows = pathTo(counted, scope);
  const amount = `count(${matchingRows(counted, condition.where, scope)})`;
  if (condition.op === 'any') return { text: `${amount} > 0` };
  if (condition.op === 'all') {
    return allOf([{ text: `count(${rows}) > 0` }, { text: `${amount} = count(${rows})` }]);
  }
  const left = { amount, field: { type: 'number' }, answered: [], notSpecial: [] };
  return compared(left, condition, scope);
};

const write = (condition, scope) => {
  const inside = (part) => write(part, scope);
  if (condition.all) return allOf(condition.all.map(inside));
  if (condition.any) return anyOf(condition.any.map(inside));
  if (condition.not) return not(write(condition.not, { ...scope, isNegated: !scope.isNegated }));
  if (isSet(condition.formula)) return { text: condition.formula, isCompound: true };
  return isSet(condition.rows) ? rowsTest(condition, scope) : fieldTest(condition, scope);
};

/**
 * The formula that holds whenever a condition does. The engine runs it, and exports write it.
 * `self` is the key of the field that owns the condition, which is written as ".".
 */
export const conditionToFormula = (condition, form, options = {}) => {
  const { self, isCheck, nameOfChoice = (value) => value } = options;
  const outline = outlineOf(form);
  return write(condition, { outline, self: self && outline.nodeOf(self), isCheck, nameOfChoice })
    .text;
};

/** The formula for the rows of a repeat that meet `where`, or for their answers to `field`. */
export const rowsFormula = ({ rows, where, field }, form, { self } = {}) => {
  const outline = outlineOf(form);
  const [counted, question] = [outline.sectionOf(rows), field && outline.nodeOf(field)];
  if (!counted) return referenceTo(rows);
  const scope = { outline, self: self && outline.nodeOf(self), nameOfChoice: (value) => value };
  return [
    matchingRows(counted, where, scope),
    ...(question ? stepsBetween(counted, question) : []),
  ].join('/');
};
