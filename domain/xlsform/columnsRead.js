import { valueColumnOf } from '../forms/lists.js';
import { listNameIn, parseFormula } from '../formulas/parseFormula.js';
import { allParts } from './formulas.js';

const FORMULA_PROPERTY = /^(formula|defaultFormula|filter|count)$/;

const partsOf = (formula) => allParts(parseFormula(formula).tree);

const formulasIn = ({ fields, sections }) => {
  const formulas = [];
  JSON.stringify([fields, sections], (name, value) => {
    if (FORMULA_PROPERTY.test(name) && typeof value === 'string') formulas.push(value);
    return value;
  });
  return formulas;
};

/** In a filter or between brackets, a bare name is a column. */
const bareNamesAmong = (parts) =>
  parts
    .filter(({ from, steps }) => from === 'context' && steps.length === 1)
    .map(({ steps }) => steps[0].name);

const columnsInPart = (part, lists) => {
  if (part.name === 'pulldata' && lists.includes(listNameIn(part))) {
    return part.args.slice(1, 3).map(({ value }) => value);
  }
  if (part.from?.name !== 'instance' || !lists.includes(listNameIn(part.from))) return [];
  const [, item, column] = part.steps;
  return [column?.name, ...bareNamesAmong(item?.predicates.flatMap(allParts) ?? [])];
};

/**
 * The columns of one of its list files that a form takes its `answers` from, shows as `labels`, and
 * reads in `formulas`.
 */
export const columnsReadFrom = (form, fileName) => {
  const lists = (form.lists ?? []).filter(({ file }) => file === fileName).map(({ name }) => name);
  const selects = form.fields.filter(({ list }) => lists.includes(list));
  const inFormulas = [
    ...selects.flatMap(({ filter }) => (filter ? bareNamesAmong(partsOf(filter)) : [])),
    ...formulasIn(form)
      .flatMap(partsOf)
      .flatMap((part) => columnsInPart(part, lists)),
  ];
  return {
    answers: selects.map(valueColumnOf),
    labels: selects.map(({ labelColumn }) => labelColumn || 'label'),
    formulas: [...new Set(inFormulas)].filter((name) => typeof name === 'string' && name !== '*'),
  };
};
