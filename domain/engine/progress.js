import { problemOf } from './problems.js';

const NOTHING = { answered: 0, total: 0, problems: 0 };

const isGridHeading = ({ appearance, required }) => appearance === 'label' && !required;

/** The cell that holds a row's `{ answered, total, problems }`, with those of its inner rows. */
export const progressCell = (row) => {
  row.progress ??= row.interview.source(NOTHING);
  return row.progress;
};

/** What one question or repeat adds to the progress, as a text that is the same while that is. */
export const shareOf = (slot) => {
  const isAsked = Boolean(slot.rules.isEditable) && !isGridHeading(slot.field) && slot.isShown();
  const isFaulty = Boolean(problemOf(slot));
  return `${Number(isAsked && slot.value() !== undefined)}${Number(isAsked)}${Number(isFaulty)}`;
};

/** Moves the counts of a slot's row, and of the rows around it, by the change in its share. */
export const recount = (slot, share = '000', earlier = '000') => {
  for (let { row } = slot; row; row = row.repeat?.row) {
    const cell = progressCell(row);
    const [answered, total, problems] = Object.values(cell.value).map(
      (count, at) => count + (share[at] - earlier[at]),
    );
    cell.set({ answered, total, problems });
  }
};
