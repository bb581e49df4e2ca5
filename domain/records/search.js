import { answerTo, specialValueOf } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { choiceLabel } from '../forms/lists.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { oncePerObject } from '../memoize.js';
import { foldForSearch } from '../typed/foldForSearch.js';
import { plainDigits } from '../typed/plainDigits.js';

// A photo's address and a point's digits would match by chance.
const UNSEARCHED_TYPES = ['photo', 'gps', 'yesno', 'note'];

/** All that an answer may be shown as, in any of the form's languages. */
const wordingsOf = (form, field, value) => {
  const languages = form.languages?.length > 0 ? form.languages : [undefined];
  if (hasOptions(field))
    return [value, ...languages.map((language) => choiceLabel(form, field, value, language))];
  if (typeof value !== 'number') return typeof value === 'string' ? [value] : [];
  const special = specialValueOf(field, value);
  const labels = special ? [special, ...Object.values(special.translations ?? {})] : [];
  const digits = Number.isSafeInteger(value) ? String(value) : plainDigits(value);
  return [digits, digits.replace('.', ','), ...labels.map(({ label }) => label)];
};

/**
 * Makes `(form, answers, repeatKey?) => boolean`: whether each word of `query` is in some answer or
 * choice label of a record, or of one row of a repeat. Case and accents are ignored.
 */
export const searchFor = (query) => {
  const words = [...new Set(foldForSearch(query).split(' ').filter(Boolean))];
  const hasDigits = words.some((word) => /\d/.test(word));
  const mayMatch = ({ field }) =>
    !UNSEARCHED_TYPES.includes(field?.type) &&
    (field?.type !== 'number' || hasDigits || field.specialValues?.length > 0);
  // Most answers recur from record to record, so each question remembers what its answers held.
  const searchedIn = oncePerObject((holder) =>
    membersOf(holder)
      .filter(mayMatch)
      .map((node) => ({ node, wordsByValue: new Map() })),
  );

  return (form, answers, repeatKey) => {
    const missing = new Set(words);
    const look = ({ node, wordsByValue }, value) => {
      let found = wordsByValue.get(value);
      if (!found) {
        const text = foldForSearch(wordingsOf(form, node.field, value).join(' '));
        found = words.filter((word) => text.includes(word));
        wordsByValue.set(value, found);
      }
      for (const word of found) missing.delete(word);
    };
    const visit = (holder, held) => {
      for (const member of searchedIn(holder)) {
        if (missing.size === 0) return;
        const answer = answerTo(held, member.node.key);
        if (member.node.isRepeat) answer?.forEach((row) => visit(member.node, row));
        else if (Array.isArray(answer)) answer.forEach((choice) => look(member, choice));
        else if (answer !== undefined) look(member, answer);
      }
    };
    const { root, sectionOf } = outlineOf(form);
    visit(repeatKey ? sectionOf(repeatKey) : root, answers);
    return missing.size === 0;
  };
};
