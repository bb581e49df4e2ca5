import { comparisonsIn } from '../forms/conditions.js';
import { keysIn } from '../formulas/references.js';
import { readPropertyKey } from '../registers/breakdowns.js';

/** The comparisons in an indicator's conditions. */
export const comparisonsOf = ({ where, numerator }) =>
  [where, numerator].filter(Boolean).flatMap(comparisonsIn);

/** The keys of every question and repeat that an indicator reads. */
export const keysReadBy = (indicator) => {
  const { repeat, fieldKey, oncePer, dateKey, breakdowns = [] } = indicator;
  const inConditions = comparisonsOf(indicator).flatMap(({ field, otherField, rows, formula }) => [
    field,
    otherField,
    rows,
    ...keysIn(formula ?? ''),
  ]);
  const keys = [
    repeat,
    fieldKey,
    oncePer,
    dateKey,
    ...breakdowns.map(({ key }) => readPropertyKey(key).pickKey),
  ];
  return [...new Set([...keys, ...inConditions].filter(Boolean))];
};
