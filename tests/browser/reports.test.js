import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { valuesOf } from '../support/planSeed.js';
import { addPerson } from '../support/serverSeed.js';
import { seedProgramme, seedResults } from '../support/waterProgramme.js';

const paste = (input, text) =>
  input.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, text);

const inspect = async (app, name) => {
  await app.screenshot(name);
  assert.deepEqual(await accessibilityFaults(app.page), [], name);
};

journey(
  'a manager fills in the tracking table, closes a quarter and makes its report',
  async ({ app, server }) => {
    const programme = await seedProgramme(server);
    const { repaired } = await seedResults(programme);
    const { manager, project } = programme;
    const targetsOf = async (code) => {
      const { indicators } = await manager.get(`/projects/${project.id}/indicators`);
      return indicators
        .find((one) => one.code === code)
        .targets.slice(0, 4)
        .map(({ value }) => value);
    };
    await app.signIn(manager, `projects/${project.id}/reports`);
    await app.choose('Period', 'Q1 2025');
    await app.see('12 of 53');
    await inspect(app, 'report-cards');
    await app.press('See submissions: Acute malnutrition in young children');
    await app.see('53 rows');
    await app.see(/Left out: 20 outside what is counted; 6 with a blank/);
    await inspect(app, 'report-records');
    await app.back();
    await app.press(/^Female/, { within: 'Acute malnutrition in young children' });
    await app.see('28 rows');
    await app.back();
    await app.press('Table');

    const cell = (name) => app.page.getByLabel(name, { exact: true });
    await cell('Target of Water points working, Jan 2025').click();
    for (const text of ['66', '3']) {
      await app.page.keyboard.type(text);
      await app.page.keyboard.press('Enter');
    }
    await paste(cell('Target of Water points working, Feb 2025'), '71%\t\t85%\r\n-\t1,200\t9\r\n');
    await app.press('1200');
    await app.see('Feb 2025: 71% · Apr 2025: 85%');
    await inspect(app, 'report-paste');
    await app.press('Save');
    await eventually(async () => {
      assert.deepEqual(
        [await targetsOf('1.1a'), await targetsOf('1.1b')],
        [
          [66, 71, 80, 85],
          [3, 4, 1200, 9],
        ],
      );
    });

    await app.press('Breakdowns of 1.1b Pumps repaired (pumps)');
    await app.type('Actual of Pumps repaired, Mutomo, Mar 2025', '4');
    await app.type('Actual of Pumps repaired, Feb 2025', '2');
    await app.page.keyboard.press('Tab');
    await app.see('The parts of “District” add up to 3, which is more than the value');
    await app.type('Actual of Pumps repaired, Feb 2025', '4');
    await app.press('Comment on the variance: People trained');
    await app.type('Comment for Q1 2025', 'Ahead of <plan>');
    await app.press('Save');
    await eventually(async () =>
      assert.deepEqual(Object.values(await valuesOf(manager, repaired)), [2, 4, 5]),
    );

    await app.press('Actions for Reports');
    await app.press('Close a period');
    await app.choose('Close every period that has ended by', '31 Mar 2025');
    await inspect(app, 'report-closing');
    await app.press('Close reporting');
    await app.see('Closed up to 31 Mar 2025');
    await programme.approve('trainings', [
      ['2025-04-02', { held: '2025-02-20', members: [{ card: 'KE-99' }] }],
    ]);
    await app.see('now 11');
    await inspect(app, 'report-table');
    await app.press(/^Actual of People trained, Feb 2025/);
    await app.see(/Late adjustment: its submissions now give 11/);
    await inspect(app, 'report-figure');
    await app.press('History');
    await app.see('Late adjustment for Feb 2025');
    await inspect(app, 'report-history');
    await app.press('Close');

    await app.restart();
    await app.see('End target');
    await app.press('Cards');
    await app.press('Report');
    for (const [button, name] of [
      ['Word report', 'report Q1 2025.docx'],
      ['Excel tracking table', 'tracking Q1 2025.xlsx'],
    ]) {
      const [file] = await Promise.all([app.page.waitForEvent('download'), app.press(button)]);
      assert.equal(file.suggestedFilename(), `${project.name} ${name}`);
    }
    await inspect(app, 'report-files');
    await app.page.pdf({
      preferCSSPageSize: true,
      path: process.env.SCREENSHOTS && 'screenshots/report.pdf',
    });
    await app.page.emulateMedia({ media: 'print' });
    const printed = await app.page.locator('body').innerText();
    assert.match(
      printed,
      /^Kitui water and nutrition\s+Progress report · Q1 2025.*Ahead of <plan>/s,
    );
  },
  { width: 'both' },
);

journey(
  'a viewer reads a portfolio’s results and its reports, and can change nothing',
  async ({ app, server }) => {
    const programme = await seedProgramme(server);
    await seedResults(programme);
    await app.signIn(await addPerson(programme, 'viewer'), `portfolios/${programme.portfolio.id}`);
    await app.press('Results of all projects');
    await app.see('22.6%');
    await inspect(app, 'portfolio-results');
    await app.press(/^Kitui water and nutrition/);
    await app.see('12 of 53');
    await app.page
      .getByText('1.1a Water points working')
      .last()
      .evaluate((title) => title.scrollIntoView());
    await app.see('6, from 3 values entered by hand');
    await inspect(app, 'report-trends');
    for (const text of [/^Enter value/, /^See submissions/, 'Task completion'])
      await app.notSee(text);
    await app.press('Table');
    await app.see('End target');
    assert.equal(
      await app.page.getByRole('table', { name: 'Tracking table' }).getByRole('textbox').count(),
      0,
    );
  },
  { width: 'both' },
);
