import { isBlank } from '../answers/values.js';

const gather = (row, read) => {
  const answers = {};
  for (const slot of row.members()) {
    const value = read(slot);
    if (value !== undefined && value.length !== 0) answers[slot.node.key] = value;
  }
  return answers;
};

/** The answers to store: those that show and are of the right type, with the calculations. */
export const answersIn = (row) =>
  gather(row, (slot) => (slot.field ? slot.value() : slot.rows().map(answersIn)));

/** A result that can be worked out again is left out, so that it cannot outlive its inputs. */
const heldIn = ({ typed, rules, last }) => {
  const isWorkedOut =
    rules.formula && !rules.isOfDevice && (!rules.isEditable || typed.value === last?.result);
  const value = typed.get();
  return isWorkedOut || isBlank(value) ? undefined : value;
};

/** All that was typed, with hidden answers and hidden rows, from which filling can go on. */
export const draftOf = (row) =>
  gather(row, (slot) =>
    slot.field ? heldIn(slot) : [...slot.kept.map(draftOf), ...slot.given.slice(slot.kept.length)],
  );
