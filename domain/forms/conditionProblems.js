import { ANSWER_TYPES } from '../answers/answerTypes.js';
import { conditionToFormula } from '../formulas/conditionToFormula.js';
import { parseFormula } from '../formulas/parseFormula.js';
import { oncePerObject } from '../memoize.js';
import { partsOf } from './conditions.js';
import { comparesFields, hasOptions, OPS_FOR_TYPE } from './fieldTypes.js';
import { findConditionShapeProblem } from './findDraftProblem.js';
import { findFormulaProblem } from './formulaProblems.js';
import { findRows, listNamed, OTHER_CHOICE, valueColumnOf } from './lists.js';
import { isWithin, outlineOf } from './outline.js';
import { answerTypeOf } from './resultType.js';
import { nameOf } from './texts.js';
import { isBlank, isSet } from './values.js';

// A condition stands in a `scope`: `{ form, owner, readable }`. It may read the row of `owner` and
// the form around that, and of the questions only the first `readable`. Calculations are not asked,
// so their order does not matter.

const problem = (code, node) => ({
  code,
  params: node ? { question: nameOf(node.field ?? node.section) } : {},
});

const optionsOf = oncePerObject((field) => new Set(field.options));

const mayOffer = (form, field, value) => {
  if (field.choicesFrom || (field.orOther && value === OTHER_CHOICE)) return true;
  if (!field.list) return optionsOf(field).has(value);
  const list = listNamed(form, field.list);
  return (
    !list?.rows ||
    (typeof value === 'string' && findRows(list, valueColumnOf(field), value).length > 0)
  );
};

const reachProblem = (key, node, { owner, readable }) => {
  if (!isSet(key)) return problem('conditionIncomplete');
  if (!key || !node) return problem('conditionFieldMissing');
  if (node.field && node.repeat && !owner.some((one) => isWithin(one, node.repeat))) {
    return problem('conditionInRows', node);
  }
  return node.index < readable || node.field?.type === 'calculated'
    ? null
    : problem('conditionFieldLater', node);
};

const fieldNode = ({ form }, key) => {
  const node = outlineOf(form).nodeOf(key);
  return node?.field && node;
};

const valueProblem = (node, type, value, { form }) => {
  if (!isSet(value)) return problem('conditionIncomplete');
  if (hasOptions({ type }))
    return mayOffer(form, node.field, value) ? null : problem('conditionOptionMissing', node);
  if (!(type === 'number' ? Number.isFinite : ANSWER_TYPES[type].fits)(value))
    return problem('conditionWrongType', node);
  return type === 'text' && isBlank(value) ? problem('conditionIncomplete') : null;
};

const operandProblem = ({ op, value, otherField }, node, type, scope) => {
  if (!isSet(otherField)) return op === 'answered' ? null : valueProblem(node, type, value, scope);
  const other = fieldNode(scope, otherField);
  const fits = comparesFields(op) && other && answerTypeOf(scope.form, other.field) === type;
  return (
    reachProblem(otherField, other, scope) ?? (fits ? null : problem('conditionWrongType', node))
  );
};

const comparisonProblem = (condition, scope) => {
  const node = fieldNode(scope, condition.field);
  const unreadable = reachProblem(condition.field, node, scope);
  if (unreadable) return unreadable;
  const type = answerTypeOf(scope.form, node.field);
  if (!OPS_FOR_TYPE[type].includes(condition.op)) return problem('conditionWrongType', node);
  return operandProblem(condition, node, type, scope);
};

const rowsProblems = (condition, scope) => {
  const { rows, where, op } = condition;
  const node = outlineOf(scope.form).sectionOf(rows);
  const unreadable = reachProblem(rows, node?.isRepeat && node, scope);
  if (unreadable) return [unreadable];
  return [
    ...(where
      ? problemsOf(where, { ...scope, owner: [...scope.owner, node], readable: Infinity })
      : []),
    op === 'any' || op === 'all' ? null : operandProblem(condition, node, 'number', scope),
  ];
};

const problemsOf = (condition, scope) => {
  const parts = partsOf(condition);
  if (parts?.length === 0) return [problem('conditionIncomplete')];
  if (parts) return parts.flatMap((part) => problemsOf(part, scope));
  if ('rows' in condition) return rowsProblems(condition, scope);
  if (!('formula' in condition)) return [comparisonProblem(condition, scope)];
  return [
    isBlank(condition.formula)
      ? problem('conditionIncomplete')
      : findFormulaProblem(scope.form, condition.formula),
  ];
};

/** A condition runs as one formula, which can be too long although each of its parts is sound. */
export const findConditionLengthProblem = (form, condition) => {
  const found = parseFormula(conditionToFormula(condition, form)).problem;
  return found?.code === 'formulaTooLong' ? found : null;
};

/** What is wrong with a condition of the outline's node `owner`. */
export const conditionProblemsAt = (form, condition, owner, readable) => {
  if (!condition) return [];
  const ofParts = problemsOf(condition, { form, owner: [owner], readable }).filter(Boolean);
  return ofParts.length > 0
    ? ofParts
    : [findConditionLengthProblem(form, condition)].filter(Boolean);
};

/** What is wrong with any value as a condition on whole records, or on the rows of one repeat. */
export const findConditionProblems = (form, condition, repeatKey) => {
  const misshapen = findConditionShapeProblem(condition);
  if (misshapen) return [misshapen];
  const { sectionOf, root } = outlineOf(form);
  return conditionProblemsAt(form, condition, sectionOf(repeatKey) ?? root, Infinity);
};
