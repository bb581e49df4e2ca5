import { addPeriods } from '../calendar.js';
import { buildsUp } from '../indicators/definition.js';
import { periodOf } from '../indicators/periods.js';

/** Null means that there is no value, which is not the same as 0. */
const isUnder = ({ threshold }, value) => threshold !== null && value !== null && value < threshold;

/** Whether a value is under the threshold when the one before it, if any, was not. */
export const dropsUnder = (indicator, before, value) =>
  isUnder(indicator, value) && !isUnder(indicator, before);

/**
 * Whether a change to one period's value raises the alarm. `earlier` is the value of the period
 * before. A count or sum starts low, so until its period ends only a fall counts.
 */
export const changeDropsUnder = (indicator, { before, after, earlier }) =>
  buildsUp(indicator)
    ? before !== null && dropsUnder(indicator, before, after)
    : dropsUnder(indicator, before ?? earlier, after);

/** The first day of the last period that has ended. */
export const lastFinishedPeriod = (indicator, today) =>
  addPeriods(periodOf(indicator, today), indicator.frequency, -1);
