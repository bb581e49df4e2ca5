import { findRows } from '../forms/lists.js';
import { oncePerObject } from '../memoize.js';
import { anyPart, branchesOf } from './parseFormula.js';
import { isNumeric, textNode, toNumber, toScalars, toText } from './values.js';

// Formulas see a list as XForms does: instance('NAME')/root/item/COLUMN.

class ItemNode {
  name = 'item';

  constructor(root, index) {
    this.root = root;
    this.index = index;
  }

  scalar() {
    return this.root.list.rows[this.index].join('');
  }

  parentNode() {
    return this.root;
  }

  childNodes(name) {
    const { columns, rows } = this.root.list;
    const cellAt = (at) => textNode(columns[at], rows[this.index][at], this);
    if (name === '*') return columns.map((_, at) => cellAt(at));
    const at = columns.indexOf(name);
    return at < 0 ? [] : [cellAt(at)];
  }

  position() {
    return this.index + 1;
  }
}

const holding = (childName, children) => (name) =>
  name === '*' || name === childName ? children() : [];

/** The `root` node of a list. Its `itemsWhere(column, value)` finds rows without reading them all. */
export const rootNodeOf = oncePerObject((list) => {
  const root = { ...textNode('root'), list };
  const itemAt = (index) => new ItemNode(root, index);
  let items;
  root.childNodes = holding('item', () => {
    items ??= (list.rows ?? []).map((_, index) => itemAt(index));
    return items;
  });
  root.itemsWhere = (column, value) => {
    const read = isNumeric(value) ? toNumber : toText;
    if (!Array.isArray(value)) return findRows(list, column, value, read).map(itemAt);
    const found = [...new Set(toScalars(value))].flatMap((one) =>
      findRows(list, column, one, read),
    );
    return [...new Set(found)].sort((left, right) => left - right).map(itemAt);
  };
  return root;
});

/** What `instance('NAME')` gives. */
export const documentNodeOf = (list) => ({
  ...textNode(''),
  childNodes: holding('root', () => [rootNodeOf(list)]),
});

/** Whether a predicate's verdict on a row depends on which other rows are tested with it. */
export const readsPosition = oncePerObject((predicate) =>
  anyPart(
    predicate,
    ({ name, args }) => (name === 'position' || name === 'last') && args.length === 0,
  ),
);

const DEFAULT_TO_CONTEXT = [
  'string',
  'number',
  'string-length',
  'normalize-space',
  'name',
  'local-name',
];

const readsItem = (tree) => {
  if (tree.type === 'path') return tree.from.type ? readsItem(tree.from) : tree.from === 'context';
  if (tree.type === 'filter') return readsItem(tree.source);
  if (tree.args?.length === 0) return DEFAULT_TO_CONTEXT.includes(tree.name);
  return branchesOf(tree).some(readsItem);
};

const columnIn = ({ from, steps }) =>
  from === 'context' &&
  steps.length === 1 &&
  steps[0].axis === 'child' &&
  steps[0].name !== '*' &&
  steps[0].predicates.length === 0 &&
  steps[0].name;

const equalityIn = ({ op, left, right }) => {
  if (op === 'and') return equalityIn(right) ?? equalityIn(left);
  if (op !== '=') return undefined;
  const [cell, value] = columnIn(left) ? [left, right] : [right, left];
  return columnIn(cell) && !readsItem(value) ? { column: columnIn(cell), value } : undefined;
};

/**
 * `{ column, value }` if a predicate can hold only where that column equals a value that is the
 * same for all rows, as in a cascade. Of several, it takes the last, which is usually the narrowest.
 */
export const lookupIn = (predicate) =>
  readsPosition(predicate) ? undefined : equalityIn(predicate);
