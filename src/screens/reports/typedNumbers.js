import { answerProblemText } from '../../i18n/answerProblemText';
import { numberToEdit } from '../../i18n/numberToEdit';
import { readTypedNumber } from '../../i18n/readTypedNumber';

/** The named numbers of a record as text to edit. */
export const numbersAsText = (record, keys) =>
  Object.fromEntries(keys.map((key) => [key, numberToEdit(record[key]) ?? '']));

/** Reads the named inputs as `numbers`, with `messages` for those that are not numbers. */
export const readNumbers = (values, keys) => {
  const numbers = {};
  const messages = {};
  for (const key of keys) {
    const { value, problem } = readTypedNumber(values[key]);
    numbers[key] = value;
    if (problem) messages[key] = answerProblemText(problem);
  }
  return { numbers, messages };
};
