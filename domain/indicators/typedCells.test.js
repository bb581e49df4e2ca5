import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withPart } from './entered.js';
import { placePasted, readCell } from './typedCells.js';

test('a cell is read as a spreadsheet shows it, and a doubtful number is asked about', () => {
  const read = (text, options) => {
    const { numbers, problem } = readCell(text, options ?? {});
    return problem?.code ?? Object.values(numbers);
  };
  assert.deepEqual(
    ['12,5\u00a0%', '1 200', '١٢', ''].map((text) => read(text)),
    [[12.5], [1200], [12], [undefined]],
  );
  assert.deepEqual(
    ['1,200', '17/25', '%'].map((text) => read(text)),
    ['ambiguousNumber', 'notANumber', 'notANumber'],
  );
  assert.deepEqual(read('1,200 / 2,400', { takesFraction: true, reading: 'whole' }), [1200, 2400]);
});

test('a pasted block fills each indicator’s own periods, and leaves the empty ones alone', () => {
  const indicators = ['monthly', 'monthly', 'quarterly'].map((frequency, id) => ({
    id,
    frequency,
  }));
  const { cells, spareRows } = placePasted('1\t\t3\r\n\t-\r\n4\t5\r\n6\r\n\r\n', indicators, {
    to: '2025-02-28',
  });
  assert.deepEqual(
    cells.map(({ indicator, span, text }) => `${indicator.id} ${span.from} ${text}`),
    ['0 2025-02-01 1', '0 2025-04-01 3', '2 2025-01-01 4', '2 2025-04-01 5'],
  );
  assert.equal(spareRows, 1);
});

test('an amount follows its typed parts until it has a value of its own', () => {
  const indicator = { breakdowns: [{ key: 'Sex' }] };
  const type = (entry, group, value) => withPart(indicator, entry, { key: 'Sex', group, value });
  assert.equal(type(type(undefined, 'Women', 6), 'Men', 3).value, 9);
  assert.equal(type({ value: 10 }, 'Men', 3).value, 10);
});
