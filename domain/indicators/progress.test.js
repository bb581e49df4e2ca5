import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../calendar.js';
import { byPeriod } from './periodValues.js';
import {
  summaryAfter,
  meanPercent,
  progressOf,
  scheduleOn,
  percentOnTrack,
  summarise,
} from './progress.js';

// 100 days, so that day N is N% of the project.
const PROJECT = { startDate: '2025-01-01', endDate: '2025-04-10' };
const AFTER = '2025-06-15';
const DAY_30 = '2025-01-30';
const READING = {
  direction: 'increase',
  frequency: 'monthly',
  source: 'manual',
  cumulative: false,
};
const SUM = { source: 'form', aggregation: 'sum' };

const progress = (indicator, byMonth, today = AFTER) => {
  const values = Object.entries(byMonth).map(([month, value]) => ({
    periodStart: `2025-0${month}-01`,
    value,
  }));
  const whole = { ...READING, baseline: 0, target: 100, ...indicator };
  return progressOf(whole, summarise(values), scheduleOn(PROJECT, today));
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

test('a summary that follows each change equals one made from all the values', () => {
  const changes = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 9 }), fc.double({ noNaN: true, min: -1e9, max: 1e9 })),
  );
  fc.assert(
    fc.property(changes, (list) => {
      const values = new Map();
      let summary = summarise([]);
      for (const [month, after] of list) {
        const periodStart = `2025-0${month}-01`;
        summary = summaryAfter(summary, {
          periodStart,
          before: values.get(month)?.value ?? null,
          after,
        });
        values.set(month, { periodStart, value: after });
      }
      assert.deepEqual(summary, summarise([...values.values()].sort(byPeriod)));
    }),
    { seed: 1 },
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
  assert.deepEqual(brief(progress({}, { 1: 5 }, '2024-12-31')), [5, 5, null, 'not_started']);
});

test('a cumulative actual is the baseline plus every period; otherwise it is the latest', () => {
  const values = { 1: 0.1, 2: 0.2, 3: 0, 5: 0.3, 6: 0.1 };
  assert.equal(progress({ baseline: 0.1, cumulative: true }, values).actual, 0.8);
  assert.equal(progress({}, values).actual, 0.1);
});

test('a count or sum that is not cumulative waits for its period to finish', () => {
  const values = { 3: 70, 4: 40, 6: 3, 7: 1 };
  const { actual, actualPeriod, soFar } = progress(SUM, values, '2025-06-30');
  assert.deepEqual([actual, actualPeriod, soFar], [40, '2025-04-01', 3]);
  assert.equal(progress(SUM, values, '2025-07-01').actual, 3);
  assert.equal(progress(SUM, { 6: 3 }).reason, 'no_data');
  assert.equal(progress({ ...SUM, aggregation: 'average' }, { 4: 40, 6: 3 }).actual, 3);
});

test('a project averages its indicators, each held to 100, with no data as 0', () => {
  assert.equal(meanPercent([]), 0);
  assert.equal(meanPercent([{ percent: 150 }, { percent: 50 }, { percent: null }]), 50);
});

test('the share on track leaves out indicators that have no status', () => {
  const share = (...statuses) => percentOnTrack(statuses.map((status) => ({ status })));
  assert.equal(share('on_track', 'at_risk', null), 50);
  assert.equal(share('off_track'), 0);
  assert.equal(share(null), null);
});
