import { asGroup, isGroup, unwrapNot } from '../../../domain/forms/editing/comparisons';
import { outlineOf } from '../../../domain/forms/outline';
import { answerTypeOf } from '../../../domain/forms/resultType';
import { t } from '../../i18n';
import { describeFormula } from '../formulas/describeFormula';
import { quotedName, valueName } from './wording';

const ORDER_OPS = ['lt', 'lte', 'gt', 'gte'];
const MOMENTS = ['date', 'time', 'datetime'];

/** The words between a question and what it is compared with. */
export const opName = (op, negated, type) => {
  const isOrder = ORDER_OPS.includes(op);
  const words = t(`builder.${isOrder && MOMENTS.includes(type) ? 'dateOps' : 'ops'}.${op}`);
  if (!negated) return words;
  return isOrder ? t('builder.negatedOps.order', { words }) : t(`builder.negatedOps.${op}`);
};

const comparisonText = ({ field: key, op, value, otherField }, negated, form) => {
  const field = key && outlineOf(form).nodeOf(key)?.field;
  const words = opName(op, negated, field && answerTypeOf(form, field));
  if (op === 'answered') return words;
  return `${words} ${otherField ? quotedName(form, otherField) : valueName(form, field, value)}`;
};

/** A condition as a part of a longer sentence: in brackets, unless it is a single comparison. */
const describePart = (part, form, owner) => {
  const { inner, negated } = unwrapNot(part);
  const words = describeCondition(part, form, owner);
  return !negated && (isGroup(part) || inner.formula || inner.where) ? `(${words})` : words;
};

const rowsText = (test, form) => {
  const { rows, where, op } = test;
  const kind = op === 'any' || op === 'all' ? op : 'count';
  return t(`builder.conditions.${where ? 'rowsWhere' : 'rows'}.${kind}`, {
    rows: quotedName(form, rows),
    where: where && describePart(where, form),
    comparison: kind === 'count' && comparisonText(test, false, form),
  });
};

/**
 * A condition in words, such as: “Has latrine” is Yes and “Members” is at least 5.
 * `owner` is the key of the question that a formula in it calls ".".
 */
export const describeCondition = (condition, form, owner) => {
  const { inner, negated } = unwrapNot(condition);
  const turned = (text) => (negated ? t('builder.conditions.not', { text }) : text);
  if (isGroup(condition)) {
    const { join, parts } = asGroup(condition);
    const texts = parts.map((part) => describePart(part, form, owner));
    return turned(texts.join(` ${t(`builder.conditions.joins.${join}`)} `));
  }
  if ('formula' in inner) return turned(describeFormula(inner.formula, form, owner));
  if ('rows' in inner) return turned(rowsText(inner, form));
  return `${quotedName(form, inner.field)} ${comparisonText(inner, negated, form)}`;
};
