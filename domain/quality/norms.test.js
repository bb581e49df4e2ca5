import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagsOfPlace } from './flags.js';
import { rangeOf } from './norms.js';

const series = (length, valueAt) => Array.from({ length }, (_, n) => valueAt(n));

const outliersAmong = (values) => {
  const { lowest, highest } = rangeOf(values);
  return values.filter((value) => value < lowest || value > highest);
};

test('a few wild answers do not hide each other', () => {
  assert.deepEqual(
    outliersAmong([...series(30, (n) => 20 + 5 * n), 8000, 8000, 9000]),
    [8000, 8000, 9000],
  );
});

test('a slipped decimal mark stands out on either side of a measurement', () => {
  assert.deepEqual(outliersAmong([...series(40, (n) => 150 + n), 16.5, 1650]), [16.5, 1650]);
});

test('small counts and small amounts are no surprise', () => {
  assert.deepEqual(outliersAmong([...series(50, () => 1), 4, 9, 60]), [60]);
  assert.deepEqual(outliersAmong([...series(50, (n) => 100 * (n + 1)), 1]), []);
});

test('scores around zero are judged by their spread', () => {
  assert.deepEqual(outliersAmong([...series(40, (n) => n / 10 - 2.05), -4.5, -25, 30]), [-25, 30]);
});

test('one spot counts only within the hour, and without rejected records', () => {
  const countOf = (...changes) =>
    flagsOfPlace(
      [{}, ...changes].map((change) => ({ capturedMs: 0, lat: 60, lng: 10, ...change })),
      0,
    )[0]?.count;
  assert.equal(countOf({ lng: 10.0002 }, { capturedMs: 3_600_000 }), 3);
  for (const third of [{ lat: 60.0002 }, { capturedMs: 3_600_001 }, { isRejected: true }])
    assert.equal(countOf({}, third), undefined);
});
