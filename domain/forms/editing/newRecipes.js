import { listNamed } from '../lists.js';
import { answerTypeOf } from '../resultType.js';
import { firstComparisonOn } from './comparisons.js';
import { isPlainNumber } from './recipes.js';

const nearestOf = ({ form, questions }, types) =>
  questions.find(({ field }) => types.includes(answerTypeOf(form, field)))?.key;

const STARTS = {
  sum: () => ({ terms: [] }),
  points: () => ({ terms: [] }),
  arithmetic: () => ({ left: { field: '' }, op: 'plus', right: { field: '' } }),
  dates: (scope) => ({
    from: { field: nearestOf(scope, ['date', 'datetime']) },
    to: { today: true },
    unit: 'years',
  }),
  bands: (scope) => ({
    field: nearestOf(scope, ['number']),
    bands: [{ op: 'lte', result: '' }],
    otherwise: '',
  }),
  cases: ({ form, questions }) => ({
    cases: [{ when: firstComparisonOn(form, questions[0]), result: { text: '' } }],
    otherwise: { text: '' },
  }),
  rows: ({ repeats, ownRepeat }) => ({
    rows: (repeats.find(({ repeat }) => repeat === ownRepeat) ?? ownRepeat)?.key,
    measure: 'count',
    skipsMissing: true,
  }),
  join: (scope) => ({ parts: [{ field: nearestOf(scope, ['text']) ?? '' }], separator: ' ' }),
  lookup: ({ questions }) => {
    const field = questions.find((question) => question.field.list)?.field;
    return { list: field?.list, keyColumn: field?.valueColumn ?? 'name', field: field?.key };
  },
};

/** A recipe of this kind, begun with the likeliest questions of a scope. */
export const newRecipe = (kind, scope) => ({ kind, ...STARTS[kind](scope) });

const typeOfAll = (types) => (new Set(types).size === 1 ? types[0] : 'text');
const typeOfTexts = (texts) =>
  texts.filter((text) => text?.trim()).map((text) => (isPlainNumber(text) ? 'number' : 'text'));

/** What a recipe gives, unless its author says otherwise. */
export const resultTypeOfRecipe = (recipe, form) => {
  if (recipe.kind === 'bands') {
    return typeOfAll(typeOfTexts([...recipe.bands.map(({ result }) => result), recipe.otherwise]));
  }
  if (recipe.kind === 'cases') {
    const results = [...recipe.cases.map(({ result }) => result), recipe.otherwise];
    const answers = form.fields.filter(({ key }) => results.some(({ field }) => field === key));
    const type = typeOfAll([
      ...typeOfTexts(results.map(({ text }) => text)),
      ...answers.map((field) => answerTypeOf(form, field)),
    ]);
    return ['number', 'date'].includes(type) ? type : 'text';
  }
  if (recipe.kind === 'lookup') {
    const { columns, rows = [] } = listNamed(form, recipe.list) ?? {};
    return typeOfAll(typeOfTexts(rows.map((row) => row[columns.indexOf(recipe.column)])));
  }
  return recipe.kind === 'join' ? 'text' : 'number';
};
