import { isBlankText } from '../typed/plainText.js';

/** A field's answer. Keys come from users, so `constructor` must not find an inherited value. */
export const answerTo = (answers, key) => (Object.hasOwn(answers, key) ? answers[key] : undefined);

/** Spaces and empty lists are not answers; 0 and No are. */
export const isBlank = (value) => {
  if (typeof value === 'string') return isBlankText(value);
  return value === undefined || value === null || (Array.isArray(value) && value.length === 0);
};

/** What people read for a stored option. */
export const optionLabel = (field, option) => answerTo(field.optionLabels ?? {}, option) || option;

/** The `{ value, label }` that a number stands for when it is a code, such as 99 for "Don't know". */
export const specialValueOf = (field, value) =>
  field.specialValues?.find((special) => special.value === value);

/** A multi-select's answer after a tap on `option`. An exclusive option and the others oust each other. */
export const withOptionToggled = ({ options, exclusiveOptions }, chosen, option) => {
  if (chosen.includes(option)) return chosen.filter((other) => other !== option);
  if (exclusiveOptions?.includes(option)) return [option];
  const wanted = new Set([...chosen.filter((other) => !exclusiveOptions?.includes(other)), option]);
  return options.filter((other) => wanted.has(other));
};
