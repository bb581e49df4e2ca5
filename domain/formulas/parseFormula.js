import { FifoMap } from 'toad-cache';
import FormulaError from './FormulaError.js';
import { tokenize } from './tokenize.js';

/**
 * @typedef {object} Tree A formula, or a part of one, in XLSForm's dialect of XPath 1.0.
 * @property {string} type With the properties that go with it: `number` and `text` (value),
 *   `reference` (key, lastSaved), `call` (name, args), `binary` (op, left, right), `negate`
 *   (operand), `filter` (source, predicates) or `path` (from, steps). A path is `from` "root",
 *   "context" or another tree, and each step is `{ axis, name, start?, predicates }`.
 * @property {number} start Where it starts in the formula's text.
 * @property {number} end Where it ends.
 */

const MAX_TOKENS = 20_000;
const MAX_NESTING = 250;
const MAX_OPERATORS_IN_A_ROW = 1000;
const KEPT_FORMULAS = 20_000;

const LEVELS = ['or', 'and', '= !=', '< <= > >=', '+ -', '* div mod', '|'];
const PRECEDENCE = new Map(LEVELS.flatMap((ops, level) => ops.split(' ').map((op) => [op, level])));

const AXES = [
  ...['self', 'child', 'parent', 'attribute', 'preceding-sibling', 'following-sibling'],
  ...['ancestor', 'ancestor-or-self', 'descendant', 'descendant-or-self'],
];

const parseTokens = (tokens) => {
  let at = 0;
  let nesting = 0;
  let operators = 0;

  const sees = (text, ahead = 0) =>
    tokens[at + ahead]?.kind === 'symbol' && tokens[at + ahead].text === text;
  const next = () => {
    at += 1;
    return tokens[at - 1];
  };
  const takes = (text) => sees(text) && next();
  const unexpected = () => {
    const { kind, text, start } = tokens[at];
    if (kind === 'end') return new FormulaError('formulaUnfinished', { at: start });
    return new FormulaError('formulaUnexpected', { at: start, found: text.slice(0, 40) });
  };
  const expect = (text) => {
    if (!takes(text)) throw unexpected();
  };
  const since = (start, tree) => ({ ...tree, start, end: tokens[at - 1].end });

  const predicates = () => {
    const found = [];
    while (takes('[')) {
      found.push(expression());
      expect(']');
    }
    return found;
  };

  const seesNodeTest = () => ['node', 'text'].includes(tokens[at].text) && sees('(', 1);

  const step = () => {
    if (takes('.')) return { axis: 'self', name: '*', predicates: predicates() };
    if (takes('..')) return { axis: 'parent', name: '*', predicates: predicates() };
    let axis = takes('@') ? 'attribute' : 'child';
    if (sees('::', 1)) {
      if (!AXES.includes(tokens[at].text)) throw unexpected();
      axis = next().text;
      next();
    }
    if (seesNodeTest()) {
      // An answer and its text are one node here.
      if (next().text === 'text') axis = 'self';
      next();
      expect(')');
      return { axis, name: '*', predicates: predicates() };
    }
    if (tokens[at].kind !== 'name' && !sees('*')) throw unexpected();
    const { text: name, start } = next();
    return { axis, name, start, predicates: predicates() };
  };

  const laterSteps = () => {
    const steps = [];
    while (sees('/') || sees('//')) {
      if (next().text === '//')
        steps.push({ axis: 'descendant-or-self', name: '*', predicates: [] });
      steps.push(step());
    }
    return steps;
  };

  const call = () => {
    const name = next().text;
    const args = [];
    next();
    if (!sees(')')) {
      do args.push(expression());
      while (takes(','));
    }
    expect(')');
    return { type: 'call', name, args };
  };

  /** A value that is not a path, if one stands here. */
  const primary = () => {
    const { kind } = tokens[at];
    if (kind === 'number') return { type: 'number', value: Number(next().text) };
    if (kind === 'text') return { type: 'text', value: next().text.slice(1, -1) };
    if (kind === 'reference') {
      const [, prefix, key] = /^(last-saved#)?(.*)$/.exec(next().text.slice(2, -1).trim());
      return { type: 'reference', key, lastSaved: Boolean(prefix) };
    }
    if (kind === 'name' && sees('(', 1) && !seesNodeTest()) return call();
    if (!takes('(')) return undefined;
    const inner = expression();
    expect(')');
    return inner;
  };

  const operand = () => {
    const { start } = tokens[at];
    const path = (from, steps) => since(start, { type: 'path', from, steps });
    if (takes('-'))
      return since(start, { type: 'negate', operand: expression(PRECEDENCE.get('|')) });
    if (sees('/') || sees('//')) return path('root', laterSteps());
    const value = primary();
    if (!value) return path('context', [step(), ...laterSteps()]);
    let tree = since(start, value);
    if (sees('[')) tree = since(start, { type: 'filter', source: tree, predicates: predicates() });
    const steps = laterSteps();
    return steps.length > 0 ? path(tree, steps) : tree;
  };

  const expression = (lowest = 0) => {
    const { start } = tokens[at];
    const operatorsAround = operators;
    nesting += 1;
    if (nesting > MAX_NESTING) throw new FormulaError('formulaTooLong', { at: start });
    let left = operand();
    while (tokens[at].kind === 'symbol' && PRECEDENCE.get(tokens[at].text) >= lowest) {
      operators += 1;
      if (operators > MAX_OPERATORS_IN_A_ROW)
        throw new FormulaError('formulaTooLong', { at: start });
      const op = next().text;
      left = since(start, { type: 'binary', op, left, right: expression(PRECEDENCE.get(op) + 1) });
    }
    nesting -= 1;
    operators = operatorsAround;
    return left;
  };

  if (tokens.length > MAX_TOKENS) throw new FormulaError('formulaTooLong', { at: 0 });
  const tree = expression();
  if (tokens[at].kind !== 'end') throw unexpected();
  return tree;
};

const attempt = (text) => {
  try {
    return { tree: parseTokens(tokenize(text)) };
  } catch (error) {
    if (error instanceof FormulaError) return { problem: error.problem };
    throw error;
  }
};

/** Word processors curl quotes, often only one of a pair. In 'N’Djamena' the curl is meant. */
const read = (text) => {
  const asWritten = attempt(text);
  return asWritten.tree ? asWritten : attempt(text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'));
};

const parsed = new FifoMap(KEPT_FORMULAS);

/** Gives `{ tree }`, or `{ problem }` with its place in `params.at`. Trees are shared: never change one. */
export const parseFormula = (text) => {
  if (!parsed.get(text)) parsed.set(text, read(text));
  return parsed.get(text);
};

/** The trees directly inside a tree. */
export const branchesOf = (tree) => {
  if (tree.type === 'call') return tree.args;
  if (tree.type === 'binary') return [tree.left, tree.right];
  if (tree.type === 'negate') return [tree.operand];
  if (tree.type === 'filter') return [tree.source, ...tree.predicates];
  if (tree.type !== 'path') return [];
  const inSteps = tree.steps.flatMap((step) => step.predicates);
  return tree.from.type ? [tree.from, ...inSteps] : inSteps;
};

/** Whether a tree, or any tree inside it, passes `test`. */
export const anyPart = (tree, test) =>
  test(tree) || branchesOf(tree).some((branch) => anyPart(branch, test));

/** The list that a call of `instance` or `pulldata` names outright. Authors often add ".csv". */
export const listNameIn = ({ name, args }) =>
  (name === 'instance' || name === 'pulldata') && args[0]?.type === 'text'
    ? args[0].value.replace(/\.csv$/i, '')
    : undefined;
