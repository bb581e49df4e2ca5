import { slugOf } from '../keys.js';
import { isBlank } from '../values.js';

const VALUE_LENGTH = 48;

/** A label as two options are compared by it. */
export const sameWording = (label) => label.trim().toLowerCase();

export const isNumberText = (text) => /^-?\d+(\.\d+)?$/.test(text);

/** The value that a label suggests. A number is stored as typed: "-1.5" is not "1_5". */
export const valueOfLabel = (label) =>
  isNumberText(label.trim()) ? label.trim() : slugOf(label, VALUE_LENGTH) || 'option';

/** Whether a value merely spells its label, and so would mislead under another label. */
export const isValueOfLabel = (value, label) =>
  value === '' ||
  value === label ||
  [value, value.replace(/_\d+$/, '')].includes(valueOfLabel(label));

/**
 * Returns `(label) => value`. Labels that differ, such as "<5" and ">5", get values that differ.
 * A label that repeats gets the same value again, so that the repeat is reported.
 */
export const valueSuggesterFor = (rows) => {
  const taken = new Set(rows.map(({ value }) => value));
  const byLabel = new Map(rows.map(({ value, label }) => [sameWording(label), value]));
  const lastCount = new Map();
  return (label) => {
    if (isBlank(label)) return '';
    const wording = sameWording(label);
    if (!byLabel.get(wording)) {
      const base = valueOfLabel(label);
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
