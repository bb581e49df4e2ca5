/*
 * XLSForm cannot say everything that a form holds: a calculation's recipe, a condition as the
 * builder shows it, a message for each check. So an export reads its own rows back, and notes each
 * setting that came back different, with a fingerprint of how it came back. An import restores a
 * noted setting only while the fingerprint still fits, so an edit made in the workbook wins.
 */
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isObject, isSet } from '../../domain/forms/values.js';

// Settings that are read from the same cells are restored together or not at all.
const GROUPS = {
  constraint: ['min', 'max', 'specialValues', 'exclusiveOptions', 'checks', 'limitMessage'],
  choices: ['options', 'optionLabels', 'list', 'valueColumn', 'labelColumn', 'orOther'],
  calculation: ['type', 'formula', 'trigger', 'integer'],
  required: ['required', 'requiredIf'],
  readOnly: ['readOnly', 'readOnlyIf'],
  default: ['default', 'defaultFormula'],
};

const groupOf = (name) => Object.keys(GROUPS).find((one) => GROUPS[one].includes(name)) ?? name;
const namesIn = (group) => (Object.hasOwn(GROUPS, group) ? GROUPS[group] : [group]);

/** A setting as stored, or undefined if it is off or empty. A default of No and a repeat count. */
const settingOf = (entry, name) => {
  const value = entry[name];
  if (!isSet(value)) return undefined;
  const json = JSON.stringify(value);
  const isOff = ['false', '""', '[]', '{}'].includes(json) && !['default', 'repeat'].includes(name);
  return isOff ? undefined : JSON.parse(json);
};

const fingerprintOf = (entry, group) =>
  createHash('sha256')
    .update(JSON.stringify(namesIn(group).map((name) => settingOf(entry, name))))
    .digest('hex')
    .slice(0, 8);

/** The note that turns `readBack` into `original`, or undefined if they are the same already. */
export const noteDifferences = (original, readBack) => {
  const note = new Map();
  for (const name of Object.keys({ ...original, ...readBack })) {
    const value = settingOf(original, name);
    if (!isDeepStrictEqual(value, settingOf(readBack, name))) {
      const group = groupOf(name);
      const settings = { ...note.get(group)?.[1], [name]: value ?? null };
      note.set(group, [fingerprintOf(readBack, group), settings]);
    }
  }
  return note.size > 0 ? Object.fromEntries(note) : undefined;
};

/** A field, a section or a form, with those settings of the note that still apply. */
export const restoreExact = (entry, note) => {
  if (!isObject(note)) return entry;
  const restored = Object.entries(note)
    .filter(([group, noted]) => noted?.[0] === fingerprintOf(entry, group) && isObject(noted[1]))
    .flatMap(([, [, settings]]) => Object.entries(settings));
  const whole = [...new Map([...Object.entries(entry), ...restored])];
  return Object.fromEntries(whole.filter(([, value]) => isSet(value)));
};
