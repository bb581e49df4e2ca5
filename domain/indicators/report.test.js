import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resultsEntered, resultsFrom } from '../../tests/support/countedResults.js';
import { partsOf } from './figures.js';
import { cellOf, cellsOf, reportOn, trackingColumns, trendOf } from './report.js';

const project = { startDate: '2025-01-01', endDate: '2025-12-31' };
const today = '2025-06-30';
const FIRST_QUARTER = { from: '2025-01-01', to: '2025-03-31' };
const MARCH = { from: '2025-03-01', to: '2025-03-31' };

const wells = (details, values = { '2025-01-01': 10, '2025-03-01': 15, '2025-05-01': 0 }) =>
  resultsEntered({ cumulative: true, ...details }, values);
const report = (results, range) => reportOn(results, { project, today, range });
const trend = (results, range) =>
  trendOf(results, { project, today, range }).map(({ value }) => value);

test('a period without data is a gap in the trend, and an entered 0 is not', () => {
  assert.deepEqual(trend(wells()), [10, null, 15, null, 0, null]);
});

test('data from before the project began is shown and counted, without the years between', () => {
  const results = wells({}, { '1924-12-01': 4 });
  assert.deepEqual([trend(results), report(results).actual], [[4, ...Array(6).fill(null)], 4]);
});

test('a past range shows how things stood at its end', () => {
  assert.equal(report(wells()).status, 'off_track');
  const { actual, status, asOf } = report(wells(), FIRST_QUARTER);
  assert.deepEqual([actual, status, asOf], [25, 'on_track', '2025-03-31']);
  assert.deepEqual(trend(wells(), FIRST_QUARTER), [10, null, 15]);
});

test('a running total includes what came before the range', () => {
  assert.deepEqual([report(wells(), MARCH).actual, trend(wells(), MARCH)], [25, [15]]);
});

test('a year’s value is not judged against what one quarter should bring', () => {
  const annual = wells({ frequency: 'annual' }, { '2025-01-01': 25 });
  const { asOf, status } = report(annual, FIRST_QUARTER);
  assert.deepEqual([asOf, status], ['2025-06-30', 'off_track']);
});

const FORM = { fields: [{ key: 'works', label: 'Works', type: 'yesno' }] };
const VISITS = [
  ...Array.from({ length: 25 }, (_, n) => ['2025-01-10', { works: n < 17 }]),
  ...Array.from({ length: 15 }, (_, n) => ['2025-03-10', { works: n < 3 }]),
  ['2025-06-10', { works: false }],
];
const working = (details) =>
  resultsFrom(FORM, { aggregation: 'average', fieldKey: 'works', ...details }, VISITS);

test('percentages pool their records over a quarter or the project, and are never added', () => {
  assert.equal(report(working()).actual, 20);
  const { actual, figure } = report(working(), FIRST_QUARTER);
  assert.deepEqual([actual, figure.count], [50, 40]);
  assert.equal(report(working({ cumulative: true, baseline: 30 })).actual, 2000 / 41);
});

test('a quarter’s card does not hold three months’ sum against a monthly target', () => {
  const monthly = working({ aggregation: 'sum', cumulative: false });
  assert.equal(report(monthly, FIRST_QUARTER).actual, 3);
  assert.equal(cellOf(monthly, FIRST_QUARTER).figure.value, 20);
});

test('a percentage entered by hand pools only if every period has a top and a bottom', () => {
  const actualWith = (march) => {
    const values = { '2025-01-01': { value: 90, top: 9, bottom: 10 }, '2025-03-01': march };
    return report(wells({ aggregation: 'percent' }, values)).actual;
  };
  assert.deepEqual([actualWith({ value: 10, top: 9, bottom: 90 }), actualWith(10)], [18, 10]);
});

test('what the parts of an entered amount leave over is not stated', () => {
  const values = {
    '2025-01-01': { value: 10, parts: { Sex: { Women: 6, Men: 3 } } },
    '2025-02-01': 5,
  };
  const { figure } = cellOf(wells({ breakdowns: [{ key: 'Sex' }] }, values), FIRST_QUARTER);
  assert.deepEqual(partsOf(figure), { Sex: { Women: 6, Men: 3, 'Not stated': 6 } });
});

test('a column’s target is the sum of a total’s targets, and the last of a reading’s', () => {
  const targets = [
    { periodStart: '2025-01-01', value: 20 },
    { periodStart: '2025-03-01', value: 30 },
  ];
  const brief = (details) => {
    const { figure, target, percent } = cellOf(
      wells({ targets, baseline: 10, ...details }),
      FIRST_QUARTER,
    );
    return [figure.value, target, percent];
  };
  assert.deepEqual(brief({}), [25, 50, 50]);
  assert.deepEqual(brief({ cumulative: false }), [15, 30, 25]);
  assert.deepEqual(brief({ baseline: null }), [25, 50, undefined]);
});

test('a quarterly indicator stands in the month that ends its quarter, or in the last column', () => {
  const range = { from: '2025-02-01', to: '2025-04-30' };
  const months = trackingColumns([], { project, range, frequency: 'monthly' });
  assert.deepEqual(
    cellsOf(wells({ frequency: 'quarterly' }, {}), months).map((cell) => cell?.span),
    [undefined, FIRST_QUARTER, { from: '2025-04-01', to: '2025-06-30' }],
  );
});
