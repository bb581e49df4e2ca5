import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { editOf, findConflicts, resolveConflicts, valuesOf } from './edits.js';

const value = fc.constantFrom(null, 0, 1, '', 'a');
const record = fc.record({ a: value, b: value, c: value }, { noNullPrototype: true });
const apply = (stored, edit) => ({ ...stored, ...valuesOf(edit) });

test('of two edits, no change is lost without a conflict, and each choice does what it says', () => {
  fc.assert(
    fc.property(record, record, record, (seen, theirs, mine) => {
      const edit = editOf(seen, mine);
      const conflicts = findConflicts(theirs, edit);
      const keys = Object.keys(seen);
      assert.deepEqual(
        conflicts.map(({ property }) => property),
        keys.filter((key) => new Set([seen[key], theirs[key], mine[key]]).size === 3),
      );
      for (const [choice, winner, loser] of [
        ['mine', mine, theirs],
        ['theirs', theirs, mine],
      ]) {
        const again = resolveConflicts(edit, conflicts, choice);
        const merged = keys.map((key) => [key, (winner[key] === seen[key] ? loser : winner)[key]]);
        assert.deepEqual(findConflicts(theirs, again), []);
        assert.deepEqual(apply(theirs, again), Object.fromEntries(merged));
      }
    }),
    { seed: 7 },
  );
});

test('a missing value equals null, and the order of keys makes no change', () => {
  const before = { where: { field: 'age', op: 'gt' }, bands: [5, 18] };
  const after = { where: { op: 'gt', field: 'age' }, bands: [5], formId: null };
  assert.deepEqual(editOf(before, after), { bands: [5], base: { bands: [5, 18] } });
});
