import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createAlertGroups } from './alertGroups.js';
import { inBatches } from './inBatches.js';

const MINUTE = 60_000;

/** A clock with room for one timer, which runs only when time is passed with `timers`. */
const handClock = () => {
  let time = 0;
  let timer = null;
  return {
    now: () => time,
    after: (ms, action) => {
      timer = { at: time + ms, action };
      return () => {
        timer = null;
      };
    },
    pass: (ms, { timers = true } = {}) => {
      const end = time + ms;
      if (timers && timer?.at <= end) {
        time = timer.at;
        timer.action();
      }
      time = end;
    },
  };
};

test('batches hold every value once, in order, and are two seconds apart', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3000), { maxLength: 60 }), (pauses) => {
      const clock = handClock();
      const batches = [];
      const { add } = inBatches(clock, (values) => batches.push({ at: clock.now(), values }));
      pauses.forEach((pause, index) => {
        clock.pass(pause);
        add(index);
      });
      clock.pass(2000);
      assert.deepEqual(
        batches.flatMap(({ values }) => values),
        [...pauses.keys()],
      );
      assert.ok(batches.slice(1).every(({ at }, index) => at - batches[index].at >= 2000));
    }),
    { seed: 7 },
  );
});

test('with timers stopped, or the clock set back, the next value still gets through', () => {
  const clock = handClock();
  const batches = [];
  const { add } = inBatches(clock, (values) => batches.push(values));
  add('a');
  add('b');
  clock.pass(MINUTE, { timers: false });
  add('c');
  clock.pass(-60 * MINUTE);
  add('d');
  assert.deepEqual(batches, [['a'], ['b', 'c'], ['d']]);
});

test('a slow trickle is one group for each trigger, until it pauses', () => {
  const clock = handClock();
  const groupsOf = createAlertGroups(clock);
  const arrive = (id, trigger = 'submission_received') =>
    groupsOf([{ id, trigger, count: 1 }]).map((group) => [group.id, group.count, group.latest.id]);

  for (let id = 1; id < 200; id += 1) {
    arrive(id);
    clock.pass(MINUTE);
  }
  assert.deepEqual(arrive(200), [[1, 200, 200]]);
  assert.deepEqual(arrive(201, 'task_due'), [[201, 1, 201]]);
  clock.pass(2 * MINUTE);
  assert.deepEqual(arrive(202), [[202, 1, 202]]);
});
