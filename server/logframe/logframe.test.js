import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addTask,
  indicatorOn,
  saveIndicators,
  seedLogframe,
} from '../../tests/support/planSeed.js';
import { seedProject } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const setUp = async () => {
  const team = await seedProject(server);
  const url = `/projects/${team.project.id}/logframe`;
  return { team, url, admin: team.admin, ...(await seedLogframe(team)) };
};

test('an invalid tree gets 422 with the reason, and changes nothing', async () => {
  const { admin, url, goal } = await setUp();
  const before = await admin.get(url);
  for (const [extra, reason] of [
    [{ level: 'activity', parentId: goal.id }, 'Only an outcome can stand directly under the goal'],
    [{ level: 'goal' }, 'A project has exactly one goal'],
    [
      { level: 'outcome', parentId: randomUUID() },
      'The parent of this entry is not in the log frame',
    ],
    [{ level: 'outcome', parentId: goal.id, narrative: ' ' }, 'Describe what this should achieve'],
  ]) {
    const node = { id: randomUUID(), narrative: 'More', ...extra };
    const { status, body } = await admin.send('PUT', url, {
      ...before,
      nodes: [...before.nodes, node],
    });
    assert.deepEqual([status, body.error.message], [422, reason]);
    assert.deepEqual(body.error.fields, { [node.id]: reason });
  }
  assert.deepEqual(await admin.get(url), before);
});

test('of two saves from one revision, one is stored and the other gets 409', async () => {
  const { admin, url, goal } = await setUp();
  const save = (narrative) =>
    admin.send('PUT', url, { revision: 1, nodes: [{ ...goal, narrative }] });
  const replies = await Promise.all([save('First'), save('Second')]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(await admin.get(url), replies.find(({ status }) => status === 200).body);
});

test('editing a node keeps its links; deleting it takes its indicators and unlinks its tasks', async () => {
  const { team, admin, url, goal, outcome, output, activity } = await setUp();
  const [kept, gone] = await saveIndicators(team, indicatorOn(outcome), indicatorOn(output));
  await admin.post(`/indicators/${gone.id}/values`, { periodStart: '2025-01-01', value: 5 });
  await addTask(team, admin, { nodeId: activity.id });
  const links = async () => {
    const { indicators } = await admin.get(`/projects/${team.project.id}/indicators`);
    const { items } = await admin.get(`/projects/${team.project.id}/tasks`);
    return [indicators.map(({ id }) => id), items.map(({ nodeId }) => nodeId)];
  };

  const reworded = [goal, outcome, output, activity].map((node) => ({ ...node, narrative: 'New' }));
  await admin.put(url, { revision: 1, nodes: reworded });
  assert.deepEqual(await links(), [[kept.id, gone.id], [activity.id]]);

  await admin.put(url, { revision: 2, nodes: [goal, outcome] });
  assert.deepEqual(await links(), [[kept.id], [null]]);
  assert.equal((await admin.send('GET', `/indicators/${gone.id}/values`)).status, 404);
});

test('a save cannot take over a node of another project', async () => {
  const [ours, theirs] = [await setUp(), await setUp()];
  const before = await theirs.admin.get(theirs.url);
  const { status } = await ours.admin.send('PUT', ours.url, { revision: 1, nodes: [theirs.goal] });
  assert.equal(status, 409);
  assert.deepEqual(await theirs.admin.get(theirs.url), before);
});

test('a delete is refused when it would take an indicator that the user had not seen', async () => {
  const { team, admin, url, activity } = await setUp();
  const { revision, nodes } = await admin.get(url);
  const [added] = await saveIndicators(team, indicatorOn(activity));
  const deleteKnowing = (indicatorIds) =>
    admin.send('PUT', url, {
      revision,
      nodes: nodes.filter(({ id }) => id !== activity.id),
      confirmed: { nodeIds: [activity.id], indicatorIds },
    });

  const { status, body } = await deleteKnowing([]);
  assert.deepEqual([status, body.error.code], [422, 'unseen_indicator']);
  assert.deepEqual(await admin.get(url), { revision, nodes });
  assert.equal((await deleteKnowing([added.id])).status, 200);
});
