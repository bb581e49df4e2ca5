import { BOUNDS_FOR_TYPE, hasOptions } from '../fieldTypes.js';
import { foldKey, suggestKey } from '../keys.js';
import { escapeRichText } from '../richText.js';
import { isBlank, isSet } from '../values.js';
import { linksIn, mapEntries } from './links.js';
import { namesIn, TEXTS } from './names.js';
import { withChanges } from './translatedTexts.js';

export const isQuestion = ({ kind }) => kind === 'question';
export const indexOfItem = ({ items }, id) => items.findIndex((item) => item.id === id);
export const itemOf = ({ items }, id) => items.find((item) => item.id === id);

/** The id of the next item or option to be added, or of the one `offset` after it. */
export const newIdIn = ({ nextId }, offset = 0) => `n${nextId + offset}`;

export const BLANK_QUESTION = {
  kind: 'question',
  key: '',
  suggested: true,
  published: false,
  label: '',
  type: 'text',
  hint: '',
  specialValues: [],
  options: [],
  checks: [],
};

export const BLANK_SECTION = { kind: 'section', key: '', suggested: true, label: '' };

export const BLANK_OPTION = { value: '', label: '', exclusive: false, suggested: true };

/** Puts `change(item)` in an item's place. */
const replaceItem = (draft, id, change) => ({
  ...draft,
  items: draft.items.map((item) => (item.id === id ? change(item) : item)),
});

/** Changes some of an item's settings. Keys and values in them must already be links. */
export const updateItem = (draft, id, changes) =>
  replaceItem(draft, id, (item) => withChanges(item, changes));

/** Changes settings that are given as the format spells them, with the keys that `names` has. */
export const changeItem = (draft, id, changes, names = namesIn(draft.items)) =>
  updateItem(draft, id, names.link(changes, { ...itemOf(draft, id), ...changes }));

/** Changes the form's own settings, such as its languages. An empty one is removed. */
export const changeSettings = (draft, changes, names = namesIn(draft.items)) => {
  const entries = Object.entries({ ...draft.settings, ...names.link(changes) });
  const isKept = ([name, value]) => !(name in changes) || (isSet(value) && value.length !== 0);
  return { ...draft, settings: Object.fromEntries(entries.filter(isKept)) };
};

/**
 * Returns `(item) => key`, which never gives the same key twice. It also avoids `publishedKeys`:
 * a new question under a deleted one's key would be counted with that one's answers.
 * An item that has a key keeps it, if that is free.
 */
export const keySuggesterFor = (items, publishedKeys) => {
  const taken = new Set([...items.map(({ key }) => key), ...publishedKeys].map(foldKey));
  return ({ kind, label, key: wanted }) => {
    if (kind === 'question' && isBlank(wanted || label)) return '';
    const key =
      wanted && !taken.has(foldKey(wanted)) ? wanted : suggestKey(wanted || label, taken, kind);
    taken.add(foldKey(key));
    return key;
  };
};

/** Gives an item the key that its label suggests, until `settleItem`. */
export const suggestItemKey = (draft, id, publishedKeys) => {
  const others = draft.items.filter((item) => item.id !== id);
  const { kind, label } = itemOf(draft, id);
  // A quoted answer is no part of the name.
  const words = label.replace(/\$\{.*?\}/g, ' ');
  const key = keySuggesterFor(
    others,
    publishedKeys,
  )({ kind, label: words.trim() || (label && kind) });
  return updateItem(draft, id, { key, suggested: true, published: false });
};

/** A key follows the label only while it is still a suggestion. */
export const setLabel = (draft, id, label, publishedKeys, names) => {
  const labelled = changeItem(draft, id, { label }, names);
  return itemOf(draft, id).suggested ? suggestItemKey(labelled, id, publishedKeys) : labelled;
};

/** A published key names a column of stored answers, so it stays. */
export const setKey = (draft, id, key) =>
  itemOf(draft, id).published ? draft : updateItem(draft, id, { key, suggested: false });

/** Settings go when they would come to mean something else, and a choice gets a row to type in. */
export const setType = (draft, id, type) => {
  const item = itemOf(draft, id);
  if (item.type === type) return draft;
  const needsOption = hasOptions({ type }) && item.options.length === 0;
  return updateItem({ ...draft, nextId: draft.nextId + 1 }, id, {
    type,
    default: undefined,
    ...(!(hasOptions({ type }) && hasOptions(item)) && { appearance: undefined }),
    ...(BOUNDS_FOR_TYPE[type] !== BOUNDS_FOR_TYPE[item.type] && { min: undefined, max: undefined }),
    ...(needsOption && { options: [{ ...BLANK_OPTION, id: newIdIn(draft) }] }),
    ...(type === 'calculated' && !item.formula && { recipe: item.recipe ?? {} }),
  });
};

const mapTexts = (value, change, name) => {
  if (typeof value === 'object' && value !== null) {
    return mapEntries(value, (entry, inner) => mapTexts(entry, change, inner));
  }
  // A row's title is always rich.
  return typeof value === 'string' && TEXTS.includes(name) && name !== 'rowTitle'
    ? change(value)
    : value;
};

/** Lets an item's texts quote answers and carry formatting, while they read as they did. */
export const allowRichText = (draft, id) =>
  replaceItem(draft, id, (item) =>
    item.richText ? item : { ...mapTexts(item, escapeRichText), richText: true },
  );

/** Has the marks in an item's texts read as formatting, or shown as they are typed. */
export const setRichText = (draft, id, richText) => {
  const { spell, link } = namesIn(draft.items);
  return replaceItem(draft, id, (item) => {
    const changed = { ...item, richText };
    return mapTexts(changed, (label) => link({ label: spell(label) }, changed).label);
  });
};

/** Stands among dependants for the form's own settings, such as the name of its records. */
export const FORM_SETTINGS = { kind: 'settings' };

/** What else reads any of these items, or the given option of one. */
export const dependantsOf = (draft, ids, choice) => {
  const targets = new Set(ids);
  const isTarget = (link) => targets.has(link.id) && (!choice || link.choice === choice);
  const items = draft.items.filter((item) => !targets.has(item.id) && linksIn(item).some(isTarget));
  return linksIn(draft.settings).some(isTarget) ? [...items, FORM_SETTINGS] : items;
};

/** Whether an option's row has nothing typed in it. */
export const isEmptyOption = ({ value, label }) => isBlank(value) && isBlank(label);

/** Tidies an item once its author has moved on: its key is fixed, and empty option rows go. */
export const settleItem = (draft, id) => {
  const item = itemOf(draft, id);
  if (!item) return draft;
  const written = item.options?.filter((row) => !isEmptyOption(row)) ?? [];
  const changes = {
    ...(item.suggested && !isBlank(item.label) && { suggested: false }),
    ...(written.length > 0 && written.length < item.options.length && { options: written }),
  };
  return Object.keys(changes).length > 0 ? updateItem(draft, id, changes) : draft;
};
