import Interview from './Interview.js';
import { conditionRule } from './rules.js';
import { viewsOf } from './views.js';

// The engine has three ways in. `startFilling` follows a record as it is typed, `validateAnswers`
// works out a finished one again, and `readRecord` asks questions of one that is stored.

export { startFilling } from './startFilling.js';
export { editAnswers, validateAnswers, withKeptResults } from './validateAnswers.js';

/** Reads stored answers as they are. It costs only what is asked, so it suits a scan of many records. */
export const readRecord = (form, answers, record) =>
  viewsOf(new Interview(form, { mode: 'stored', answers, record }));

/** Whether a condition gives the same on a stored record whenever it is asked, as `random()` would not. */
export const isRepeatable = (form, condition) => !conditionRule(form, condition)?.needsDevice;
