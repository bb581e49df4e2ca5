import { t } from '.';
import { isCalendarDate } from '../../domain/typed/isCalendarDate';
import { formatDate, formatExact } from './format';

/** A problem with an answer, or with a typed number or date, in the user's language. */
export const answerProblemText = ({ code, params = {} }) => {
  const worded = Object.entries(params).map(([name, value]) => [
    name,
    isCalendarDate(value) ? formatDate(value) : formatExact(value),
  ]);
  return t(`fill.problems.${code}`, Object.fromEntries(worded));
};
