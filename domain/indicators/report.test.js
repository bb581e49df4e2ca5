import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportOn } from './report.js';

const project = { startDate: '2025-01-01', endDate: '2025-12-31' };
const FIRST_QUARTER = { from: '2025-01-01', to: '2025-03-31' };
const WELLS = {
  baseline: 0,
  target: 100,
  direction: 'increase',
  frequency: 'monthly',
  source: 'form',
  aggregation: 'sum',
  cumulative: true,
  values: [
    { periodStart: '2025-01-01', value: 10 },
    { periodStart: '2025-03-01', value: 15 },
    { periodStart: '2025-05-01', value: 0 },
  ],
};
const report = (change, range) =>
  reportOn({ ...WELLS, ...change }, { project, today: '2025-06-30', range });
const numbers = (entries) => entries.map(({ value }) => value);

test('a period without data is a gap in the trend, and an entered 0 is not', () => {
  assert.deepEqual(numbers(report().trend), [10, null, 15, null, 0, null]);
});

test('data from before the project began is shown and counted', () => {
  const { trend, actual } = report({ values: [{ periodStart: '2024-12-01', value: 4 }] });
  assert.deepEqual([trend[0].periodStart, actual], ['2024-12-01', 4]);
});

test('a past range shows how things stood at its end', () => {
  assert.equal(report().status, 'off_track');
  const { actual, status, asOf, trend } = report({}, FIRST_QUARTER);
  assert.deepEqual([actual, status, asOf], [25, 'on_track', '2025-03-31']);
  assert.deepEqual(numbers(trend), [10, null, 15]);
});

test('a running total includes what came before the range', () => {
  const { actual, behind, trend } = report({}, { from: '2025-03-01', to: '2025-03-31' });
  assert.deepEqual([actual, numbers(behind), numbers(trend)], [25, [10, 15], [15]]);
});

test('the last period of a past range counts as finished', () => {
  const { actual, soFar, behind } = report({ cumulative: false }, FIRST_QUARTER);
  assert.deepEqual([actual, soFar, numbers(behind)], [15, undefined, [15]]);
});

test('a year’s value is not judged against what one quarter should bring', () => {
  const annual = { frequency: 'annual', values: [{ periodStart: '2025-01-01', value: 25 }] };
  const { asOf, status } = report(annual, FIRST_QUARTER);
  assert.deepEqual([asOf, status], ['2025-06-30', 'off_track']);
});
