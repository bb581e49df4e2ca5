import { conditionToFormula } from '../formulas/conditionToFormula.js';
import { branchesOf, parseFormula } from '../formulas/parseFormula.js';
import { oncePerObject } from '../memoize.js';
import { outlineOf, pathNameOf } from './outline.js';
import { isSet } from './values.js';

// What each field and section reads, as far as the text of its formulas tells.

const stepFrom = (node, { axis, name }) => {
  if (axis === 'self') return [node];
  if (axis === 'parent') return node.parent ? [node.parent] : [];
  const near = axis === 'child' ? node.children : axis.endsWith('sibling') && node.parent?.children;
  return (near || []).filter((other) => name === '*' || pathNameOf(other) === name);
};

/** The nodes of the outline that a tree gives, when it stands at `here` in a formula of `owner`. */
export const nodesGivenBy = (tree, scope) => {
  const { outline, owner, here = [owner] } = scope;
  if (tree.type === 'reference') return [outline.nodeOf(tree.key)].filter(Boolean);
  if (tree.type === 'filter') return nodesGivenBy(tree.source, scope);
  if (tree.name === 'current') return [owner];
  if (tree.type !== 'path') return [];
  const [start, steps] =
    tree.from === 'root'
      ? [[outline.root], tree.steps.slice(1)]
      : [tree.from === 'context' ? here : nodesGivenBy(tree.from, scope), tree.steps];
  return steps.reduce(
    (nodes, step) => [...new Set(nodes.flatMap((node) => stepFrom(node, step)))],
    start,
  );
};

const picksRows = (tree) =>
  tree.type === 'filter' ||
  (tree.type === 'path' &&
    (picksRows(tree.from) ||
      tree.steps.some(
        ({ axis, predicates }) => axis.endsWith('sibling') || predicates.length > 0,
      )));

/** Calls `found(node, inChosenRows)` for each node that a tree reads. */
const visitReads = (tree, scope, found) => {
  if (tree.lastSaved) return;
  const inChosenRows = scope.inChosenRows || picksRows(tree);
  nodesGivenBy(tree, scope).forEach((node) => found(node, inChosenRows));
  const visitTests = (predicates, tested) =>
    predicates.forEach((predicate) =>
      visitReads(predicate, { ...scope, inChosenRows, here: nodesGivenBy(tested, scope) }, found),
    );
  if (tree.type === 'filter') {
    visitReads(tree.source, { ...scope, inChosenRows }, found);
    visitTests(tree.predicates, tree.source);
  } else if (tree.type === 'path') {
    if (branchesOf(tree.from).length > 0) visitReads(tree.from, scope, found);
    tree.steps.forEach(({ predicates }, at) =>
      visitTests(predicates, { ...tree, steps: tree.steps.slice(0, at + 1) }),
    );
  } else {
    const isIndexed = (at) => tree.name === 'indexed-repeat' && at === 0;
    branchesOf(tree).forEach((branch, at) =>
      visitReads(branch, isIndexed(at) ? { ...scope, inChosenRows: true } : scope, found),
    );
  }
};

/**
 * Rows that a formula picks from inside a repeat are taken to be other rows than its own, as in a
 * running total, so reading them is no loop.
 */
const readsOf = (form, owner, formula) => {
  const { tree } = isSet(formula) ? parseFormula(String(formula)) : {};
  const nodes = new Set();
  const note = (node, inChosenRows) => {
    if (!(inChosenRows && node.repeat && node.repeat === owner.repeat)) nodes.add(node);
  };
  if (tree) visitReads(tree, { outline: outlineOf(form), owner }, note);
  return [...nodes];
};

/** Every node that a formula of `owner` reads, in any row. */
export const nodesReadBy = (form, owner, formula) => {
  const { tree } = parseFormula(formula);
  const nodes = [];
  if (tree) visitReads(tree, { outline: outlineOf(form), owner }, (node) => nodes.push(node));
  return nodes;
};

/** Whether a field's formula reads the field's own earlier value. */
export const readsItself = (form, node) => readsOf(form, node, node.field.formula).includes(node);

/** Gives `(node) => nodes`: what must be known before that node's value, or whether it shows. */
const needsOf = oncePerObject((form) =>
  oncePerObject((node) => {
    const { showIf, formula } = node.field ?? node.section ?? {};
    const toShow = readsOf(form, node, showIf && conditionToFormula(showIf, form));
    const needs = new Set([
      ...readsOf(form, node, formula).filter((other) => other !== node),
      ...toShow,
    ]);
    if (!node.field) needs.delete(node);
    return node.parent ? needs.add(node.parent) : needs;
  }),
);

const countReads = (form, node) => readsOf(form, node, node.section?.repeat?.count);

/** Whether a repeat's count depends on its own rows, as in "one more while the last row says so". */
export const followsOwnRows = (form, repeat) => {
  const reached = new Set(countReads(form, repeat));
  reached.forEach((node) =>
    [...needsOf(form)(node), ...countReads(form, node)].forEach((next) => reached.add(next)),
  );
  return reached.has(repeat);
};

/** The loops in a form, each as the fields and sections that wait for one another. */
export const findLoops = (form) => {
  const loops = [];
  const done = new Set();
  for (const start of outlineOf(form).fields) {
    // A list in place of recursion, since a chain may be thousands of fields long.
    const trail = [];
    const pending = new Map();
    const enter = (node) => {
      if (pending.has(node)) loops.push(trail.slice(trail.indexOf(node)));
      else if (!done.has(node)) {
        trail.push(node);
        pending.set(node, [...needsOf(form)(node)]);
      }
    };
    enter(start);
    while (trail.length > 0) {
      const next = pending.get(trail.at(-1)).pop();
      if (next) enter(next);
      else {
        pending.delete(trail.at(-1));
        done.add(trail.pop());
      }
    }
  }
  return loops;
};
