import { BOUNDS_FOR_TYPE, hasOptions } from '../fieldTypes.js';
import { isBlank, isSet } from '../values.js';
import { mapItemComparisons } from './openDraft.js';

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);
const onlySet = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => isSet(value)));

const optionsOf = ({ type, options }) => {
  const rows = options.map(({ value, label }) => [value.trim(), label.trim()]);
  const labels = rows.filter(([value, label]) => label !== '' && label !== value);
  const exclusive = options.filter((row) => type === 'multiselect' && row.exclusive);
  return {
    options: rows.map(([value]) => value),
    optionLabels: labels.length > 0 ? Object.fromEntries(labels) : undefined,
    exclusiveOptions: unlessEmpty(exclusive.map(({ value }) => value.trim())),
  };
};

/** An item keeps the settings of its former types, in case the change is taken back. A field does not. */
const settingsOf = (item) => {
  const { key, label, type, hint, required, integer, min, max, specialValues, extra } = item;
  return onlySet({
    key: key.trim(),
    label: label.trim(),
    type,
    hint: isBlank(hint) ? undefined : hint.trim(),
    required: required && type !== 'note',
    ...(BOUNDS_FOR_TYPE[type] && { min, max }),
    ...(type === 'number' && {
      integer: integer || undefined,
      specialValues: unlessEmpty(specialValues),
    }),
    ...(hasOptions(item) && optionsOf(item)),
    ...extra,
  });
};

const fieldsByItem = new WeakMap();

/**
 * An edit replaces one item. The others keep their field objects, unless a key that they refer to
 * has changed, so that neither their thousands of options nor their preview are redone.
 */
const fieldWith = (item, references) => {
  const text = JSON.stringify(references);
  if (fieldsByItem.get(item)?.text !== text) {
    fieldsByItem.set(item, { text, field: { ...settingsOf(item), ...onlySet(references) } });
  }
  return fieldsByItem.get(item).field;
};

/** The form that a draft stands for: `{ name, fields, sections }`. */
export const toForm = ({ name, items }) => {
  const byId = new Map(items.map((item) => [item.id, item]));
  // No field or option may be blank, so '' marks a reference to one that is gone.
  const keyOf = (id) => id && (byId.get(id)?.key.trim() ?? '');

  const withKeys = ({ field, op, value, option, otherField }) => {
    const chosen = option && byId.get(field)?.options.find(({ id }) => id === option);
    return onlySet({
      field: keyOf(field),
      op,
      value: option ? (chosen?.value.trim() ?? '') : value,
      otherField: keyOf(otherField),
    });
  };

  const fieldOf = (item) => {
    const { showIf, checks } = mapItemComparisons(item, withKeys);
    return fieldWith(item, {
      section: keyOf(item.section),
      showIf,
      checks: item.type === 'note' ? undefined : unlessEmpty(checks),
    });
  };

  const sectionOf = (item) => {
    const { key, label, showIf, extra } = mapItemComparisons(item, withKeys);
    return onlySet({ key, title: label.trim(), showIf, ...extra });
  };

  return {
    name: name.trim(),
    fields: items.filter(({ kind }) => kind === 'question').map(fieldOf),
    sections: items.filter(({ kind }) => kind === 'section').map(sectionOf),
  };
};
