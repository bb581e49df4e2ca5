import { anyChoice, compare, isChosen, toNumber } from './comparisons.js';
import { allOf, answered, anyOf, gap, leavesOf, not } from './logic.js';
import { parseExpression } from './parseExpression.js';
import { tidy } from './tidy.js';

// Nested `if`s double at every level, and one comparison with a long list can name every choice.
const MAX_STEPS = 20_000;

const OPS = new Map([
  ['=', 'eq'],
  ['!=', 'ne'],
  ['<', 'lt'],
  ['<=', 'lte'],
  ['>', 'gt'],
  ['>=', 'gte'],
]);

const ARITHMETIC = new Map([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['div', (left, right) => left / right],
  ['mod', (left, right) => left % right],
]);

const SIZE_FUNCTIONS = ['count-selected', 'string-length'];
const TRUTH_FUNCTIONS = ['true', 'false', 'not', 'boolean', 'selected', 'contains'];

class TooComplex extends Error {}

const isTruth = ({ kind, name, operator }) =>
  kind === 'call'
    ? TRUTH_FUNCTIONS.includes(name)
    : operator === 'and' || operator === 'or' || OPS.has(operator);

const unsupported = ({ name }) => gap('function', { name });

const valueOfCall = (node, args) => {
  const { name } = node;
  if (name === 'today' && args.length === 0) return { today: true };
  if (name === 'concat' && args.every(({ value }) => typeof value === 'string')) {
    return { value: args.map(({ value }) => value).join('') };
  }
  if (args.length !== 1) return unsupported(node);
  const [only] = args;
  const type = only.question?.field.type;
  if (SIZE_FUNCTIONS.includes(name)) {
    if (type) return { sizeOf: only.question, measure: name };
    if (only.gap) return only;
  }
  if (name === 'date' && (type === 'date' || only.today || typeof only.value === 'string')) {
    return only;
  }
  return unsupported(node);
};

/** As in ODK Collect, a bare value is true unless it is blank or the number 0. */
const truthOfValue = (operand) => {
  if ('value' in operand) return Boolean(operand.value);
  if (!operand.question) return compare(operand, 'gt', { value: 0 });
  const { key, type } = operand.question.field;
  return type === 'number' ? { field: key, op: 'ne', value: 0 } : answered(key);
};

const choiceCall = (node, [subject, sought]) => {
  const { question } = subject;
  if (subject.gap) return subject;
  if (!question || !('value' in sought)) return unsupported(node);
  const text = String(sought.value).trim();
  if (node.name === 'contains') {
    const isOneWord = question.choices && /^\S+$/.test(sought.value);
    return isOneWord ? anyChoice(question, (name) => name.includes(text)) : unsupported(node);
  }
  if (text === '') return not(answered(question.field.key));
  if (question.choices) return isChosen(question, text);
  return question.field.type === 'number' ? compare(subject, 'eq', sought) : unsupported(node);
};

const translate = (tree, scope) => {
  let steps = 0;
  const spend = (count) => {
    steps += count;
    if (steps > MAX_STEPS) throw new TooComplex();
  };
  const counted = (condition) => {
    spend(leavesOf(condition).length);
    return condition;
  };

  const valueOf = (node) => {
    spend(1);
    if (node.kind === 'literal') return { value: node.value };
    if (node.kind === 'reference') return scope.find(node.name);
    if (node.kind === 'self') return scope.self ? { question: scope.self } : gap('self');
    if (node.kind === 'call') return valueOfCall(node, node.args.map(valueOf));
    if (!ARITHMETIC.has(node.operator)) return gap(node.operator ? 'arithmetic' : 'lookup');
    const operands = node.args.map(valueOf);
    if (!operands.every((operand) => 'value' in operand)) return gap('arithmetic');
    return {
      value: ARITHMETIC.get(node.operator)(...operands.map(({ value }) => toNumber(value))),
    };
  };

  const choose = (test, whenTrue, whenFalse) => {
    if (whenTrue === true) return anyOf([test, whenFalse]);
    if (whenFalse === true) return anyOf([not(test), whenTrue]);
    return anyOf([allOf([test, whenTrue]), allOf([not(counted(test)), whenFalse])]);
  };

  const comparison = (op, [left, right]) => {
    if (op === 'ne') return not(comparison('eq', [left, right]));
    if (op !== 'eq' || !(isTruth(left) || isTruth(right))) {
      return counted(compare(valueOf(left), op, valueOf(right)));
    }
    const other = counted(truthOf(left));
    return choose(truthOf(right), other, not(other));
  };

  const truthOfCall = (node) => {
    const { name, args } = node;
    const is = (wanted, count) => name === wanted && args.length === count;
    if (is('true', 0) || is('false', 0)) return name === 'true';
    if (is('not', 1)) return not(truthOf(args[0]));
    if (is('boolean', 1)) return truthOf(args[0]);
    if (is('if', 3)) return choose(...args.map(truthOf));
    if (is('selected', 2) || is('contains', 2)) return counted(choiceCall(node, args.map(valueOf)));
    return truthOfValue(valueOf(node));
  };

  const truthOf = (node) => {
    spend(1);
    if (node.kind === 'call') return truthOfCall(node);
    if (node.operator === 'and') return allOf(node.args.map(truthOf));
    if (node.operator === 'or') return anyOf(node.args.map(truthOf));
    if (OPS.has(node.operator)) return comparison(OPS.get(node.operator), node.args);
    return truthOfValue(valueOf(node));
  };

  return truthOf(tree);
};

/**
 * Translates an expression into a condition that holds for exactly the same answers, with a gap
 * for each part that forms cannot say. In `scope`, `find(name)` gives `{ question }` or a gap,
 * `fieldOf(key)` gives a field, and `self` is the question that `.` stands for, if any.
 */
export const toRawCondition = (source, scope) => {
  const tree = parseExpression(source);
  if (!tree) return gap('syntax');
  try {
    return translate(tree, scope);
  } catch (error) {
    if (error instanceof TooComplex) return gap('tooComplex');
    throw error;
  }
};

/** The same translation, as short as a person would build it. */
export const toCondition = (source, scope) => tidy(toRawCondition(source, scope), scope.fieldOf);
