import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareNames } from './compareNames.js';

test('names sort as a dictionary has them, whatever their case, accents and numbers', () => {
  const sorted = ['abri', 'Dakar', 'école', 'Est', 'Round 2', 'round 3', 'Round 10', 'Zinder'];
  assert.deepEqual([...sorted].sort().sort(compareNames), sorted);
});
