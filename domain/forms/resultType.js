import { FUNCTIONS } from '../formulas/functions/index.js';
import { parseFormula } from '../formulas/parseFormula.js';
import { oncePerObject } from '../memoize.js';
import { nodesGivenBy } from './dependencies.js';
import { outlineOf } from './outline.js';

// Past this many calculations in a chain, the result is taken to be text, which loses nothing.
const MAX_CHAIN = 100;

/** The arguments that these functions may give back as they are. */
const PASSED_ON = new Map([
  ['if', (args) => args.slice(1)],
  ['coalesce', (args) => args],
  ['once', (args) => args],
  ['indexed-repeat', (args) => args.slice(0, 1)],
]);

/** Undefined stands for a blank, which fits any type. */
const commonType = (types) => {
  const known = [...new Set(types.filter(Boolean))];
  return known.length > 1 ? 'text' : known[0];
};

const typeOfTree = (tree, scope) => {
  if (tree.type === 'text') return tree.value === '' ? undefined : 'text';
  if (tree.type === 'number' || tree.type === 'negate') return 'number';
  if (tree.type === 'binary' && tree.op !== '|')
    return /^([-+*]|div|mod)$/.test(tree.op) ? 'number' : 'yesno';
  if (PASSED_ON.has(tree.name)) {
    return commonType(PASSED_ON.get(tree.name)(tree.args).map((arg) => typeOfTree(arg, scope)));
  }
  if (tree.type === 'call' && FUNCTIONS[tree.name]?.type !== 'any')
    return FUNCTIONS[tree.name]?.type;
  const nodes = nodesGivenBy(tree, scope);
  return nodes.length > 0 ? commonType(nodes.map(scope.typeOf)) : 'text';
};

const typeFinderFor = oncePerObject((form) => {
  const outline = outlineOf(form);
  const [known, open] = [new Map(), new Set()];
  const typeOf = (owner) => {
    const { type, resultType, formula } = owner.field ?? {};
    if (type !== 'calculated') return type === 'number' || type === 'date' ? type : 'text';
    if (resultType || known.has(owner)) return resultType || known.get(owner);
    if (open.has(owner)) return undefined;
    const { tree } = open.size < MAX_CHAIN ? parseFormula(formula ?? '') : {};
    open.add(owner);
    known.set(owner, (tree && typeOfTree(tree, { outline, owner, typeOf })) ?? 'text');
    open.delete(owner);
    return known.get(owner);
  };
  // In the form's order, so that the outcome never depends on which field is asked about first.
  outline.fields.forEach(typeOf);
  return typeOf;
});

/** What a calculation gives: its own `resultType`, or else the one that its formula implies. */
export const resultTypeOf = (form, field) => {
  if (field.resultType) return field.resultType;
  const { nodeOf, root } = outlineOf(form);
  const node = nodeOf(field.key);
  return typeFinderFor(form)(
    node?.field === field ? node : { parent: root, children: [], ...node, field },
  );
};

/** The type of a field's answer. For a calculation that is its result type. */
export const answerTypeOf = (form, field) =>
  field.type === 'calculated' ? resultTypeOf(form, field) : field.type;
