import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedLogframe } from '../support/planSeed.js';
import { seedProject } from '../support/serverSeed.js';

journey(
  'a percentage entered by hand pools over the project’s own year, and outlasts a delete',
  async ({ app, server }) => {
    const team = await seedProject(server, { startDate: '2024-10-01', endDate: '2025-09-30' });
    const { admin, project } = team;
    await seedLogframe(team);
    await app.signIn(admin, `projects/${project.id}/settings`);
    await app.choose('The year starts in', 'October');
    await app.press('Save');
    await app.see('Saved');

    await app.press('Log frame');
    await app.press('Add indicator to Goal');
    await app.type('Name', 'Pass rate');
    await app.choose('Kind of value', 'A percentage');
    await app.press('Add breakdown');
    await app.type('Breakdown 1', 'Sex');
    await app.type('Groups of breakdown 1', 'Girls, Boys');
    await app.press('The baseline is not measured yet');
    await app.choose('Frequency', 'Quarterly');
    await app.press('Save');
    await app.see('Not saved. Target: Enter a number');
    await app.type('Target', '80');
    await app.press('Save');
    await app.see('No baseline');

    await app.press('Reports');
    for (const [period, typed] of [
      ['Q1 2024/25', { 'How many': '9', 'Out of': '10', Girls: '100', Comment: 'One school only' }],
      ['Q2 2024/25', { 'How many': '9', 'Out of': '90' }],
    ]) {
      await app.choose('Period', period);
      await app.press('Enter value: Pass rate');
      for (const [label, text] of Object.entries(typed)) await app.type(label, text);
      await app.screenshot('indicator-fraction');
      await app.press('Save');
      await app.see(`9 of ${typed['Out of']}`);
    }
    await app.choose('Period', '2024/25');
    await app.see('18 of 100');

    await app.press('Log frame');
    await app.press('Actions for Pass rate');
    await app.press('Delete');
    await app.see('Delete this indicator?');
    await app.press('Delete');
    await app.press('Reports');
    await app.see('No indicators yet');
    await app.press('Actions for Reports');
    await app.press('Deleted indicators');
    await app.press('Restore: Pass rate');
    await app.see('No indicator was deleted in the last 30 days.');
    await app.press('Close');
    await app.press('Table');
    await app.see('Q1 2024/25 · One school only');

    await admin.post(`/projects/${project.id}/closings`, { through: '2025-03-31' });
    await app.press('Actions for Reports');
    await app.press('Close a period');
    await app.choose('Reopen from', 'Jan 2025');
    await app.type('Reason', 'A school was missed');
    await app.screenshot('report-reopening');
    await app.press('Reopen');
    await eventually(async () => {
      assert.equal((await admin.get(`/projects/${project.id}`)).closedThrough, '2024-12-31');
      assert.equal(await app.valueOf('Actual of Pass rate, Q2 2024/25'), '10%');
    });
  },
);
