import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resultsFrom } from '../../tests/support/countedResults.js';
import { referenceTo } from '../formulas/references.js';
import { figureOf, partsOf } from './figures.js';

const field = (key, type, more) => ({ key, label: key, type, ...more });
const FORM = {
  sections: [{ key: 'members', title: 'Members', repeat: {} }],
  fields: [
    field('n', 'number', { specialValues: [{ value: 99, label: 'Don’t know' }] }),
    field('works', 'yesno'),
    field('name', 'text'),
    field('on', 'date'),
    field('source', 'select', { options: ['tap', 'river', '__proto__'] }),
    field('present', 'multiselect', { options: ['a', 'b', 'c'] }),
    field('months', 'number', { section: 'members' }),
    field('muac', 'number', { section: 'members' }),
  ],
};
const QUARTER = { from: '2025-01-01', to: '2025-03-31' };
const is = (key, op, value) => ({ field: key, op, value });
const WORKS = is('works', 'eq', true);

const inJanuary = (details, answers) =>
  resultsFrom(
    FORM,
    details,
    answers.map((given) => ['2025-01-10', given]),
  ).values[0];
const valuesOf = ({ values }) => values.map(({ value }) => value);

for (const [aggregation, fieldKey, answers, value] of [
  ['count', null, [undefined, undefined], 2],
  ['count', 'n', [0, 99, undefined], 2],
  ['count', 'works', [false, undefined], 1],
  ['sum', 'n', [12, 8, 99, undefined], 20],
  ['sum', 'n', [0.1, 0.2], 0.3],
  ['sum', 'n', [99], 0],
  ['sum', 'works', [true, false, true], 2],
  ['sum', 'works', [false], 0],
  ['average', 'n', [12, 0, 99, undefined], 6],
  ['average', 'n', [99], null],
  ['average', 'works', [true, false, false, false, undefined], 25],
]) {
  test(`the ${aggregation} of ${JSON.stringify(answers)} is ${value}`, () => {
    const records = answers.map((answer) => ({ [fieldKey]: answer }));
    assert.equal(inJanuary({ aggregation, fieldKey }, records).value, value);
  });
}

test('a blank or special answer is in neither half of a percentage, unless the rest settles it', () => {
  const records = [
    { source: 'tap', n: 10 },
    { source: 'tap', n: 45 },
    { source: 'river', n: 5 },
    { source: 'river' },
    { source: 'tap', n: 99 },
    { source: 'tap' },
    {},
  ];
  const near = { all: [is('source', 'eq', 'tap'), is('n', 'lte', 30)] };
  const typed = `(${referenceTo('source')} = 'tap') and not((${referenceTo('n')}) > 30)`;
  for (const [numerator, value] of [
    [near, 25],
    [{ not: near }, 75],
    [{ formula: typed }, 25],
  ]) {
    const figure = inJanuary({ aggregation: 'percent', numerator }, records);
    assert.deepEqual([figure.value, figure.count, figure.leftOut.blank], [value, 4, 3]);
  }
  assert.equal(
    inJanuary({ aggregation: 'percent', numerator: is('n', 'eq', 99) }, records).value,
    25,
  );
});

test('rows are counted with the answers around them, and every one left out has a reason', () => {
  const details = {
    aggregation: 'percent',
    repeat: 'members',
    where: { all: [is('months', 'gte', 6), is('months', 'lte', 59)] },
    numerator: is('muac', 'lt', 125),
    breakdowns: [{ key: 'source' }, { key: 'months', bands: [12, 24] }, { key: 'works' }],
  };
  const child = (months, muac) => ({ months, muac });
  const figure = inJanuary(details, [
    { source: '__proto__', works: true, members: [child(6, 120), child(59, 125), child(60, 100)] },
    { members: [child(12, 140), child(24, 110), child(30)] },
    { members: [child(5, 100)] },
    {},
  ]);
  assert.deepEqual([figure.value, figure.count, figure.submissions], [50, 4, 2]);
  assert.deepEqual({ ...figure.leftOut }, { where: 2, blank: 1, noRows: 1 });
  assert.deepEqual(partsOf(figure), {
    source: Object.fromEntries([
      ['__proto__', 50],
      ['Not stated', 50],
    ]),
    months: { '<12': 100, '12-<24': 0, '24+': 50 },
    works: { yes: 50, 'Not stated': 50 },
  });
});

test('each place counts once in any span, by its latest record there', () => {
  const visits = [
    ['2025-01-20', { name: 'Pump 1', works: false }],
    ['2025-01-03', { name: ' PUMP  ١', works: true }],
    ['2025-01-05', { name: 'Pump 2', works: true }],
    ['2025-01-06', { works: true }],
    ['2025-03-01', { name: 'pump 1', works: true }],
    ['2025-04-01', { name: 'pump 2', works: false }],
  ];
  const working = { oncePer: 'name', numerator: WORKS, cumulative: false };
  const [count, share] = ['count', 'percent'].map((aggregation) =>
    resultsFrom(FORM, { ...working, aggregation }, visits),
  );
  assert.deepEqual(
    [valuesOf(count), valuesOf(share)],
    [
      [1, 1, 0],
      [50, 100, 0],
    ],
  );
  assert.deepEqual({ ...count.values[0].leftOut }, { repeated: 1, noIdentity: 1, numerator: 1 });
  assert.deepEqual([figureOf(count, QUARTER).value, figureOf(share, QUARTER).value], [2, 100]);
  assert.equal(figureOf(share, { to: '2025-04-30' }).value, 50);
  const total = resultsFrom(FORM, { ...working, aggregation: 'count', cumulative: true }, visits);
  assert.deepEqual(valuesOf(total), [1, 1, -1]);
});

test('people ticked at several trainings add to the total only the first time', () => {
  const trained = resultsFrom(FORM, { aggregation: 'count', oncePer: 'present' }, [
    ['2025-03-01', { present: ['a', 'b', 'c'] }],
    ['2025-01-01', { present: ['a', 'b'] }],
    ['2025-02-01', { present: ['a', 'b'] }],
  ]);
  assert.deepEqual(valuesOf(trained), [2, 0, 1]);
  assert.equal(figureOf(trained, { to: QUARTER.to }).value, 3);
});

test('a date question sets the period and which record is latest; a blank one falls back', () => {
  const details = { aggregation: 'percent', numerator: WORKS, oncePer: 'name', dateKey: 'on' };
  const { values } = resultsFrom(FORM, details, [
    ['2025-03-01', { name: 'A', on: '2025-01-20', works: false }],
    ['2025-03-02', { name: 'A', on: '2025-01-03', works: true }],
    ['2025-03-03', { name: 'A', works: true }],
  ]);
  assert.deepEqual(
    values.map(({ periodStart, value }) => [periodStart, value]),
    [
      ['2025-01-01', 0],
      ['2025-03-01', 100],
    ],
  );
});

test('a year that starts in October holds both November and February', () => {
  const details = { aggregation: 'sum', fieldKey: 'n', frequency: 'annual', yearStartMonth: 10 };
  const { values } = resultsFrom(FORM, details, [
    ['2024-11-05', { n: 60 }],
    ['2025-02-05', { n: 40 }],
  ]);
  assert.deepEqual(
    values.map(({ periodStart, value }) => [periodStart, value]),
    [['2024-10-01', 100]],
  );
});
