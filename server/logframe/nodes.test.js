import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { outline } from '../../domain/logframe/tree.js';
import { indicatorOn, saveIndicators, seedLogframe } from '../../tests/support/planSeed.js';
import { seedProject } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const setUp = async () => {
  const team = await seedProject(server);
  const url = `/projects/${team.project.id}/logframe`;
  const send = (method, id, body) => team.admin.send(method, `${url}/nodes${id && `/${id}`}`, body);
  return { ...team, ...(await seedLogframe(team)), team, url, send };
};

const under = (parent, level, narrative) => ({
  id: randomUUID(),
  parentId: parent.id,
  level,
  narrative,
});

test('changes to different entries all stay, and an older save of the whole tree is refused', async () => {
  const { admin, url, send, goal, outcome } = await setUp();
  const older = await admin.get(url);
  const [schools, clinics] = ['Schools', 'Clinics'].map((text) => under(goal, 'outcome', text));
  for (const node of [schools, clinics, schools]) await send('POST', '', node);
  await send('PATCH', clinics.id, { position: 0 });
  const reword = (narrative) =>
    send('PATCH', outcome.id, { narrative, base: { narrative: outcome.narrative } });
  await reword('Homes');
  await send('PATCH', outcome.id, { assumptions: 'It rains', base: { assumptions: '' } });

  const outcomes = outline((await admin.get(url)).nodes).filter(({ level }) => level === 'outcome');
  assert.deepEqual(
    outcomes.map((node) => node.narrative + node.assumptions),
    ['Clinics', 'HomesIt rains', 'Schools'],
  );
  assert.equal((await reword(' Homes ')).status, 200);
  await refused(reword('Villages'), 409, 'edit_conflict');
  await refused(admin.send('PUT', url, older), 409, 'stale_revision');
});

test("an entry must fit the tree as it is now, and cannot take another project's id", async () => {
  const { send, goal } = await setUp();
  const elsewhere = await setUp();
  await refused(send('POST', '', { level: 'goal', narrative: 'Second' }), 422, 'second_goal');
  await refused(send('POST', '', under(goal, 'activity', 'Dig')), 422, 'invalid_logframe');
  await refused(send('POST', '', under(elsewhere.goal, 'outcome', 'Lost')), 422, 'unknown_parent');
  await refused(
    send('POST', '', { ...under(goal, 'outcome', 'Taken'), id: elsewhere.output.id }),
    409,
    'id_taken',
  );
  await refused(send('PATCH', elsewhere.goal.id, { narrative: 'Mine' }), 404, 'not_found');
});

test('a delete takes nothing that its author has not seen, and can be repeated', async () => {
  const { team, admin, url, send, output, activity } = await setUp();
  const [indicator] = await saveIndicators(team, indicatorOn(activity));
  const remove = (nodeIds, indicatorIds) =>
    send('DELETE', output.id, { confirmed: { nodeIds, indicatorIds } });
  await refused(remove([output.id], []), 422, 'unseen_entry');
  await refused(remove([output.id, activity.id], []), 422, 'unseen_indicator');
  assert.equal((await remove([output.id, activity.id], [indicator.id])).status, 200);
  assert.equal((await remove([], [])).status, 200);
  assert.equal((await admin.get(url)).nodes.length, 2);
});
