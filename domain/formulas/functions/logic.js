import { toText } from '../values.js';
import { define } from './define.js';

/** A bound below zero is no bound. */
const isBetween = (total, min, max) => (min < 0 || total >= min) && (max < 0 || total <= max);

const weightedChecklist = (min, max, ...pairs) => {
  const weights = pairs.flatMap((values, at) =>
    at % 2 === 0 ? values.map((value, index) => (value > 0 ? pairs[at + 1]?.[index] : 0)) : [],
  );
  return isBetween(
    weights.reduce((total, weight) => total + weight, 0),
    min,
    max,
  );
};

const coalesce = (context, ...options) => {
  for (const option of options) {
    const value = option(context);
    if (toText(value) !== '') return value;
  }
  return '';
};

export default {
  true: define('yesno', '', () => true),
  false: define('yesno', '', () => false),
  not: define('yesno', 'boolean', (value) => !value),
  boolean: define('yesno', 'boolean', (value) => value),
  'boolean-from-string': define('yesno', 'text', (text) => text === 'true' || text === '1'),
  if: define('any', 'context boolean unread unread', (context, test, then, otherwise) =>
    (test ? then : otherwise)(context),
  ),
  coalesce: define('any', 'context unread unread unread*', coalesce),
  once: define('any', 'context unread', (context, value) =>
    coalesce(context, () => [context.origin], value),
  ),
  checklist: define('yesno', 'number number numbers*', (min, max, ...lists) =>
    isBetween(lists.flat().filter((value) => value > 0).length, min, max),
  ),
  'weighted-checklist': define('yesno', 'number number numbers*', weightedChecklist),
};
