import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../calendar.js';
import { dateBins, numberBins } from './bins.js';
import { inOrder } from './statistics.js';

const holds = ({ from, to, below }, value) => !(value < from || value > to || value >= below);

const assertEachInItsBin = (values, bins) => {
  assert.ok(bins.length <= 50);
  assert.equal(
    bins.reduce((sum, { count }) => sum + count, 0),
    values.length,
  );
  for (const bin of bins)
    assert.equal(bin.count, values.filter((value) => holds(bin, value)).length);
};

test('any numbers fall into a few bins, each into the one that names it', () => {
  const kinds = [
    fc.integer(),
    fc.nat(12),
    fc.integer({ min: -999, max: 999 }).map((n) => n / 100),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  ];
  const lists = fc.oneof(...kinds.map((kind) => fc.array(kind, { maxLength: 200, size: 'max' })));
  fc.assert(
    fc.property(lists, (values) => assertEachInItsBin(values, numberBins(inOrder(values)))),
    { seed: 1, numRuns: 500 },
  );
});

test('a stray answer gets a bar of its own, and flattens no other', () => {
  const bins = numberBins(inOrder([...Array.from({ length: 30 }, (_, n) => 1 + (n % 5)), 8000]));
  assert.deepEqual(
    bins.map(({ from, count }) => `${from}: ${count}`),
    ['1: 6', '2: 6', '3: 6', '4: 6', '5: 6', '6: 1'],
  );
});

test('any dates fall into a few bins', () => {
  const lists = fc
    .constantFrom(20, 200, 1200, 40_000)
    .chain((span) => fc.uniqueArray(fc.nat(span)));
  const check = (offsets) => {
    const days = offsets.map((offset) => addDays('1950-03-17', offset));
    assertEachInItsBin(days, dateBins(new Map(days.map((day) => [day, 1]))));
  };
  fc.assert(fc.property(lists, check), { seed: 1 });
});
