import assert from 'node:assert/strict';
import { journey } from '#journey';
import { seedExports } from '../support/exportSeed.js';
import { clientFor } from '../support/serverClient.js';
import { seedTeam } from '../support/serverSeed.js';

journey(
  'an officer exports what the table shows, then shares it by a link and revokes that',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const { form } = await seedExports(team);
    await app.signIn(team.officer, `projects/${team.project.id}/forms/${form.id}/data?q=river`);
    await app.press('Export');
    await app.see(/^1 submission, about/);
    await app.screenshot('export-sheet');
    const workbook = await app.saveFile('Export');
    assert.equal(workbook.name, 'Household visit.xlsx');
    assert.ok(workbook.bytes.includes('xl/workbook.xml'));
    await app.notSee('Export data');

    await app.press('Export');
    await app.press('CSV');
    await app.choose('Language of labels', 'French');
    await app.press('Include personal answers');
    const csv = String((await app.saveFile('Export')).bytes);
    assert.match(csv, /00123,Aïcha Ndèye.*Rivière/s);
    assert.doesNotMatch(csv, /,007,/);
    await app.notSee('Export data');

    await app.press('Export');
    await app.press('Data links for Excel or Power BI');
    await app.see('This form has no data links yet.');
    await app.press('New data link');
    await app.see('10 of 18 columns');
    await app.press('Choose columns');
    await app.notSee('Head of household');
    await app.press('Location');
    await app.screenshot('link-columns');
    await app.press('Done');
    await app.press('Create link');
    await app.see('Enter a name');
    await app.type('Name', 'WASH dashboard');
    await app.screenshot('link-new');
    await app.press('Create link');
    await app.see(/cannot be shown again/);
    await app.screenshot('link-made');

    const url = (await app.texts()).find((text) => text.endsWith('/submissions.csv'));
    const fetchLink = () => clientFor({ url }).send('GET', '');
    const { body } = await fetchLink();
    assert.match(body, /12\.5,River,.*POINT/);
    assert.doesNotMatch(body, /00123,|Aïcha|Does not know|photo/);
    await app.press('Revoke WASH dashboard');
    await app.press('Revoke');
    await app.see('This form has no data links yet.');
    assert.equal((await fetchLink()).status, 404);
  },
  { width: 'both' },
);
