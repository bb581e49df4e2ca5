import { FUNCTIONS } from '../../formulas/functions/index.js';
import { referenceTo } from '../../formulas/references.js';
import { foldForSearch } from '../../typed/foldForSearch.js';
import { outlineOf } from '../outline.js';

const MOST_OFFERED = 6;
const OPERATORS = ['and', 'or', 'div', 'mod'];
const UNFINISHED_WORD = /(?:\$\{?([^\s{}()]*)|([\p{L}_][\p{L}\p{N}_:-]*))$/u;
// Enough to hold the longest key.
const LOOK_BACK = 120;

const isInQuotes = (before) => /['"]/.test(before.replace(/'[^']*'|"[^"]*"/g, ''));

/**
 * What the word before the cursor in a formula could become: functions, then questions by key or by
 * wording. Each is `{ name | node, text, cursor }`, with the formula and the cursor after taking it.
 */
export const completionsAt = (formula, cursor, form) => {
  const [before, after] = [formula.slice(0, cursor), formula.slice(cursor)];
  const [typed, inReference, bare] = UNFINISHED_WORD.exec(before.slice(-LOOK_BACK)) ?? [];
  if (!typed || OPERATORS.includes(bare) || (bare && isInQuotes(before))) return [];

  const start = before.slice(0, -typed.length);
  // A word that goes on from a number or a path is no name of its own.
  if (bare && /[\p{N}./]$/u.test(start)) return [];
  const rest = after.replace(bare ? /^[\p{L}\p{N}_-]*\(?/u : /^[^\s{}()]*\}/, '');
  const taking = (words) => ({ text: start + words + rest, cursor: start.length + words.length });
  const wanted = foldForSearch(inReference ?? bare);
  const { fields, sections } = outlineOf(form);
  const nodes = [
    ...fields.filter(({ key, field }) => key && field.type !== 'note'),
    ...sections.filter(({ isRepeat }) => isRepeat),
  ];
  const byKey = nodes.filter(({ key }) => foldForSearch(key).startsWith(wanted));
  const byWording = () =>
    nodes.filter(({ key, field, section }) =>
      foldForSearch(`${key} ${field?.label ?? section?.title ?? ''}`).includes(wanted),
    );
  const questions = byKey.length >= MOST_OFFERED ? byKey : [...new Set([...byKey, ...byWording()])];
  const functions = Object.keys(FUNCTIONS)
    .filter((name) => bare && name.startsWith(bare.toLowerCase()))
    .sort();

  return [
    ...functions
      .slice(0, Math.max(MOST_OFFERED / 2, MOST_OFFERED - questions.length))
      .map((name) => ({ name, ...taking(`${name}(`) })),
    ...questions.slice(0, MOST_OFFERED).map((node) => ({ node, ...taking(referenceTo(node.key)) })),
  ].slice(0, MOST_OFFERED);
};
