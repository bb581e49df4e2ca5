import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedTeam } from '../support/serverSeed.js';

journey(
  'check 3: log frame level rule',
  async ({ app, server }) => {
    const { manager, project } = await seedTeam(server);
    const url = `/projects/${project.id}/logframe`;
    const add = async (narrative) => {
      await app.type('Narrative', narrative);
      await app.press('Save');
      await app.notSee('Narrative');
    };
    await app.signIn(manager, `projects/${project.id}/logframe`);
    await app.see('No log frame yet');
    await app.press('Add goal');
    await app.press('Save');
    await app.see('Describe what this should achieve');
    await add('Fewer children fall ill');

    await app.press('Add outcome to Goal');
    await app.see('Only an outcome can stand directly under the goal');
    await app.screenshot('logframe-add');
    for (const other of ['Add activity', 'Add output', 'Add goal']) await app.notSee(other);
    await add('Households use safe water');
    await app.press('Add output to Outcome 1');
    await add('Wells are repaired');
    await app.see('Add activity to Output 1.1');

    const stored = await eventually(async () => {
      const logframe = await manager.get(url);
      assert.deepEqual(
        logframe.nodes.map(({ level }) => level),
        ['goal', 'outcome', 'output'],
      );
      return logframe;
    });
    const stray = { level: 'activity', parentId: stored.nodes[0].id, narrative: 'Dig' };
    const { status } = await manager.send('PUT', url, {
      ...stored,
      nodes: [...stored.nodes, stray],
    });
    assert.equal(status, 422);
  },
  { width: 'both' },
);
