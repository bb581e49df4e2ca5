import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { journey } from '#journey';
import { NESTED_FORM } from '../support/nestedForm.js';
import { publishForm, seedProject, submit } from '../support/serverSeed.js';

journey('a roster is exported as a file of its own', async ({ app, server }) => {
  const team = await seedProject(server);
  const [roster, plain] = [await publishForm(team, NESTED_FORM), await publishForm(team)];
  const members = [
    { name: 'Amina', income: 40 },
    { name: 'Juma', income: 2 },
  ];
  const { id } = await submit(team.admin, roster, { members });
  await submit(team.admin, plain);
  await app.signIn(team.admin, `projects/${team.project.id}/reports`);

  const chooseMembers = async () => {
    await app.press('Export CSV');
    await app.choose('What to export', `Submissions: ${roster.name}`);
    await app.choose('One line for each', 'Row of “Members”');
  };
  const exported = async (...headings) => {
    const [file] = await Promise.all([app.page.waitForEvent('download'), app.press('Export')]);
    const rows = parse(await readFile(await file.path()), { bom: true, columns: true });
    return [file.suggestedFilename(), ...rows.map((row) => headings.map((name) => row[name]))];
  };
  await chooseMembers();
  await app.screenshot('export-repeat');
  assert.deepEqual(await exported('submissionId', 'name', 'yearly'), [
    'Household roster members.csv',
    [id, 'Amina', '480'],
    [id, 'Juma', '24'],
  ]);

  await chooseMembers();
  await app.choose('What to export', `Submissions: ${plain.name}`);
  await app.notSee('One line for each');
  assert.deepEqual(await exported('village'), ['Well visit.csv', ['Kibera']]);
});
