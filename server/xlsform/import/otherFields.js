import { assume, codesOf, leavesOf } from '../expression/logic.js';

/*
 * A check is skipped when a field that it compares with is blank or special. XPath skips nothing,
 * so careful authors, and our own exports, write that exception into the constraint.
 */

const comparedIn = (rule) => new Set(leavesOf(rule).flatMap(({ otherField }) => otherField ?? []));

const passesWhenBlank = (rule, key) =>
  assume(rule, (leaf) => (leaf.field === key || leaf.otherField === key ? false : undefined)) ===
  true;

const passesWhenCode = (rule, key, code) =>
  assume(rule, (leaf) => {
    if (leaf.field !== key || leaf.otherField) return undefined;
    return leaf.op === 'answered' || (leaf.op === 'eq' ? leaf.value === code : undefined);
  }) === true;

/** Whether a rule compares two fields. */
export const hasOtherField = (rule) => comparedIn(rule).size > 0;

/** The keys of the fields for which skipping this rule lets in answers that XPath refused. */
export const skippedFor = (rule, { fieldOf, isAlwaysAnswered }) =>
  [...comparedIn(rule)].filter(
    (key) =>
      !(isAlwaysAnswered(key) || passesWhenBlank(rule, key)) ||
      !codesOf(fieldOf(key)).every((code) => passesWhenCode(rule, key, code)),
  );

/** The rule without the exceptions that skipping already makes. */
export const withoutSkipGuards = (rule, { fieldOf }) => {
  const compared = comparedIn(rule);
  const bare = assume(rule, ({ field, op, value }) => {
    if (!compared.has(field)) return undefined;
    if (op === 'answered') return true;
    return op === 'eq' && codesOf(fieldOf(field)).includes(value) ? false : undefined;
  });
  return bare === true || comparedIn(bare).size === compared.size ? bare : rule;
};
