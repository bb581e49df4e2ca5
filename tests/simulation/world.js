import { setImmediate as settle } from 'node:timers/promises';
import { createDevice } from '../support/queue/device.js';
import { faults } from '../support/queue/faults.js';

const FAULTS = Object.values(faults);
const STORAGE_WRITES = ['setMany', 'removeMany'];

/** Seeded random choices (the Park-Miller generator). */
export const createDice = (seed) => {
  let state = ((seed * 2_654_435_761) % 2_147_483_646) + 1;
  const next = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  const below = (count) => Math.floor(next() * count);
  return { below, chance: (odds) => next() < odds, pick: (list) => list[below(list.length)] };
};

/**
 * A device on which nothing happens by itself. Every storage call, file call, request and message
 * between tabs waits until `step` picks it, so a seed decides the whole order of events, and the app
 * can be killed between any two of them.
 */
export const createWorld = (server, dice, open) => {
  const device = createDevice(server, { open });
  const world = { device, networkOdds: 0, storageOdds: 0, arrivals: [], tally: {} };
  /** Hears of each request that the server has answered, and whether the app will hear too. */
  world.onAnswer = async () => {};
  let waiting = [];

  world.count = (event) => {
    world.tally[event] = (world.tally[event] ?? 0) + 1;
  };

  device.intercept = (call) =>
    new Promise((resolve) => {
      waiting.push({ ...call, resolve });
    });

  /** Notes the order in which the server stored records, whether or not the app hears of it. */
  const watched = (call, isHeard) => ({
    ...call,
    run: async () => {
      // A request that has left the device arrives even if the app gives up on it.
      delete call.args[0].signal;
      const reply = await call.run();
      await world.onAnswer({ app: call.app, request: call.args[0], reply, isHeard });
      const outcomes = reply.data?.items ?? [{ id: reply.data?.id, status: reply.status }];
      world.arrivals.push(
        ...outcomes.filter(({ id, status }) => id && status === 201).map(({ id }) => id),
      );
      return reply;
    },
  });

  const request = async (call) => {
    const fault = dice.chance(world.networkOdds) && dice.pick(FAULTS);
    if (fault) world.count(Object.keys(faults)[FAULTS.indexOf(fault)]);
    if (fault === faults.stalled) {
      call.resolve(fault(call));
      const { run } = watched(call);
      if (dice.chance(0.5))
        waiting.push({ name: 'lateArrival', run, resolve: (done) => done.catch(() => {}) });
      return;
    }
    const outcome = fault ? fault(watched(call)) : watched(call, true).run();
    await outcome.catch(() => {});
    call.resolve(outcome);
  };

  /** The names of the calls that an app is waiting for. */
  world.callsOf = (app) => waiting.flatMap((call) => (call.app === app ? [call.name] : []));

  /** Runs a `check`, then lets one waiting call happen. It gives false when none is waiting. */
  world.step = async (check) => {
    await settle();
    await check();
    waiting = waiting.filter(({ app }) => !app || app.isAlive);
    if (waiting.length === 0) return false;
    const [call] = waiting.splice(dice.below(waiting.length), 1);
    if (call.name === 'request') await request(call);
    else if (STORAGE_WRITES.includes(call.name) && dice.chance(world.storageOdds)) {
      world.count('failedStorageWrite');
      call.resolve(Promise.reject(new Error(dice.pick(['Disk full', 'Database locked']))));
    } else {
      const outcome = call.run();
      await outcome.catch(() => {});
      call.resolve(outcome);
    }
    // Half of all kills come before the app has seen the result.
    if (dice.chance(0.5)) await settle();
    return true;
  };

  return world;
};
