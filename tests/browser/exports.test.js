import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { journey } from '#journey';
import { seedExports } from '../support/exportSeed.js';
import { NESTED_FORM } from '../support/nestedForm.js';
import { makeJpeg, publishForm, seedProject, submit, uploadPhoto } from '../support/serverSeed.js';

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
    await app.see(/^1 submission, about/);
    const file = await app.saveFile('Export');
    const rows = parse(file.bytes, { bom: true, columns: true });
    return [file.name, ...rows.map((row) => headings.map((name) => row[name]))];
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

journey(
  'a slow export shows its progress, can be stopped, and is never saved in part',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const { form } = await seedExports(team);
    const photos = [await uploadPhoto(team.admin, makeJpeg(900_000))];
    for (let count = 0; count < 40; count += 1) await submit(team.admin, form, { photos });
    await server.restart();
    await app.signIn(team.admin, `projects/${team.project.id}/forms/${form.id}/data`);
    const saved = [];
    app.page.on('download', (file) => saved.push(file));
    await app.press('Export');
    await app.press('ZIP with photos');
    await app.see('42 submissions, about 36 MB');

    const network = await app.page.context().newCDPSession(app.page);
    const link = { offline: false, latency: 0, downloadThroughput: 1e6, uploadThroughput: -1 };
    await network.send('Network.emulateNetworkConditions', link);
    await app.press('Export');
    await app.see(/MB of about 36 MB/);
    await app.screenshot('export-progress');
    await app.press('Stop');
    await app.see('42 submissions, about 36 MB');
    await app.press('Export');
    await app.see(/MB of about 36 MB/);
    await server.kill();
    await network.send('Network.emulateNetworkConditions', { ...link, downloadThroughput: -1 });
    await app.see(/server cannot be reached/);
    assert.deepEqual(saved, []);
  },
  { width: 'desktop' },
);
