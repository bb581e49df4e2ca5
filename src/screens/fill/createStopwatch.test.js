import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStopwatch } from './createStopwatch.js';

test('only time in front is added to what a draft has counted', () => {
  let now = 0;
  const stopwatch = createStopwatch(60, () => now);
  stopwatch.setRunning(true);
  now += 5000;
  stopwatch.setRunning(false);
  now += 3_600_000;
  stopwatch.setRunning(true);
  now += 2000;
  assert.equal(stopwatch.seconds(), 67);
});
