import FormulaError from './FormulaError.js';

const NAME = String.raw`[\p{L}_][\p{L}\p{M}\p{Nd}_.-]*`;

const PATTERNS = Object.entries({
  space: /[\s\u200b-\u200f\u202a-\u202e\u2060]+/y,
  number: /(\d+\.?\d*|\.\d+)(e[-+]?\d+)?/iy,
  text: /'[^']*'|"[^"]*"/y,
  reference: /\$\{\s*[^{}\s]+\s*\}/y,
  symbol: /!=|<=|>=|\/\/|\.\.|::|[-+*=<>|/()[\],.@]/y,
  name: new RegExp(`${NAME}(:${NAME})?`, 'uy'),
});

// Straight after a value, "div2" and "and." are an operator and what follows it, not one name.
const WORD_OPERATOR = ['symbol', /(and|or|div|mod)(?![\p{L}_])/iuy];

const endsValue = (token) =>
  token !== undefined && (token.kind !== 'symbol' || /^([)\]]|\.\.?)$/.test(token.text));

const tokenAt = (source, start, patterns) => {
  for (const [kind, pattern] of patterns) {
    pattern.lastIndex = start;
    const [text] = pattern.exec(source) ?? [];
    if (text) {
      const end = start + text.length;
      return { kind, text: kind === 'symbol' ? text.toLowerCase() : text, start, end };
    }
  }
  if (/['"]/.test(source[start])) throw new FormulaError('formulaOpenQuote', { at: start });
  throw new FormulaError('formulaUnexpected', { at: start, found: source[start] });
};

const AFTER_VALUE = [WORD_OPERATOR, ...PATTERNS];

/** Cuts a formula into `{ kind, text, start, end }`. The last token's kind is "end". */
export const tokenize = (source) => {
  const tokens = [];
  for (let at = 0; at < source.length;) {
    const token = tokenAt(source, at, endsValue(tokens.at(-1)) ? AFTER_VALUE : PATTERNS);
    if (token.kind !== 'space') tokens.push(token);
    at = token.end;
  }
  return [...tokens, { kind: 'end', text: '', start: source.length, end: source.length }];
};
