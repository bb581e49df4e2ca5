import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { partKeysOf, toEntries } from './longValues.js';

test('any text comes back whole from UTF-8 rows that Android can read', () => {
  const pattern = fc.array(fc.constantFrom('a', 'é', 'ग', '💧'), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(pattern, fc.nat(400_000), (letters, times) => {
      const text = letters.join('').repeat(times);
      const rows = new Map(toEntries('key', text).map(([key, value]) => [key, Buffer.from(value)]));
      const parts = partKeysOf('key', rows.get('key').toString());
      const read = (parts.length > 0 ? parts : ['key']).map((key) => rows.get(key)).join('');
      return read === text && [...rows.values()].every(({ length }) => length < 2_000_000);
    }),
    { seed: 5, numRuns: 30 },
  );
  assert.equal(toEntries('key', 'short').length, 1);
});
