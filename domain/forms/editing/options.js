import { BLANK_OPTION, isEmptyOption, itemOf, newIdIn, updateItem } from './items.js';
import { asWritten, linksIn, linkTo } from './links.js';
import { sameWording, valueSuggesterFor } from './optionValues.js';
import { addItems } from './structure.js';
import { withChanges } from './translatedTexts.js';

/** Option rows for `{ label, value? }` entries, to stand beside `existing` ones. */
export const optionRowsFor = (entries, idAt, existing = []) => {
  const suggestValue = valueSuggesterFor([...existing, ...entries.filter(({ value }) => value)]);
  return entries.map((entry, offset) => ({
    exclusive: false,
    suggested: !entry.value,
    ...entry,
    id: idAt(offset),
    value: entry.value || suggestValue(entry.label),
  }));
};

const withOptions = (draft, id, change) =>
  updateItem(draft, id, { options: change(itemOf(draft, id).options) });

const positionOf = (rows, optionId) => rows.findIndex(({ id }) => id === optionId);

/** Adds an empty row after `afterOptionId`, or at the end. It gets `newIdIn(draft)`. */
export const addBlankOption = (draft, id, afterOptionId) =>
  withOptions({ ...draft, nextId: draft.nextId + 1 }, id, (rows) => {
    const at = afterOptionId ? positionOf(rows, afterOptionId) + 1 : rows.length;
    return [...rows.slice(0, at), { ...BLANK_OPTION, id: newIdIn(draft) }, ...rows.slice(at)];
  });

/** Adds `{ label, value? }` entries after `afterOptionId` or at the end, in place of empty rows. */
export const addOptions = (draft, id, entries, afterOptionId) =>
  withOptions({ ...draft, nextId: draft.nextId + entries.length }, id, (rows) => {
    const at = afterOptionId ? positionOf(rows, afterOptionId) + 1 : rows.length;
    const added = optionRowsFor(entries, (offset) => newIdIn(draft, offset), rows);
    return [...rows.slice(0, at), ...added, ...rows.slice(at)].filter((row) => !isEmptyOption(row));
  });

/** A value for a row's label that no other row has, nor any of the `published` options. */
const freeValueFor = (row, rows, published) =>
  valueSuggesterFor([...published, ...rows.filter(({ id }) => id !== row.id)])(
    asWritten(row.label),
  );

/** A formula or a lookup may match an answer with a list's cells, which no link would carry along. */
const isReadAsValue = (draft, id) =>
  draft.items.some((item) =>
    linksIn(item).some((link) => link.id === id && (link.written || item.recipe?.list)),
  );

/**
 * Changes an option. A suggested value follows its label, unless it is the value of one of the
 * `published` options, each `{ value, label }`: stored answers have it.
 */
export const updateOption = (draft, id, optionId, changes, published = []) =>
  withOptions(draft, id, (rows) =>
    rows.map((row) => {
      if (row.id !== optionId) return row;
      const changed = withChanges(row, changes);
      if ('value' in changes) return { ...changed, suggested: false, isNew: false };
      const follows =
        row.suggested &&
        'label' in changes &&
        !publishedAs(row, published) &&
        (row.isNew || row.value === '' || !isReadAsValue(draft, id));
      // While it is typed, a new label may pass through a published one, and take its value.
      return follows
        ? { ...changed, value: freeValueFor(changed, rows, published), isNew: true }
        : changed;
    }),
  );

/** The published option that a row stands for, if any. */
export const publishedAs = (row, published) =>
  row.isNew ? undefined : published.find(({ value }) => value === row.value);

/** Makes a reworded option a new answer. What read the old one no longer finds it, and says so. */
export const renewOption = (draft, id, optionId, published) =>
  withOptions({ ...draft, nextId: draft.nextId + 1 }, id, (rows) =>
    rows.map((row) => {
      if (row.id !== optionId) return row;
      const { label, exclusive } = row;
      const value = freeValueFor(row, rows, published);
      return { ...BLANK_OPTION, id: newIdIn(draft), value, label, exclusive, isNew: true };
    }),
  );

export const removeOption = (draft, id, optionId) =>
  withOptions(draft, id, (rows) => rows.filter((row) => row.id !== optionId));

/** Moves an option to `position`, counted from 0. */
export const moveOption = (draft, id, optionId, position) =>
  withOptions(draft, id, (rows) => {
    const moved = [...rows];
    moved.splice(Math.max(0, position), 0, ...moved.splice(positionOf(rows, optionId), 1));
    return moved;
  });

/** Keeps the first of the options that share a value. */
export const removeRepeatedOptions = (draft, id) =>
  withOptions(draft, id, (rows) => {
    const seen = new Set();
    return rows.filter(({ value }) => !seen.has(value.trim()) && seen.add(value.trim()));
  });

/**
 * Adds an "Other" option and a required text question that appears when it is chosen, each unless
 * it is there. `wording` is `{ option, question }`, in the author's language.
 */
export const addOtherSpecify = (draft, id, wording, publishedKeys) => {
  const otherIn = (current) =>
    itemOf(current, id).options.find(
      (row) => row.value === 'other' || sameWording(row.label) === sameWording(wording.option),
    );
  const offered = otherIn(draft)
    ? draft
    : addOptions(draft, id, [{ value: 'other', label: wording.option }]);
  const { key, type } = itemOf(draft, id);
  const value = linkTo({ id, choice: otherIn(offered).id });
  const showIf = { field: linkTo({ id }), op: type === 'select' ? 'eq' : 'has', value };
  const asksAlready = offered.items.some(
    (item) => item.type === 'text' && item.showIf?.value === value,
  );
  if (asksAlready) return offered;
  // The key comes from the first label, so that it names the question it belongs to.
  const question = { label: `${key.slice(0, 22)} other`, required: true, suggested: false, showIf };
  const added = addItems(offered, id, [question], publishedKeys);
  return updateItem(added, newIdIn(offered), { label: wording.question });
};
