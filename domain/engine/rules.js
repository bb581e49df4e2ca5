import { followsOwnRows, readsItself } from '../forms/dependencies.js';
import { listNamed } from '../forms/lists.js';
import { resultTypeOf } from '../forms/resultType.js';
import { isSet } from '../forms/values.js';
import { compileFormula } from '../formulas/compile.js';
import { compilePredicate } from '../formulas/compilePath.js';
import { conditionToFormula } from '../formulas/conditionToFormula.js';
import { anyPart, listNameIn, parseFormula } from '../formulas/parseFormula.js';
import { oncePerObject } from '../memoize.js';

/**
 * @typedef {object} Rule A formula or condition that is ready to run.
 * @property {object} tree Its parse tree.
 * @property {(context: object) => unknown} run Works it out.
 * @property {boolean} needsDevice Whether it reads something that the server cannot read again.
 */

const OF_THE_MOMENT = ['once', 'random', 'uuid', 'now', 'duration'];

const readsDevice = (form) => (part) =>
  part.lastSaved ||
  (part.type === 'call' &&
    (OF_THE_MOMENT.includes(part.name) ||
      (part.name === 'randomize' && part.args.length < 2) ||
      Boolean(listNamed(form, listNameIn(part))?.register)));

/** A rule that cannot be read counts as absent, so that a half-built form can be tried. */
export const formulaRule = (form, formula) => {
  const { tree } = isSet(formula) ? parseFormula(String(formula)) : {};
  return tree && { tree, run: compileFormula(tree), needsDevice: anyPart(tree, readsDevice(form)) };
};

export const conditionRule = (form, condition, options) =>
  condition ? formulaRule(form, conditionToFormula(condition, form, options)) : undefined;

const sectionRules = (form, node) => {
  const count = formulaRule(form, node.section.repeat?.count);
  return {
    showIf: conditionRule(form, node.section.showIf),
    count: count && { ...count, followsOwnRows: followsOwnRows(form, node) },
  };
};

const fieldRules = (form, node) => {
  const { field } = node;
  const isEditable = field.type !== 'calculated' && field.type !== 'note' && !field.readOnly;
  const formula = field.type === 'note' ? undefined : formulaRule(form, field.formula);
  const filter = formulaRule(form, field.filter);
  const ruleOf = (condition) => conditionRule(form, condition, { self: field.key, isCheck: true });
  const isOfDevice = Boolean(formula) && (formula.needsDevice || readsItself(form, node));
  return {
    isEditable,
    type: field.type === 'calculated' ? resultTypeOf(form, field) : field.type,
    options: new Set(field.options),
    showIf: conditionRule(form, field.showIf),
    requiredIf: conditionRule(form, field.requiredIf),
    readOnlyIf: conditionRule(form, field.readOnlyIf),
    checks: (field.checks ?? [])
      .map((check) => ({ check, rule: ruleOf(check.rule) }))
      .filter(({ rule }) => rule),
    formula,
    isOfDevice,
    /** Whether the formula's result is held like an answer, where others are always worked out. */
    holdsResult: Boolean(formula) && (isEditable || isOfDevice),
    defaultFormula: formulaRule(form, field.defaultFormula),
    trigger: formulaRule(form, field.trigger?.formula),
    filter: filter && { ...filter, predicate: compilePredicate(filter.tree, compileFormula) },
  };
};

/** Gives `(node) => rules` for a form. Each field or section is compiled once, when first met. */
export const rulesOf = oncePerObject((form) =>
  oncePerObject((node) => (node.field ? fieldRules(form, node) : sectionRules(form, node))),
);
