import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterPause, isExcellent, pointFrom, withFix } from './fixes.js';

const MINUTE = 60_000;
const NOW = Date.parse('2025-03-01T10:00:00Z');

/** The accuracy kept after fixes given as [ms since the start, accuracy, how old it claims to be]. */
const kept = (...fixes) =>
  fixes
    .map(([at, accuracyM, age = 0]) => ({
      accuracyM,
      receivedAt: NOW + at,
      timestamp: NOW + at - age,
    }))
    .reduce((search, fix) => withFix(search, fix, 10_000), {}).best?.accuracyM;

test('a remembered fix is passed over for the best fresh one', () => {
  assert.equal(kept([0, 5, 20 * MINUTE]), undefined);
  assert.equal(kept([0, 5, 20 * MINUTE], [1000, 4, 12 * MINUTE]), undefined);
  assert.equal(kept([0, 5, 20 * MINUTE], [1000, 120], [2000, 18], [3000, 40], [4000, 0]), 18);
});

test('a wrong clock, fast or slow, costs only the first fix', () => {
  [180 * MINUTE, -180 * MINUTE].forEach((error) => {
    assert.equal(kept([0, 5, error + 20 * MINUTE], [1000, 30, error], [2000, 18, error]), 18);
  });
});

test('old fixes that arrive together, or repeat, do not pass for live ones', () => {
  assert.equal(kept([0, 5, 20 * MINUTE], [5, 5, 20 * MINUTE - 1000]), undefined);
  assert.equal(kept([0, 5, 20 * MINUTE], [1000, 5, 20 * MINUTE + 1000]), undefined);
});

test('a best fix gives way once the user has had time to walk off', () => {
  assert.equal(kept([0, 10], [2 * MINUTE, 30]), 30);
});

test('a moment in the background keeps the best fix, and a long stay does not', () => {
  const best = { accuracyM: 9, receivedAt: NOW };
  assert.deepEqual(afterPause({ best, isOff: true }, NOW + 5000), { best });
  assert.deepEqual(afterPause({ best }, NOW + 2 * MINUTE), {});
});

test('5 m is accepted unasked, and an unknown accuracy never is', () => {
  assert.deepEqual(
    [5, 5.1, 0, undefined].map((accuracyM) => isExcellent({ accuracyM })),
    [true, false, false, false],
  );
});

test('rounding never turns a poor fix into a good one', () => {
  const pointAt = (accuracyM) => pointFrom({ lat: 1, lng: 2, accuracyM });
  const poor = { lat: 1, lng: 2, lowAccuracyAccepted: true };
  assert.deepEqual(pointAt(50), { lat: 1, lng: 2, accuracyM: 50 });
  assert.deepEqual(pointAt(50.04), { ...poor, accuracyM: 50.1 });
  assert.deepEqual(pointAt(0), { ...poor, accuracyM: null });
  assert.equal(pointAt(Math.fround(18.1)).accuracyM, 18.1);
});
