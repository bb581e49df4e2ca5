import assert from 'node:assert/strict';
import { pathToFileURL } from 'node:url';
import { inProject } from '../../scripts/project.js';
import { signUp } from '../support/serverSeed.js';
import { createOffice } from './office.js';
import { createPeople } from './people.js';
import { createPhone } from './phone.js';
import { checkCopies, checkSentByItself, checkServer, unsentOnDisk } from './verdict.js';
import { createWatch } from './watch.js';
import { createDice, createWorld } from './world.js';

const STORMY_EVENTS = 40;
const FOCUSED_EVENTS = 10;
const CALM_STEPS = 20_000;
// The longest wait between two tries, and the time that a hung request may take before it.
const PATIENCE_MS = 11 * 60_000;
const ROUNDS_OF_FIXES = 12;
const AT_ONCE = 8;

/** What can happen between two steps, each with its weight. One that gives false did not happen. */
const eventsOf = ({ world, office, phone, people, watch, dice }) => {
  const { device, arrivals } = world;
  const whenFree = (action) => () => !people.isBusy() && action();
  const someone = () => dice.pick(office.users);
  const inSomeTab = (action) => () => {
    action(dice.pick(phone.tabs));
  };
  const spoilTokens = (spoilt) => () => {
    const { id } = someone();
    return (
      Boolean(phone.tokens.get(id)) && phone.tokens.set(id, { ...phone.tokens.get(id), ...spoilt })
    );
  };
  return Object.entries({
    fillIn: [20, whenFree(people.fillIn)],
    saveDocument: [8, whenFree(people.saveDocument)],
    editTask: [6, whenFree(people.editTask)],
    reopenRefused: [4, whenFree(people.reopenRefused)],
    submitDrafts: [2, whenFree(people.submitDrafts)],
    settleConflicts: [3, whenFree(people.settleConflicts)],
    userSwitch: [4, whenFree(() => phone.switchTo(someone()))],
    signInAgain: [2, () => !phone.tokens.get(phone.user.id) && phone.signInAgain()],
    returnToApp: [2, inSomeTab((app) => app.resume())],
    socketSaysAsk: [3, inSomeTab((app) => app.checkForChanges())],

    timePasses: [18, device.clock.skip],
    kill: [4, phone.kill],
    clockJump: [2, () => device.clock.setDate(dice.pick(['1980-01-06', '2099-01-01', Date.now()]))],
    airplaneMode: [2, () => Object.assign(device, { isOffline: !device.isOffline })],
    expiredToken: [2, spoilTokens({ token: 'expired' })],
    endedSession: [1, spoilTokens({ token: 'expired', refreshToken: 'ended' })],

    accessChange: [2, () => office.toggleAccess(someone()).then(watch.forgetNamed)],
    officeEdit: [3, office.editTask],
    newVersion: [2, office.publishVersion],
    review: [2, () => arrivals.length > 0 && office.review(dice.pick(arrivals))],
  }).flatMap(([name, [weight, happen]]) => Array(weight).fill({ name, happen }));
};

const runToRest = async ({ world, watch }) => {
  for (let steps = 0; await world.step(watch.check); steps += 1) {
    assert.ok(steps < CALM_STEPS, 'The app never came to rest');
  }
};

const letTimePass = async (parts) => {
  const { clock } = parts.world.device;
  const end = clock.now() + PATIENCE_MS;
  clock.after(PATIENCE_MS, () => {});
  do await runToRest(parts);
  while (clock.now() < end && clock.skip() !== undefined);
};

/** The faults end and access returns. With no tap, all that can go must go, and copies catch up. */
const calmDown = async (parts) => {
  const { world, office, phone } = parts;
  Object.assign(world, { networkOdds: 0, storageOdds: 0 });
  world.device.isOffline = false;
  await office.restoreAccess();
  await letTimePass(parts);
  await checkSentByItself(parts);

  // The socket is back too. It comes last, or its good reply would restart a queue that gave up.
  const [app] = phone.tabs;
  app.checkForChanges();
  await runToRest(parts);
  const [copies] = await Promise.all([app.download.copies(), runToRest(parts)]);
  if (phone.tokens.get(phone.user.id)) await checkCopies(copies, phone.user);
};

