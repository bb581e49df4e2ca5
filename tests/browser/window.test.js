import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedProject } from '../support/serverSeed.js';

/** The browser's own Back button. Playwright's would wait for a navigation that never comes. */
const pressBack = async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
};

journey('Back closes a sheet first, and asks before losing its text', async ({ app, server }) => {
  const { admin, project } = await seedProject(server);
  await app.signIn(admin, `projects/${project.id}/forms`);
  await app.press('Activities');
  await app.press('Add task');
  await app.type('Title', 'Visit the wells');

  await pressBack(app);
  await app.press('Keep editing');
  assert.equal(await app.valueOf('Title'), 'Visit the wells');
  await pressBack(app);
  await app.press('Discard');
  await app.see('No tasks yet');
  assert.match(app.page.url(), /activities$/);

  await pressBack(app);
  await app.see('No forms yet');
  await eventually(async () => assert.equal(await app.page.title(), 'Forms · Fieldframe'));
});

journey(
  'a double click leaves its sheet open, and a click beside it closes it',
  async ({ app, server }) => {
    const { admin, project } = await seedProject(server);
    await app.signIn(admin, `projects/${project.id}/activities`);
    await app.page.clock.setFixedTime(Date.now());
    await app.page.getByRole('button', { name: 'Add task' }).dblclick();
    assert.equal(await app.valueOf('Title'), '');

    await app.page.clock.setFixedTime(Date.now() + 1000);
    await app.page.mouse.click(5, 5);
    await app.see('No tasks yet');
  },
  { width: 'desktop' },
);

journey('the page and the server’s refusals follow the language', async ({ app, server }) => {
  const { admin } = await seedProject(server);
  await app.open('register');
  await app.press('Français');
  await app.type('Votre nom', 'Test admin');
  await app.type('E-mail', admin.email);
  await app.type('Mot de passe', admin.password);
  await app.press('Créer le compte');
  await app.see('Un compte existe déjà');
  await app.notSee('already exists');
  assert.equal(await app.page.locator('html').getAttribute('lang'), 'fr');
});
