import { daysOf } from './dates.js';
import { numberLiteral } from './literals.js';

// A formula's value is text, a number, a boolean, a list of nodes, or a `{ text, number }` pair for
// what reads both ways: a date, and a yes or no.

/**
 * @typedef {object} FormulaNode An answer, a section, a row, or a row or cell of a list.
 * @property {string} name What a step of a path calls it.
 * @property {() => string | number | object} scalar Its value; blank text when it has none.
 * @property {() => FormulaNode | undefined} parentNode What holds it.
 * @property {(name: string) => FormulaNode[]} childNodes What it holds by that name, or "*" for all.
 * @property {() => number} position Its place among its like, from 1.
 */

/** A node that holds only a text. */
export const textNode = (name, text = '', parent = undefined) => ({
  name,
  scalar: () => text,
  parentNode: () => parent,
  childNodes: () => [],
  position: () => 1,
});

const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

/** Where one value is wanted, the first node stands for a list of them. */
export const toScalar = (value) => (Array.isArray(value) ? (value[0]?.scalar() ?? '') : value);

/** Each node's value, or a single value as a list of one. */
export const toScalars = (value) =>
  Array.isArray(value) ? value.map((node) => node.scalar()) : [value];

export const toNodes = (value) => (Array.isArray(value) ? value : []);

export const toText = (value) => {
  const scalar = toScalar(value);
  if (typeof scalar === 'string') return scalar;
  if (typeof scalar === 'number') return Number.isFinite(scalar) ? numberLiteral(scalar) : '';
  return scalar.text ?? String(scalar);
};

export const toNumber = (value, context) => {
  const scalar = toScalar(value);
  if (typeof scalar !== 'string') return scalar.number ?? Number(scalar);
  const text = scalar.trim();
  if (text === '') return NaN;
  return DECIMAL.test(text) ? Number(text) : daysOf(text, context?.record.offset());
};

export const toBoolean = (value) => {
  const scalar = toScalar(value);
  if (typeof scalar === 'object') return Boolean(scalar.number);
  // As in XPath, any other nodes count as true if there are some, whatever they hold.
  return Array.isArray(value) ? value.length > 0 : Boolean(scalar);
};

/** Whether a comparison with this value is between numbers. An answer takes the other side's kind. */
export const isNumeric = (value) => typeof value === 'number' || value.number !== undefined;

const anyOf = (value, test) =>
  Array.isArray(value) ? value.some((node) => test(node.scalar())) : test(value);

/** A comparison with a list of nodes holds if it does for any of them. */
const compareAs = (convert, test, left, right, context) => {
  const pairs = (toNodes(left).length || 1) * (toNodes(right).length || 1);
  if (pairs > 1) context.record.spend(pairs);
  return anyOf(left, (one) => {
    const converted = convert(one, context);
    return anyOf(right, (other) => test(converted, convert(other, context)));
  });
};

const equality = (test) => (left, right, context) => {
  if (typeof left === 'boolean' || typeof right === 'boolean') {
    return test(toBoolean(left), toBoolean(right));
  }
  const convert = isNumeric(left) || isNumeric(right) ? toNumber : toText;
  return compareAs(convert, test, left, right, context);
};

const ordering = (test) => (left, right, context) =>
  compareAs(toNumber, test, left, right, context);

export const COMPARISONS = {
  '=': equality((left, right) => left === right),
  '!=': equality((left, right) => left !== right),
  '<': ordering((left, right) => left < right),
  '<=': ordering((left, right) => left <= right),
  '>': ordering((left, right) => left > right),
  '>=': ordering((left, right) => left >= right),
};
