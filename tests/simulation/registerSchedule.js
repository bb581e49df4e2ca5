import assert from 'node:assert/strict';
import { withRegisterRows } from '../../domain/registers/asList.js';
import { openAccount } from '../../src/services/account.js';
import { draftOn, submitDraft } from '../support/queue/records.js';
import { readEntries, seedWaterPoints } from '../support/registers.js';
import { seedTeam } from './office.js';
import { createDice, createWorld } from './world.js';

// Two phones and the office register and update the same water points, through faults.

const EVENTS = 50;
const CALM_ROUNDS = 30;
const SHOWN_TO_THE_USER = ['storageFull', 'storageFailed'];

/** A phone whose `world` moves only when it is stepped. `diary` gets each value that was called safe. */
const createCollector = ({ server, dice, seeded, diary }, user) => {
  const { register, newPoint, visit } = seeded;
  const world = createWorld(server, dice, openAccount);
  const phone = { world, user, registered: [] };
  let busyApp;

  phone.launch = () => {
    phone.app?.kill();
    phone.app = world.device.launch(user);
    phone.app.start();
  };
  const submit = async (app, form, answers) => {
    const draft = { ...draftOn(world.device, form), answers };
    await submitDraft(app, form, draft, Date.now() - dice.below(3_600_000));
    return draft.id;
  };
  const act = (work) => () => {
    if (busyApp?.isAlive) return false;
    const { app } = phone;
    busyApp = app;
    work(app)
      .catch((error) => SHOWN_TO_THE_USER.includes(error.code) || diary.crashes.push(error))
      .finally(() => {
        if (busyApp === app) busyApp = undefined;
      });
    return true;
  };

  phone.register = act(async (app) => {
    const value = diary.newValue();
    const entryId = await submit(app, newPoint, { title: value });
    phone.registered.push(entryId);
    diary.safe.push({ entryId, value });
  });
  phone.update = act(async (app) => {
    await app.queue.load();
    if (!(await app.registers.openStored(visit.projectId, register.key))) return;
    const form = await withRegisterRows(visit, (key) =>
      app.registers.tableOf(visit.projectId, key),
    );
    const [{ rows, unlistedLabels }] = form.lists;
    const ids = rows.map(([id]) => id);
    const isShown = (id) => ids.includes(id) || unlistedLabels.has(id);
    assert.ok(phone.registered.every(isShown), 'An entry vanished from the phone that made it');
    if (ids.length === 0) return;
    const [entryId, value] = [dice.pick(ids), diary.newValue()];
    await submit(app, form, { point: entryId, keeper: value });
    diary.safe.push({ entryId, value });
  });
  return phone;
};

const officeActions = ({ admin, dice, seeded: { register }, diary }) => {
  const withEntries = (work) => async () => {
    const entries = await readEntries(admin, register);
    const [one, other] = [dice.pick(entries), dice.pick(entries)];
    return entries.length > 1 && work(`/registers/${register.id}/entries/${one.id}`, one, other);
  };
  return {
    officeEdit: withEntries(async (url, { id, properties: { keeper } }) => {
      const value = diary.newValue();
      await admin.patch(url, { properties: { keeper: value }, seen: { keeper } });
      diary.safe.push({ entryId: id, value });
    }),
    merge: withEntries(
      (url, one, { id }) => id !== one.id && admin.post(`${url}/merge`, { into: id }),
    ),
    archive: withEntries((url) => admin.patch(url, { archived: true })),
  };
};

const runToRest = async ({ world }) => {
  while (await world.step(() => {}));
};

/** Each safe value is once in its entry's history, and each safe entry is once in the register. */
const checkServer = async ({ admin, seeded: { register }, diary }) => {
  const { items } = await admin.get(`/registers/${register.id}/changes`);
  const places = [];
  for (const { id } of items.filter(({ state }) => state !== 'merged')) {
    const { changes } = await admin.get(`/registers/${register.id}/entries/${id}`);
    places.push(...changes.map(({ values }) => ({ id, value: values.keeper ?? values.label })));
  }
  for (const { entryId, value } of diary.safe) {
    const entry = items.find(({ id }) => id === entryId);
    const found = places.filter((place) => place.value === value).map(({ id }) => id);
    assert.deepEqual(found, [entry?.mergedInto ?? entryId], `${value} was lost or doubled`);
  }
  return items.flatMap(({ flags }) => flags).length;
};

const checkPhone = async (phone, { register }) => {
  const opening = phone.app.registers.openStored(register.projectId, register.key);
  const [{ entries }] = await Promise.all([opening, runToRest(phone)]);
  const { items } = await phone.user.get(`/registers/${register.id}/changes`);
  const byId = (list) => Object.fromEntries(list.map((entry) => [entry.id, entry]));
  assert.deepEqual(byId(entries), byId(items), 'A phone disagrees with the server');
};

/** Runs one schedule, throws if its outcome is wrong, and gives a tally of what happened. */
export const runRegisterSchedule = async (server, admin, seed) => {
  const dice = createDice(seed);
  const { project, users } = await seedTeam(server, admin);
  const diary = { safe: [], crashes: [], count: 0 };
  diary.newValue = () => {
    diary.count += 1;
    return `Value ${diary.count}`;
  };
  const parts = {
    server,
    admin,
    dice,
    diary,
    seeded: await seedWaterPoints({ admin, project }, 2),
  };
  const phones = users.map((user) => createCollector(parts, user));
  const office = officeActions(parts);
  const events = Object.entries({
    register: [4, (phone) => phone.register()],
    update: [10, (phone) => phone.update()],
    officeEdit: [3, office.officeEdit],
    merge: [1, office.merge],
    archive: [1, office.archive],
    socketSaysAsk: [4, ({ app }) => app.checkForChanges()],
    timePasses: [7, ({ world }) => world.device.clock.skip()],
    kill: [2, (phone) => phone.launch()],
    airplaneMode: [
      1,
      ({ world: { device } }) => Object.assign(device, { isOffline: !device.isOffline }),
    ],
  }).flatMap(([name, [weight, happen]]) => Array(weight).fill({ name, happen }));

  for (const { world, launch } of phones) {
    Object.assign(world, {
      networkOdds: dice.pick([0.05, 0.2, 0.4]),
      storageOdds: dice.pick([0, 0.2]),
    });
    launch();
  }
  for (let left = EVENTS; left > 0;) {
    const phone = dice.pick(phones);
    if (!(await phone.world.step(() => {})) || dice.chance(0.04)) {
      const { name, happen } = dice.pick(events);
      if ((await happen(phone)) !== false) phone.world.count(name);
      left -= 1;
    }
  }

  for (const phone of phones) {
    const { world, app } = phone;
    Object.assign(world, { networkOdds: 0, storageOdds: 0 });
    world.device.isOffline = false;
    for (let round = 0; round < CALM_ROUNDS; round += 1) {
      await runToRest(phone);
      if (world.device.clock.skip() === undefined) break;
    }
    assert.deepEqual(app.queue.items.unsent(), []);
  }
  for (const phone of phones) {
    phone.app.checkForChanges();
    await runToRest(phone);
    await checkPhone(phone, parts.seeded);
  }
  if (diary.crashes.length > 0) throw diary.crashes[0];
  const outcome = { flagged: await checkServer(parts), values: diary.safe.length };
  return [outcome, ...phones.map(({ world }) => world.tally)];
};
