import { specialValueOf } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { choiceLabel, choicesOf, listNamed } from '../forms/lists.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { foldForSearch } from '../typed/foldForSearch.js';
import { plainDigits } from '../typed/plainDigits.js';
import { answerBefore, asPattern } from './answersJson.js';

// A photo's address and a point's digits would match by chance.
const UNSEARCHED_TYPES = ['photo', 'gps', 'yesno', 'note'];
const MAX_LABELS_TRIED = 100;
const MAX_REMEMBERED = 2500;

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

const foldedWording = (form, field, values) =>
  UNSEARCHED_TYPES.includes(field.type)
    ? ''
    : foldForSearch(values.flatMap((value) => wordingsOf(form, field, value)).join(' '));

/** Whether one of a question's codes may stand for a word. With a long list, any might. */
const mayBeLabelled = (form, field, word) => {
  if (field.list && !(listNamed(form, field.list)?.rows?.length <= MAX_LABELS_TRIED)) return true;
  const coded = hasOptions(field) ? choicesOf(form, field) : (field.specialValues ?? []);
  return foldedWording(
    form,
    field,
    coded.map(({ value }) => value),
  ).includes(word);
};

/** Finds where a word may be in a record's JSON: spelt out, under accents, or behind a code. */
const placesOf = (form, word) => {
  const spelt = asPattern(JSON.stringify(word).slice(1, -1)).replaceAll(',', '[,.]');
  const coded = form.fields
    .filter((field) => mayBeLabelled(form, field, word))
    .map(({ key }) => `"${asPattern(key)}":`);
  return [new RegExp([spelt, ...coded].join('|'), 'gi'), /[^ -~]/g];
};

/**
 * Makes `(form, json) => boolean`: whether each word of `query` is in some answer or choice label,
 * given the answers of a record or a row as JSON. Case and accents are ignored.
 */
export const searchFor = (query) => {
  const words = [...new Set(foldForSearch(query).split(' ').filter(Boolean))];
  const searchesIn = oncePerObject((form) =>
    words.map((word) => ({ word, patterns: placesOf(form, word) })),
  );
  // Most answers recur from record to record.
  const wordingsByText = oncePerObject(() => new Map());
  const wordingOf = (form, { field, text }) => {
    const known = wordingsByText(field);
    if (known.size > MAX_REMEMBERED) known.clear();
    return entryOf(known, text, () => foldedWording(form, field, [JSON.parse(text)].flat()));
  };

  const isFoundBy = (places, word, form, json) => {
    places.lastIndex = 0;
    while (places.test(json)) {
      const answer = answerBefore(form, json, places.lastIndex);
      if (answer?.end >= places.lastIndex) {
        if (wordingOf(form, answer).includes(word)) return true;
        places.lastIndex = answer.end;
      }
    }
    return false;
  };
  return (form, json) => {
    const searches = searchesIn(form);
    const missing = searches.findIndex(
      ({ word, patterns }) => !patterns.some((places) => isFoundBy(places, word, form, json)),
    );
    // The rarest word moves to the front, where it settles most records by itself.
    if (missing > 0) searches.unshift(...searches.splice(missing, 1));
    return missing < 0;
  };
};
