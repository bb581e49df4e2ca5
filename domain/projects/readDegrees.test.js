import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDegrees } from './readDegrees.js';

test('degrees are read as maps and people write them', () => {
  for (const typed of ['-1.292', ' -1,292 ', '−1.292°', '1.292° S', '1,292 w', '-١٫٢٩٢']) {
    assert.equal(readDegrees(typed), -1.292);
  }
  assert.equal(readDegrees('36.8 E'), 36.8);
  assert.equal(readDegrees('0'), 0);
});

test('anything else is not guessed at', () => {
  for (const typed of ['', 'north', '-1.2 S', '1.2, 36.8', `1°17'31"S`]) {
    assert.equal(readDegrees(typed), null);
  }
});
