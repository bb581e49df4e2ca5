import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addToTally, amountOf, EMPTY_TALLY, valueOfTally } from './tally.js';

const FIELD = { specialValues: [{ value: 99, label: 'Don’t know' }] };

for (const [aggregation, fieldKey, answers, value] of [
  ['count', null, [undefined, undefined], 2],
  ['count', 'q', [0, false, 'text', 99, undefined], 4],
  ['sum', 'q', [12, 8, 99, undefined], 20],
  ['sum', 'q', [0.1, 0.2], 0.3],
  ['sum', 'q', [true, false, true], 2],
  ['sum', 'q', [false], 0],
  ['average', 'q', [12, 0, 99, undefined], 6],
  ['average', 'q', [true, false, false, false, undefined], 25],
]) {
  test(`the ${aggregation} of ${JSON.stringify(answers)} is ${value}`, () => {
    const tally = answers
      .map((answer) => amountOf({ aggregation, fieldKey }, answer, FIELD))
      .filter((amount) => amount !== undefined)
      .reduce((sum, amount) => addToTally(sum, [[amount, 1]]), EMPTY_TALLY);
    assert.equal(valueOfTally({ aggregation }, tally), value);
  });
}

test('taking amounts out again leaves no trace, whatever their size', () => {
  const amounts = fc.array(fc.double({ noNaN: true, noDefaultInfinity: true }));
  const add = (tally, list, times) =>
    addToTally(
      tally,
      list.map((amount) => [amount, times]),
    );
  fc.assert(
    fc.property(amounts, amounts, (kept, reversed) => {
      const all = add(EMPTY_TALLY, [...reversed, ...kept], 1);
      assert.deepEqual(add(all, reversed, -1), add(EMPTY_TALLY, kept, 1));
    }),
    { seed: 1 },
  );
});
