import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addTo, emptyTally } from './tally.js';

test('taking amounts out again leaves no trace, whatever their size', () => {
  const amount = fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.maxSafeInteger());
  const add = (tally, list, times) =>
    list.reduce((sum, total) => addTo(sum, { total, groups: { sex: { total } } }, times), tally);
  fc.assert(
    fc.property(fc.array(amount), fc.array(amount), (kept, reversed) => {
      const all = add(emptyTally(), [...reversed, ...kept], 1);
      assert.deepEqual(add(all, reversed, -1), add(emptyTally(), kept, 1));
    }),
    { seed: 1 },
  );
});
