import BigNumber from 'bignumber.js';

/** A number as people write it. JavaScript would give very small and very large ones an exponent. */
export const plainDigits = (number) => {
  const text = String(number);
  return text.includes('e') ? BigNumber(number).toFixed() : text;
};
