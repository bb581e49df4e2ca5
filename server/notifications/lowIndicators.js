import { periodEndOf, todayOf } from '../../domain/calendar.js';
import { buildsUp } from '../../domain/indicators/definition.js';
import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import {
  changeDropsUnder,
  dropsUnder,
  lastFinishedPeriod,
} from '../../domain/notifications/thresholds.js';
import { readTotals } from '../indicators/results.js';
import { findIndicators } from '../indicators/stored.js';
import { readAudience } from './audience.js';
import { itemsFor, storeItems } from './items.js';
import { spendOccasions } from './occasions.js';

const trigger = 'indicator_below';

/** The value of the last period with data before this one, or null. */
const valueBefore = ({ values }, periodStart) =>
  values.findLast((one) => one.periodStart < periodStart && one.value !== null)?.value ?? null;

/** Whether this is the first alarm for the period. */
const spendPeriod = async (trx, { id }, periodStart) =>
  (await spendOccasions(trx, [{ entityId: id, occasion: periodStart }])).length > 0;

const raiseAlarm = (trx, project, indicator, periodStart, value) => {
  const { id, name, unit, threshold, frequency, yearStartMonth } = indicator;
  const period = `${periodStart} – ${periodEndOf(periodStart, frequency)}`;
  const details = {
    indicator: name,
    value,
    threshold,
    unit,
    period,
    periodStart,
    frequency,
    yearStartMonth,
  };
  const rules = activeRules(project.rules, trigger);
  const recipients = recipientsOf(trigger, { people: project.people, rules });
  return storeItems(trx, itemsFor(project, recipients, { trigger, entityId: id, details }));
};

/**
 * Judges values that an entry or a review has changed: `{ indicator, periodStart, before, after }`.
 * One that `isLate` is in a closed period, whose value has not moved.
 */
export const notifyOfChangedValues = async (trx, changes) => {
  for (const { indicator, periodStart, before, after, isLate } of changes) {
    const { projectId } = indicator;
    const mayDrop = !isLate && dropsUnder(indicator, before, after);
    const earlier = mayDrop && valueBefore((await readTotals(trx, [indicator]))[0], periodStart);
    if (mayDrop && changeDropsUnder(indicator, { before, after, earlier })) {
      const project = await readAudience(trx, projectId);
      if (activeRules(project.rules, trigger).length > 0) {
        await spendPeriod(trx, indicator, periodStart);
        await raiseAlarm(trx, project, indicator, periodStart, after);
      }
    }
  }
};

/** Judges each count and sum on the period that has last ended. */
export const tellOfFinishedPeriods = async (trx, project) => {
  if (activeRules(project.rules, trigger).length === 0) return;
  const indicators = await findIndicators(trx, 'projectId', [project.id]);
  const watched = indicators.filter((one) => one.threshold !== null && buildsUp(one));
  for (const indicator of (await readTotals(trx, watched)).filter(({ recount }) => !recount)) {
    const periodStart = lastFinishedPeriod(indicator, todayOf(project));
    const value = indicator.values.find((one) => one.periodStart === periodStart)?.value ?? null;
    const earlier = valueBefore(indicator, periodStart);
    if (dropsUnder(indicator, earlier, value) && (await spendPeriod(trx, indicator, periodStart))) {
      await raiseAlarm(trx, project, indicator, periodStart, value);
    }
  }
};
