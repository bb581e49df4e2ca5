import {
  changeItem,
  changeSettings,
  dependantsOf,
  isQuestion,
  newIdIn,
} from '../forms/editing/items.js';
import { namesIn } from '../forms/editing/names.js';
import { listsOf, putList, readsList, removeList } from '../forms/editing/sharedLists.js';
import { addItemAt, placeAfter, removeItem } from '../forms/editing/structure.js';
import { firstFree } from '../forms/keys.js';
import { escapeRichText } from '../forms/richText.js';
import { referenceTo } from '../formulas/references.js';
import { columnsOf } from './asList.js';

// The builder's edits that tie a draft to a register.

/** How a form uses a register: it `adds` entries, is `about` one, or `ticks` several. */
export const USES = ['adds', 'about', 'ticks'];

const PICKER_TYPES = { about: 'select', ticks: 'multiselect' };

/** The formula that joins these answers into a label. */
export const labelFormulaOf = (keys) =>
  keys.length > 1
    ? `concat(${keys.map(referenceTo).join(", ' ', ")})`
    : keys.map(referenceTo).join('');

const listFor = (draft, { key }) => listsOf(draft).find(({ register }) => register === key);

/** The draft with a list for the register, which has its present properties as columns. */
const withList = (draft, register) => {
  const isTaken = (wanted) => listsOf(draft).some(({ name }) => name === wanted);
  const name = listFor(draft, register)?.name ?? firstFree(register.key, isTaken);
  return putList(draft, { name, register: register.key, columns: columnsOf(register) });
};

/** The question of this type, or of either, in which a register's entries are chosen. */
export const pickerIn = (draft, register, type) => {
  const name = listFor(draft, register)?.name;
  return draft.items.find(
    (item) => name && item.list === name && (type ? item.type === type : /select$/.test(item.type)),
  );
};

const withoutUnusedLists = (draft) =>
  listsOf(draft)
    .filter(({ name, register }) => register && !draft.items.some((item) => readsList(item, name)))
    .reduce((tidied, { name }) => removeList(tidied, name), draft);

/** Takes back the question that `withPicker` added for another use, if nothing has been made of it. */
const withoutSparePickers = (draft, neededList) => {
  const isOfRegister = ({ list }) =>
    listsOf(draft).some((one) => one.register && one.name === list);
  const isSpare = (item) =>
    item.suggested &&
    isOfRegister(item) &&
    item.list !== neededList &&
    dependantsOf(draft, [item.id]).length === 0;
  return draft.items.filter(isSpare).reduce((tidied, { id }) => removeItem(tidied, id), draft);
};

const withPicker = (given, register, type, publishedKeys) => {
  const draft = withList(given, register);
  if (pickerIn(draft, register, type)) return draft;
  const list = listFor(draft, register).name;
  const other = pickerIn(draft, register);
  if (other && !other.published) return changeItem(draft, other.id, { type });
  const picker = { kind: 'question', type, list, label: register.name, required: true };
  return addItemAt(draft, { index: 0 }, picker, publishedKeys);
};

/** Makes the form use a register in one of the `USES`, adding its question; with none, stop saving. */
export const setRegisterUse = (given, register, use, publishedKeys) => {
  const type = register && PICKER_TYPES[use];
  const unsaving = changeSettings(given, { entry: undefined });
  const draft = withoutSparePickers(unsaving, type && listFor(given, register)?.name);
  const ready = type ? withPicker(draft, register, type, publishedKeys) : draft;
  const firstText = ready.items.find(
    (item) => isQuestion(item) && item.type === 'text' && item.key,
  );
  const formulas = {
    adds: () => ({ labelFormula: labelFormulaOf(firstText ? [firstText.key] : []) }),
    about: () => ({ idFormula: referenceTo(pickerIn(ready, register, type).key), skipBlank: true }),
  };
  const entry = register && formulas[use] && { register: register.key, ...formulas[use]() };
  return withoutUnusedLists(changeSettings(ready, { entry }));
};

/** The calculation that reads a property of the entry chosen in `picker`, if there is one. */
export const lookupIn = (draft, picker, column) =>
  draft.items.find(
    ({ type, recipe }) =>
      type === 'calculated' &&
      recipe?.list === picker.list &&
      recipe.column === column &&
      namesIn(draft.items).spell(recipe.field) === picker.key,
  );

/** Adds, after the picker, a calculation that reads one property, and a note that shows it. */
export const addLookup = (given, register, { column, title, ...settings }, publishedKeys) => {
  const add = (draft, afterId, entry, linked) => {
    const added = addItemAt(
      draft,
      placeAfter(draft, afterId),
      { kind: 'question', suggested: false, ...entry },
      publishedKeys,
    );
    return [changeItem(added, newIdIn(draft), linked), newIdIn(draft)];
  };
  const picker = pickerIn(given, register, 'select');
  const recipe = {
    kind: 'lookup',
    list: picker.list,
    column,
    keyColumn: 'name',
    field: picker.key,
  };
  const [draft, id] = add(
    withList(given, register),
    picker.id,
    { type: 'calculated', ...settings },
    { recipe },
  );
  const key = namesIn(draft.items).keyOf(id);
  const label = `${escapeRichText(title)} **${referenceTo(key)}**`;
  return add(
    draft,
    id,
    { type: 'note', key: `${key}_note`, richText: true },
    { label, showIf: { formula: `${referenceTo(key)} != ''` } },
  )[0];
};
