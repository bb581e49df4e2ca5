import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  definitionOf,
  findIndicatorProblems,
  findSourceProblems,
  findValueProblems,
} from './definition.js';

const GOOD = {
  name: 'Wells repaired',
  baseline: 20,
  target: 80,
  direction: 'increase',
  frequency: 'quarterly',
  source: 'manual',
};
const SUM = { source: 'form', formId: 'f', fieldKey: 'wells', aggregation: 'sum' };
const define = (change) => definitionOf({ ...GOOD, ...change });
const codes = (problems) => Object.values(problems).map(({ code }) => code);

test('only rising counts and sums are cumulative unless the user says otherwise', () => {
  assert.equal(define(SUM).cumulative, true);
  assert.equal(define({ ...SUM, aggregation: 'count' }).cumulative, true);
  assert.equal(define({ ...SUM, aggregation: 'average' }).cumulative, false);
  assert.equal(define({ ...SUM, direction: 'decrease' }).cumulative, false);
  assert.equal(define({ ...SUM, cumulative: false }).cumulative, false);
  assert.equal(define({ ...SUM, source: 'manual' }).cumulative, false);
});

for (const [change, expected] of [
  [{}, []],
  [{ target: 20 }, []],
  [{ threshold: 0 }, []],
  [{ name: '  ' }, ['nameRequired']],
  [{ baseline: null }, ['numberRequired']],
  [{ target: 1e16 }, ['numberTooLarge']],
  [{ target: 10 }, ['targetBelowBaseline']],
  [{ direction: 'decrease' }, ['targetAboveBaseline']],
  [{ frequency: 'weekly' }, ['unknownChoice']],
  [{ ...SUM, formId: null }, ['formRequired']],
  [{ ...SUM, fieldKey: null }, ['fieldRequired']],
  [{ ...SUM, fieldKey: null, aggregation: 'count' }, []],
]) {
  test(`an indicator with ${JSON.stringify(change)} has the problems [${expected}]`, () => {
    assert.deepEqual(codes(findIndicatorProblems(define(change))), expected);
  });
}

test('a form source needs a question that its aggregation can read', () => {
  const types = new Map(Object.entries({ wells: 'number', village: 'text' }));
  const check = (change) => codes(findSourceProblems({ ...SUM, ...change }, types));
  assert.deepEqual(check({}), []);
  assert.deepEqual(check({ fieldKey: 'village', aggregation: 'count' }), []);
  assert.deepEqual(check({ fieldKey: 'village' }), ['wrongFieldType']);
  assert.deepEqual(check({ fieldKey: 'constructor' }), ['unknownField']);
  assert.deepEqual(codes(findSourceProblems(SUM, undefined)), ['unknownForm']);
});

test('a value entered by hand names a period that has begun', () => {
  const check = (periodStart, value, change) =>
    codes(findValueProblems(define(change), { periodStart, value }, '2025-04-01'));
  assert.deepEqual(check('2025-04-01', 0), []);
  assert.deepEqual(check('2025-07-01', 1), ['futurePeriod']);
  assert.deepEqual(check('2025-02-01', 1), ['notPeriodStart']);
  assert.deepEqual(check('2025-02-30', null), ['periodRequired', 'numberRequired']);
  assert.deepEqual(check('2025-04-01', 1, SUM), ['valueIsComputed']);
});
