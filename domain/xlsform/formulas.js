import { branchesOf, parseFormula } from '../formulas/parseFormula.js';
import { textLiteral } from '../formulas/literals.js';

/** The survey's columns that hold formulas. */
export const FORMULA_COLUMNS = [
  'relevant',
  'required',
  'read_only',
  'constraint',
  'calculation',
  'choice_filter',
  'repeat_count',
  'default',
];

/** The parts that one operator joins, such as the three of `a and (b and c)`. */
export const joinedBy = (op, tree) =>
  tree.type === 'binary' && tree.op === op
    ? [...joinedBy(op, tree.left), ...joinedBy(op, tree.right)]
    : [tree];

/** A tree and every tree inside it. */
export const allParts = (tree) => {
  const parts = tree ? [tree] : [];
  for (const part of parts) parts.push(...branchesOf(part));
  return parts;
};

export const isCall = (tree, name) => tree?.type === 'call' && tree.name === name;

/** Whether a tree is the answer to the question `key`, as "." or by its name. */
export const isSelf = (tree, key) => {
  if (tree?.type === 'reference') return tree.key === key && !tree.lastSaved;
  const [step, next] = tree?.from === 'context' ? tree.steps : [];
  return step?.axis === 'self' && step.predicates.length === 0 && !next;
};

/** The number that a tree spells, if that is all it is. */
export const numberIn = (tree) => {
  if (tree.type === 'negate' && tree.operand.type === 'number') return 0 - tree.operand.value;
  return tree.type === 'number' ? tree.value : undefined;
};

const MIRRORED = { '=': '=', '!=': '!=', '<': '>', '<=': '>=', '>': '<', '>=': '<=' };

/** A comparison as `{ subject, op, other }`, turned so that the side which `isSubject` is first. */
export const comparisonOf = (tree, isSubject) => {
  const { op, left, right } = tree;
  if (tree.type !== 'binary' || !MIRRORED[op]) return undefined;
  if (isSubject(left)) return { subject: left, op, other: right };
  return isSubject(right) ? { subject: right, op: MIRRORED[op], other: left } : undefined;
};

/** A formula or a text, with its references changed as the Map `names` says. */
export const renameReferences = (text, names) =>
  text.replace(/\$\{\s*(last-saved#)?([^{}]*?)\s*\}/g, (whole, prefix = '', name = '') =>
    names.has(name) ? `\${${prefix}${names.get(name)}}` : whole,
  );

/**
 * A formula whose choices are changed as the Map `names` says. A text counts as a choice where it
 * is compared with something for which `mayBeChoice(tree)` holds.
 */
export const renameChoices = (formula, names, mayBeChoice) => {
  const isComparison = (part) => isCall(part, 'selected') || ['=', '!='].includes(part.op);
  const choices = allParts(parseFormula(formula).tree)
    .filter(isComparison)
    .map(branchesOf)
    .filter((sides) => sides.every(mayBeChoice))
    .flatMap((sides) => sides.filter(({ type, value }) => type === 'text' && names.has(value)));
  return choices
    .sort((a, b) => b.start - a.start)
    .reduce(
      (text, { start, end, value }) =>
        text.slice(0, start) + textLiteral(names.get(value)) + text.slice(end),
      formula,
    );
};

/** The lists that a formula or a text reads, as `{ name, isPulled }`. `pulldata` reads only files. */
export const listsReadIn = (text) =>
  Array.from(
    text.matchAll(/\b(instance|pulldata)\s*\(\s*['"‘’“”]([^'"‘’“”]+)/g),
    ([, reader, name]) => ({ name: name.replace(/\.csv$/, ''), isPulled: reader === 'pulldata' }),
  );
