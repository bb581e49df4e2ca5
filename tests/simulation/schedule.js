import assert from 'node:assert/strict';
import { addPerson, publishForm, seedProject } from '../support/serverSeed.js';
import { createPeople } from './people.js';
import { checkServer } from './verdict.js';
import { createDice, createWorld } from './world.js';

const STORMY_STEPS = 150;
const CALM_STEPS = 5000;
const AT_ONCE = 8;

/** What can happen between two steps, each with its weight. */
const eventsOf = ({ world: { device }, people, dice, users }) => {
  const whenFree = (action) => () => !people.isBusy && action();
  const tab = () => dice.pick(people.tabs);
  return Object.entries({
    fillIn: [10, whenFree(people.fillIn)],
    saveDocument: [4, whenFree(people.saveDocument)],
    tidyUp: [1, whenFree(people.tidyUp)],
    timePasses: [9, device.clock.skip],
    retry: [1, () => tab().queue.restart()],
    kill: [2, people.kill],
    userSwitch: [1, whenFree(() => people.switchTo(dice.pick(users)))],
    clockJump: [1, () => device.clock.setDate(dice.pick(['1980-01-06', '2099-01-01', Date.now()]))],
    airplaneMode: [1, () => Object.assign(device, { isOffline: !device.isOffline })],
    expiredToken: [1, () => Object.assign(tab().tokens ?? {}, { token: 'expired' })],
    endedSession: [
      1,
      () =>
        dice.chance(0.3) &&
        Object.assign(tab(), { tokens: { token: 'expired', refreshToken: 'ended' } }),
    ],
  }).flatMap(([name, [weight, happen]]) => Array(weight).fill({ name, happen }));
};

const runToRest = async (world) => {
  for (let steps = 0; await world.step(); steps += 1) {
    assert.ok(steps < CALM_STEPS, 'The queue never came to rest');
  }
};

/** The faults end, and each person signs in, corrects what was refused and lets the rest go. */
const calmDown = async ({ world, people, users }) => {
  Object.assign(world, { networkOdds: 0, storageOdds: 0 });
  world.device.isOffline = false;
  people.kill();
  for (const user of users) {
    people.switchTo(user);
    do await runToRest(world);
    while (world.device.clock.skip() !== undefined);
    // Twice, since a draft that is submitted in the first round may be refused.
    for (let round = 0; round < 2; round += 1) {
      people.tidyUp();
      await runToRest(world);
    }
    const left = people.tabs[0].queue.items.unsent();
    assert.deepEqual(
      left.map(({ title, refusal }) => ({ title, refusal })),
      [],
      'Items are stuck',
    );
  }
};

const runSchedule = async ({ team, pair, open, seed }) => {
  const { admin, project, server } = team;
  const dice = createDice(seed);
  const form = await publishForm(team);
  const users = await Promise.all(
    pair.map(async (person) => ({
      ...person,
      document: await person.post('/forms', { projectId: project.id, name: 'Draft', fields: [] }),
    })),
  );
  const world = createWorld(server, dice, open);
  world.networkOdds = dice.pick([0.1, 0.3, 0.5, 0.9]);
  world.storageOdds = dice.pick([0, 0.1, 0.5]);
  const people = createPeople({ world, dice, form, users });
  const events = eventsOf({ world, people, dice, users });

  people.launch(1);
  for (let step = 0; step < STORMY_STEPS; step += 1) {
    if (!(await world.step()) || dice.chance(0.2)) {
      const { name, happen } = dice.pick(events);
      if (happen() !== false) world.count(name);
    }
  }
  await calmDown({ world, people, users });
  if (people.crash) throw people.crash;
  await checkServer({ admin, form, users, diary: people.diary, arrivals: world.arrivals });
  return { ...world.tally, records: world.arrivals.length };
};

/**
 * Runs one schedule of faults for each seed, and gives the `failures` and a `tally` of events.
 * `open` replaces the app's `openAccount`, to try a changed copy of it until a failure `isEnough`.
 */
export const simulate = async (server, seeds, { open, isEnough = () => false } = {}) => {
  const team = await seedProject(server);
  const pair = [await addPerson(team, 'manager'), await addPerson(team, 'manager')];
  const left = [...seeds];
  const failures = [];
  const tally = {};
  const work = async () => {
    while (left.length > 0 && !failures.some(isEnough)) {
      const seed = left.shift();
      try {
        Object.entries(await runSchedule({ team, pair, open, seed })).forEach(([event, count]) => {
          tally[event] = (tally[event] ?? 0) + count;
        });
      } catch (error) {
        failures.push({ seed, message: error.message });
      }
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return { failures, tally };
};

export const seedsFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => first + index);
