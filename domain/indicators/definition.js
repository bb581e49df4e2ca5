import { FREQUENCIES, isCalendarDate, periodStartOf } from '../calendar.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { buildsUp } from './periodValues.js';

export const MAX_INDICATORS = 500;
// Up to here, every whole number is exact in JSON.
const MAX_MAGNITUDE = 1e15;

export const DIRECTIONS = ['increase', 'decrease'];
export const SOURCES = ['manual', 'form'];
export const AGGREGATIONS = ['count', 'sum', 'average'];

/** Whether a question of this type can feed an aggregation. */
export const canAggregate = (aggregation, type) =>
  aggregation === 'count' ? type !== 'note' : type === 'number' || type === 'yesno';

/** Rising counts and sums usually add up over the project; anything else is a reading. */
export const isUsuallyCumulative = (indicator) =>
  buildsUp(indicator) && indicator.direction === 'increase';

/** An indicator's own properties, with the optional ones filled in and the unused ones cleared. */
export const definitionOf = (given) => {
  const fromForm = (value) => (given.source === 'form' && value) || null;
  return {
    id: given.id,
    nodeId: given.nodeId,
    name: given.name.trim(),
    unit: given.unit?.trim() ?? '',
    baseline: given.baseline,
    target: given.target,
    direction: given.direction,
    frequency: given.frequency,
    source: given.source,
    formId: fromForm(given.formId),
    fieldKey: fromForm(given.fieldKey),
    aggregation: fromForm(given.aggregation),
    threshold: given.threshold ?? null,
    cumulative: given.cumulative ?? isUsuallyCumulative(given),
  };
};

/** Whether two definitions give the same period values from the same submissions. */
export const countsTheSame = (a, b) =>
  ['source', 'formId', 'fieldKey', 'aggregation', 'frequency'].every((key) => a[key] === b[key]);

const onlyProblems = (problems) =>
  Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));

const checkNumber = (number) => {
  if (typeof number !== 'number') return { code: 'numberRequired' };
  return !(Math.abs(number) <= MAX_MAGNITUDE) && { code: 'numberTooLarge' };
};

const checkLength = (text) =>
  text.length > MAX_NAME_LENGTH && { code: 'textTooLong', params: { max: MAX_NAME_LENGTH } };

const checkChoice = (value, choices) =>
  !choices.includes(value) && { code: 'unknownChoice', params: { choices: choices.join(', ') } };

const checkDirection = ({ direction, baseline, target }) => {
  if (checkNumber(baseline) || checkNumber(target)) return false;
  if (direction === 'increase') return target < baseline && { code: 'targetBelowBaseline' };
  return target > baseline && { code: 'targetAboveBaseline' };
};

/** What is wrong with a definition in itself, by property. */
export const findIndicatorProblems = (indicator) => {
  const { name, threshold, source, aggregation } = indicator;
  return onlyProblems({
    name: name ? checkLength(name) : { code: 'nameRequired' },
    unit: checkLength(indicator.unit),
    baseline: checkNumber(indicator.baseline),
    target: checkNumber(indicator.target),
    direction: checkChoice(indicator.direction, DIRECTIONS) || checkDirection(indicator),
    frequency: checkChoice(indicator.frequency, FREQUENCIES),
    source: checkChoice(source, SOURCES),
    threshold: threshold !== null && checkNumber(threshold),
    ...(source === 'form' && {
      formId: !indicator.formId && { code: 'formRequired' },
      aggregation: checkChoice(aggregation, AGGREGATIONS),
      fieldKey: aggregation !== 'count' && !indicator.fieldKey && { code: 'fieldRequired' },
    }),
  });
};

/** Checks a form source against the form's questions: a Map of key to type, or none for no form. */
export const findSourceProblems = ({ fieldKey, aggregation }, types) => {
  if (!types) return { formId: { code: 'unknownForm' } };
  if (fieldKey === null) return {};
  if (!types.has(fieldKey)) return { fieldKey: { code: 'unknownField', params: { fieldKey } } };
  return canAggregate(aggregation, types.get(fieldKey))
    ? {}
    : { fieldKey: { code: 'wrongFieldType' } };
};

const checkPeriod = (periodStart, frequency, today) => {
  if (!isCalendarDate(periodStart)) return { code: 'periodRequired' };
  const start = periodStartOf(periodStart, frequency);
  if (start !== periodStart) return { code: 'notPeriodStart', params: { start } };
  return periodStart > today && { code: 'futurePeriod' };
};

/** What is wrong with a value entered by hand, by property. */
export const findValueProblems = ({ source, frequency }, { periodStart, value }, today) =>
  onlyProblems({
    periodStart: checkPeriod(periodStart, frequency, today),
    value: source === 'manual' ? checkNumber(value) : { code: 'valueIsComputed' },
  });
