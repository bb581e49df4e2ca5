import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { journey } from '#journey';
import { publishForm, seedProject } from '../support/serverSeed.js';
import { sheetsOf } from '../support/workbooks.js';

journey(
  'a draft and an earlier version download as XLSForms',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const wells = { key: 'wells', label: 'Wells', type: 'number' };
    const { id, revision, name } = await publishForm(team, {
      name: 'Water points',
      fields: [wells],
    });
    await team.admin.put(`/forms/${id}/draft`, {
      revision,
      name,
      fields: [{ ...wells, label: 'Pumps' }],
    });
    const exported = async () => {
      const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.press('Export as XLSForm'),
      ]);
      return [
        download.suggestedFilename(),
        sheetsOf(readFileSync(await download.path())).survey[0].label,
      ];
    };
    await app.signIn(team.admin);

    await app.open(`projects/${team.project.id}/forms/${id}/edit`);
    await app.press(/this form/i);
    assert.deepEqual(await exported(), ['water_points_v2.xlsx', 'Pumps']);

    await app.open(`projects/${team.project.id}/forms/${id}/history`);
    assert.deepEqual(await exported(), ['water_points_v1.xlsx', 'Wells']);
    await app.screenshot('xlsform-history');
  },
  { width: 'both' },
);
