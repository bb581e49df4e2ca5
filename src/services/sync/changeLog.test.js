import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changesSince, newLog, withReply } from './changeLog.js';

const change = fc.record({
  topic: fc.constantFrom('tasks', 'submissions'),
  projectId: fc.constantFrom('a', 'b'),
  rows: fc.constantFrom(0, 1, 700),
  erased: fc.boolean(),
});

test('however the log is shortened, a copy of any age learns of every change to it', () => {
  fc.assert(
    fc.property(fc.array(change, { maxLength: 12 }), (made) => {
      const history = made.map(({ rows, ...rest }, at) => ({
        ...rest,
        ids: rows > 0 ? Array.from({ length: rows }, (_, row) => `${at} ${row}`) : undefined,
      }));
      const start = withReply(newLog('epoch'), { reset: true, position: 0 });
      const log = history.reduce(
        (before, one, at) => withReply(before, { position: at + 1, changes: [one] }),
        start,
      );
      assert.ok(log.entries.flatMap(({ ids }) => ids ?? []).length <= 1500);

      for (const position of history.keys()) {
        const interest = { projectId: 'a', follows: ['submissions'] };
        const found = changesSince(log, { epoch: 'epoch', position }, interest);
        const missed = history
          .slice(position)
          .filter(({ topic, projectId }) => topic === 'submissions' && projectId === 'a');
        assert.equal(Boolean(found), missed.length > 0);
        assert.equal(
          Boolean(found?.erased),
          missed.some(({ erased }) => erased),
        );
        if (found?.ids)
          assert.deepEqual(
            found.ids,
            missed.reverse().flatMap(({ ids }) => ids),
          );
      }
    }),
    { seed: 7 },
  );
});

test('the first reply makes earlier copies stale, and only a later reset erases them', () => {
  const reply = { reset: true, cursor: 'first', position: 0 };
  const before = newLog('one');
  const first = withReply(before, reply, 'two');
  assert.equal(changesSince(first, before, { projectId: 'a', follows: [] }).erased, false);
  assert.equal(changesSince(first, first), undefined);
  assert.equal(changesSince(withReply(first, reply, 'three'), first).erased, true);
});
