import { lookupIn } from './listNodes.js';
import { toBoolean, toNodes } from './values.js';

const ancestorsOf = (node) =>
  node.parentNode() ? [node.parentNode(), ...ancestorsOf(node.parentNode())] : [];
const descendantsOf = (node) =>
  node.childNodes('*').flatMap((child) => [child, ...descendantsOf(child)]);

const siblingsOf = (node) => {
  const all = node.parentNode()?.childNodes('*') ?? [];
  return {
    before: all.slice(0, Math.max(0, all.indexOf(node))),
    after: all.slice(all.indexOf(node) + 1),
  };
};

/** Each gives its nodes nearest first, which is how a predicate numbers them. */
const AXES = {
  self: (node) => [node],
  parent: (node) => (node.parentNode() ? [node.parentNode()] : []),
  ancestor: ancestorsOf,
  'ancestor-or-self': (node) => [node, ...ancestorsOf(node)],
  descendant: descendantsOf,
  'descendant-or-self': (node) => [node, ...descendantsOf(node)],
  'preceding-sibling': (node) => siblingsOf(node).before.reverse(),
  'following-sibling': (node) => siblingsOf(node).after,
  attribute: () => [],
};

// Testing a node is several times the work of listing it.
const STEPS_IN_A_TEST = 3;

/** The nodes that pass a compiled predicate. One that gives a number picks the node at that place. */
export const nodesPassing = (nodes, predicate, context) => {
  const inner = { ...context, size: nodes.length };
  context.record.spend(nodes.length * STEPS_IN_A_TEST * predicate.weight);
  return nodes.filter((node, index) => {
    inner.node = node;
    inner.position = index + 1;
    const verdict = predicate.test(inner);
    return typeof verdict === 'number' ? verdict === index + 1 : toBoolean(verdict);
  });
};

const CHARACTERS_IN_A_TEST = 40;

/** A predicate, with `candidates(root, context)`: the only rows of a list that can pass it. */
export const compilePredicate = (tree, compile) => {
  const lookup = lookupIn(tree);
  let wanted;
  return {
    test: compile(tree),
    weight: Math.ceil((tree.end - tree.start) / CHARACTERS_IN_A_TEST),
    candidates: (root, context) => {
      wanted ??= lookup && compile(lookup.value);
      const value = wanted ? wanted(context) : true;
      return typeof value === 'boolean'
        ? root.childNodes('item')
        : root.itemsWhere(lookup.column, value);
    },
  };
};

const filterBy = (predicates) => (nodes, context) =>
  predicates.reduce((kept, predicate) => nodesPassing(kept, predicate, context), nodes);

const compileStep = (step, compile) => {
  const { axis, name } = step;
  const predicates = step.predicates.map((tree) => compilePredicate(tree, compile));
  const filter = filterBy(predicates);
  const goesBack = /^(ancestor|preceding)/.test(axis);

  const reach = (node, context) => {
    if (axis === 'child') {
      const isLookup = node.list && name === 'item' && predicates.length > 0;
      return isLookup ? predicates[0].candidates(node, context) : node.childNodes(name);
    }
    const all = AXES[axis](node);
    if (all.length > 1) context.record.spend(all.length * STEPS_IN_A_TEST);
    return all.filter((found) => name === '*' || found.name === name);
  };
  const from = (node, context) => {
    const found = filter(reach(node, context), context);
    return goesBack ? found.reverse() : found;
  };

  return (nodes, context) => {
    if (nodes.length === 1) return from(nodes[0], context);
    context.record.spend(nodes.length * STEPS_IN_A_TEST);
    const found = nodes.flatMap((node) => from(node, context));
    return axis === 'child' ? found : [...new Set(found)];
  };
};

const STARTS = { root: ({ record }) => [record.document], context: ({ node }) => [node] };

export const compilePath = ({ from, steps }, compile) => {
  const start = from.type ? compile(from) : STARTS[from];
  const moves = steps.map((step) => compileStep(step, compile));
  return (context) => moves.reduce((nodes, move) => move(nodes, context), toNodes(start(context)));
};

export const compileFilter = ({ source, predicates }, compile) => {
  const start = compile(source);
  const filter = filterBy(predicates.map((tree) => compilePredicate(tree, compile)));
  return (context) => filter(toNodes(start(context)), context);
};
