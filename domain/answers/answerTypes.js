import { daysOf, isTime } from '../formulas/dates.js';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { isCalendarDate } from '../typed/isCalendarDate.js';
import { readDate } from '../typed/readDate.js';
import { readNumber } from '../typed/readNumber.js';
import { MAX_ACCURACY_M, meetsAccuracy } from './accuracy.js';
import { optionLabel, specialValueOf } from './values.js';

const problem = (code, params = {}) => ({ code, params });

const isText = (value) => typeof value === 'string';
const isTextList = (value) => Array.isArray(value) && value.every(isText);
const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;
const isSet = (value) => value !== undefined && value !== null;

/** Names the whole allowed range, so that one message is enough to get it right. */
export const describeRange = (subject, { min, max }) => {
  if (!isSet(max)) return isSet(min) ? problem(`${subject}AtLeast`, { min }) : undefined;
  if (!isSet(min)) return problem(`${subject}AtMost`, { max });
  return problem(`${subject}${min === max ? 'Exactly' : 'Between'}`, { min, max });
};

export const rangeProblem = (subject, amount, { min, max }) =>
  (isSet(min) && amount < min) || (isSet(max) && amount > max)
    ? describeRange(subject, { min, max })
    : undefined;

/** A date field's bounds as dates. */
export const dateBounds = ({ min, max }, today) => ({
  min: min === 'today' ? today : min,
  max: max === 'today' ? today : max,
});

/** A year or a month is within its bounds if any of its days is. */
const firstDayOf = (date, { precision }) => {
  if (precision === 'year') return `${date.slice(0, 4)}-01-01`;
  return precision === 'month' ? `${date.slice(0, 7)}-01` : date;
};

/** A draft keeps unreadable typing as the answer, so the reader can say what is wrong with it. */
const typingProblem = (read, value) =>
  isText(value) && value.length <= MAX_TEXT_LENGTH ? read(value).problem : undefined;

/** An emoji or a rare letter is two UTF-16 units, and counts once. */
const lengthOf = (text) =>
  text.length > 2 * MAX_TEXT_LENGTH ? Infinity : text.replace(/[\ud800-\udbff]/g, '').length;

const isPoint = (value) =>
  isWithin(value.lat, 90) &&
  isWithin(value.lng, 180) &&
  (!isSet(value.accuracyM) || (Number.isFinite(value.accuracyM) && value.accuracyM >= 0)) &&
  [value.lowAccuracyAccepted, value.mocked].every(
    (flag) => !isSet(flag) || typeof flag === 'boolean',
  );

export const POINT_PARTS = ['lat', 'lng', 'accuracyM', 'lowAccuracyAccepted', 'mocked'];

/**
 * What each type of field takes. `fits` tells whether a value that is not blank has the right shape,
 * and `misfit` says why not. `tidy` gives the value to store, and `check` applies the field's
 * settings, given `{ field, offers(choice), today() }`.
 */
export const ANSWER_TYPES = {
  text: {
    fits: isText,
    misfit: () => problem('notText'),
    tidy: (text) => text.trim(),
    check: (text, { field }) =>
      rangeProblem('length', lengthOf(text), field) ??
      rangeProblem('length', lengthOf(text), { max: MAX_TEXT_LENGTH }),
  },
  number: {
    fits: (value) => isWithin(value, Number.MAX_SAFE_INTEGER),
    misfit: (value) => typingProblem(readNumber, value) ?? problem('notANumber'),
    check: (number, { field }) => {
      if (specialValueOf(field, number)) return undefined;
      if (field.integer && !Number.isInteger(number)) return problem('notWhole');
      return rangeProblem('number', number, field);
    },
  },
  select: {
    fits: isText,
    misfit: () => problem('notAnOption'),
    check: (option, { offers }) => (offers(option) ? undefined : problem('notAnOption')),
  },
  multiselect: {
    fits: isTextList,
    misfit: () => problem('notAnOption'),
    check: (chosen, { field, offers }) => {
      if (new Set(chosen).size < chosen.length || !chosen.every(offers)) {
        return problem('notAnOption');
      }
      const exclusive = chosen.find((option) => field.exclusiveOptions?.includes(option));
      if (exclusive === undefined) return rangeProblem('choices', chosen.length, field);
      // "None" is a whole answer, even where the field asks for several choices.
      return chosen.length > 1
        ? problem('exclusiveOption', { option: optionLabel(field, exclusive) })
        : undefined;
    },
  },
  date: {
    fits: isCalendarDate,
    misfit: (value) => typingProblem(readDate, value) ?? problem('notACalendarDate'),
    check: (date, { field, today }) => {
      const { min, max } = dateBounds(field, today());
      return rangeProblem('date', firstDayOf(date, field), {
        min: min && firstDayOf(min, field),
        max,
      });
    },
  },
  time: {
    fits: isTime,
    misfit: () => problem('notATime'),
  },
  datetime: {
    fits: (value) =>
      isText(value) && /^.{10}T.+(Z|[-+]\d\d:\d\d)$/.test(value) && !Number.isNaN(daysOf(value)),
    misfit: () => problem('notADateTime'),
  },
  yesno: {
    fits: (value) => typeof value === 'boolean',
    misfit: () => problem('notYesOrNo'),
  },
  gps: {
    fits: isPoint,
    misfit: () => problem('notAPoint'),
    tidy: (point) =>
      Object.fromEntries(
        POINT_PARTS.filter((part) => point[part] !== undefined).map((part) => [part, point[part]]),
      ),
    check: (point) =>
      meetsAccuracy(point) || point.lowAccuracyAccepted
        ? undefined
        : problem('lowAccuracy', { max: MAX_ACCURACY_M }),
  },
  photo: {
    fits: (value) => isTextList(value) && !value.includes(''),
    misfit: () => problem('notPhotos'),
    check: (photos, { field }) => rangeProblem('photos', photos.length, field),
  },
  note: {
    fits: () => false,
    misfit: () => problem('takesNoAnswer'),
  },
};
