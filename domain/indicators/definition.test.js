import assert from 'node:assert/strict';
import { test } from 'node:test';
import { definitionOf, isOfEvents } from './definition.js';
import { keysReadBy } from './keysRead.js';
import { findIndicatorProblems, findValueProblems } from './problems.js';
import { findSourceProblems } from './questions.js';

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
  [{ baseline: null }, []],
  [{ target: null }, ['numberRequired']],
  [{ targets: [{ periodStart: '2025-02-01', value: 1 }] }, []],
  [{ targets: [{ periodStart: '2025-01-01', value: 1 }] }, ['notPeriodStart']],
  [{ breakdowns: ['a', 'b', 'c', 'd'].map((key) => ({ key })) }, ['tooManyBreakdowns']],
  [{ breakdowns: [{ key: 'Sex', groups: ['Women', ' Women'] }] }, ['groupsUnclear']],
  [{ ...SUM, breakdowns: [{ key: 'age', bands: [18, 5] }] }, ['bandsNotRising']],
  [{ ...SUM, aggregation: 'percent' }, ['numeratorRequired']],
  [{ target: 1e16 }, ['numberTooLarge']],
  [{ target: 10 }, ['targetBelowBaseline']],
  [{ direction: 'decrease' }, ['targetAboveBaseline']],
  [{ frequency: 'weekly' }, ['unknownChoice']],
  [{ ...SUM, formId: null }, ['formRequired']],
  [{ ...SUM, fieldKey: null }, ['fieldRequired']],
  [{ ...SUM, fieldKey: null, aggregation: 'count' }, []],
]) {
  test(`an indicator with ${JSON.stringify(change)} has the problems [${expected}]`, () => {
    assert.deepEqual(
      codes(findIndicatorProblems(define(change), { yearStartMonth: 11 })),
      expected,
    );
  });
}

test('unless told, only a count that should decrease is of events', () => {
  const falling = { ...SUM, direction: 'decrease' };
  const cases = { ...falling, aggregation: 'count' };
  assert.deepEqual(
    [cases, { ...cases, countsEvents: false }, falling, { ...SUM, countsEvents: true }]
      .map(define)
      .map(isOfEvents),
    [true, false, false, true],
  );
});

test('a form source needs questions that fit their use, in any version', () => {
  const field = (key, type, more) => ({ key, label: key, type, ...more });
  const newest = {
    sections: [{ key: 'members', title: 'Members', repeat: {} }],
    fields: [
      field('village', 'text'),
      field('source', 'select', { options: ['tap'] }),
      field('age', 'number', { section: 'members' }),
    ],
  };
  const first = {
    fields: [field('wells', 'number'), field('source', 'select', { options: ['well'] })],
  };
  const is = (value) => ({ field: 'source', op: 'eq', value });
  for (const [change, expected] of [
    [{}, []],
    [{ fieldKey: 'village', aggregation: 'count' }, []],
    [{ fieldKey: 'village' }, ['wrongFieldType']],
    [{ fieldKey: 'constructor' }, ['unknownField']],
    [{ fieldKey: 'age' }, ['fieldInRows']],
    [{ fieldKey: 'age', repeat: 'members', oncePer: 'village' }, []],
    [{ repeat: 'village' }, ['unknownRepeat']],
    [{ dateKey: 'village' }, ['notADate']],
    [{ where: { any: [is('tap'), is('well')] } }, []],
    [{ where: { any: [is('tap'), is('river')] } }, ['badCondition']],
    [{ where: { any: 'tap' } }, ['badCondition']],
    [{ where: { formula: 'random() < 0.5' } }, ['unrepeatableCondition']],
    [{ breakdowns: [{ key: 'village' }] }, ['notAGrouping']],
    [{ breakdowns: [{ key: 'wells' }] }, ['bandsRequired']],
    [{ breakdowns: [{ key: 'source', bands: [1] }] }, ['bandsUnwanted']],
  ]) {
    const problems = findSourceProblems(define({ ...SUM, ...change }), [newest, first]);
    assert.deepEqual(codes(problems), expected, JSON.stringify(change));
  }
});

test('the keys that an indicator reads include those in its conditions', () => {
  const where = {
    all: [{ rows: 'members', op: 'any', where: { field: 'age', op: 'lt', otherField: 'limit' } }],
  };
  const indicator = define({ ...SUM, where, breakdowns: [{ key: 'sex' }] });
  assert.deepEqual(keysReadBy(indicator), ['wells', 'sex', 'members', 'age', 'limit']);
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

test('parts may not exceed an amount, and only a percentage has a top and a bottom', () => {
  const check = (entry, change) => {
    const indicator = define({ breakdowns: [{ key: 'Sex' }], ...change });
    return codes(
      findValueProblems(indicator, { periodStart: '2025-04-01', ...entry }, '2025-04-01'),
    );
  };
  const parts = { Sex: { Women: 0.1, Men: 0.2 } };
  assert.deepEqual(check({ value: 0.3, parts }), []);
  assert.deepEqual(check({ value: 0.15, parts }), ['partsOverTotal']);
  assert.deepEqual(check({ value: 0.15, parts }, { aggregation: 'average' }), []);
  assert.deepEqual(check({ value: 1, parts: { Age: {} } }), ['unknownBreakdown']);
  assert.deepEqual(check({ top: 1, bottom: 4 }), ['notAPercentage']);
  assert.deepEqual(check({ top: 1, bottom: 4 }, { aggregation: 'percent' }), []);
  assert.deepEqual(check({ top: 1, bottom: 0 }, { aggregation: 'percent' }), ['bottomNotPositive']);
});

test('a condition too long to be run is refused, where it would have counted nothing', () => {
  const form = { fields: [{ key: 'code', label: 'Code', type: 'number' }] };
  const problemWith = (length) => {
    const any = Array.from({ length }, (_, value) => ({ field: 'code', op: 'eq', value }));
    return findSourceProblems({ where: { any }, breakdowns: [] }, [form]).where?.cause.code;
  };
  assert.deepEqual([500, 1500].map(problemWith), [undefined, 'formulaTooLong']);
});
