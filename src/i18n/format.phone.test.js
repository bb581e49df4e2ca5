import assert from 'node:assert/strict';
import { formatFacts } from './format';

test('a right-to-left name is isolated from the facts around it, and others are left alone', () => {
  assert.equal(formatFacts('09:22', 'Aïcha', undefined, 'Puits'), '09:22 · Aïcha · Puits');
  assert.equal(formatFacts('09:22', 'عائشة', 'Puits'), '09:22 · \u200E\u2068عائشة\u2069 · Puits');
});
