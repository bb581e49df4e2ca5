import { languageCode } from '../../languages.js';
import { openDraft } from '../openDraft.js';
import { formulaOf } from '../recipes.js';
import { copyFromDraft } from '../reuse.js';
import { isMissing, setTranslations, textsOf } from '../translations.js';
import coping from './coping.js';
import drinkingWater from './drinkingWater.js';
import foodConsumption from './foodConsumption.js';
import muac from './muac.js';
import roster from './roster.js';

// Each takes `say(english, french)`, and gives `{ sections, fields }` in the words that it returns.
const WRITERS = { roster, foodConsumption, coping, muac, drinkingWater };
const CODES = ['en', 'fr'];

export const READY_SECTIONS = Object.keys(WRITERS);

/** A ready section as a form of its own, in French for the code "fr" and otherwise in English. */
const readyForm = (name, code) => {
  const form = WRITERS[name]((...words) => words[CODES.indexOf(code)] ?? words[0]);
  const withFormula = (field) =>
    field.recipe ? { ...field, formula: formulaOf(field.recipe, form) } : field;
  return { ...form, name, fields: form.fields.map(withFormula) };
};

/** Fills in the missing translations, between English and French, of all wording from ready sections. */
export const translateReadyTexts = (draft) => {
  const [first, ...others] = draft.settings.languages ?? [];
  const positionOf = (language) => CODES.indexOf(languageCode(language));
  const wordings = new Map();
  Object.values(WRITERS).forEach((write) =>
    write((...words) => {
      wordings.set(words[positionOf(first)], words);
      return words[0];
    }),
  );
  return others.reduce((translated, language) => {
    const texts = textsOf(translated, language)
      .filter(isMissing)
      .map((text) => ({ ...text, translation: wordings.get(text.source)?.[positionOf(language)] }))
      .filter(({ translation }) => translation);
    return texts.length > 0 ? setTranslations(translated, language, texts) : translated;
  }, draft);
};

/** Adds a ready section, in the form's languages or, if it names none, in the one with `code`. */
export const addReadySection = (draft, afterId, { name, code }, publishedKeys) => {
  const first = draft.settings.languages?.[0];
  const source = openDraft(readyForm(name, first ? languageCode(first) : code));
  const ids = source.items.map(({ id }) => id);
  return translateReadyTexts(copyFromDraft(draft, afterId, { source, ids }, publishedKeys));
};
