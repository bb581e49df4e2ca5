import { plainText } from './plainText.js';

const WITH_MARKS = /^(\d{1,2})(?: ?[:.,h ] ?(\d\d)(?::[0-5]\d)?)?$/;
const RUN_TOGETHER = /^(\d{1,2})(\d\d)$/;
const SUFFIX = / ?(?:([ap])\.?(?: ?m\.?)?|h(?:rs?)?)$/;

const twoDigits = (number) => String(number).padStart(2, '0');

/** Reads a time of day as people type it: `{ value: "HH:MM" }`, undefined when blank, or `{ problem }`. */
export const readTime = (typed) => {
  const text = plainText(typed).toLowerCase().replace('ص', 'am').replace('م', 'pm');
  if (text === '') return { value: undefined };

  const halfOfDay = SUFFIX.exec(text)?.[1];
  const digits = text.replace(SUFFIX, '');
  const [, hourText, minutes = '00'] = WITH_MARKS.exec(digits) ?? RUN_TOGETHER.exec(digits) ?? [];
  const hour = Number(hourText);
  const isOnClock = halfOfDay ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isOnClock || Number(minutes) > 59) return { problem: { code: 'notATime', params: {} } };

  const hourOfDay = halfOfDay ? (hour % 12) + (halfOfDay === 'p' ? 12 : 0) : hour;
  return { value: `${twoDigits(hourOfDay)}:${minutes}` };
};
