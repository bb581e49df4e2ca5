import { toNumber } from '../formulas/values.js';
import { MAX_REPEAT_ROWS } from '../limits.js';
import Slot from './Slot.js';

const NO_ROWS = [];

const computeCount = ({ rules, context }) => {
  const count = Math.trunc(toNumber(rules.count.run(context), context));
  return Number.isFinite(count) && count > 0 ? count : 0;
};

const computeRows = (repeat) => {
  const { interview, kept, rules } = repeat;
  if (!interview.isStored && !repeat.isShown()) return NO_ROWS;
  const length = Math.min(repeat.wanted(), MAX_REPEAT_ROWS);
  while (kept.length < length) kept.push(interview.openRow(repeat, kept.length));
  const rows = kept.slice(0, length);
  const earlier = repeat.shownRows.value;
  return rules.count && earlier?.length === length ? earlier : rows;
};

/**
 * A repeat in one row of whatever holds it. Rows past its count are kept, with their answers, in
 * case the count goes up again; meanwhile no formula sees them.
 */
export default class Repeat extends Slot {
  constructor(row, node) {
    super(row, node);
    const { interview, rules } = this;
    const given = row.givenTo(node.key);
    /** The answers that it was opened with, for each row. */
    this.given = Array.isArray(given) ? [...given] : [];
    this.kept = [];
    this.length = interview.source(this.given.length);
    this.count = rules.count && interview.cell(computeCount, this);
    // A count that reads the repeat's own rows, such as "one more while the last says so", moves
    // `length` step by step while the form is filled.
    this.followsCount =
      Boolean(rules.count) &&
      !rules.count.followsOwnRows &&
      !interview.isStored &&
      !interview.trusts(rules.count);
    this.shownRows = interview.cell(computeRows, this);
  }

  /** How many rows it should have, before any limit. */
  wanted() {
    return (this.followsCount ? this.count : this.length).get() ?? 0;
  }

  rows() {
    return this.shownRows.get() ?? NO_ROWS;
  }

  nodes() {
    return this.rows();
  }

  remove(row) {
    const index = this.kept.indexOf(row);
    this.kept.splice(index, 1);
    this.given.splice(index, 1);
    row.isRemoved.set(true);
    this.kept.forEach((later, place) => later.index.set(place));
    this.length.set(this.length.get() - 1);
  }
}
