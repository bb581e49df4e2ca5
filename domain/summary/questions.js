import { choiceLabel, choicesOf, tableOf } from '../forms/lists.js';
import { outlineOf, repeatsAround } from '../forms/outline.js';
import { answerTypeOf } from '../forms/resultType.js';
import { plainTextIn } from '../forms/texts.js';
import { entryOf } from '../memoize.js';
import { personalKeysOf } from '../records/personal.js';
import { compareNames } from '../typed/compareNames.js';

/**
 * @typedef {object} SummaryQuestion A question across a form's versions, as the newest of them asks it.
 * @property {string} key Its key.
 * @property {string} label Its wording.
 * @property {string} type A field's type, or a calculation's result type.
 * @property {boolean} isCalculated Whether it is a calculation.
 * @property {string} [section] The title of the section around it.
 * @property {string[]} repeats The keys of the repeats around it, outermost first.
 * @property {{ form: object, node: object }[]} uses The versions whose answers can be counted
 *   together, newest first.
 */

// Of a longer list, such as one of villages, only the choices that were made are named.
const MAX_LISTED_CHOICES = 60;

/** Single and multiple choices count alike. */
export const kindOf = (type) => (type === 'multiselect' ? 'select' : type);

/** A form's `SummaryQuestion`s, without the personal ones, from its versions given oldest first. */
export const summaryQuestionsOf = (versions, language) => {
  const personal = personalKeysOf(versions);
  const questions = new Map();
  const textOf = (owner, property) => owner && plainTextIn(owner, property, language).trim();
  [...versions].reverse().forEach((form) =>
    outlineOf(form).fields.forEach((node) => {
      const { key, field, parent } = node;
      const type = answerTypeOf(form, field);
      if (type === 'note' || personal.has(key)) return;
      const question = entryOf(questions, key, () => ({
        key,
        label: textOf(field, 'label') || key,
        type,
        isCalculated: field.type === 'calculated',
        section: textOf(parent.section, 'title') || undefined,
        repeats: repeatsAround(node).map((repeat) => repeat.key),
        uses: [],
      }));
      // A calculation may have given another type in an earlier version.
      if (type === question.type) question.uses.push({ form, node });
    }),
  );
  return [...questions.values()];
};

/** A choice's label, in the newest version that has one for it. */
export const labelOfValue = ({ type, uses }, value, language) =>
  (kindOf(type) === 'select' &&
    uses
      .map(({ form, node }) => choiceLabel(form, node.field, value, language))
      .find((label) => label !== value)) ||
  value;

const offeredBy = ({ type, uses: [{ form, node }] }) => {
  if (type === 'yesno') return ['true', 'false'];
  const { list, options = [] } = node.field;
  const size = list ? tableOf(form, list)?.rowCount : options?.length;
  if (kindOf(type) !== 'select' || size > MAX_LISTED_CHOICES) return [];
  return choicesOf(form, node.field).map(({ value }) => value);
};

/** `{ value, label }` for each choice on offer, in the form's order, and then for the others `given`. */
export const choicesAmong = (question, given, language) => {
  const offered = new Set(offeredBy(question));
  const named = (value) => ({ value, label: labelOfValue(question, value, language) });
  const others = given.filter((value) => !offered.has(value)).map(named);
  others.sort((one, other) =>
    question.type === 'number' ? one.value - other.value : compareNames(one.label, other.label),
  );
  return [...[...offered].map(named), ...others];
};