/** A person takes the phone, and deals with all that was waiting for a decision of theirs. */
const fixTheRest = async (parts, user) => {
  const { phone, people } = parts;
  if (phone.user !== user) phone.switchTo(user);
  phone.signInAgain();
  const retryAll = () => phone.tabs[0].queue.retryAll();
  let left;
  for (let round = 0; round < ROUNDS_OF_FIXES && left?.length !== 0; round += 1) {
    for (const fix of [
      people.reopenRefused,
      people.submitDrafts,
      people.settleConflicts,
      retryAll,
    ]) {
      fix();
      await runToRest(parts);
    }
    left = await unsentOnDisk(parts, user);
  }
  const described = left.map(({ title, state, refusal }) => ({ title, state, refusal }));
  assert.ok(left.length === 0, `Items are stuck: ${JSON.stringify(described)}`);
};

const runSchedule = async ({ server, admin, services, only, seed }) => {
  const dice = createDice(seed);
  const parts = { dice, services, office: await createOffice(server, admin, dice) };
  const world = createWorld(server, dice, services.openAccount);
  parts.world = world;
  parts.phone = createPhone(parts);
  parts.people = createPeople(parts);
  parts.watch = createWatch(parts);
  world.networkOdds = dice.pick([0.1, 0.3, 0.5, 0.9]);
  world.storageOdds = dice.pick([0, 0.1, 0.5]);
  const eventOdds = dice.pick([0.05, 0.1, 0.2]);
  const events = eventsOf(parts).filter(({ name }) => !only || only.includes(name));

  parts.phone.launch(1);
  for (let left = only ? FOCUSED_EVENTS : STORMY_EVENTS; left > 0;) {
    if (!(await world.step(parts.watch.check)) || dice.chance(eventOdds)) {
      const { name, happen } = dice.pick(events);
      if ((await happen()) !== false) world.count(name);
      left -= 1;
    }
  }
  await calmDown(parts);
  for (const user of parts.office.users) await fixTheRest(parts, user);
  if (parts.people.crash) throw parts.people.crash;
  await checkServer(parts);
  return { ...world.tally, records: world.arrivals.length };
};

/** The app's services, from its own folder or from a changed copy of it. */
export const loadServices = async (folder = inProject('src/services')) => {
  const load = (name) => import(pathToFileURL(`${folder}/${name}.js`));
  return Object.assign(
    {},
    ...(await Promise.all(['account', 'otherOutboxes', 'syncStatus'].map(load))),
  );
};

/**
 * Runs one schedule of faults for each seed, and gives the `failures` and a `tally` of events.
 * `services` replaces the app's own, to try a changed copy of them until a failure `isEnough`.
 * `only` keeps to the named events, which finds a known bug in a few short schedules.
 */
export const simulate = async (server, seeds, options = {}) => {
  const { services = await loadServices(), isEnough = () => false, only } = options;
  const admin = await signUp(server);
  const left = [...seeds];
  const failures = [];
  const tally = {};
  const work = async () => {
    while (left.length > 0 && !failures.some(isEnough)) {
      const seed = left.shift();
      try {
        const counts = await runSchedule({ server, admin, services, only, seed });
        for (const [event, count] of Object.entries(counts)) {
          tally[event] = (tally[event] ?? 0) + count;
        }
      } catch (error) {
        failures.push({ seed, message: error.message });
      }
    }
  };
  await Promise.all(Array.from({ length: only ? 1 : AT_ONCE }, work));
  return { failures, tally };
};

export const seedsFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => first + index);
