import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { publishForm, seedProject, seedTeam, submit } from '../support/serverSeed.js';

const MOST_TABS = 60;

/** Makes the steps of somebody who has no mouse: every control is reached with the Tab key. */
const keyboardUser = ({ page, withControl }) => {
  const hasFocus = ({ id }) =>
    page.evaluate((index) => window.journeyNodes[index] === document.activeElement, id);
  const reach = (kind, name, where) =>
    withControl([kind], name, where, async (control) => {
      for (let tabs = 0; !(await hasFocus(control)); tabs += 1) {
        assert.ok(tabs < MOST_TABS, `The Tab key does not reach "${name}"`);
        await page.keyboard.press('Tab');
      }
    });
  return {
    press: async (name, where, key = 'Enter') => {
      await reach('button', name, where);
      await page.keyboard.press(key);
    },
    type: async (label, text) => {
      await reach('input', label);
      await page.keyboard.type(text);
    },
  };
};

journey(
  'a form is built, published, filled and read by keyboard alone',
  async ({ app, server }) => {
    const { admin, portfolio, project } = await seedProject(server);
    const { press, type } = keyboardUser(app);
    await app.open();
    await type('Email', admin.email);
    await type('Password', `${admin.password}\n`);
    for (const { name } of [portfolio, project]) await press(name);

    await press('New form');
    await type('Form name', 'Well visit\n');
    await press('Add question');
    await type('Label', 'Village');
    await press('Required', {}, 'Space');
    await press('Add question');
    await type('Label', 'Is it working?');
    await press('Yes/No', { within: 'Type' }, 'Space');
    await press('Publish');
    await press('Publish version 1');

    await press('Fill Well visit');
    await type('Village', 'Ségou');
    await press('Yes', {}, 'Space');
    await press('Review answers');
    await press('Submit');
    await app.see('It has reached the server.');
    await press('Done');

    await press('Review', { role: 'tab' });
    await press(/^Ségou/);
    await app.see('Is it working?');
    await app.see('Yes');
    await press('Approve');
    await app.see('Submission approved');
  },
  { width: 'desktop' },
);

journey(
  'a new screen takes the focus, and Back returns it to where it was',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    await submit(team.field, await publishForm(team), { village: 'Dunga' });
    const { press } = keyboardUser(app);
    const focusIsOn = (name) =>
      eventually(async () => {
        const focused = await app.page.evaluate(() => {
          const { role, ariaLabel, textContent } = document.activeElement;
          return `${role} ${ariaLabel ?? textContent}`;
        });
        assert.match(focused, name);
      });
    await app.signIn(team.officer, `projects/${team.project.id}/forms`);

    await press('Review', { role: 'tab' });
    await app.see('Dunga');
    await focusIsOn(/^tab Review$/);
    await press(/^Dunga/);
    await app.see('Form version 1');
    await focusIsOn(/^heading Submission$/);
    await press('Back');
    await focusIsOn(/^button Dunga/);

    await press('Menu');
    await press('Account');
    await app.see('Sign out');
    await focusIsOn(/^heading Account$/);
    await press('Back');
    await focusIsOn(/^button Menu$/);
  },
  { width: 'desktop' },
);
