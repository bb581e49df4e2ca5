import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addDays, todayOf } from '../domain/calendar.js';
import { inboxOf, listenAs, setRules, zoneAtMidday } from '../tests/support/notifications.js';
import { inDatabase, ON_POSTGRES } from '../tests/support/operator.js';
import {
  addTask,
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../tests/support/planSeed.js';
import { createStorage, startServer } from '../tests/support/server.js';
import { clientFor } from '../tests/support/serverClient.js';
import {
  makeJpeg,
  publishForm,
  recordFor,
  seedTeam,
  submit,
  uploadPhoto,
} from '../tests/support/serverSeed.js';
import { idsOf, readAll } from '../tests/support/serverTest.js';
import { eventually } from '../tests/support/journey/eventually.js';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

describe('two processes on one PostgreSQL and one photo folder', ON_POSTGRES, () => {
  let storage;
  let servers;
  // Started together, so that both try to migrate the empty database.
  before(async () => {
    storage = await createStorage();
    servers = await times(2, () => startServer(storage.env));
  });
  after(async () => {
    await times(2, (index) => servers[index].stop());
    await storage.remove();
  });

  /** A person's client for each of the two in turn. */
  const via = (index, { token }) => clientFor(servers[index % 2], token);
  const seed = async () => {
    const team = await seedTeam(servers[0], { timeZone: zoneAtMidday() });
    return { ...team, form: await publishForm(team) };
  };

  test('a submission to one reaches a socket on the other, which serves its photo', async (t) => {
    const { officer, field, form } = await seed();
    const socket = await listenAs(t, servers[1], officer);
    const bytes = makeJpeg();
    const photos = [await uploadPhoto(via(0, field), bytes)];
    const { id } = await submit(via(0, field), form, { village: 'Kibera', photos });
    await Promise.all([
      socket.hears('submission:status', id),
      socket.hears('notification:new', id),
    ]);
    assert.deepEqual((await via(1, officer).send('GET', photos[0])).bytes, bytes);
  });

  test('indicators stay right when both review the same records at once', async () => {
    const team = await seed();
    const { officer, field, form } = team;
    const { output } = await seedLogframe(team);
    const indicators = await saveIndicators(
      team,
      ...['sum', 'count'].map((how) => indicatorOn(output, reading(form, how, 'households'))),
    );
    const records = await times(40, (households) =>
      submit(via(households, field), form, { village: 'Kibera', households }),
    );
    const totals = () =>
      times(2, async (index) => Object.values(await valuesOf(officer, indicators[index]))[0]);
    const eachThroughBoth = (list, decide) =>
      times(list.length * 2, (n) => review(via(n, officer), list[Math.floor(n / 2)], decide(n)));

    await eachThroughBoth(records, () => 'approve');
    assert.deepEqual(await totals(), [780, 40]);

    await eachThroughBoth(records.slice(10), (n) => (n % 3 ? 'reject' : 'approve'));
    const approved = await readAll(officer, `/submissions?formId=${form.id}&status=approved`);
    const sum = approved.reduce((total, { answers }) => total + answers.households, 0);
    assert.ok(approved.length < 40);
    assert.deepEqual(await totals(), [sum, approved.length]);
  });

  test('both sweep for due tasks, and each reminder comes once', async () => {
    const team = await seed();
    const { manager, field, project } = team;
    await setRules(team, {
      trigger: 'task_due',
      daysBefore: 2,
      recipientRoles: ['manager'],
      template: '',
    });
    const tasks = await times(20, () => addTask(team, field));
    await inDatabase(storage.env, (trx) =>
      trx
        .updateTable('tasks')
        .set({ dueDate: addDays(todayOf(project), 2) })
        .execute(),
    );
    const remindedOf = async (person) =>
      (await inboxOf(person))
        .filter((it) => it.trigger === 'task_due')
        .map((it) => it.entityId)
        .sort();
    assert.deepEqual(await remindedOf(field), []);

    // A process sweeps as it starts, and finishes that before it stops.
    await times(2, (index) => servers[index].restart({ PORT: '0' }));
    await eventually(async () => assert.notDeepEqual(await remindedOf(field), []));
    await times(2, (index) => servers[index].restart({ PORT: '0' }));
    for (const person of [field, manager]) {
      assert.deepEqual(await remindedOf(person), idsOf(tasks).sort());
    }
  });

  test('killing one under load loses nothing acknowledged, and repeats nothing', async () => {
    const { officer, field, form } = await seed();
    const [acknowledged, unanswered, photos] = [[], [], new Map()];
    let killing;
    const sendUntilKilled = async () => {
      const bytes = makeJpeg();
      const url = await uploadPhoto(via(0, field), bytes);
      photos.set(url, bytes);
      for (;;) {
        const record = recordFor(form, { village: 'Kibera', photos: [url] });
        const reply = await via(0, field)
          .send('POST', '/submissions', record)
          .catch(() => {});
        if (!reply) return unanswered.push(record);
        assert.equal(reply.status, 201);
        if (acknowledged.push(record) >= 100 && photos.size === 8) killing ??= servers[0].kill();
      }
    };
    await times(8, sendUntilKilled);
    await killing;

    const survivor = via(1, officer);
    const storedIds = async () => idsOf(await readAll(survivor, `/submissions?formId=${form.id}`));
    const stored = new Set(await storedIds());
    assert.deepEqual(
      acknowledged.filter(({ id }) => !stored.has(id)),
      [],
    );
    for (const record of unanswered) await via(1, field).post('/submissions', record);
    const all = idsOf([...acknowledged, ...unanswered]).sort();
    assert.deepEqual((await storedIds()).sort(), all);
    assert.deepEqual(
      (await inboxOf(survivor)).map(({ count }) => count),
      [all.length],
    );
    for (const [url, bytes] of photos)
      assert.deepEqual((await survivor.send('GET', url)).bytes, bytes);
  });
});
