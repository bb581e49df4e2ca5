import { FREQUENCIES, isCalendarDate } from '../calendar.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { AGGREGATIONS, DIRECTIONS, isRatio, SOURCES } from './definition.js';
import { tidyEntry } from './entered.js';
import { isClosed, periodOf, spanAround } from './periods.js';
import { sumOf } from './tally.js';

export const MAX_INDICATORS = 500;
export const MAX_BREAKDOWNS = 3;
export const MAX_NOTE_LENGTH = 2000;
export const DAYS_TO_RESTORE = 30;
const MAX_GROUPS = 100;
const MAX_TARGETS = 240;
// Up to here, every whole number is exact in JSON.
const MAX_MAGNITUDE = 1e15;

const onlyProblems = (problems) =>
  Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));

const firstProblem = (list, check) => list.map(check).find(Boolean);

const hasRepeats = (list) => new Set(list).size < list.length;

const checkNumber = (number) => {
  if (typeof number !== 'number') return { code: 'numberRequired' };
  return !(Math.abs(number) <= MAX_MAGNITUDE) && { code: 'numberTooLarge' };
};

const checkLength = (text, max = MAX_NAME_LENGTH) =>
  text?.length > max && { code: 'textTooLong', params: { max } };

const checkAmount = (list, max, code) => list.length > max && { code, params: { max } };

const checkChoice = (value, choices) =>
  !choices.includes(value) && { code: 'unknownChoice', params: { choices: choices.join(', ') } };

const checkDirection = ({ direction, baseline, target }) => {
  if (checkNumber(baseline) || checkNumber(target)) return false;
  if (direction === 'increase') return target < baseline && { code: 'targetBelowBaseline' };
  return target > baseline && { code: 'targetAboveBaseline' };
};

const checkPeriod = (calendar, periodStart) => {
  if (!isCalendarDate(periodStart) || periodStart >= '9000') return { code: 'periodRequired' };
  const start = periodOf(calendar, periodStart);
  return start !== periodStart && { code: 'notPeriodStart', params: { start } };
};

const checkTargets = (indicator) => {
  const { targets } = indicator;
  return (
    checkAmount(targets, MAX_TARGETS, 'tooManyTargets') ||
    (hasRepeats(targets.map(({ periodStart }) => periodStart)) && { code: 'repeatedTarget' }) ||
    firstProblem(
      targets,
      (one) => checkPeriod(indicator, one.periodStart) || checkNumber(one.value),
    )
  );
};

const checkGroups = (groups) =>
  checkAmount(groups, MAX_GROUPS, 'tooManyGroups') ||
  ((groups.includes('') || hasRepeats(groups)) && { code: 'groupsUnclear' }) ||
  firstProblem(groups, (group) => checkLength(group));

const checkBreakdown = ({ key, bands = [], groups = [] }) =>
  (key ? checkLength(key) : { code: 'breakdownUnnamed' }) ||
  checkAmount(bands, MAX_GROUPS, 'tooManyGroups') ||
  firstProblem(bands, checkNumber) ||
  (bands.some((band, index) => band <= bands[index - 1]) && { code: 'bandsNotRising' }) ||
  checkGroups(groups);

const checkBreakdowns = (breakdowns) =>
  checkAmount(breakdowns, MAX_BREAKDOWNS, 'tooManyBreakdowns') ||
  firstProblem(breakdowns, checkBreakdown) ||
  (hasRepeats(breakdowns.map(({ key }) => key)) && { code: 'repeatedBreakdown' });

/** What a definition lacks before records can be counted by it, by property. */
export const findCountingProblems = ({ source, aggregation, ...indicator }) =>
  onlyProblems({
    frequency: checkChoice(indicator.frequency, FREQUENCIES),
    source: checkChoice(source, SOURCES),
    ...(source === 'form' && {
      formId: !indicator.formId && { code: 'formRequired' },
      aggregation: checkChoice(aggregation, AGGREGATIONS),
      fieldKey: ['sum', 'average'].includes(aggregation) &&
        !indicator.fieldKey && { code: 'fieldRequired' },
      numerator: aggregation === 'percent' && !indicator.numerator && { code: 'numeratorRequired' },
    }),
    breakdowns: checkBreakdowns(indicator.breakdowns),
  });

