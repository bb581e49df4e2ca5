import { I18n } from 'i18n-js';
import { ar } from 'make-plural';
import en from './locales/en';
import translations from './translations';

/** The languages of every screen, and of reports and email. */
export const DESK_LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

/** The others cover the screens that a collector sees. English stands in for the rest. */
export const LANGUAGES = [
  ...DESK_LANGUAGES,
  { value: 'es', label: 'Español' },
  { value: 'sw', label: 'Kiswahili' },
  { value: 'ar', label: 'العربية' },
];

const atHand = Object.entries(translations).filter(([, texts]) => typeof texts !== 'function');
const i18n = new I18n({ en, ...Object.fromEntries(atHand) }, { enableFallback: true });

/** French sets some marks off with a space, where a line must not break. */
const bindPunctuation = (message) => message.replace(/(«) | ([:;?!»])/g, '$1\u00a0$2');

/** Latin text inside an Arabic sentence is isolated, or it would pull a number after it out of place. */
const fitInto = (message, text) =>
  /[\u0621-\u064a]/.test(message) && /[a-z]/i.test(text) ? `\u2068${text}\u2069` : text;

// The library fills placeholders one after another, which would expand one typed by a user.
i18n.interpolate = (_, message, params) =>
  bindPunctuation(message).replace(/%\{(\w+)\}/g, (__, name) =>
    fitInto(message, String(params[name] ?? '')),
  );

i18n.pluralization.register('fr', (_, count) => (count < 2 ? ['one'] : ['other']));
// Arabic has six forms. A text that reads the same for any count gives only `other`.
i18n.pluralization.register('ar', (_, count) => [ar(count), 'other']);

const deviceLanguage = () => new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);

/** Fetches the texts of the chosen language, or the device's. It gives nothing if they are at hand. */
export const fetchLanguage = (chosen) => {
  const wanted = chosen ?? deviceLanguage();
  if (i18n.translations[wanted]) return undefined;
  return translations[wanted]?.().then((texts) => i18n.store({ [wanted]: texts.default }));
};

/** Switches to the chosen language or, with no choice made, to the device's. English stands in. */
export const applyLanguage = (chosen) => {
  const wanted = chosen ?? deviceLanguage();
  i18n.locale = i18n.translations[wanted] ? wanted : 'en';
  return i18n.locale;
};

export const addEnglish = (texts) => i18n.store({ en: texts });

export const currentLanguage = () => i18n.locale;

/** The language of what the current one may not cover. */
export const deskLanguage = () =>
  DESK_LANGUAGES.some(({ value }) => value === i18n.locale) ? i18n.locale : 'en';

export const isAppRightToLeft = () => i18n.locale === 'ar';

export const t = (key, params) => i18n.t(key, params);

export const hasText = (key) => i18n.t(key, { defaultValue: key }) !== key;
