/**
 * @typedef {object} Indicator
 * @property {string} id A UUID.
 * @property {string} nodeId Its log frame entry.
 * @property {string} code A short reference, such as "1.2a".
 * @property {string} name What people call it.
 * @property {string} definition What it means, in the team's own words.
 * @property {string} meansOfVerification Where its evidence is.
 * @property {string} unit Such as "households".
 * @property {?number} baseline Null while it has not been measured.
 * @property {number} target For the end of the project.
 * @property {{ periodStart: string, value: number }[]} targets For single periods, oldest first.
 * @property {'increase'|'decrease'} direction Which way is better.
 * @property {'monthly'|'quarterly'|'annual'} frequency The length of its periods.
 * @property {'manual'|'form'} source Where its values come from.
 * @property {?string} aggregation One of `AGGREGATIONS`. Null for an amount entered by hand.
 * @property {?string} formId The form whose approved records are counted.
 * @property {?string} repeat The repeat whose rows are counted, in place of records.
 * @property {?string} fieldKey The question that is summed or averaged, or that must be answered.
 * @property {?object} where Only what meets this condition counts.
 * @property {?object} numerator The top of a percentage. In a count, it is judged after `oncePer`.
 * @property {?string} oncePer The question that names a person or place, each counted once.
 * @property {?string} dateKey The question that sets the period, in place of the capture time.
 * @property {{ key: string, bands?: number[], groups?: string[] }[]} breakdowns See breakdowns.js.
 * @property {boolean} cumulative Whether the actual covers every period so far.
 * @property {?boolean} countsEvents Whether a period with no records is 0. See `isOfEvents`.
 * @property {?number} threshold A notification rule can warn below it.
 */

export const DIRECTIONS = ['increase', 'decrease'];
export const SOURCES = ['manual', 'form'];
export const AGGREGATIONS = ['count', 'sum', 'average', 'percent'];

/** The properties that decide what records come to. Changing one calls for a recount. */
export const COUNTING = [
  'source',
  'frequency',
  'aggregation',
  'formId',
  'repeat',
  'fieldKey',
  'where',
  'numerator',
  'oncePer',
  'dateKey',
  'breakdowns',
];

/** Sorts things that have a period, oldest first. */
export const byPeriod = (a, b) => (a.periodStart < b.periodStart ? -1 : 1);

/** Percentages and averages are never added or averaged: their records are pooled. */
export const isRatio = ({ aggregation }) => aggregation === 'average' || aggregation === 'percent';

/** Whether period values build up as submissions come in, and so are low until the period ends. */
export const buildsUp = (indicator) => indicator.source === 'form' && !isRatio(indicator);

/** Whether the actual is the baseline plus every period's value. */
export const addsUp = (indicator) => indicator.cumulative && !isRatio(indicator);

/** Rising counts and sums usually add up over the project; anything else is a reading. */
const isUsuallyCumulative = (indicator) =>
  buildsUp(indicator) && indicator.direction === 'increase';

/** With no records, events are 0 (no cases were reported), but a survey has no data (nobody asked). */
export const isOfEvents = (indicator) =>
  buildsUp(indicator) &&
  (indicator.countsEvents ??
    (indicator.aggregation === 'count' && indicator.direction === 'decrease'));

const breakdownOf = ({ key, bands, groups }, isForm) => ({
  key: key.trim(),
  ...(isForm && bands?.length > 0 && { bands }),
  ...(!isForm && groups?.length > 0 && { groups: groups.map((group) => group.trim()) }),
});

/** An indicator's own properties, with the optional ones filled in and the unused ones cleared. */
export const definitionOf = (given) => {
  const isForm = given.source === 'form';
  const fromForm = (value, isUsed = true) => (isForm && isUsed && value) || null;
  const aggregation = ((isForm || isRatio(given)) && given.aggregation) || null;
  const text = (property) => given[property]?.trim() ?? '';
  return {
    id: given.id,
    nodeId: given.nodeId,
    code: text('code'),
    name: text('name'),
    definition: text('definition'),
    meansOfVerification: text('meansOfVerification'),
    unit: text('unit'),
    baseline: given.baseline ?? null,
    target: given.target,
    targets: [...(given.targets ?? [])].sort(byPeriod),
    direction: given.direction,
    frequency: given.frequency,
    source: given.source,
    aggregation,
    formId: fromForm(given.formId),
    repeat: fromForm(given.repeat),
    fieldKey: fromForm(given.fieldKey, aggregation !== 'percent'),
    where: fromForm(given.where),
    numerator: fromForm(given.numerator, aggregation === 'count' || aggregation === 'percent'),
    oncePer: fromForm(given.oncePer),
    dateKey: fromForm(given.dateKey),
    breakdowns: (given.breakdowns ?? []).map((breakdown) => breakdownOf(breakdown, isForm)),
    cumulative: given.cumulative ?? isUsuallyCumulative(given),
    countsEvents: buildsUp(given) ? (given.countsEvents ?? null) : null,
    threshold: given.threshold ?? null,
  };
};

/** The names of the properties that an edit changed. */
export const changedProperties = (before, after, among = Object.keys(after)) =>
  among.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));

/** Whether two definitions give the same period values from the same submissions. */
export const countsTheSame = (a, b) => changedProperties(a, b, COUNTING).length === 0;

/** The targets once a period's has been set, or removed with null. */
export const withTarget = (targets, { periodStart, value }) =>
  [
    ...targets.filter((target) => target.periodStart !== periodStart),
    ...(value === null ? [] : [{ periodStart, value }]),
  ].sort(byPeriod);
