import { membersOf, outlineOf } from '../forms/outline.js';
import { isObject } from '../forms/values.js';
import { answerTo } from './values.js';

// A path leads to one answer: ['village'], or ['members', 0, 'age'] in the first row of a repeat.
// A row's path is ['members', 0], and that of the whole form is [].

/** A path as one string, such as "members/0/age". No key holds a slash or starts with a digit. */
export const pathText = (path) => path.join('/');

export const parsePath = (text) =>
  text === '' ? [] : text.split('/').map((step) => (/^\d+$/.test(step) ? Number(step) : step));

const stepInto = (holder, step) => {
  if (typeof step === 'number') return Array.isArray(holder) ? holder[step] : undefined;
  return isObject(holder) ? answerTo(holder, step) : undefined;
};

export const answerAt = (answers, path) => path.reduce(stepInto, answers);

/** A copy of `answers` with `value` at `path`. Undefined takes the answer away. */
export const withAnswerAt = (answers, [step, ...rest], value) => {
  const inner = rest.length > 0 ? withAnswerAt(stepInto(answers, step), rest, value) : value;
  if (typeof step === 'number') {
    const rows = Array.isArray(answers) ? answers : [];
    const length = Math.max(rows.length, step + 1);
    return Array.from({ length }, (_, index) => (index === step ? inner : rows[index]) ?? {});
  }
  const changed = { ...answers, [step]: inner };
  if (inner === undefined) delete changed[step];
  return changed;
};

const rowsIn = (value) => (Array.isArray(value) ? value : []);

/** Every answer, or those of one field type, as `{ path, field, value }` in the form's order. */
export const listAnswers = (form, answers, type) => {
  const found = [];
  const visit = (node, held, rowPath) => {
    for (const member of membersOf(node)) {
      const { key, field } = member;
      if (!field) {
        rowsIn(stepInto(held, key)).forEach((row, at) => visit(member, row, [...rowPath, key, at]));
      } else if (!type || field.type === type) {
        const value = stepInto(held, key) ?? null;
        if (value !== null) found.push({ path: [...rowPath, key], field, value });
      }
    }
  };
  visit(outlineOf(form).root, answers, []);
  return found;
};

/** A copy of `answers` with each answer of one field type replaced by `change(value, path, field)`. */
export const mapAnswers = (form, answers, type, change) =>
  listAnswers(form, answers, type).reduce(
    (changed, { path, field, value }) => withAnswerAt(changed, path, change(value, path, field)),
    answers,
  );
