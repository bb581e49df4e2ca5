import { firstFree, foldKey, isReservedKey, slugOf } from '../../../domain/forms/keys.js';
import { YES_NO_CHOICES } from '../extraColumns.js';

// XLSForm splits a multiple choice at spaces, and has no way to escape a quote in an expression.
const USABLE_NAME = /^[^\s'"‘’“”$<>&\p{C}]+$/u;

/** Returns `(base) => name`, never giving the same name twice nor one of those `taken`. */
const namer = (taken, fold) => {
  const used = new Set(taken.map(fold));
  const counts = new Map();
  return (base) => {
    // Starting from the last count keeps thousands of like names from searching the same run.
    const start = counts.has(base) ? `${base}_${counts.get(base) + 1}` : base;
    counts.set(base, (counts.get(base) ?? 0) + 1);
    const name = firstFree(start, (one) => used.has(fold(one)));
    used.add(fold(name));
    return name;
  };
};

/**
 * Returns `(value) => name`. An option's value is its name where XLSForm allows. A value has one
 * name throughout the form, so that two questions can still be compared.
 */
export const choiceNamerFor = (fields) => {
  const values = [...new Set(fields.flatMap(({ options }) => options ?? []))];
  const unique = namer(
    values.filter((value) => USABLE_NAME.test(value)),
    (name) => name,
  );
  const names = new Map([
    ...values.map((value) => [
      value,
      USABLE_NAME.test(value) ? value : unique(slugOf(value) || 'option'),
    ]),
    ...[...YES_NO_CHOICES].map(([name, value]) => [value, name]),
  ]);
  return (value) => names.get(value);
};

/** Returns `(sectionKey) => name`. Groups and questions share one set of names in XLSForm. */
export const groupNamerFor = (fields) => {
  const unique = namer(
    fields.map(({ key }) => key),
    foldKey,
  );
  return (key) => unique(isReservedKey(key) ? `${key}_section` : key);
};
