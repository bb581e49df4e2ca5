import { slugOf } from '../keys.js';
import { isBlank } from '../values.js';
import { BLANK_OPTION, isEmptyOption, itemOf, newIdIn, updateItem } from './items.js';
import { addItems } from './structure.js';

const VALUE_LENGTH = 48;

const sameWording = (label) => label.trim().toLowerCase();

/**
 * Returns `(label) => value`. Labels that differ, such as "<5" and ">5", get values that differ.
 * A label that repeats gets the same value again, so that the repeat is reported.
 */
const valueSuggesterFor = (rows) => {
  const taken = new Set(rows.map(({ value }) => value));
  const byLabel = new Map(rows.map(({ value, label }) => [sameWording(label), value]));
  const lastCount = new Map();
  return (label) => {
    if (isBlank(label)) return '';
    const wording = sameWording(label);
    if (!byLabel.get(wording)) {
      // A number is stored as typed: "-1" and "1.5" are not "1" and "1_5".
      const isNumber = /^-?\d+(\.\d+)?$/.test(wording);
      const base = isNumber ? wording : slugOf(label, VALUE_LENGTH) || 'option';
      let value = base;
      while (taken.has(value)) {
        lastCount.set(base, (lastCount.get(base) ?? 1) + 1);
        value = `${base}_${lastCount.get(base)}`;
      }
      taken.add(value);
      byLabel.set(wording, value);
    }
    return byLabel.get(wording);
  };
};

/** Option rows for `{ label, value? }` entries, to stand beside `existing` ones. */
export const optionRowsFor = (entries, idAt, existing = []) => {
  const suggestValue = valueSuggesterFor([...existing, ...entries.filter(({ value }) => value)]);
  return entries.map(({ label, value, exclusive = false }, offset) => ({
    id: idAt(offset),
    label,
    value: value || suggestValue(label),
    exclusive,
    suggested: !value,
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

/** Changes an option. Its value follows its label only while the value is still a suggestion. */
export const updateOption = (draft, id, optionId, changes) =>
  withOptions(draft, id, (rows) =>
    rows.map((row) => {
      if (row.id !== optionId) return row;
      if ('value' in changes) return { ...row, ...changes, suggested: false };
      if (!row.suggested || !('label' in changes)) return { ...row, ...changes };
      const value = valueSuggesterFor(rows.filter((other) => other !== row))(changes.label);
      return { ...row, ...changes, value };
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
      ({ value, label }) => value === 'other' || sameWording(label) === sameWording(wording.option),
    );
  const offered = otherIn(draft)
    ? draft
    : addOptions(draft, id, [{ value: 'other', label: wording.option }]);
  const { key, type } = itemOf(draft, id);
  const showIf = { field: id, op: type === 'select' ? 'eq' : 'has', option: otherIn(offered).id };
  const asksAlready = offered.items.some(
    (item) =>
      item.type === 'text' && item.showIf?.field === id && item.showIf.option === showIf.option,
  );
  if (asksAlready) return offered;
  // The key comes from the first label, so that it names the question it belongs to.
  const question = { label: `${key.slice(0, 22)} other`, required: true, suggested: false, showIf };
  const added = addItems(offered, id, [question], publishedKeys);
  return updateItem(added, newIdIn(offered), { label: wording.question });
};
