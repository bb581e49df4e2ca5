/** A number in plain digits. Formulas, like people, do not read 5e-7. */
export const numberLiteral = (number) => {
  const [, sign, first, rest = '', exponent] = /^(-?)(\d)\.?(\d+)?e(.+)$/.exec(number) ?? [];
  if (!exponent) return String(number);
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${first}${rest}`
    : `${sign}${first}${rest.padEnd(Number(exponent), '0')}`;
};

// Converters straighten curly quotes before they read a formula.
const SINGLE_QUOTE = /['‘’]/;
const DOUBLE_QUOTE = /(["“”])/;

/**
 * Text as a formula. The language has no escapes, so text is cut wherever it holds both kinds of
 * quote, a `${` that would read as a reference, or a run of spaces that a converter would shorten.
 */
export const textLiteral = (text) => {
  const quoted = (piece) => (SINGLE_QUOTE.test(piece) ? `"${piece}"` : `'${piece}'`);
  const hasBothQuotes = SINGLE_QUOTE.test(text) && DOUBLE_QUOTE.test(text);
  const pieces = (text.match(/.*?(?:\$(?=\{)| (?= ))|.+/gs) ?? [''])
    .flatMap((piece) => (hasBothQuotes ? piece.split(DOUBLE_QUOTE).filter(Boolean) : piece))
    .map(quoted);
  return pieces.length > 1 ? `concat(${pieces.join(', ')})` : pieces[0];
};
