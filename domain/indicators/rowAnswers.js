// Reads one row of a record from `openRecord`. The record itself is the row with an empty path.
import { answerAt } from '../answers/paths.js';
import { isBlank, specialValueOf } from '../answers/values.js';
import { repeatsAround } from '../forms/outline.js';
import { parseFormula } from '../formulas/parseFormula.js';
import { keysIn } from '../formulas/references.js';
import { oncePerObject } from '../memoize.js';

/** The answer to a question in this row, or in the rows and the record around it. */
export const answerIn = ({ outline, answers }, row, key) => {
  const node = outline.nodeOf(key);
  if (!node?.field) return undefined;
  const around = node.repeat ? row.slice(0, repeatsAround(node).length * 2) : [];
  const answer = answerAt(answers, [...around, key]);
  return isBlank(answer) ? undefined : answer;
};

const isSpecial = ({ outline }, key, value) =>
  typeof value === 'number' && Boolean(specialValueOf(outline.nodeOf(key)?.field ?? {}, value));

/** The same, but a code such as 99 for "Don't know" is no answer. */
export const statedIn = (record, row, key) => {
  const answer = answerIn(record, row, key);
  return isSpecial(record, key, answer) ? undefined : answer;
};

const canTell = (record, row, { field, op, value, otherField, formula, rows }) => {
  if (rows || op === 'answered') return true;
  if (isSpecial(record, field, value)) return answerIn(record, row, field) !== undefined;
  const isInRow = (key) => {
    const node = record.outline.nodeOf(key);
    return !node || (node.field && (!node.repeat || row.includes(node.repeat.key)));
  };
  const keys = formula ? [...keysIn(formula)].filter(isInRow) : [field, otherField ?? field];
  return keys.every((key) => statedIn(record, row, key) !== undefined);
};

/** A typed `and`, `or` or `not()` as the condition of that shape, so that its sides are judged apart. */
const splitFormula = oncePerObject((condition) => {
  const { type, op, left, right, name, args } = parseFormula(condition.formula).tree ?? {};
  const partOf = ({ start, end }) => ({ formula: condition.formula.slice(start, end) });
  if (op === 'and') return { all: [left, right].map(partOf) };
  if (op === 'or') return { any: [left, right].map(partOf) };
  return type === 'call' && name === 'not' ? { not: partOf(args[0]) } : condition;
});

/**
 * Whether a row meets a condition, or undefined when that hangs on a blank or special answer.
 * Water from a river is not "improved and within 30 minutes", even if the minutes were not asked.
 */
export const meets = (record, row, given) => {
  const condition = given.formula ? splitFormula(given) : given;
  const parts = condition.all ?? condition.any;
  if (parts) {
    const verdicts = parts.map((part) => meets(record, row, part));
    const decisive = Boolean(condition.any);
    if (verdicts.includes(decisive)) return decisive;
    return verdicts.includes(undefined) ? undefined : !decisive;
  }
  if (condition.not) {
    const verdict = meets(record, row, condition.not);
    return verdict === undefined ? undefined : !verdict;
  }
  return canTell(record, row, condition) ? record.reading.holds(condition, row) : undefined;
};
