const MAX_NESTING = 100;
const NAME = String.raw`[\p{L}_][\p{L}\p{M}\p{N}_.-]*`;
const TOKEN = new RegExp(
  String.raw`\s*(?:\$\{(?<reference>[^}]*)\}|'(?<single>[^']*)'|"(?<double>[^"]*)"` +
    String.raw`|(?<number>\d+\.?\d*|\.\d+)|(?<word>${NAME}(?::${NAME})?)` +
    String.raw`|(?<symbol>!=|<=|>=|\.\.|[=<>+*|(),./@[\]-]))`,
  'uy',
);

// XPath 1.0's operators, from the loosest binding to the tightest.
const LEVELS = [
  ['or'],
  ['and'],
  ['=', '!='],
  ['<', '<=', '>', '>='],
  ['+', '-'],
  ['*', 'div', 'mod'],
  ['|'],
];

class Unreadable extends Error {}

const tokenize = (source) => {
  const tokens = [];
  for (let at = 0; at < source.length; at = TOKEN.lastIndex) {
    TOKEN.lastIndex = at;
    const match = TOKEN.exec(source);
    if (!match) throw new Unreadable();
    const { reference, single, double, number, word, symbol } = match.groups;
    const text = single ?? double;
    // A reference inside quotes means that the quotes were paired wrongly.
    if (text?.includes('${')) throw new Unreadable();
    tokens.push({ reference, text, number, word, symbol: symbol ?? word?.toLowerCase() });
  }
  return tokens;
};

const parseTokens = (tokens) => {
  let at = 0;
  const accept = (...symbols) => {
    const symbol = tokens[at]?.symbol;
    if (!symbols.includes(symbol)) return undefined;
    at += 1;
    return symbol;
  };
  const expect = (symbol) => {
    if (!accept(symbol)) throw new Unreadable();
  };

  const call = (name, depth) => {
    const args = [];
    while (!accept(')')) {
      if (args.length > 0) expect(',');
      args.push(operation(0, depth + 1));
    }
    return { kind: 'call', name, args };
  };

  const step = (depth) => {
    accept('@');
    const { reference, text, number, word, symbol } = tokens[at] ?? {};
    at += 1;
    if (reference !== undefined) return { kind: 'reference', name: reference.trim() };
    if (text !== undefined) return { kind: 'literal', value: text };
    if (number !== undefined) return { kind: 'literal', value: Number(number) };
    if (word) return accept('(') ? call(symbol, depth) : { kind: 'path', name: word };
    if (symbol === '.') return { kind: 'self' };
    if (symbol === '..' || symbol === '*') return { kind: 'path' };
    if (symbol !== '(') throw new Unreadable();
    const inner = operation(0, depth + 1);
    expect(')');
    return inner;
  };

  const filteredStep = (depth) => {
    let node = step(depth);
    while (accept('[')) {
      operation(0, depth + 1);
      expect(']');
      node = { kind: 'lookup' };
    }
    return node;
  };

  /** A plain path, such as `../age` or `/data/home/age`, is the older way to write a reference. */
  const operand = (depth) => {
    if (depth > MAX_NESTING) throw new Unreadable();
    if (accept('-')) {
      const args = [{ kind: 'literal', value: 0 }, operand(depth + 1)];
      return { kind: 'operation', operator: '-', args };
    }
    accept('/');
    const steps = [];
    do steps.push(filteredStep(depth));
    while (accept('/'));
    if (steps.length === 1) return steps[0];
    const { name } = steps.at(-1);
    const isPlain = name && steps.every(({ kind }) => kind === 'path');
    return isPlain ? { kind: 'reference', name } : { kind: 'lookup' };
  };

  const operation = (level, depth) => {
    if (level === LEVELS.length) return operand(depth);
    let args = [operation(level + 1, depth)];
    let operator;
    let chained = 0;
    for (let next = accept(...LEVELS[level]); next; next = accept(...LEVELS[level])) {
      // `and` and `or` hold any number of operands; the others nest to the left.
      if (operator && level > 1) {
        args = [{ kind: 'operation', operator, args }];
        chained += 1;
      }
      operator = next;
      args.push(operation(level + 1, depth + chained));
    }
    return operator ? { kind: 'operation', operator, args } : args[0];
  };

  const tree = operation(0, 0);
  if (at < tokens.length) throw new Unreadable();
  return tree;
};

const tryParsing = (source) => {
  try {
    return parseTokens(tokenize(source.trim()));
  } catch (error) {
    if (error instanceof Unreadable) return undefined;
    throw error;
  }
};

/** Undoes the curly quotes that spreadsheets and word processors put in while people type. */
export const straightenQuotes = (text) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

/** The syntax tree of an XLSForm expression, or undefined when it is not well formed. */
export const parseExpression = (source) =>
  tryParsing(source) ?? tryParsing(straightenQuotes(source));
