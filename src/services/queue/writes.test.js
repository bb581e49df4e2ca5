import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editOf } from '../../../domain/sync/edits.js';
import { addTask } from '../../../tests/support/planSeed.js';
import { faults } from '../../../tests/support/queue/faults.js';
import { fieldTrips } from '../../../tests/support/queue/fieldTrip.js';
import { renameDraft } from '../../../tests/support/queue/records.js';
import { changeTask } from '../../api/tasks.js';

const startTrip = fieldTrips();

const createForm = {
  name: 'test.createForm',
  request: (data) => ({ method: 'POST', url: '/forms', data: { ...data, fields: [] } }),
  record: ({ id }) => `form:${id}`,
  dependsOn: ({ projectId }) => [`project:${projectId}`],
  title: () => ['form'],
};

const createProject = {
  name: 'test.createProject',
  request: (data) => ({ method: 'POST', url: '/projects', data }),
  record: ({ id }) => `project:${id}`,
  title: () => ['project'],
};

/** A manager with a form open, whose screen never learns of a newer revision. */
const startEditing = async () => {
  const trip = await startTrip('manager');
  const draft = { projectId: trip.project.id, name: 'First', fields: [] };
  const { id, revision } = await trip.admin.post('/forms', draft);
  return Object.assign(trip, {
    save: (name, app = trip.app, options = {}) =>
      app.queue.send(renameDraft, { id, revision, name }, options),
    saveElsewhere: (name) => trip.admin.put(`/forms/${id}/draft`, { revision, name, fields: [] }),
    nameOnServer: async () => (await trip.admin.get(`/forms/${id}`)).name,
    firstItem: () => trip.app.queue.status().entries[0].item,
  });
};

test('a write that the server takes resolves to its reply', async () => {
  const trip = await startTrip('manager');
  const form = { id: randomUUID(), projectId: trip.project.id, name: 'Survey' };
  const { data } = await trip.app.queue.send(createForm, form);
  assert.equal(data.name, 'Survey');
});

test('a write that is refused while the user waits throws, and nothing is kept', async () => {
  const trip = await startTrip('field');
  const form = { id: randomUUID(), projectId: trip.project.id, name: 'Survey' };
  await assert.rejects(trip.app.queue.send(createForm, form), { status: 403 });
  assert.deepEqual(trip.states(), []);
});

test('the user is not kept waiting for a slow server', async () => {
  const trip = await startEditing();
  trip.onRequest(() => (call) => {
    trip.device.clock.skip();
    return faults.stalled(call);
  });
  assert.deepEqual(await trip.save('Second'), { queued: true });
});

test('a caller that needs the reply can wait longer for a slow server', async () => {
  const trip = await startEditing();
  trip.onRequest(() => (call) => {
    trip.device.clock.after(10_000, () => {});
    trip.device.clock.skip();
    return call.run();
  });
  const { data } = await trip.save('Second', trip.app, { patienceMs: 60_000 });
  assert.equal(data.name, 'Second');
});

test('a write waits for a refused one that it depends on, and others go on', async () => {
  const trip = await startTrip('manager');
  const dates = { startDate: '2030-01-01', endDate: '2020-01-01' };
  const project = { id: randomUUID(), portfolioId: trip.portfolio.id, name: 'Backwards', ...dates };
  trip.device.isOffline = true;
  await trip.app.queue.send(createProject, project);
  await trip.app.queue.send(createForm, { id: randomUUID(), projectId: project.id, name: 'F' });
  await trip.submitOffline('A');
  await trip.rest();
  assert.deepEqual([trip.states(), await trip.villages()], [['refused', 'held'], ['A']]);
  assert.equal(trip.requestsTo('/forms').length, 0);
});

test('unsent saves of one document merge, across a restart', async () => {
  const trip = await startEditing();
  trip.device.isOffline = true;
  for (const name of ['Second', 'Third', 'Fourth'])
    assert.deepEqual(await trip.save(name), { queued: true });
  await trip.restart();
  await trip.save('Fifth');
  assert.deepEqual(trip.states(), ['waiting']);
  assert.equal(trip.app.queue.items.unsent().length, 2, 'the save that was tried, and the newest');

  trip.device.isOffline = false;
  await trip.rest();
  assert.deepEqual([await trip.nameOnServer(), trip.states()], ['Fifth', []]);
});

