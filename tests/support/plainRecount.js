// Works an indicator out from a list of submissions, the slow and obvious way. It shares no code
// with the product, so that tests can hold the product's figures against it.
import { DateTime } from 'luxon';

const MONTHS = { monthly: 1, quarterly: 3, annual: 12 };

const startOf = (day, frequency, yearStartMonth) => {
  let date = DateTime.fromISO(day, { zone: 'UTC' }).startOf('month');
  while ((date.month - yearStartMonth) % MONTHS[frequency] !== 0) date = date.minus({ months: 1 });
  return date.toISODate();
};

/** Each approved record or row, earliest first, with its answers and those around it. */
const unitsOf = ({ repeat, dateKey }, submissions, zone) =>
  submissions
    .filter(({ status }) => status === 'approved')
    .flatMap(({ answers, formVersion, clockFlagged, syncedAt, capturedAt }) => {
      const at = DateTime.fromISO(clockFlagged ? syncedAt : capturedAt, { zone });
      return (repeat ? (answers[repeat] ?? []) : [{}]).map((row) => {
        const all = { ...answers, ...row, formVersion };
        return { ...all, day: all[dateKey] ?? at.toISODate(), ms: at.toMillis() };
      });
    })
    .sort((a, b) => a.day.localeCompare(b.day) || a.ms - b.ms);

/** In whole hundredths, so that the sums are exact. */
const valueOf = ({ aggregation, plain }, units) => {
  const amounts = units.map(plain.amount).filter((amount) => amount !== undefined);
  const hundredths = amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0);
  if (aggregation === 'count' || aggregation === 'sum') return hundredths / 100;
  if (amounts.length === 0) return undefined;
  return hundredths / (amounts.length * (aggregation === 'percent' ? 1 : 100));
};

const counted = ({ oncePer, plain: { where = () => true } }, units) => {
  const kept = units.filter(where);
  if (!oncePer) return kept;
  const latest = new Map();
  for (const unit of kept) {
    for (const name of [unit[oncePer] ?? []].flat()) latest.set(name.trim().toLowerCase(), unit);
  }
  return [...latest.values()];
};

/**
 * Gives `{ PERIOD_START: { value, 'KEY GROUP': value } }`, leaving out the parts of a count or sum
 * that are 0. Beside its definition, the indicator has `plain`: functions of a unit's answers for
 * `where`, for its `amount` (undefined if left out), and for each breakdown's group in `groups`.
 * `submissions` must be in the order in which they were sent.
 */
export const plainRecount = (indicator, submissions, { timeZone, yearStartMonth }) => {
  const { frequency, aggregation, oncePer, cumulative, plain } = indicator;
  const isAmount = aggregation === 'count' || aggregation === 'sum';
  const periodOf = ({ day }) => startOf(day, frequency, yearStartMonth);
  const units = unitsOf(indicator, submissions, timeZone);
  const records = unitsOf({ ...indicator, repeat: null }, submissions, timeZone);

  const valueIn = (start, isInGroup) => {
    const over = (isIn) =>
      valueOf(
        indicator,
        counted(
          indicator,
          units.filter((unit) => isIn(periodOf(unit))),
        ).filter(isInGroup),
      );
    if (!(oncePer && cumulative && isAmount)) return over((period) => period === start);
    return (
      Math.round((over((period) => period <= start) - over((period) => period < start)) * 100) / 100
    );
  };
  const figures = {};
  for (const start of new Set([...records, ...units].map(periodOf))) {
    const figure = { value: valueIn(start, () => true) };
    for (const [key, groupOf] of Object.entries(plain.groups ?? {})) {
      for (const group of new Set(units.map(groupOf))) {
        const value = valueIn(start, (unit) => groupOf(unit) === group);
        if (isAmount ? value : value !== undefined)
          figure[`${key} ${group ?? 'Not stated'}`] = value;
      }
    }
    if (figure.value !== undefined) figures[start] = figure;
  }
  return figures;
};

/** The items of `GET /indicators/:id/values` in the same shape. */
export const asPlainFigures = ({ aggregation }, items) => {
  const isKept = ([, value]) =>
    value !== 0 || aggregation === 'average' || aggregation === 'percent';
  const figureOf = ({ value, parts }) => {
    const inGroups = Object.entries(parts).flatMap(([key, byGroup]) =>
      Object.entries(byGroup).map(([group, part]) => [`${key} ${group}`, part]),
    );
    return { value, ...Object.fromEntries(inGroups.filter(isKept)) };
  };
  return Object.fromEntries(
    items.filter(({ value }) => value !== null).map((item) => [item.periodStart, figureOf(item)]),
  );
};
