import { foldForSearch } from '../typed/foldForSearch.js';

// A form names its languages as XLSForm does: "French (fr)". Older workbooks leave out the code.
const NAMES_BY_CODE = {
  ar: ['arabic', 'arabe', 'العربية', 'عربي'],
  en: ['english', 'anglais'],
  es: ['spanish', 'espanol', 'espagnol'],
  fa: ['persian', 'farsi', 'dari', 'فارسی', 'دری'],
  fr: ['french', 'francais'],
  he: ['hebrew'],
  ps: ['pashto', 'پښتو'],
  pt: ['portuguese', 'portugues'],
  sw: ['swahili', 'kiswahili'],
  ur: ['urdu', 'اردو'],
};

const YES_AND_NO = { fr: ['Oui', 'Non'], es: ['Sí', 'No'], pt: ['Sim', 'Não'], ar: ['نعم', 'لا'] };

const RIGHT_TO_LEFT = ['ar', 'ckb', 'dv', 'fa', 'he', 'prs', 'ps', 'sd', 'ug', 'ur', 'yi'];

/** The code of a language without its region, such as "fr", if its name tells. */
export const languageCode = (name) => {
  const written = /(?:^|\()([a-z]{2,3})(?:[-_]\w+)*(?:\)\s*)?$/i.exec(name ?? '')?.[1];
  const isNamed = (known) => foldForSearch(known) === foldForSearch(name ?? '');
  return (
    written?.toLowerCase() ??
    Object.keys(NAMES_BY_CODE).find((code) => NAMES_BY_CODE[code].some(isNamed))
  );
};

export const isRightToLeft = (name) => RIGHT_TO_LEFT.includes(languageCode(name));

/** The words for yes and for no in a language, or else in English. */
export const yesAndNoIn = (name) => YES_AND_NO[languageCode(name)] ?? ['Yes', 'No'];

/** The form's language with this name or code, or else its default one. */
export const languageFor = ({ languages }, wanted) => {
  const code = languageCode(wanted);
  return (
    languages?.find((name) => name === wanted) ??
    languages?.find((name) => code && languageCode(name) === code) ??
    languages?.[0]
  );
};
