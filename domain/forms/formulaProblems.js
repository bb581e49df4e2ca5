import FormulaError from '../formulas/FormulaError.js';
import { FUNCTIONS } from '../formulas/functions/index.js';
import { lookupIn } from '../formulas/listNodes.js';
import { anyPart, branchesOf, listNameIn, parseFormula } from '../formulas/parseFormula.js';
import { readPattern } from '../formulas/patterns.js';
import { keysIn } from '../formulas/references.js';
import { MAX_FORMULA_STEPS } from '../limits.js';
import { listNamed, tableOf } from './lists.js';
import { outlineOf } from './outline.js';

/** Whether `${key}` means anything in a form. */
export const isKnownKey = (form, key) =>
  Boolean(outlineOf(form).nodeOf(key)) ||
  key === 'instanceID' ||
  (form.metadata ?? []).some((one) => one.key === key);

const patternProblem = (pattern) => {
  try {
    readPattern(pattern);
    return undefined;
  } catch (error) {
    if (error instanceof FormulaError) return error.problem;
    throw error;
  }
};

const callProblem = (form, tree) => {
  const { name, args } = tree;
  if (!FUNCTIONS[name]) return { code: 'formulaUnknownFunction', params: { name } };
  const [least, most] = FUNCTIONS[name].arity;
  if (args.length < least)
    return { code: 'formulaTooFewArguments', params: { name, limit: least } };
  if (args.length > most) return { code: 'formulaTooManyArguments', params: { name, limit: most } };
  const list = listNameIn(tree);
  if (list !== undefined && !listNamed(form, list))
    return { code: 'unknownList', params: { list } };
  return name === 'regex' && args[1].type === 'text' ? patternProblem(args[1].value) : undefined;
};

const partProblem = (form, tree) => {
  const quoted =
    tree.name === 'jr:choice-name' && tree.args[1]?.type === 'text'
      ? keysIn(tree.args[1].value)
      : [];
  const key = (tree.type === 'reference' ? [tree.key] : quoted).find(
    (one) => !isKnownKey(form, one),
  );
  if (key !== undefined) return { code: 'formulaUnknownKey', params: { key } };
  return tree.type === 'call' ? callProblem(form, tree) : undefined;
};

/** Roughly how many rows of lists a formula reads. A search inside a search multiplies them. */
const rowsReadBy = (form, tree) => {
  const inside = branchesOf(tree).reduce((total, branch) => total + rowsReadBy(form, branch), 0);
  if (tree.type !== 'path' || tree.from.name !== 'instance') return inside;
  const [predicate] = tree.steps.flatMap(({ predicates }) => predicates);
  const rows =
    predicate && lookupIn(predicate) ? 1 : tableOf(form, listNameIn(tree.from))?.rowCount;
  return (rows ?? 1) * (1 + inside);
};

/** The first thing that is wrong with a formula in this form, with its place in `params.at`; or null. */
export const findFormulaProblem = (form, formula) => {
  const { tree, problem } = parseFormula(formula);
  if (problem) return problem;
  let found = null;
  anyPart(tree, (part) => {
    const { code, params } = partProblem(form, part) ?? {};
    if (code) found = { code, params: { ...params, at: part.start } };
    return Boolean(code);
  });
  if (found || rowsReadBy(form, tree) <= MAX_FORMULA_STEPS) return found;
  return { code: 'formulaTooCostly', params: { at: 0 } };
};
