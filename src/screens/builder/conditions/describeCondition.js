import { asGroup, isGroup, unwrapNot } from '../../../../domain/forms/editing/comparisons';
import { isSet } from '../../../../domain/forms/values';
import { isCalendarDate } from '../../../../domain/typed/isCalendarDate';
import { t } from '../../../i18n';
import { formatDate, formatExact } from '../../../i18n/format';
import { nameOf, optionName } from '../wording';

const UNFINISHED = '…';
const ORDER_OPS = ['lt', 'lte', 'gt', 'gte'];

/** The words between a question and what it is compared with. */
export const opName = (op, negated, type) => {
  const isOrder = ORDER_OPS.includes(op);
  const words = t(`builder.${isOrder && type === 'date' ? 'dateOps' : 'ops'}.${op}`);
  if (!negated) return words;
  return isOrder ? t('builder.negatedOps.order', { words }) : t(`builder.negatedOps.${op}`);
};

const quoted = (text) => t('builder.conditions.quoted', { text });
const questionName = (item) => (item ? quoted(nameOf(item)) : UNFINISHED);

const operandName = ({ field, value, option, otherField }, itemsById) => {
  if (otherField) return questionName(itemsById.get(otherField));
  if (option) {
    const row = itemsById.get(field)?.options.find(({ id }) => id === option);
    return row ? optionName(row) : UNFINISHED;
  }
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (isCalendarDate(value)) return formatDate(value);
  return isSet(value) ? formatExact(value) : UNFINISHED;
};

/** A draft's condition in words, such as: “Has latrine” is Yes and “Members” is at least 5. */
export const describeCondition = (condition, itemsById) => {
  if (!isGroup(condition)) {
    const { inner, negated } = unwrapNot(condition);
    const item = itemsById.get(inner.field);
    const start = `${questionName(item)} ${opName(inner.op, negated, item?.type)}`;
    return inner.op === 'answered' ? start : `${start} ${operandName(inner, itemsById)}`;
  }
  const { join, negated, parts } = asGroup(condition);
  const text = parts
    .map((part) => {
      const words = describeCondition(part, itemsById);
      return isGroup(part) && !unwrapNot(part).negated ? `(${words})` : words;
    })
    .join(` ${t(`builder.conditions.joins.${join}`)} `);
  return negated ? t('builder.conditions.not', { text }) : text;
};