/** What is wrong with a definition in itself, by property. */
export const findIndicatorProblems = (indicator, { yearStartMonth }) => {
  const { name, baseline, threshold } = indicator;
  const counting = findCountingProblems(indicator);
  return onlyProblems({
    name: name ? checkLength(name) : { code: 'nameRequired' },
    code: checkLength(indicator.code),
    unit: checkLength(indicator.unit),
    definition: checkLength(indicator.definition, MAX_NOTE_LENGTH),
    meansOfVerification: checkLength(indicator.meansOfVerification, MAX_NOTE_LENGTH),
    baseline: baseline !== null && checkNumber(baseline),
    target: checkNumber(indicator.target),
    direction: checkChoice(indicator.direction, DIRECTIONS) || checkDirection(indicator),
    threshold: threshold !== null && checkNumber(threshold),
    ...counting,
    targets: !counting.frequency && checkTargets({ ...indicator, yearStartMonth }),
  });
};

const checkOpenPeriod = (indicator, periodStart, today) =>
  checkPeriod(indicator, periodStart) ||
  (periodStart > today && { code: 'futurePeriod' }) ||
  (isClosed(indicator, spanAround(indicator, periodStart)) && { code: 'periodClosed' });

const checkParts = (indicator, value, [key, byGroup]) => {
  const breakdown = indicator.breakdowns.find((one) => one.key === key);
  if (!breakdown) return { code: 'unknownBreakdown', params: { key } };
  const numbers = Object.values(byGroup);
  const sum = sumOf(numbers);
  const isOver = !isRatio(indicator) && value >= 0 && sum > value;
  return (
    checkGroups(Object.keys(byGroup)) ||
    firstProblem(numbers, checkNumber) ||
    (isOver && { code: 'partsOverTotal', params: { key, sum } })
  );
};

const isGiven = (number) => number !== undefined && number !== null;

/** What is wrong with a value entered by hand, by property. The indicator has its project's calendar. */
export const findValueProblems = (indicator, entry, today) => {
  const { periodStart, top, bottom, parts, comment } = entry;
  const isFraction = isGiven(top) || isGiven(bottom);
  const { value } = tidyEntry(entry);
  return onlyProblems({
    periodStart: checkOpenPeriod(indicator, periodStart, today),
    ...(isFraction && {
      top: indicator.aggregation === 'percent' ? checkNumber(top) : { code: 'notAPercentage' },
      bottom: checkNumber(bottom) || (bottom <= 0 && { code: 'bottomNotPositive' }),
    }),
    value:
      indicator.source === 'manual'
        ? (!isFraction || value !== null) && checkNumber(value)
        : { code: 'valueIsComputed' },
    parts: firstProblem(Object.entries(parts ?? {}), (one) => checkParts(indicator, value, one)),
    comment: checkLength(comment, MAX_NOTE_LENGTH),
  });
};

/** What keeps a project's reporting from being closed up to a day, by property. */
export const findClosingProblems = ({ closedThrough }, { through }, today) =>
  onlyProblems({
    through:
      (!isCalendarDate(through) && { code: 'periodRequired' }) ||
      (through > today && { code: 'closingInFuture' }) ||
      (through < (closedThrough ?? '') && {
        code: 'alreadyClosed',
        params: { through: closedThrough },
      }),
  });

/** What keeps the periods after a day, or all periods, from being reopened, by property. */
export const findReopeningProblems = ({ closedThrough }, { through, reason }) =>
  onlyProblems({
    through: (through ?? '') >= (closedThrough ?? '') && { code: 'notClosed' },
    reason: reason.trim() ? checkLength(reason, MAX_NOTE_LENGTH) : { code: 'reasonRequired' },
  });
