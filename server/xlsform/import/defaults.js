import { parseFormula } from '../../../domain/formulas/parseFormula.js';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate.js';
import { readNumber } from '../../../domain/typed/readNumber.js';
import { allParts } from '../../../domain/xlsform/formulas.js';
import { YES_NO_CHOICES } from '../extraColumns.js';

/** To XPath, `N/A` is a path and `2025-01-31` a subtraction. Their authors mean them as written. */
const isFormula = (cell, { type }) => {
  const parts = allParts(parseFormula(cell).tree);
  const isSum = type === 'number' && parts.some((part) => part.type === 'binary');
  const hasCall = parts.some((part) => part.type === 'call' && cell.includes(`${part.name}(`));
  return isSum || hasCall || cell.includes('${');
};

const ifMatches = (pattern) => (text) => (pattern.test(text) ? text : undefined);

const READERS = {
  text: (text) => text,
  calculated: (text) => text,
  number: (text) => readNumber(text).value,
  yesno: (text) => YES_NO_CHOICES.get(text),
  date: (text) => [text.slice(0, 10)].find(isCalendarDate),
  time: (text) => ifMatches(/^\d\d:\d\d/)(text.replace(/^\d:/, '0$&'))?.slice(0, 5),
  datetime: ifMatches(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/),
  select: (text, choiceOf) => choiceOf(text),
  multiselect: (text, choiceOf) => {
    const chosen = [...new Set(text.split(/\s+/))].map(choiceOf);
    return chosen.every(Boolean) ? chosen : undefined;
  },
};

/** A row's default, as the field's `default` or `defaultFormula`. One that fits no answer is reported. */
export const readDefault = ({ row }, field, values, { report, renamedChoices }) => {
  const cell = row.cells.default;
  if (!cell || field.type === 'note') return {};
  const choiceOf = (name) => {
    const value = renamedChoices.get(name) ?? name;
    return !values || values.includes(value) ? value : undefined;
  };
  if (!values?.includes(cell) && isFormula(cell, field)) return { defaultFormula: cell };
  const value = READERS[field.type]?.(cell, choiceOf);
  // ODK, too, starts with nothing chosen when the default is not among the choices.
  const effect = values ? 'info' : 'changed';
  if (value === undefined) report[effect](row, 'defaultDropped', { source: cell });
  return { default: value };
};
