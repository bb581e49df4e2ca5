import { readRecord } from '../engine/index.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { keysIn } from '../formulas/references.js';
import { oncePerObject } from '../memoize.js';

// How a record and its rows are named in lists. A `reading` is the engine's filling, or
// its reading of a stored record.

const NAME_PARTS = 2;
const MAX_PART_LENGTH = 40;

/** A text on one line, cut between letters if it is long. */
export const shortened = (text, maxLength = MAX_PART_LENGTH) => {
  const letters = Array.from(text.trim().replace(/\s+/g, ' '));
  if (letters.length <= maxLength) return letters.join('');
  const start = letters.slice(0, maxLength - 1).join('');
  return `${start.trimEnd()}…`;
};

/** Texts first, then choices. A calculation counts if the questions quote it, as they do a name. */
const namingFields = oncePerObject((holder) => {
  const fields = membersOf(holder).flatMap(({ field }) => field ?? []);
  const labels = holder.isRepeat ? fields.map(({ label }) => label ?? '') : [];
  const quoted = new Set(labels.flatMap(keysIn));
  return [
    ...fields.filter(
      ({ type, key }) => type === 'text' || (type === 'calculated' && quoted.has(key)),
    ),
    ...fields.filter(({ type }) => type === 'select'),
  ];
});

const firstAnswers = (reading, holder, rowPath) => {
  const parts = new Set();
  for (const field of namingFields(holder)) {
    const path = [...rowPath, field.key];
    const value = reading.valueAt(path);
    if (
      typeof value === 'string' &&
      value &&
      (field.type !== 'calculated' || /\p{L}/u.test(value))
    ) {
      parts.add(shortened(field.type === 'select' ? reading.labelAt(path, value) : value));
    }
    if (parts.size === NAME_PARTS) break;
  }
  return [...parts].join(' · ');
};

/** A title whose quoted answers are missing leaves only its punctuation. */
const tidyTitle = (text) => {
  const title = shortened(String(text ?? ''), 2 * MAX_PART_LENGTH);
  return /[\p{L}\p{N}]/u.test(title) ? title.replace(/^[ ,;:·–-]+|[ ,;:·–-]+$/g, '') : '';
};

/** Tells a record from its siblings, by the form's own name for it or as "Awa Diallo · Kati". */
export const recordTitle = ({ form, reading }) =>
  tidyTitle(reading.recordName()) || firstAnswers(reading, outlineOf(form).root, []);

/** The same for the stored `answers` of a `record`. */
export const tellingName = (form, answers, record) =>
  recordTitle({ form, reading: readRecord(form, answers, record) });

/** A row's title: its repeat's `rowTitle`, or else its first answers. It may be empty. */
export const rowTitleAt = ({ form, reading }, rowPath) => {
  const repeat = outlineOf(form).sectionOf(rowPath.at(-2));
  return repeat.section.rowTitle
    ? tidyTitle(reading.plainTextOf(repeat.section, 'rowTitle', rowPath))
    : firstAnswers(reading, repeat, rowPath);
};
