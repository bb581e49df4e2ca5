import { UNIQUE_TYPES } from '../../quality/interview.js';
import { BOUNDS_FOR_TYPE, hasOptions } from '../fieldTypes.js';
import { isSet } from '../values.js';
import { hasOwnOptions, namesIn } from './names.js';
import { formulaOf } from './recipes.js';
import { mapTranslations, withOptionTranslations } from './translatedTexts.js';

const isType =
  (...types) =>
  ({ type }) =>
    types.includes(type);
const readsList = (item) => hasOptions(item) && Boolean(item.list);

/** An item keeps the settings of its former types, in case the change is taken back. A field does not. */
const APPLIES = Object.entries({
  min: ({ type }) => BOUNDS_FOR_TYPE[type],
  max: ({ type }) => BOUNDS_FOR_TYPE[type],
  integer: isType('number', 'calculated'),
  specialValues: isType('number'),
  unique: isType(...UNIQUE_TYPES),
  precision: isType('date'),
  drawn: isType('photo'),
  resultType: isType('calculated'),
  recipe: isType('calculated'),
  checks: ({ type }) => type !== 'note',
  exclusiveOptions: isType('multiselect'),
  list: hasOptions,
  choicesFrom: hasOptions,
  filter: hasOptions,
  shuffle: hasOptions,
  orOther: hasOptions,
  valueColumn: readsList,
  labelColumn: readsList,
});

const SAY_SO_WHEN_FALSE = ['default', 'personal'];

/** Trims texts, and leaves out the settings that say nothing: blank, false or an empty list. */
const tidied = (settings) =>
  Object.fromEntries(
    Object.entries(settings)
      .map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value])
      .filter(([, value]) => isSet(value) && value.length !== 0)
      .filter(([name, value]) => value !== false || SAY_SO_WHEN_FALSE.includes(name)),
  );

const optionsOf = (item) => {
  const rows = item.options.map((row) => ({
    ...row,
    value: row.value.trim(),
    label: row.label.trim(),
  }));
  const labels = rows.filter(({ value, label }) => label !== '' && label !== value);
  return {
    options: rows.map(({ value }) => value),
    optionLabels:
      labels.length > 0 && Object.fromEntries(labels.map((row) => [row.value, row.label])),
    exclusiveOptions: rows.filter(({ exclusive }) => exclusive).map(({ value }) => value),
    ...withOptionTranslations(item, rows),
  };
};

const fieldOf = (item, section) => {
  const { id, kind, suggested, published, options, key, label, type, required, ...rest } = item;
  const settings = { ...rest, ...(hasOwnOptions(item) && optionsOf(item)), section };
  APPLIES.forEach(([name, applies]) => applies(item) || delete settings[name]);
  return {
    key: key.trim(),
    label: label.trim(),
    type,
    required: Boolean(required) && type !== 'note' && type !== 'calculated',
    ...tidied(settings),
  };
};

const sectionOf = (item, parent) => {
  const { id, kind, suggested, published, section, rowCount, key, label, ...settings } = item;
  return {
    key: key.trim(),
    title: label.trim(),
    ...tidied({
      ...settings,
      ...mapTranslations(item, ({ label: title, ...texts }) => ({ title, ...texts })),
      ...(item.repeat ? { repeat: tidied(item.repeat) } : { rowTitle: undefined }),
      parent,
    }),
  };
};

const entryOf = (item, names) =>
  (item.kind === 'question' ? fieldOf : sectionOf)(names.spell(item), names.keyOf(item.section));

const signatureOf = (item, names) => `${names.keyOf(item.section)}\n${names.signatureOf(item)}`;

/** The entry for an item, with each setting that has not been edited spelled as it came. */
const keepingUnedited = (item, names, { items, sources }) => {
  const { item: first, source } = sources.get(item.id) ?? {};
  if (!first || first.type !== item.type) return entryOf(item, names);
  const firstNames = namesIn(items);
  if (item === first && signatureOf(item, names) === signatureOf(first, firstNames)) return source;

  const [before, after] = [entryOf(first, firstNames), entryOf(item, names)];
  const isEdited = (name) =>
    JSON.stringify(before[name]) !== JSON.stringify(after[name]) ||
    (name === 'formula' && first.recipe && !item.recipe) ||
    (name === 'repeat' && first.rowCount && !item.rowCount);
  return Object.fromEntries(
    Object.keys({ ...source, ...after })
      .map((name) => [name, isEdited(name) ? after[name] : source[name]])
      .filter(([, value]) => value !== undefined),
  );
};

/** Gives what `make()` gave for this holder the last time, unless the `signature` has changed. */
const remembering = () => {
  const made = new WeakMap();
  return (holder, signature, make) => {
    if (!made.has(holder) || made.get(holder).signature !== signature) {
      made.set(holder, { signature, value: make() });
    }
    return made.get(holder).value;
  };
};

// An edit replaces one item. The others keep their field objects, unless a key that they refer to
// has changed, so that neither their thousands of options nor their preview are redone.
const [entryFor, recipeEntryFor] = [remembering(), remembering()];

/** A recipe writes its formula anew, so that it heeds a special value that is added later. */
const withRecipeFormula = (entry, item, names, form) => {
  if (item.rowCount && entry.repeat) {
    const count = formulaOf(names.spell(item.rowCount), form);
    const make = () => ({ ...entry, repeat: tidied({ ...entry.repeat, count }) });
    return count === entry.repeat.count ? entry : recipeEntryFor(entry, count, make);
  }
  if (!item.recipe || item.type !== 'calculated') return entry;
  const formula = formulaOf(entry.recipe, form);
  if (formula === entry.formula) return entry;
  const { formula: old, ...others } = entry;
  return recipeEntryFor(entry, formula, () => (formula ? { ...entry, formula } : others));
};

const buildForm = ({ name, items, settings, opened }) => {
  const names = namesIn(items);
  const formOf = (entries) => ({
    name: name.trim(),
    fields: entries.filter((_, at) => items[at].kind === 'question'),
    sections: entries.filter((_, at) => items[at].kind === 'section'),
    ...Object.fromEntries(
      Object.entries(settings).map(([setting, value]) => [setting, names.spell(value)]),
    ),
  });
  const entries = items.map((item) =>
    entryFor(item, signatureOf(item, names), () => keepingUnedited(item, names, opened)),
  );
  const form = formOf(entries);
  if (!items.some(({ recipe, rowCount }) => recipe ?? rowCount)) return form;
  return formOf(entries.map((entry, at) => withRecipeFormula(entry, items[at], names, form)));
};

const formsByDraft = new WeakMap();

/** The form that a draft stands for. */
export const toForm = (draft) => {
  if (!formsByDraft.has(draft)) formsByDraft.set(draft, buildForm(draft));
  return formsByDraft.get(draft);
};
