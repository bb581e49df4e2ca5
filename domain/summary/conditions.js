import { textLiteral } from '../formulas/literals.js';
import { referenceTo } from '../formulas/references.js';

// The conditions that find the records behind a bar of the summary.

/** The types of question that a summary can be split by. */
export const SPLITTING_TYPES = ['select', 'multiselect', 'yesno', 'text', 'number', 'date'];

const allOf = (parts) => (parts.length === 1 ? parts[0] : { all: parts });

const TYPED = { yesno: (value) => value === 'true', number: Number };

/** True where a question has this value, given as text. An empty one stands for no answer. */
export const hasValue = ({ key: field, type }, value) =>
  value === ''
    ? { not: { field, op: 'answered' } }
    : { field, op: type === 'multiselect' ? 'has' : 'eq', value: TYPED[type]?.(value) ?? value };

/** True where a question's answer lies in a `Bin`. Times count as the collector's clock showed them. */
export const isInBin = ({ key: field, type }, { from, to, below }) => {
  const text = `string(${referenceTo(field)})`;
  if (type === 'time') return { formula: `starts-with(${text}, ${textLiteral(from)})` };
  if (type === 'datetime') {
    const day = `date(substr(${text}, 0, 10))`;
    return { formula: `${day} >= date('${from}') and ${day} <= date('${to}')` };
  }
  const edges = from === to && to !== undefined ? { eq: to } : { gte: from, lte: to, lt: below };
  const given = Object.entries(edges).filter(([, value]) => value !== undefined);
  return allOf(given.map(([op, value]) => ({ field, op, value })));
};

/**
 * The filters' `where`, narrowed by `tests`: `{ question, condition }`. Those on the questions of
 * one repeat must hold in the same row.
 */
export const narrowedWhere = ({ where, repeat }, tests) => {
  const inside = ({ question: { repeats } }) => repeats.slice(repeats.indexOf(repeat) + 1);
  const partsAt = (depth) => {
    const here = tests.filter((test) => inside(test).length === depth);
    const rows = tests.map((test) => inside(test)[depth]).find(Boolean);
    return [
      ...here.flatMap(({ condition }) => condition.all ?? condition),
      ...(rows ? [{ rows, op: 'any', where: allOf(partsAt(depth + 1)) }] : []),
    ];
  };
  const earlier = where ? [JSON.parse(where)] : [];
  return JSON.stringify(allOf([...earlier.flatMap((one) => one.all ?? one), ...partsAt(0)]));
};
