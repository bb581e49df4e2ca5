import { isOrdering } from '../expression/logic.js';

const DAY_MS = 86_400_000;

const shiftDate = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** The inclusive bound for `answer op value`, or undefined where the two would differ. */
const inclusive = (field, { op, value }, isWhole) => {
  const step = { gt: 1, lt: -1 }[op];
  if (!step) return value;
  if (field.type === 'date') return value === 'today' ? undefined : shiftDate(value, step);
  if (!isWhole) return undefined;
  return step > 0 ? Math.floor(value) + 1 : Math.ceil(value) - 1;
};

/** A requirement as a limit on the field's own answer or its size, if that is what it is. */
const limitIn = (requirement, field) => {
  const leaf = requirement.not ?? requirement;
  const limit = leaf.size ?? (leaf.today && { ...leaf.today, value: 'today' }) ?? leaf;
  if (limit.field !== field.key || limit.otherField) return undefined;
  // The answer is there when its constraint runs, so `not(. < 5)` is `. >= 5`.
  const op = requirement.not ? { lt: 'gte', lte: 'gt', gt: 'lte', gte: 'lt' }[limit.op] : limit.op;
  const isLimit = isOrdering(op) || (op === 'eq' && leaf.gap);
  return isLimit ? { op, value: limit.value, isSize: Boolean(leaf.size) } : undefined;
};

/**
 * Takes `min` and `max` out of a constraint's requirements. The `rest` are those that the bounds
 * do not wholly say: `. > 0` on a decimal gives a `min` of 0 and also stays.
 */
export const takeBounds = (requirements, field) => {
  const bounds = {};
  const tighten = (side, value) => {
    const held = bounds[side];
    if (held !== undefined && (held === 'today') !== (value === 'today')) return false;
    if (held === undefined || (side === 'min' ? value > held : value < held)) bounds[side] = value;
    return true;
  };
  const isTaken = (requirement) => {
    const limit = limitIn(requirement, field);
    if (!limit) return false;
    const exact = inclusive(field, limit, limit.isSize || field.integer);
    const sides = limit.op === 'eq' ? ['min', 'max'] : [limit.op.startsWith('g') ? 'min' : 'max'];
    return sides.every((side) => tighten(side, exact ?? limit.value)) && exact !== undefined;
  };
  // Only a bound can say "today", so it has first claim; a fixed date can still be a check.
  const byClaim = requirements.toSorted((a, b) => Number(!a.today) - Number(!b.today));
  return { bounds, rest: byClaim.filter((requirement) => !isTaken(requirement)) };
};
