import { plainText } from './plainText.js';

/** A double holds any 15 digits exactly. */
const MAX_DIGITS = 15;

/**
 * What may be thousands or a fraction, by the decimal mark of the user's language. Where that is a
 * dot, a dot is doubted only before a final zero, as in "1.500": that is how prices are grouped, and
 * not how fractions are typed.
 */
const AMBIGUOUS = { '.': /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/, ',': /^[1-9]\d{0,2}[,.]\d{3}$/ };
const UNGROUPED = /^(\d*)(?:[.,٫](\d*))?$/;
/** Groups of three, or of two before the last three as in South Asia. */
const GROUPED = /^([1-9]\d{0,2}([ ,.'٬])(?:(?:\d{3}\2)*|(?:\d\d\2)+)\d{3})(?:(?!\2)[.,٫](\d*))?$/;

const refusal = (code, params = {}) => ({ problem: { code, params } });

const splitAtDecimalMark = (text) => {
  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return { whole: ungrouped[1], fraction: ungrouped[2] ?? '' };
  const grouped = GROUPED.exec(text);
  if (grouped) return { whole: grouped[1].replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  return { whole: '', fraction: '' };
};

/** Reads a number as people type it: `{ value }`, undefined when blank, or `{ problem }`. */
export const readNumber = (typed, { decimalMark = '.' } = {}) => {
  const text = plainText(typed)
    .replace(/[،，]/g, ',')
    .replace(/[．。]/g, '.')
    .replace(/’/g, "'")
    .replace(/^[−–－]/, '-');
  if (text === '') return { value: undefined };

  const sign = text.startsWith('-') ? -1 : 1;
  const unsigned = text.replace(/^[-+] ?/, '');
  if (AMBIGUOUS[decimalMark].test(unsigned)) {
    return refusal('ambiguousNumber', {
      whole: sign * Number(unsigned.replace(/\D/, '')),
      decimal: sign * Number(unsigned.replace(',', '.')),
    });
  }

  const { whole, fraction } = splitAtDecimalMark(unsigned);
  if (whole + fraction === '') return refusal('notANumber');
  if (whole.replace(/^0+/, '').length > MAX_DIGITS) {
    return refusal('tooManyDigits', { max: MAX_DIGITS });
  }
  // Adding zero turns -0 into 0.
  return { value: sign * Number(`0${whole}.${fraction}0`) + 0 };
};
