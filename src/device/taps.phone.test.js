import assert from 'node:assert/strict';
import { isSecondTap } from './taps';

test('only a tap that is both soon after and near the last is its second half', () => {
  const tap = (timestamp, pageY) => isSecondTap({ nativeEvent: { timestamp, pageX: 90, pageY } });
  assert.deepEqual(
    [tap(0, 300), tap(200, 310), tap(400, 370), tap(1000, 370)],
    [false, true, false, false],
  );
  // A screen reader's press has no place.
  assert.equal(tap(1100, undefined), false);
});
