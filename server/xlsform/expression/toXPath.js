import { codesOf, isOrdering, TESTS } from './logic.js';

const OPERATORS = { eq: '=', ne: '!=', lt: '<', lte: '<=', gt: '>', gte: '>=' };

/** A number as an XPath literal, which has no exponent. */
export const numberLiteral = (number) =>
  number.toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 17 });

/**
 * XPath has no escapes, so text is cut wherever it holds both kinds of quote, a `${` that would
 * read as a reference, or a run of spaces that a converter would shorten.
 */
const textLiteral = (text) => {
  const quoted = (piece) => (piece.includes("'") ? `"${piece}"` : `'${piece}'`);
  const hasBothQuotes = text.includes("'") && text.includes('"');
  const pieces = text
    .split(/(?<=\$)(?=\{)|(?<= )(?= )/)
    .flatMap((piece) => (hasBothQuotes ? piece.split(/(")/).filter(Boolean) : piece))
    .map(quoted);
  return pieces.length > 1 ? `concat(${pieces.join(', ')})` : pieces[0];
};

const joiner = (operator) => (parts) => {
  const present = parts.filter(Boolean);
  if (present.length < 2) return present[0];
  const texts = present.map(({ text, isCompound }) => (isCompound ? `(${text})` : text));
  return { text: texts.join(` ${operator} `), isCompound: true };
};

/** These join `{ text, isCompound }` expressions, passing over absent ones. */
export const joinAll = joiner('and');
export const joinAny = joiner('or');

/**
 * Writes a condition as `{ text, isCompound }` XPath that holds for the same answers. In `scope`,
 * `fieldOf(key)` gives a field, `choiceName(value)` an option's name, and `self` is the key that is
 * written as `.`, if any.
 */
export const toXPath = (condition, scope) => {
  const inside = (part) => toXPath(part, scope);
  if (condition.all) return joinAll(condition.all.map(inside));
  if (condition.any) return joinAny(condition.any.map(inside));
  if (condition.not) return { text: `not(${inside(condition.not).text})` };

  const { op, value, otherField } = condition;
  const field = scope.fieldOf(condition.field);
  const fields = otherField ? [field, scope.fieldOf(otherField)] : [field];
  const path = ({ key }) => (key === scope.self ? '.' : `\${${key}}`);
  const isAnswered = (one) => ({ text: `${path(one)} != ''` });
  const literal = () => {
    if (field.type === 'number') return numberLiteral(value);
    if (field.type === 'date') return `date('${value}')`;
    return textLiteral(field.type === 'text' ? value : scope.choiceName(value));
  };
  if (op === 'answered') return isAnswered(field);
  if (op === 'has') return { text: `selected(${path(field)}, ${literal()})` };

  const right = otherField ? path(fields[1]) : literal();
  const comparison = { text: `${path(field)} ${OPERATORS[op]} ${right}` };
  if (!isOrdering(op)) {
    // In XPath a blank differs from any value, and equals another blank.
    const needAnswers = op === 'ne' ? fields : fields.slice(1);
    return joinAll([...needAnswers.map(isAnswered), comparison]);
  }
  const notCodes = fields
    .filter(({ key }) => key !== scope.self)
    .flatMap((one) =>
      codesOf(one)
        .filter((code) => otherField || TESTS[op](code, value))
        .map((code) => ({ text: `${path(one)} != ${numberLiteral(code)}` })),
    );
  return joinAll([comparison, ...notCodes]);
};
