/** An optional setting may be left out or null. */
export const isSet = (value) => value !== undefined && value !== null;

/** Spaces alone are not text. */
export const isBlank = (text) => !text?.trim();

/** Whether `text` is a "YYYY-MM-DD" that the calendar has. */
export const isDate = (text) => {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
};

/** The values that occur more than once, each named once. */
export const repeatsIn = (values) => {
  const seen = new Set();
  const repeats = new Set();
  for (const value of values) (seen.has(value) ? repeats : seen).add(value);
  return [...repeats];
};
