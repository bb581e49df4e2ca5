import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { eventually, journey } from '#journey';
import { outline } from '../../domain/logframe/tree.js';
import { dragRow } from '../support/browser/dragging.js';
import {
  addTask,
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
} from '../support/planSeed.js';
import { publishForm, seedProject, seedTeam, submit } from '../support/serverSeed.js';

journey(
  'dragging reorders siblings, and a drop among other entries changes nothing',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const url = `/projects/${team.project.id}/logframe`;
    const { goal, outcome, output } = await seedLogframe(team);
    const second = {
      level: 'outcome',
      parentId: goal.id,
      narrative: 'Schools have latrines',
      order: 9,
    };
    await team.admin.put(url, { revision: 1, nodes: [goal, outcome, output, second] });
    await app.signIn(team.manager, url.slice(1));
    await app.see(second.narrative);

    const { page } = app;
    const topOf = async ({ narrative }) => (await page.getByText(narrative).boundingBox()).y;
    const drag = async (handle, onto) => {
      const { x, y } = await page.getByTestId('drag-handle').nth(handle).boundingBox();
      await dragRow(page, {
        from: { x: x + 24, y: y + 24 },
        toY: await topOf(onto),
        displaced: page.getByText(onto.narrative),
      });
    };
    const shownInOrder = (...nodes) =>
      eventually(async () => {
        const tops = await Promise.all(nodes.map(topOf));
        assert.deepEqual(
          tops,
          tops.toSorted((a, b) => a - b),
        );
      });

    await drag(1, output);
    await shownInOrder(outcome, output, second);
    assert.equal((await team.admin.get(url)).revision, 2);

    await drag(1, outcome);
    await eventually(async () => {
      const narratives = outline((await team.admin.get(url)).nodes).map((node) => node.narrative);
      assert.deepEqual(
        narratives,
        [goal, second, outcome, output].map((node) => node.narrative),
      );
    });
    await shownInOrder(second, outcome, output);
  },
  { width: 'desktop' },
);

journey(
  'the period filter narrows the cards, the task chart and both exports',
  async ({ app, server }) => {
    const team = await seedTeam(server, { startDate: '2025-01-01', endDate: '2025-12-31' });
    const { officer, field, project } = team;
    const { output } = await seedLogframe(team);
    const form = await publishForm(team);
    await saveIndicators(team, indicatorOn(output, reading(form, 'sum', 'households')));
    for (const [month, village, households] of [
      ['01', 'Amani', 10],
      ['03', 'Baraka', 15],
      ['08', 'Chemba', 7],
    ]) {
      const capturedAt = `2025-${month}-10T09:00:00Z`;
      await review(
        officer,
        await submit(field, form, { village, households }, { capturedAt }),
        'approve',
      );
    }
    await addTask(team, field, { dueDate: '2025-02-01', status: 'done' });
    await addTask(team, field, { dueDate: '2025-09-01' });
    await app.signIn(officer, `projects/${project.id}/reports`);
    await app.see('32, from 3 approved submissions');
    await app.see('Off track');
    await app.see('1 of 2 done · 1 overdue');

    await app.choose('Period', 'Q1 2025');
    await app.see('25, from 2 approved submissions');
    await app.see('On track');
    await app.see('1 of 1 done · 0 overdue');
    await app.press('Show values');
    await app.see('Mar 2025 · 15, from 1 approved submission');

    const exported = async (contents) => {
      await app.press('Export CSV');
      await app.choose('What to export', contents);
      const [file] = await Promise.all([app.page.waitForEvent('download'), app.press('Export')]);
      const rows = (await readFile(await file.path(), 'utf8')).trim().split('\r\n');
      return [file.suggestedFilename(), rows.slice(1)];
    };
    const [indicatorFile, values] = await exported('Indicator values');
    assert.equal(indicatorFile, 'Village wells indicators Q1 2025.csv');
    assert.deepEqual(
      values.map((row) => row.split(',')[5]),
      ['10', '15'],
    );
    const [, submissions] = await exported(`Submissions: ${form.name}`);
    assert.deepEqual(
      submissions.map((row) => /Amani|Baraka|Chemba/.exec(row)[0]),
      ['Amani', 'Baraka'],
    );
  },
  { width: 'both' },
);

journey('with no indicators, the export starts on a form', async ({ app, server }) => {
  const team = await seedProject(server);
  const form = await publishForm(team);
  await app.signIn(team.admin, `projects/${team.project.id}/reports`);
  await app.see('No indicators yet');
  await app.press('Export CSV');
  await app.see(`Submissions: ${form.name}`);
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.press('Export')]);
  assert.equal(file.suggestedFilename(), `${form.name}.csv`);
});
