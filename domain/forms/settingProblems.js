import { ANSWER_TYPES } from '../answers/answerTypes.js';
import { deviceDate } from '../answers/deviceTime.js';
import { MAX_PHOTOS, MAX_REPEAT_ROWS, MAX_TEXT_LENGTH } from '../limits.js';
import { isCalendarDate } from '../typed/isCalendarDate.js';
import { BOUNDS_FOR_TYPE, hasOptions } from './fieldTypes.js';
import { isBlank, isSet, repeatsIn } from './values.js';

const REPEATS_NAMED = 5;

const problem = (code, params = {}) => ({ code, params });

const countProblems = ({ type, min, max, options }) => {
  const isCount = (bound, least) => !isSet(bound) || (Number.isInteger(bound) && bound >= least);
  if (!isCount(min, 0) || !isCount(max, 1)) return [problem('boundNotCount')];
  if (type === 'photo' && Math.max(min ?? 0, max ?? 0) > MAX_PHOTOS) {
    return [problem('boundAbovePhotos', { limit: MAX_PHOTOS })];
  }
  if (type === 'text' && min > MAX_TEXT_LENGTH) {
    return [problem('minAboveLength', { limit: MAX_TEXT_LENGTH })];
  }
  if (type === 'multiselect' && min > (options?.length ?? 0)) return [problem('minAboveOptions')];
  return [];
};

const boundKindProblems = (field) => {
  const bounds = [field.min, field.max].filter(isSet);
  if (field.type === 'number') {
    return bounds.every(Number.isFinite) ? [] : [problem('boundNotNumber')];
  }
  if (field.type === 'date') {
    const areDates = bounds.every((bound) => bound === 'today' || isCalendarDate(bound));
    return areDates ? [] : [problem('boundNotDate')];
  }
  return countProblems(field);
};

/** Problems with `min` and `max`, including those that no answer could meet. */
export const boundProblems = (field, today = undefined) => {
  const { type, min, max } = field;
  if (!BOUNDS_FOR_TYPE[type]) return [];
  const wrongKind = boundKindProblems(field);
  if (wrongKind.length > 0) return wrongKind;
  if (min === 'today' && isCalendarDate(max) && max < (today ?? deviceDate()))
    return [problem('latestDatePassed', { max })];
  if ([min, max].some((bound) => !isSet(bound) || bound === 'today')) return [];
  if (min > max) return [problem('minAboveMax', { min, max })];
  if (type === 'number' && field.integer && Math.ceil(min) > max) {
    return [problem('noWholeNumber', { min, max })];
  }
  return [];
};

/** Problems with the options of a select or multi-select. */
export const optionProblems = (field) => {
  if (!hasOptions(field) || field.list || field.choicesFrom) return [];
  const options = field.options ?? [];
  if (options.length === 0) return [problem('noOptions')];
  const problems = [];
  const blank = options.findIndex(isBlank);
  if (blank >= 0) problems.push(problem('blankOption', { position: blank + 1 }));
  const repeats = repeatsIn(options).filter((value) => !isBlank(value));
  if (repeats.length > 0) {
    const named = repeats.slice(0, REPEATS_NAMED).join(', ');
    const values = repeats.length > REPEATS_NAMED ? `${named}…` : named;
    problems.push(problem('repeatedOptions', { total: repeats.length, values }));
  }
  return problems;
};

/** A special value inside the range could not be told from a real answer. A check may give that range. */
export const specialValueProblems = ({ type, min, max, specialValues, checks }) => {
  if (type !== 'number' || !specialValues) return [];
  const values = specialValues.map(({ value }) => value).filter(Number.isFinite);
  const isComplete =
    values.length === specialValues.length && !specialValues.some(({ label }) => isBlank(label));
  return [
    ...(isComplete ? [] : [problem('specialIncomplete')]),
    ...repeatsIn(values).map((value) => problem('specialRepeated', { value })),
    ...values
      .filter(
        (value) => !checks?.length && value >= (min ?? -Infinity) && value <= (max ?? Infinity),
      )
      .map((value) => problem('specialInsideRange', { value })),
  ];
};

/** A default must be of its field's type. Like any answer, it meets the other rules when it is used. */
export const defaultProblems = ({ type, default: value }) => {
  if (!isSet(value) || value === '') return [];
  const fits =
    type === 'calculated'
      ? typeof value !== 'object'
      : type !== 'photo' && ANSWER_TYPES[type].fits(value);
  return fits ? [] : [problem('defaultWrongType')];
};

/** Problems with the least and most rows of a repeat. */
export const rowBoundProblems = ({ min, max }) => {
  const problems = countProblems({ min, max });
  if (problems.length > 0) return problems;
  if (Math.max(min ?? 0, max ?? 0) > MAX_REPEAT_ROWS)
    return [problem('boundAboveRows', { limit: MAX_REPEAT_ROWS })];
  return isSet(max) && min > max ? [problem('minAboveMax', { min, max })] : [];
};
