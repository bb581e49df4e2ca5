import { asLiteral, fromWorkbookText } from '../markup.js';

const WORDINGS = [
  'label',
  'title',
  'hint',
  'guidance',
  'requiredMessage',
  'limitMessage',
  'message',
];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/**
 * Turns `{ property: [a value for each language] }` into those properties in the first language,
 * with `translations` for the others.
 */
export const translated = (valuesByProperty, languages) => {
  const inLanguage = (index) =>
    Object.entries(valuesByProperty)
      .map(([property, values]) => [property, values?.[index]])
      .filter(([, value]) => value && Object.keys(value).length > 0);
  const others = languages
    .map((language, index) => [language, inLanguage(index)])
    .filter(([, values], index) => index > 0 && values.length > 0)
    .map(([language, values]) => [language, Object.fromEntries(values)]);
  return {
    ...Object.fromEntries(inLanguage(0)),
    ...(others.length > 0 && { translations: Object.fromEntries(others) }),
  };
};

/** A cell's rich text in each of the form's languages. */
export const richTextsOf = (row, column, { textsOf }) =>
  textsOf(row, column).map((text) => text && fromWorkbookText(text));

const mapWordings = (owner, change) =>
  mapValues(owner, (value, name) => {
    if (name === 'optionLabels') return mapValues(value, (label) => change(label));
    if (name === 'translations') return mapValues(value, (texts) => mapWordings(texts, change));
    if (name === 'checks') return value.map((check) => mapWordings(check, change));
    return WORDINGS.includes(name) ? change(value) : value;
  });

/** Marks a field or section as `richText` if any of its texts needs that, or makes them literal. */
export const settleMarkup = (entry) => {
  let isRich = false;
  const literal = mapWordings(entry, (text) => {
    const plain = asLiteral(text);
    isRich ||= plain === undefined;
    return plain?.trim();
  });
  const settled = isRich ? { ...entry, richText: true } : literal;
  const isUnlabelled = !(settled.label ?? settled.title) && entry.type !== 'calculated';
  return isUnlabelled ? { ...settled, unlabelled: true } : settled;
};
