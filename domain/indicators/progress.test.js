import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { resultsEntered, resultsFrom } from '../../tests/support/countedResults.js';
import { addDays } from '../calendar.js';
import { meanPercent, percentOnTrack } from './progress.js';
import { reportOn } from './report.js';

// 100 days, so that day N is N% of the project.
const PROJECT = { startDate: '2025-01-01', endDate: '2025-04-10' };
const AFTER = '2025-06-15';
const DAY_30 = '2025-01-30';

const inMonths = (byMonth) =>
  Object.entries(byMonth).map(([month, value]) => [`2025-0${month}-01`, value]);

const targets = (byMonth) =>
  inMonths(byMonth).map(([periodStart, value]) => ({ periodStart, value }));

const progress = (indicator, byMonth, today = AFTER) => {
  const results = resultsEntered(indicator, Object.fromEntries(inMonths(byMonth)));
  return reportOn(results, { project: PROJECT, today });
};

for (const [baseline, target, actual, today, percent, status] of [
  [20, 80, 50, AFTER, 50, 'off_track'],
  [0, 100, 90, AFTER, 90, 'on_track'],
  [0, 100, 89.999, AFTER, 89.999, 'at_risk'],
  [0, 100, 60, AFTER, 60, 'at_risk'],
  [0, 100, 59.999, AFTER, 59.999, 'off_track'],
  [0, 100, 27, DAY_30, 27, 'on_track'],
  [0, 100, 26.99, DAY_30, 26.99, 'at_risk'],
  [0, 100, 18, DAY_30, 18, 'at_risk'],
  [0, 100, 17.99, DAY_30, 17.99, 'off_track'],
  [0, 100, 0.9, PROJECT.startDate, 0.9, 'on_track'],
  // In binary floating point the next row comes to 89.99999…
  [0.1, 0.4, 0.37, AFTER, 90, 'on_track'],
  [0.1, 1.1, 0.7, AFTER, 60, 'at_risk'],
  [0, 100, 150, AFTER, 150, 'on_track'],
  [0, 100, 151, AFTER, 150, 'on_track'],
  [20, 80, 19, AFTER, 0, 'off_track'],
  [0, 100, 0, AFTER, 0, 'off_track'],
  [40, 10, 25, AFTER, 50, 'off_track'],
  [40, 10, 13, AFTER, 90, 'on_track'],
  [40, 10, 22, AFTER, 60, 'at_risk'],
  [40, 10, 40, AFTER, 0, 'off_track'],
  [40, 10, 41, AFTER, 0, 'off_track'],
  [40, 10, -20, AFTER, 150, 'on_track'],
]) {
  test(`${baseline} to ${target}, at ${actual} on ${today}, is ${percent}% and ${status}`, () => {
    const result = progress({ baseline, target }, { 1: actual }, today);
    assert.deepEqual([result.actual, result.percent, result.status], [actual, percent, status]);
  });
}

