import { readNumber } from '../../domain/typed/readNumber';
import { formatExact } from './format';

/** A number as an input's text, which reads back as that number. Other values stay as they are. */
export const numberToEdit = (value) => {
  if (typeof value !== 'number') return value;
  const text = formatExact(value);
  // "3,125" could be thousands, and "3,1250" cannot.
  return readNumber(text).problem?.code === 'ambiguousNumber' ? `${text}0` : text;
};
