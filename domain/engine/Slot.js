import { isBlank } from '../answers/values.js';
import { membersOf, pathNameOf } from '../forms/outline.js';
import { toBoolean } from '../formulas/values.js';
import { entryOf, oncePerObject } from '../memoize.js';

const childrenByName = oncePerObject(({ children }) => {
  const byName = new Map();
  children.forEach((child) => entryOf(byName, pathNameOf(child), () => []).push(child));
  return byName.set('*', children);
});

/** What a step of a path finds directly inside a section or a row. */
export const childNodesIn = (row, node, name) => {
  const found = childrenByName(node).get(name) ?? [];
  if (found.length === 1) return row.slotOf(found[0]).nodes();
  row.interview.spend(found.length);
  return found.flatMap((child) => row.slotOf(child).nodes());
};

const wasAnswered = ({ row, node }) =>
  (node.field || node.isRepeat ? [node] : membersOf(node)).some(
    ({ key }) => !isBlank(row.givenTo(key)),
  );

const computeShown = (slot) => {
  const { showIf } = slot.rules;
  if (!slot.parentNode().isShown()) return false;
  return slot.interview.trusts(showIf) ? wasAnswered(slot) : slot.holds(showIf);
};

/**
 * One field or section as it stands in one row. A plain section is just this; Question and Repeat
 * extend it. Slots and rows are the nodes that formulas walk (see FormulaNode).
 */
export default class Slot {
  constructor(row, node) {
    this.row = row;
    this.node = node;
    this.interview = row.interview;
    this.rules = this.interview.rulesOf(node);
    this.parent = node.parent === row.node ? row : row.slotOf(node.parent);
    this.shown = this.rules.showIf && this.interview.cell(computeShown, this);
    this.alone = [this];
    this.cells = undefined;
    this.problem = undefined;
    this.ownContext = undefined;
  }

  get name() {
    return pathNameOf(this.node);
  }

  get context() {
    this.ownContext ??= this.interview.contextAt(this);
    return this.ownContext;
  }

  path() {
    return [...this.row.path(), this.node.key];
  }

  isShown() {
    return this.shown ? this.shown.get() === true : this.parent.isShown();
  }

  holds(rule) {
    return toBoolean(rule.run(this.context));
  }

  /** The cell that keeps `compute(slot)`, made when it is first wanted. */
  cellFor(compute) {
    this.cells ??= new Map();
    return entryOf(this.cells, compute, () => this.interview.cell(compute, this));
  }

  /** What a reference to this slot gives. */
  nodes() {
    return this.alone;
  }

  scalar() {
    return this.childNodes('*').some((child) => child.scalar() !== '') ? this.name : '';
  }

  parentNode() {
    return this.parent;
  }

  childNodes(name) {
    return childNodesIn(this.row, this.node, name);
  }

  position() {
    return this.alone.length;
  }
}