test('an actual exactly on a line has the better status, and one just short the worse', () => {
  const lines = fc.constantFrom([90, 'on_track', 'at_risk'], [60, 'at_risk', 'off_track']);
  const spans = fc.integer({ min: -1e5, max: 1e5 }).filter(Boolean);
  const starts = fc.integer({ min: -1e9, max: 1e9 });
  fc.assert(
    fc.property(lines, starts, spans, fc.nat(99), ([line, on, short], start, span, day) => {
      const goal = { baseline: start / 100, target: (start + span) / 100 };
      const millionths = start * 1e4 + span * line * (day + 1);
      const statusAt = (amount) =>
        progress(goal, { 1: amount / 1e6 }, addDays(PROJECT.startDate, day)).status;
      assert.deepEqual([statusAt(millionths), statusAt(millionths - Math.sign(span))], [on, short]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('expected progress counts today, from 0 before the start to 1 at the end', () => {
  const days = ['2024-12-31', '2025-01-01', DAY_30, '2025-04-10', AFTER];
  assert.deepEqual(
    days.map((day) => progress({}, {}, day).expected),
    [0, 0.01, 0.3, 1, 1],
  );
});

test('an indicator without a status says why', () => {
  const brief = ({ actual, percent, status, reason }) => [actual, percent, status, reason];
  assert.deepEqual(brief(progress({}, {})), [null, null, null, 'no_data']);
  assert.deepEqual(brief(progress({ cumulative: true }, {})), [null, null, null, 'no_data']);
  assert.deepEqual(brief(progress({ target: 0 }, { 1: 5 })), [5, null, null, 'target_undefined']);
  const early = reportOn(resultsEntered({}, { '2024-12-01': 5 }), {
    project: PROJECT,
    today: '2024-12-31',
  });
  assert.deepEqual(brief(early), [5, 5, null, 'not_started']);
  assert.deepEqual(brief(progress({ baseline: null }, { 1: 5 })), [5, null, null, 'no_baseline']);
});

test('a cumulative actual is the baseline plus every period; otherwise it is the latest', () => {
  const values = { 1: 0.1, 2: 0.2, 3: 0, 5: 0.3, 6: 0.1 };
  assert.equal(progress({ baseline: 0.1, cumulative: true }, values).actual, 0.8);
  assert.equal(progress({}, values).actual, 0.1);
});

test('a running period from a form stands in only when no finished one has data', () => {
  const form = { fields: [{ key: 'n', label: 'N', type: 'number' }] };
  for (const aggregation of ['sum', 'average']) {
    const brief = (byMonth, today) => {
      const records = inMonths(byMonth).map(([day, n]) => [day, { n }]);
      const results = resultsFrom(form, { aggregation, fieldKey: 'n', cumulative: false }, records);
      const report = reportOn(results, { project: PROJECT, today });
      return [report.actual, report.actualPeriod, report.soFar, report.isSoFar];
    };
    const values = { 3: 70, 4: 40, 6: 3, 8: 1 };
    assert.deepEqual(brief(values, '2025-06-30'), [40, '2025-04-01', 3, undefined]);
    assert.deepEqual(brief(values, '2025-07-01'), [3, '2025-06-01', undefined, undefined]);
    assert.deepEqual(brief({ 6: 3 }, AFTER), [3, '2025-06-01', 3, true]);
  }
  assert.equal(progress({}, { 4: 40, 6: 3 }).actual, 3);
});

test('an actual past 150% says so', () => {
  assert.deepEqual(
    [150, 400].map((value) => progress({}, { 1: value }).beyond),
    [undefined, true],
  );
});

test('a running total is expected to have its finished targets, and a share of the running one', () => {
  const planned = { cumulative: true, targets: targets({ 1: 0, 2: 28, 3: 62, 4: 10 }) };
  const brief = (value, today) => {
    const { expected, status } = progress(planned, { 1: value }, today);
    return [expected, status];
  };
  assert.deepEqual(brief(0, DAY_30), [0, 'on_track']);
  assert.deepEqual(brief(9, '2025-02-10'), [0.1, 'on_track']);
  assert.deepEqual(brief(8, '2025-02-10'), [0.1, 'at_risk']);
  // The project ends on the 10th, so half of April's target is due by the 5th.
  assert.deepEqual(brief(50, '2025-04-05'), [0.95, 'off_track']);
});

test('a reading is judged against its own period’s target, or else the line between targets', () => {
  const planned = { baseline: 20, target: 80, targets: targets({ 1: 26, 3: 15 }) };
  const statusOf = (byMonth, today) => progress(planned, byMonth, today).status;
  assert.deepEqual(
    [26, 24, 23].map((value) => statusOf({ 1: value })),
    ['on_track', 'at_risk', 'off_track'],
  );
  assert.deepEqual(
    [15, 14].map((value) => statusOf({ 3: value })),
    ['on_track', 'off_track'],
  );
  assert.equal(progress(planned, { 4: 50 }, '2025-04-02').expected, (28 - 20) / 60);
});

test('a project averages its indicators, each held to 100, with no data as 0', () => {
  assert.equal(meanPercent([]), 0);
  assert.equal(meanPercent([{ percent: 150 }, { percent: 50 }, { percent: null }]), 50);
  const unrated = [progress({ baseline: null }, {}), progress({ target: 0 }, {})];
  assert.equal(meanPercent([{ percent: 40 }, ...unrated]), 40);
});

test('the share on track leaves out indicators that have no status', () => {
  const share = (...statuses) => percentOnTrack(statuses.map((status) => ({ status })));
  assert.equal(share('on_track', 'at_risk', null), 50);
  assert.equal(share('off_track'), 0);
  assert.equal(share(null), null);
});
