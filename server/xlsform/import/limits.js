import { addDays } from '../../../domain/calendar.js';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate.js';
import {
  comparisonOf,
  isCall,
  isSelf,
  joinedBy,
  numberIn,
} from '../../../domain/xlsform/formulas.js';

/** The function whose result `min` and `max` limit, where they do not limit the answer itself. */
const MEASURES = { text: 'string-length', multiselect: 'count-selected' };

const measuredIn = (tree, { key, type }) =>
  comparisonOf(tree, (side) =>
    MEASURES[type] ? isCall(side, MEASURES[type]) && isSelf(side.args[0], key) : isSelf(side, key),
  );

const dateIn = (tree) => {
  if (isCall(tree, 'today')) return 'today';
  const text = isCall(tree, 'date') ? tree.args[0]?.value : undefined;
  return isCalendarDate(text) ? text : undefined;
};

/** The inclusive end that says the same as `op other`, if there is one. */
const endFor = ({ op, other }, field) => {
  const step = { '>': 1, '<': -1 }[op] ?? 0;
  if (field.type === 'date') {
    const date = field.precision ? undefined : dateIn(other);
    if (!date || !step) return date;
    return date === 'today' ? undefined : addDays(date, step);
  }
  const number = numberIn(other);
  if (field.type === 'number' && (!step || number === undefined)) return number;
  const isWhole = Number.isInteger(number) && (field.integer || MEASURES[field.type]);
  return isWhole && (field.integer || number + step > 0) ? number + step : undefined;
};

/** The `min` and `max` that say exactly what a requirement does, if any do. */
const boundsIn = (tree, field) => {
  const comparison = measuredIn(tree, field);
  const end = comparison && comparison.op !== '!=' ? endFor(comparison, field) : undefined;
  if (end === undefined) return undefined;
  if (comparison.op === '=') return { min: end, max: end };
  return comparison.op.startsWith('<') ? { max: end } : { min: end };
};

/** The choices that a tree asks for, if it is only `selected(., 'a') or selected(., 'b')…`. */
const choicesIn = (tree, { key }, values) => {
  const choices = joinedBy('or', tree).map((part) => {
    const [subject, choice] = isCall(part, 'selected') ? part.args : [];
    return choice && isSelf(subject, key) ? String(numberIn(choice) ?? choice.value) : undefined;
  });
  return choices.every((choice) => values.includes(choice)) ? choices : undefined;
};

const negated = (tree) => (isCall(tree, 'not') ? tree.args[0] : undefined);

/** The choices that a requirement says must stand alone, in one of the usual ways to write that. */
const exclusiveIn = (alternatives, field, values) => {
  const countIs =
    (...limits) =>
    (tree) => {
      const { op, other } = measuredIn(tree, field) ?? {};
      return Boolean(op) && limits.includes(`${op} ${numberIn(other)}`);
    };
  const [isSeveral, isOne] = [countIs('> 1', '>= 2'), countIs('= 1', '<= 1', '< 2')];
  const besides = (isCount, [first, second, third]) => {
    if (!second || third || !(isCount(first) || isCount(second))) return undefined;
    return isCount(first) ? second : first;
  };
  const [only] = alternatives;
  let chosen;
  if (alternatives.length > 1) chosen = negated(besides(isOne, alternatives));
  else if (negated(only)) chosen = besides(isSeveral, joinedBy('and', negated(only)));
  else if (isCall(only, 'if') && isCall(only.args[2], 'true') && isOne(only.args[1])) {
    [chosen] = only.args;
  }
  return chosen && choicesIn(chosen, field, values);
};

/**
 * Takes out of a constraint's requirements those that `min`, `max` and `exclusiveOptions` say
 * exactly. Gives those `limits`, and the `rest`.
 */
export const takeLimits = (requirements, field, values = []) => {
  const limits = {};
  const takesExclusive = (alternatives) => {
    const found = field.type === 'multiselect' && exclusiveIn(alternatives, field, values);
    if (found)
      limits.exclusiveOptions = [...new Set([...(limits.exclusiveOptions ?? []), ...found])];
    return found;
  };
  const takesBounds = ([tree, alternative]) => {
    const bounds = alternative ? undefined : boundsIn(tree, field);
    // An exclusive option is exempt from `min`, which the constraint did not say.
    const isExact = bounds && !(limits.exclusiveOptions && bounds.min > 1);
    if (!isExact || Object.keys(bounds).some((side) => side in limits)) return false;
    return Object.assign(limits, bounds);
  };
  const rest = requirements
    .filter((one) => !takesExclusive(one))
    .filter((one) => !takesBounds(one));
  return { limits, rest };
};
