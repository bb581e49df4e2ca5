import { ARITHMETIC, round, withoutNoise } from '../arithmetic.js';
import { toNumber } from '../values.js';
import { define } from './define.js';

const MATH = [
  'abs',
  'floor',
  'sqrt',
  'exp',
  'log',
  'log10',
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
];

/** Like all arithmetic, these give no answer if any of their numbers is blank. */
const overAll = (combine, ofNone) =>
  define('number', 'numbers numbers*', (...lists) => {
    const numbers = lists.flat();
    return numbers.length > 0 ? numbers.reduce((left, right) => combine(left, right)) : ofNone;
  });

export default {
  ...Object.fromEntries(MATH.map((name) => [name, define('number', 'number', Math[name])])),
  number: define('number', 'context value?', (context, value) =>
    toNumber(value ?? [context.node], context),
  ),
  int: define('number', 'number', Math.trunc),
  ceiling: define('number', 'number', Math.ceil),
  round: define('number', 'number number?', round),
  pow: define('number', 'number number', (base, power) => withoutNoise(base ** power)),
  exp10: define('number', 'number', (power) => withoutNoise(10 ** power)),
  atan2: define('number', 'number number', Math.atan2),
  pi: define('number', '', () => Math.PI),
  random: define('number', '', () => Math.random()),
  sum: overAll(ARITHMETIC['+'], 0),
  max: overAll(Math.max, NaN),
  min: overAll(Math.min, NaN),
};
