import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addTask, seedLogframe } from '../../tests/support/planSeed.js';
import { addPerson, publishForm, seedProject, seedTeam } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const setUp = async () => {
  const team = await seedTeam(server);
  return { ...team, team, url: `/projects/${team.project.id}/tasks` };
};

test('a field user cannot read or touch another’s task by any route', async () => {
  const { team, url, field, officer } = await setUp();
  const colleague = await addPerson(team, 'field');
  const own = await addTask(team, field);
  const other = await addTask(team, colleague, { title: 'Private errand' });

  assert.deepEqual((await field.get(url)).items, [own]);
  assert.deepEqual((await field.get(`${url}?assigneeId=${colleague.id}`)).items, []);
  for (const request of [
    ['PATCH', `/tasks/${other.id}`, {}],
    ['PATCH', `/tasks/${other.id}`, { status: 'in_progress' }],
    ['PATCH', `/tasks/${other.id}`, { assigneeId: field.id }],
    ['DELETE', `/tasks/${other.id}`],
    ['POST', url, { ...own, id: other.id }],
  ]) {
    const { status, bytes } = await field.send(...request);
    assert.equal(status, 403, request.join(' '));
    assert.doesNotMatch(String(bytes), /Private errand/);
  }
  assert.deepEqual((await officer.get(`${url}?assigneeId=${colleague.id}`)).items, [other]);
});

test('assignees only move their tasks; managers change anything', async () => {
  const { team, url, field, officer, manager } = await setUp();
  const { id } = await addTask(team, field);
  const patch = async (person, body) => (await person.send('PATCH', `/tasks/${id}`, body)).status;

  assert.equal(await patch(field, { status: 'in_progress' }), 200);
  assert.equal(await patch(field, { dueDate: '2099-01-01' }), 403);
  assert.equal(await patch(officer, { status: 'done' }), 403);
  assert.equal(await patch(manager, { status: 'done', assigneeId: officer.id }), 200);
  const [task] = (await manager.get(`${url}?status=done`)).items;
  assert.deepEqual([task.id, task.assigneeName], [id, officer.name]);
  assert.deepEqual((await field.get(url)).items, []);

  await manager.delete(`/tasks/${id}`);
  assert.deepEqual((await manager.get(url)).items, []);
});

test('an invalid move, detail or link gets 422 with the reason, and changes nothing', async () => {
  const { team, url, field, manager } = await setUp();
  const elsewhere = await seedProject(server);
  const task = await addTask(team, field);
  for (const [change, reason] of [
    [{ status: 'done' }, 'A task cannot go from “todo” to “done”'],
    [{ status: 'later' }, 'The status must be todo, in_progress, done or blocked'],
    [{ title: ' ' }, 'Give the task a title'],
    [{ dueDate: '2025-02-30' }, 'Choose a valid due date'],
    [{ assigneeId: elsewhere.admin.id }, 'This person is not on the project’s team'],
    [
      { nodeId: (await seedLogframe(elsewhere)).goal.id },
      'This entry is not in the project’s log frame',
    ],
    [{ formId: (await publishForm(elsewhere)).id }, 'This form is not in the project'],
  ]) {
    const { status, body } = await manager.send('PATCH', `/tasks/${task.id}`, {
      title: 'New',
      ...change,
    });
    assert.deepEqual([status, body.error.fields], [422, { [Object.keys(change)[0]]: reason }]);
  }
  assert.deepEqual((await manager.get(url)).items, [task]);
});

test('a task that is sent twice is made once', async () => {
  const { url, field, manager } = await setUp();
  const task = { id: randomUUID(), title: 'Visit', assigneeId: field.id, dueDate: '2025-03-01' };
  assert.equal((await manager.send('POST', url, task)).status, 201);
  assert.equal((await manager.send('POST', url, task)).status, 200);
  assert.equal((await manager.get(url)).items.length, 1);
});

test('a stale move asks, and can then be kept; one that is already true just succeeds', async () => {
  const { team, field, manager } = await setUp();
  const { id } = await addTask(team, field, { status: 'in_progress' });
  const move = (from, status) =>
    field.send('PATCH', `/tasks/${id}`, { status, base: { status: from } });
  await manager.patch(`/tasks/${id}`, { status: 'blocked', title: 'Renamed' });

  const { conflicts } = await refused(move('in_progress', 'done'), 409, 'edit_conflict');
  assert.deepEqual(conflicts, [
    { property: 'status', base: 'in_progress', yours: 'done', theirs: 'blocked' },
  ]);
  await refused(field.send('PATCH', `/tasks/${id}`, { status: 'done' }), 422, 'invalid_task');
  const { body } = await move('blocked', 'done');
  assert.deepEqual([body.status, body.title], ['done', 'Renamed']);
  assert.deepEqual((await move('in_progress', 'done')).body, body);
});

test('two new assignees are shown by name, and a refusal gives its true cause', async () => {
  const { team, url, field, officer, manager } = await setUp();
  const { id } = await addTask(team, field);
  const assign = (person) =>
    manager.send('PATCH', `/tasks/${id}`, {
      assigneeId: person.id,
      base: { assigneeId: field.id },
    });
  await assign(officer);
  const [{ yoursLabel, theirsLabel }] = (await refused(assign(manager), 409, 'edit_conflict'))
    .conflicts;
  assert.deepEqual([yoursLabel, theirsLabel], [manager.name, officer.name]);

  const start = field.send('PATCH', `/tasks/${id}`, { status: 'in_progress' });
  assert.equal((await refused(start, 403, 'forbidden')).reason, 'not_your_task');
  await manager.delete(`${url}/${id}`);
  assert.deepEqual(await manager.delete(`${url}/${id}`), { id, deleted: true });
});
