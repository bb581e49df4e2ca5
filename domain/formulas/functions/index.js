import choices from './choices.js';
import dates from './dates.js';
import logic from './logic.js';
import nodes from './nodes.js';
import numbers from './numbers.js';
import places from './places.js';
import text from './text.js';

/** Every function of the formula language, by name, as `{ type, arity: [least, most], call }`. */
export const FUNCTIONS = Object.assign(
  Object.create(null),
  logic,
  numbers,
  text,
  dates,
  choices,
  nodes,
  places,
);
