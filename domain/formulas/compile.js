import { oncePerObject } from '../memoize.js';
import { ARITHMETIC } from './arithmetic.js';
import { compileFilter, compilePath } from './compilePath.js';
import { FUNCTIONS } from './functions/index.js';
import { COMPARISONS, toBoolean, toNodes, toNumber } from './values.js';

/**
 * @typedef {object} Context Where a formula is being worked out.
 * @property {object} record The interview: its answers, lists and clock, and its limit on work.
 * @property {object} origin The node that owns the formula, which is `current()`.
 * @property {object} node The node that "." means. A predicate moves it to each node that it tests.
 * @property {object} row The row that a reference reads first.
 * @property {number} position The place of `node` among the nodes under test.
 * @property {number} size How many are under test.
 */

const binary = (tree) => {
  const { op } = tree;
  const [left, right] = [compile(tree.left), compile(tree.right)];
  if (op === 'and') return (context) => toBoolean(left(context)) && toBoolean(right(context));
  if (op === 'or') return (context) => toBoolean(left(context)) || toBoolean(right(context));
  if (op === '|') {
    return (context) => {
      const nodes = toNodes(left(context)).concat(toNodes(right(context)));
      context.record.spend(nodes.length);
      return [...new Set(nodes)];
    };
  }
  const [compare, calculate] = [COMPARISONS[op], ARITHMETIC[op]];
  if (compare) return (context) => compare(left(context), right(context), context);
  return (context) =>
    calculate(toNumber(left(context), context), toNumber(right(context), context));
};

const literal =
  ({ value }) =>
  () =>
    value;

const COMPILERS = {
  number: literal,
  text: literal,
  binary,
  negate: (tree) => {
    const operand = compile(tree.operand);
    return (context) => -toNumber(operand(context), context);
  },
  reference:
    ({ key, lastSaved }) =>
    (context) =>
      lastSaved ? context.record.lastSavedNodes(key) : context.record.nodesOf(key, context),
  call: (tree) => {
    const { call, arity } = FUNCTIONS[tree.name] ?? {};
    if (!call || tree.args.length < arity[0] || tree.args.length > arity[1]) return () => '';
    const args = tree.args.map(compile);
    return (context) => call(args, context);
  },
  path: (tree) => compilePath(tree, compile),
  filter: (tree) => compileFilter(tree, compile),
};

const compile = (tree) => COMPILERS[tree.type](tree);

/** Turns a tree into `(context) => value`. It builds closures, and never makes or runs code. */
export const compileFormula = oncePerObject(compile);