test('saves follow on from one whose reply was lost, and from ones already confirmed', async () => {
  const trip = await startEditing();
  trip.onRequest(() => faults.lostReply);
  await trip.save('Second');
  await trip.save('Third');
  trip.onRequest(() => {});
  await trip.wait();
  assert.equal(await trip.nameOnServer(), 'Third');
  await trip.save('Fourth');
  assert.equal((await trip.save('Fifth')).data.name, 'Fifth');
});

test("a save that is refused does not make the next one look like someone else's", async () => {
  const trip = await startEditing();
  await trip.save('Second');
  await assert.rejects(trip.save(''), { name: 'ApiError' });
  assert.equal((await trip.save('Third')).data.name, 'Third');
});

test('of an edit in conflict, choosing their value keeps the rest of ours', async () => {
  const trip = await startTrip('manager');
  const task = await addTask(trip, trip.person);
  await trip.admin.patch(`/tasks/${task.id}`, { title: 'Theirs' });
  const edit = editOf(task, { title: 'Mine', dueDate: '2040-01-01' });
  await trip.app.queue.send(changeTask, { id: task.id, edit });
  await trip.restart();
  const [{ item, state }] = trip.app.queue.status().entries;
  const [{ yours, theirs }] = item.refusal.conflicts;
  assert.deepEqual([state, yours, theirs], ['conflict', 'Mine', 'Theirs']);

  await trip.app.queue.takeTheirs(item.id);
  const [{ title, dueDate }] = (await trip.admin.get(`/projects/${trip.project.id}/tasks`)).items;
  assert.deepEqual([title, dueDate, trip.states()], ['Theirs', '2040-01-01', []]);
});

test('a form that is created and edited offline arrives as last edited', async () => {
  const trip = await startTrip('manager');
  const id = randomUUID();
  trip.device.isOffline = true;
  await trip.app.queue.send(createForm, { id, projectId: trip.project.id, name: 'First' });
  await trip.app.queue.send(renameDraft, { id, revision: 0, name: 'Second' });
  trip.device.isOffline = false;
  await trip.rest();
  const { data } = await trip.app.queue.send(renameDraft, { id, revision: 0, name: 'Third' });
  assert.deepEqual([data.name, trip.states()], ['Third', []]);
});

test('a stale save is kept until the user chooses their own version', async () => {
  const trip = await startEditing();
  await trip.saveElsewhere('Theirs');
  assert.deepEqual(await trip.save('Mine'), { queued: true, conflict: true });
  assert.deepEqual(await trip.save('Mine, edited'), { queued: true, conflict: true });
  await trip.app.queue.retryAll();
  assert.deepEqual([await trip.nameOnServer(), trip.states()], ['Theirs', ['conflict']]);

  await trip.app.queue.keepMine(trip.firstItem().id);
  assert.equal(await trip.nameOnServer(), 'Mine, edited');
  assert.equal((await trip.save('Mine, later')).data.name, 'Mine, later');
});

test('choosing the other version drops every unsent save', async () => {
  const trip = await startEditing();
  trip.device.isOffline = true;
  await trip.save('Mine');
  await trip.save('Mine, edited');
  await trip.saveElsewhere('Theirs');
  trip.device.isOffline = false;
  await trip.rest();
  assert.equal(trip.firstItem().arg.name, 'Mine, edited');

  assert.equal((await trip.app.queue.takeTheirs(trip.firstItem().id)).name, 'Theirs');
  await trip.rest();
  assert.deepEqual([await trip.nameOnServer(), trip.states()], ['Theirs', []]);
});

test('a save in one tab does not silently replace the unsent save of another', async () => {
  const trip = await startEditing();
  const otherTab = trip.device.launch(trip.person);
  await otherTab.queue.load();
  trip.device.isOffline = true;
  await trip.save('From the first tab');
  await trip.save('From the second tab', otherTab);
  trip.device.isOffline = false;
  await trip.rest();
  assert.deepEqual(
    [await trip.nameOnServer(), trip.firstItem().refusal.status],
    ['From the first tab', 409],
  );
  const isFromOtherTab = ({ queue }) => queue.isFromOtherTab(trip.firstItem());
  assert.deepEqual([trip.app, otherTab].map(isFromOtherTab), [true, false]);
});
