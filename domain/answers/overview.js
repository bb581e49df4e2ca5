import { readRecord } from '../engine/index.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { keysIn } from '../formulas/references.js';
import { oncePerObject } from '../memoize.js';
import { usesOf } from '../registers/effects.js';

// How a record and its rows are named in lists. A `reading` is the engine's filling, or
// its reading of a stored record.

const NAME_PARTS = 2;
const ROW_NAMING_FIELDS = 3;
const MAX_PART_LENGTH = 40;

/** A text on one line, cut between letters if it is long. */
export const shortened = (text, maxLength = MAX_PART_LENGTH) => {
  const letters = Array.from(text.trim().replace(/\s+/g, ' '));
  if (letters.length <= maxLength) return letters.join('');
  const start = letters.slice(0, maxLength - 1).join('');
  return `${start.trimEnd()}…`;
};

const fieldsIn = (holder, ...types) =>
  membersOf(holder).flatMap(({ field }) => (types.includes(field?.type) ? field : []));

/** Texts first, then choices. In a row, only the first few say whom or what it is about. */
const namingFields = oncePerObject((holder) => {
  const fields = fieldsIn(holder, 'text', 'select').slice(
    0,
    holder.isRepeat ? ROW_NAMING_FIELDS : Infinity,
  );
  return ['text', 'select'].flatMap((wanted) => fields.filter(({ type }) => type === wanted));
});

/** The calculations that a row's labels quote, the most quoted first. One is likely to be a name. */
const quotedCalculations = oncePerObject((repeat) => {
  const quotes = membersOf(repeat).flatMap(({ field }) => keysIn(field?.label ?? ''));
  return fieldsIn(repeat, 'calculated')
    .map(({ key }) => ({ key, count: quotes.filter((quoted) => quoted === key).length }))
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count);
});

const quotedName = (reading, repeat, rowPath) =>
  quotedCalculations(repeat)
    .map(({ key }) => reading.valueAt([...rowPath, key]))
    .find((value) => typeof value === 'string' && /\p{L}/u.test(value));

const firstAnswers = (reading, holder, rowPath) => {
  const parts = [];
  for (const { key, type } of namingFields(holder)) {
    const path = [...rowPath, key];
    const value = reading.valueAt(path);
    if (value && typeof value === 'string') {
      parts.push(shortened(type === 'select' ? reading.labelAt(path, value) : value));
    }
    if (parts.length === NAME_PARTS) break;
  }
  return parts.join(' · ');
};

/** A title whose quoted answers are missing leaves only its punctuation. */
const tidyTitle = (text) => {
  const title = shortened(String(text ?? ''), 2 * MAX_PART_LENGTH);
  return /[\p{L}\p{N}]/u.test(title) ? title.replace(/^[ ,;:·–-]+|[ ,;:·–-]+$/g, '') : '';
};

/** The label of the register entry that a record is about. */
const entryLabel = (form, reading) => {
  const key = form.entry?.idFormula && usesOf(form)[0]?.pickKey;
  const id = key && reading.valueAt([key]);
  return id && typeof id === 'string' ? shortened(reading.labelAt([key], id)) : '';
};

/** Tells a record from its siblings, by the form's own name for it or as "Awa Diallo · Kati". */
export const recordTitle = ({ form, reading }) =>
  tidyTitle(reading.recordName()) ||
  entryLabel(form, reading) ||
  firstAnswers(reading, outlineOf(form).root, []);

/** The same for the stored `answers` of a `record`. */
export const tellingName = (form, answers, record) =>
  recordTitle({ form, reading: readRecord(form, answers, record) });

/**
 * A row's title, which may be empty: its repeat's `rowTitle`, or else its first answers. A row that
 * the form made, or that asks for no name, is usually about someone named in an earlier list.
 */
export const rowTitleAt = ({ form, reading }, rowPath) => {
  const repeat = outlineOf(form).sectionOf(rowPath.at(-2));
  const { section } = repeat;
  if (section.rowTitle) return tidyTitle(reading.plainTextOf(section, 'rowTitle', rowPath));
  const asksName =
    !section.repeat.count &&
    namingFields(repeat).some(({ key }) => reading.isShown([...rowPath, key]));
  return (
    (!asksName && tidyTitle(quotedName(reading, repeat, rowPath))) ||
    firstAnswers(reading, repeat, rowPath)
  );
};
