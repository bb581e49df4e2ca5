import { BOUNDS_FOR_TYPE, hasOptions } from '../fieldTypes.js';
import { foldKey, suggestKey } from '../keys.js';
import { isBlank } from '../values.js';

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
  required: false,
  integer: false,
  specialValues: [],
  options: [],
  checks: [],
  extra: {},
};

export const BLANK_SECTION = { kind: 'section', key: '', suggested: true, label: '', extra: {} };

export const BLANK_OPTION = { value: '', label: '', exclusive: false, suggested: true };

/** Changes some of an item's settings. */
export const updateItem = (draft, id, changes) => ({
  ...draft,
  items: draft.items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
});

/**
 * Returns `(item) => key`, which never gives the same key twice. It also avoids `publishedKeys`:
 * a new question under a deleted one's key would be counted with that one's answers.
 */
export const keySuggesterFor = (items, publishedKeys) => {
  const taken = new Set([...items.map(({ key }) => key), ...publishedKeys].map(foldKey));
  return ({ kind, label }) => {
    if (kind === 'question' && isBlank(label)) return '';
    const key = suggestKey(label, taken, kind);
    taken.add(foldKey(key));
    return key;
  };
};

/** Gives an item the key that its label suggests, until `settleItem`. */
export const suggestItemKey = (draft, id, publishedKeys) => {
  const others = draft.items.filter((item) => item.id !== id);
  const key = keySuggesterFor(others, publishedKeys)(itemOf(draft, id));
  return updateItem(draft, id, { key, suggested: true, published: false });
};

/** A key follows the label only while it is still a suggestion. */
export const setLabel = (draft, id, label, publishedKeys) => {
  const labelled = updateItem(draft, id, { label });
  return itemOf(draft, id).suggested ? suggestItemKey(labelled, id, publishedKeys) : labelled;
};

/** A published key names a column of stored answers, so it stays. */
export const setKey = (draft, id, key) =>
  itemOf(draft, id).published ? draft : updateItem(draft, id, { key, suggested: false });

/** Bounds go when they would come to mean something else, and a choice gets a row to type in. */
export const setType = (draft, id, type) => {
  const item = itemOf(draft, id);
  const needsOption = hasOptions({ type }) && item.options.length === 0;
  return updateItem({ ...draft, nextId: draft.nextId + 1 }, id, {
    type,
    ...(BOUNDS_FOR_TYPE[type] !== BOUNDS_FOR_TYPE[item.type] && { min: undefined, max: undefined }),
    ...(needsOption && { options: [{ ...BLANK_OPTION, id: newIdIn(draft) }] }),
  });
};

const isSettling = ({ suggested, label }) => suggested && !isBlank(label);
const settled = (entry) => (isSettling(entry) ? { ...entry, suggested: false } : entry);

/** Whether an option's row has nothing typed in it. */
export const isEmptyOption = ({ value, label }) => isBlank(value) && isBlank(label);

/**
 * Tidies an item once its author has moved on: the suggested key and option values are fixed, and
 * empty rows left among the options go.
 */
export const settleItem = (draft, id) => {
  const item = itemOf(draft, id);
  if (!item) return draft;
  const { options = [] } = item;
  const written = options.filter((row) => !isEmptyOption(row));
  const isTidy = written.length === options.length && !written.some(isSettling);
  if (isTidy || written.length === 0) {
    return isSettling(item) ? updateItem(draft, id, settled(item)) : draft;
  }
  return updateItem(draft, id, { ...settled(item), options: written.map(settled) });
};
