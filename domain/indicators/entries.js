import { dayInZone, isCalendarDate } from '../calendar.js';
import { readRecord } from '../engine/index.js';
import { outlineOf } from '../forms/outline.js';
import { readPropertyKey } from '../registers/breakdowns.js';
import { plainText } from '../typed/plainText.js';
import { readNumber } from '../typed/readNumber.js';
import { groupsOf } from './breakdowns.js';
import { periodOf } from './periods.js';
import { answerIn, meets, statedIn } from './rowAnswers.js';

/**
 * What one record, or one row of its repeat, gives an indicator. Entries are not kept for every
 * record: a change is undone by working out the old record's entries again. So they must depend on
 * nothing but the record, its form version, the indicator, and the register entries that the record
 * chose, a change to which starts a recount.
 * @typedef {object} Entry
 * @property {string} periodStart The period that it counts in.
 * @property {Array} [row] The row's path; empty for the record itself.
 * @property {number} [amount] What it adds to the total.
 * @property {string} [leftOut] Why it has no amount.
 * @property {string[][]} [groups] Its groups in each of the indicator's breakdowns.
 * @property {string} [identity] With `oncePer`: the person or place.
 * @property {string} [position] With `oncePer`: sorts as text, the latest last.
 * @property {number} [seq] With `oncePer`: its record.
 * @property {boolean} [holdsRows] It stands for a record whose rows were counted in this period.
 */

const instantOf = ({ clockFlagged, syncedAt, capturedMs }) =>
  clockFlagged ? Date.parse(syncedAt) : capturedMs;

/** The project's date when a record was collected. Its receipt stands in for a wrong clock. */
export const dayOfRecord = (submission, timeZone) => dayInZone(instantOf(submission), timeZone);

/**
 * Prepares a submission, with its own version of the form, for any number of indicators.
 * `chosen` maps the ids of register entries in its answers to those entries as they are now.
 */
export const openRecord = (form, submission, answers, timeZone, chosen = new Map()) => ({
  chosen,
  answers,
  timeZone,
  seq: submission.seq,
  outline: outlineOf(form),
  reading: readRecord(form, answers, submission),
  captured: { day: dayOfRecord(submission, timeZone), ms: instantOf(submission) },
});

const BLANK = { leftOut: 'blank' };

const amountOf = ({ aggregation, fieldKey, numerator }, record, row) => {
  const isMet = !numerator || meets(record, row, numerator);
  if (isMet === undefined) return BLANK;
  if (aggregation === 'percent') return { amount: Number(isMet) };
  if (aggregation === 'count') {
    if (fieldKey && answerIn(record, row, fieldKey) === undefined) return BLANK;
    return isMet ? { amount: 1 } : { leftOut: 'numerator' };
  }
  const answer = statedIn(record, row, fieldKey);
  if (typeof answer === 'boolean')
    return { amount: answer * (aggregation === 'average' ? 100 : 1) };
  return typeof answer === 'number' ? { amount: answer } : BLANK;
};

// Beyond these, a date is a slip of the finger, and its period might have no first or last day.
const isUsableDay = (day) => isCalendarDate(day) && day >= '1000' && day < '9000';

/** When a row happened. The capture time stands in for a blank date, so that nothing is lost. */
const timeOf = ({ dateKey }, record, row) => {
  const answer = dateKey && answerIn(record, row, dateKey);
  if (typeof answer !== 'string' || !isUsableDay(answer.slice(0, 10))) return record.captured;
  if (answer.length === 10) return { ...record.captured, day: answer };
  const ms = Date.parse(answer);
  return Number.isNaN(ms) ? record.captured : { day: dayInZone(ms, record.timeZone), ms };
};

/** Each tick of a multi-select is somebody. Typed text ignores case, spacing and its digits' script. */
const identitiesIn = (record, row, key) => {
  const answer = statedIn(record, row, key);
  if (answer === undefined) return [];
  if (record.outline.nodeOf(key).field.type.endsWith('select')) {
    // Merged duplicates are one.
    return [...new Set([answer].flat().map((value) => record.chosen.get(value)?.id ?? value))];
  }
  return [plainText(String(answer)).normalize('NFC').toLowerCase()];
};

const padded = (number, digits) => String(Math.max(number, 0)).padStart(digits, '0');

const positionOf = ({ day, ms }, seq, row) => {
  const rowNumbers = row.filter(Number.isInteger).map((index) => padded(index, 3));
  return [day, padded(ms, 13), padded(seq, 11), ...rowNumbers].join('-');
};

/** A row's groups in a breakdown. Split by a property, a counted `identity` has only its own. */
const groupsIn = (breakdown, record, row, { oncePer, identity }) => {
  const { pickKey, property } = readPropertyKey(breakdown.key);
  const answer = statedIn(record, row, pickKey);
  if (!property || answer === undefined) return groupsOf(breakdown, answer);
  const isCounted = (id) => pickKey !== oncePer || (record.chosen.get(id)?.id ?? id) === identity;
  const groups = [answer]
    .flat()
    .filter(isCounted)
    .flatMap((id) => {
      const text = record.chosen.get(id)?.properties[property];
      const amount = breakdown.bands && text && readNumber(text).value;
      return groupsOf(breakdown, amount ?? text);
    });
  return [...new Set(groups)];
};

const entriesOfRow = (indicator, record, row) => {
  const { where, oncePer, breakdowns } = indicator;
  const time = timeOf(indicator, record, row);
  const periodStart = periodOf(indicator, time.day);
  if (where && !record.reading.holds(where, row)) return [{ periodStart, row, leftOut: 'where' }];

  const groupsFor = (identity) =>
    breakdowns.map((by) => groupsIn(by, record, row, { oncePer, identity }));
  const entry = { periodStart, row, ...amountOf(indicator, record, row) };
  if (!oncePer) return [{ ...entry, groups: groupsFor() }];
  const identities = identitiesIn(record, row, oncePer);
  if (identities.length === 0) return [{ periodStart, row, leftOut: 'noIdentity' }];
  const position = positionOf(time, record.seq, row);
  return identities.map((identity) => ({
    ...entry,
    groups: groupsFor(identity),
    identity,
    position,
    seq: record.seq,
  }));
};

/** The entries of a record from `openRecord`. The indicator carries its project's `yearStartMonth`. */
export const entriesOf = (indicator, record) => {
  if (!indicator.repeat) return entriesOfRow(indicator, record, []);
  const rows = record.reading.rowsOf(indicator.repeat);
  if (rows.length === 0) {
    const periodStart = periodOf(indicator, timeOf(indicator, record, []).day);
    return [{ periodStart, leftOut: 'noRows' }];
  }
  const entries = rows.flatMap(({ path }) => entriesOfRow(indicator, record, path));
  const periods = entries.filter(({ leftOut }) => !leftOut).map(({ periodStart }) => periodStart);
  const marks = [...new Set(periods)].map((periodStart) => ({ periodStart, holdsRows: true }));
  return [...entries, ...marks];
};
