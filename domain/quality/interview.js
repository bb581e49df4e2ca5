import { answerTo, specialValueOf } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { choiceLabel } from '../forms/lists.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { foldForSearch } from '../typed/foldForSearch.js';

// What the quality rules read from one record.

/** The types of field that can be marked `unique`. */
export const UNIQUE_TYPES = ['text', 'number', 'select', 'calculated'];

const DONT_KNOW =
  /^(dk|dnk|nsp|unknown|(i )?(do ?n'?o?t|does ?n'?o?t) ?know|(je )?(ne )?sai[st] pas|no sabe|nao sabe)\b/;

const knownChoices = oncePerObject(() => new Map());

const meansDontKnow = (form, field, choice) =>
  entryOf(knownChoices(field), choice, () =>
    DONT_KNOW.test(foldForSearch(choiceLabel(form, field, choice).replace(/_/g, ' '))),
  );

const isDontKnow = (form, field, value) => {
  if (!hasOptions(field) || field.choicesFrom) return Boolean(specialValueOf(field, value));
  return meansDontKnow(form, field, Array.isArray(value) ? value[0] : value);
};

/** The keys marked `unique`, given versions oldest first. The newest that has a question decides. */
export const uniqueKeysOf = (versions) => {
  const fields = new Map(versions.flatMap((form) => form.fields).map((one) => [one.key, one]));
  return [...fields.values()]
    .filter(({ unique, type }) => unique && UNIQUE_TYPES.includes(type))
    .map(({ key }) => key);
};

/** Calls `visit(field, value, rowPath)` for each answer. It builds no list, since scans call it often. */
export const forEachAnswer = (form, answers, visit, node = outlineOf(form).root, path = []) => {
  for (const member of membersOf(node)) {
    const value = answerTo(answers, member.key);
    if (member.isRepeat) {
      value?.forEach((row, at) =>
        forEachAnswer(form, row, visit, member, [...path, member.key, at]),
      );
    } else if (value !== undefined) visit(member.field, value, path);
  }
};

/** Whether an answer is a typed amount, and so can be far from the others. */
export const isAmount = (field, value) => field.type === 'number' && !specialValueOf(field, value);

/** How long the form was open or, failing that, the time from its start to Submit. Null if unknown. */
const secondsOf = ({ openSeconds, startedAt, capturedAt }) => {
  const between = (Date.parse(capturedAt) - Date.parse(startedAt)) / 1000;
  return openSeconds ?? (between > 0 ? between : null);
};

/** An interview's `seconds`, how many questions the collector `answered`, and how many as `dontKnow`. */
export const measureInterview = (form, record) => {
  const measures = { seconds: secondsOf(record), answered: 0, dontKnow: 0 };
  forEachAnswer(form, record.answers, (field, value) => {
    if (field.type === 'calculated' || field.readOnly) return;
    measures.answered += 1;
    if (isDontKnow(form, field, value)) measures.dontKnow += 1;
  });
  return measures;
};

/** A record's answers to unique questions: `{ key, path, value, identity }`. Repeats share an identity. */
export const uniqueAnswersOf = (form, answers, uniqueKeys) => {
  const found = [];
  if (uniqueKeys.length === 0) return found;
  forEachAnswer(form, answers, (field, value, rowPath) => {
    const { key } = field;
    if (!uniqueKeys.includes(key) || isDontKnow(form, field, value)) return;
    const identity = `${key} ${foldForSearch(String(value))}`;
    found.push({ key, path: [...rowPath, key], value, identity });
  });
  return found;
};
