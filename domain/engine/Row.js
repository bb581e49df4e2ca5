import { answerTo } from '../answers/values.js';
import { membersOf } from '../forms/outline.js';
import { isObject } from '../forms/values.js';
import Question from './Question.js';
import Repeat from './Repeat.js';
import Slot, { childNodesIn } from './Slot.js';

const kindOf = ({ field, isRepeat }) => {
  if (field) return Question;
  return isRepeat ? Repeat : Slot;
};

const computeShown = ({ repeat, index, isRemoved }) =>
  !isRemoved.get() && (repeat.rules.count ? index.get() < repeat.rows().length : repeat.isShown());

/** One map of answers: a row of a repeat, or the form's own. Its slots are made as they are read. */
export default class Row {
  constructor(interview, node, given, repeat, index) {
    this.interview = interview;
    this.node = node;
    this.row = this;
    this.name = repeat?.name ?? 'data';
    /** A row that nobody has answered before gets its defaults. */
    this.isNew = given === undefined;
    this.given = isObject(given) ? given : {};
    this.repeat = repeat;
    this.index = interview.source(index);
    this.isRemoved = interview.source(false);
    this.shown = repeat && interview.cell(computeShown, this);
    this.slots = new Map();
    this.alone = [this];
  }

  get context() {
    return this.interview.contextAt(this);
  }

  givenTo(key) {
    return answerTo(this.given, key) ?? undefined;
  }

  slotOf(node) {
    let slot = this.slots.get(node);
    if (!slot) {
      slot = new (kindOf(node))(this, node);
      this.slots.set(node, slot);
    }
    return slot;
  }

  /** Its questions and repeats, in the form's order. */
  members() {
    return membersOf(this.node).map((node) => this.slotOf(node));
  }

  /** This row or the one around it that belongs to a repeat's node, if any does. */
  rowOf(node) {
    return this.node === node ? this : this.repeat?.row.rowOf(node);
  }

  path() {
    return this.repeat ? [...this.repeat.path(), this.index.get()] : [];
  }

  isShown() {
    return this.shown ? this.shown.get() === true : true;
  }

  scalar() {
    return this.name;
  }

  parentNode() {
    return this.repeat?.parent;
  }

  childNodes(name) {
    const found = childNodesIn(this, this.node, name);
    return found.length > 0 || this.repeat ? found : this.interview.metadataNodes(name);
  }

  position() {
    return this.index.get() + 1;
  }
}
