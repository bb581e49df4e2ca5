import { periodEndOf, todayOf } from '../../domain/calendar.js';
import { buildsUp } from '../../domain/indicators/periodValues.js';
import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import {
  changeDropsUnder,
  dropsUnder,
  lastFinishedPeriod,
} from '../../domain/notifications/thresholds.js';
import { readAudience } from './audience.js';
import { itemsFor, storeItems } from './items.js';
import { spendOccasions } from './occasions.js';

const trigger = 'indicator_below';

/** The latest value in a period that `is` ('<' or '=') this one, or null. */
const readValue = async (trx, indicator, is, periodStart) => {
  const row = await trx
    .selectFrom('indicatorValues')
    .select('value')
    .where('indicatorId', '=', indicator.id)
    .where('origin', '=', indicator.source === 'form' ? 'computed' : 'manual')
    .where('periodStart', is, periodStart)
    .orderBy('periodStart', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.value ?? null;
};

/** Whether this is the first alarm for the period. */
const spendPeriod = async (trx, { id }, periodStart) =>
  (await spendOccasions(trx, [{ entityId: id, occasion: periodStart }])).length > 0;

const raiseAlarm = (trx, project, indicator, periodStart, value) => {
  const { id, name, unit, threshold, frequency } = indicator;
  const period = `${periodStart} – ${periodEndOf(periodStart, frequency)}`;
  const details = { indicator: name, value, threshold, unit, period, periodStart, frequency };
  const rules = activeRules(project.rules, trigger);
  const recipients = recipientsOf(trigger, { people: project.people, rules });
  return storeItems(trx, itemsFor(project, recipients, { trigger, entityId: id, details }));
};

/** Judges values that an entry or a review has changed: `{ indicator, periodStart, before, after }`. */
export const tellOfChangedValues = async (trx, changes) => {
  for (const { indicator, periodStart, before, after } of changes) {
    const { projectId } = indicator;
    const mayDrop = dropsUnder(indicator, before, after);
    const earlier = mayDrop && (await readValue(trx, indicator, '<', periodStart));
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
  const indicators = await trx
    .selectFrom('indicators')
    .selectAll()
    .where('projectId', '=', project.id)
    .where('threshold', 'is not', null)
    .execute();
  for (const indicator of indicators.filter(buildsUp)) {
    const periodStart = lastFinishedPeriod(indicator, todayOf(project));
    const value = await readValue(trx, indicator, '=', periodStart);
    const earlier = await readValue(trx, indicator, '<', periodStart);
    if (dropsUnder(indicator, earlier, value) && (await spendPeriod(trx, indicator, periodStart))) {
      await raiseAlarm(trx, project, indicator, periodStart, value);
    }
  }
};
