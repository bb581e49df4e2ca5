import { textLiteral } from '../../formulas/literals.js';
import { parseFormula } from '../../formulas/parseFormula.js';

/** Patterns for common kinds of text. They hold for the whole answer, in ODK's tools as here. */
export const READY_PATTERNS = {
  // From 7 to the 15 digits that an international number may have, with marks between them.
  phone: '^[(]?[+]?([ ().-]*[0-9]){7,15}$',
  digits: '^[0-9]+$',
  email: '^[^@ ]+@[^@ .]+([.][^@ .]+)+$',
};

/** The rule that an answer matches a pattern. */
export const patternRule = (pattern) => ({ formula: `regex(., ${textLiteral(pattern)})` });

/** The pattern of a rule, if the rule is nothing but a pattern for its own answer. */
export const patternOf = ({ formula }) => {
  const { name, args } = (formula && parseFormula(formula).tree) || {};
  const isOwn =
    name === 'regex' && args.length === 2 && formula.slice(args[0].start, args[0].end) === '.';
  return isOwn && args[1].type === 'text' ? args[1].value : undefined;
};

const SHAPE_MARKS = { '#': '[0-9]', '@': '[A-Za-z]' };

/** The pattern for a shape such as "HH-####", where # is any digit and @ any letter. */
export const patternOfShape = (shape) =>
  `^${shape.replace(/[#@\\^$.*+?()[\]{}|]/g, (mark) => SHAPE_MARKS[mark] ?? `\\${mark}`)}$`;

/** The shape that gives this pattern, if there is one. */
export const shapeOf = (pattern) => {
  const marks = Object.fromEntries(Object.entries(SHAPE_MARKS).map(([mark, part]) => [part, mark]));
  const shape = pattern
    .slice(1, -1)
    .replace(/\\(.)|\[0-9]|\[A-Za-z]/g, (part, plain) => plain ?? marks[part]);
  return patternOfShape(shape) === pattern ? shape : undefined;
};
