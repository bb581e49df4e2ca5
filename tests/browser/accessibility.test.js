import assert from 'node:assert/strict';
import { journey } from '#journey';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { VIEWPORTS } from '../support/browser/chromium.js';

const start = async ({ load }) => ({
  server: await (await load('scripts/stand-in/server.js')).startStandIn(),
});

/** Steps that gather every fault, so that one run names them all. */
const tourOf = (app) => {
  const faults = [];
  const inspect = async (text) => {
    await app.see(text);
    await app.notSee('Loading');
    // A sheet gets its role once it has finished rising.
    await app.page.waitForFunction(() => !document.querySelector('[aria-modal]:not([role])'));
    faults.push(...(await accessibilityFaults(app.page)).map((fault) => `${text}: ${fault}`));
  };
  return {
    faults,
    inspect,
    /** A screen must also name itself in the browser's tab. */
    screen: async (title, text) => {
      await inspect(text);
      assert.equal(await app.page.title(), `${title} · Fieldframe`);
    },
    sheet: async (button, text) => {
      await app.press(button, { nth: 0 });
      await inspect(text);
      await app.press('Close');
      await app.notSee('Close');
    },
  };
};

const visitAccountScreens = async (app, { screen, sheet }) => {
  await app.open('reset-password/unused');
  await screen('Choose a new password', 'New password');
  await app.open('join/unused');
  await screen('You are invited to join a team', 'Your name');
  await app.open();
  await screen('Welcome', 'Forgot your password?');
  await app.press('Forgot your password?');
  await screen('Reset your password', 'sends no email');
  await app.back();
  await app.press('Sign in with a code');
  await screen('Sign in with a code', 'Sign-in code');
  await app.back();
  await app.press('Create an account');
  await app.press('Create account');
  await screen('New account', 'Enter a name');
  await app.back();
  await app.signIn({ email: 'admin@example.org', password: 'anything' });

  await app.press('Menu');
  await app.press('Organisations');
  await screen('Organisations', 'Sample Water Alliance');
  await app.press('New organisation');
  await screen('Create organisation', 'Invite your team');
  await app.back();
  await app.press('Sample Water Alliance');
  await screen('Portfolios', 'Rural water');
  await sheet(/^Sync:/, 'Sync now');
  await app.press('Members');
  await screen('Members', 'North monitor');
  await sheet('Invite people', 'Email addresses');
  await app.back();
  await app.press('Notifications');
  await screen('Notifications', 'Mark all as read');
  await app.back();
  await app.press('Menu');
  await app.press('Account');
  await screen('Account', 'Sign out');
  await app.back();
  await app.press('Rural water');
  await screen('Projects', 'Kitui water points');
  await sheet('Add project', 'Start date');
  await app.press('Kitui water points');
};

const TABS = [
  ['Log frame', 'Water points keep working', ['Add indicator to Goal', 'Baseline']],
  ['Activities', 'Visit the Kabati boreholes', ['Add task', 'Due date']],
  ['Map', 'Mwingi', ['Filters', 'Apply']],
  ['Reports', 'Households reached', ['Export CSV', 'What to export']],
  ['Team', 'North monitor', ['Add members', 'Everybody']],
  ['Notification rules', 'Task due in 2 days', ['Add rule', 'Recipients']],
  ['Project settings', 'Time zone', ['Add site', 'Latitude']],
  ['Review', 'Select all', ['Filters', 'Apply']],
];

const visitProjectTabs = async (app, { screen, sheet }, openTab) => {
  for (const [name, text, opener] of TABS) {
    await openTab(name);
    await screen(name, text);
    await sheet(...opener);
  }
  await app.press(/^HH-\d+/, { nth: 0 });
  await screen('Submission', 'Approve');
  await sheet('Reject', 'Reason');
  await app.back();
};

const visitFormScreens = async (app, { inspect, screen, sheet }, openTab) => {
  await openTab('Forms');
  await screen('Forms', 'Version 1 published');
  await app.press('New form');
  await sheet('Import an XLSForm', 'Choose a workbook');
  await app.press('Actions for Water point visit');
  await app.press('Version history');
  await screen('Version history', 'Kind of water point');
  await app.back();

  await app.press('Fill Water point visit');
  await screen('Water point visit', 'Is it working today?');
  await app.press(/Search 42 options/);
  await inspect('Ikutha clinic pump');
  for (const answer of [/^Ikutha clinic pump/, 'No', 'Run dry']) await app.press(answer);
  await inspect('When did it stop?');
  await app.press('Next');
  await inspect('Take photo');
  await app.press('Review answers');
  await inspect('Check your answers');
  await app.press('Submit');
  await inspect('Fill another');
  await app.press('Done');
  await openTab('My submissions');
  await screen('My submissions', 'Ikutha clinic pump');

  await openTab('Forms');
  await app.press('Water point visit');
  await screen('Water point visit', 'Households that use it');
  await sheet('Publish', 'nothing new');
  await app.press(/What is wrong\?/, { nth: 0 });
  await inspect('Add option');
};

const visitWideLayouts = async (app, { inspect, screen, sheet }) => {
  await app.page.setViewportSize(VIEWPORTS.desktop);
  await app.restart();
  await app.see('answers are not stored');
  await app.press(/What is wrong\?/, { nth: 0 });
  await inspect('Add option');
  await app.back();
  await screen('Forms', 'Project settings');
  await sheet('New form', 'Form name');
};

const visitCollectorScreens = async (app, { screen, inspect }) => {
  await app.press('Team', { role: 'tab' });
  await app.press('Add collectors');
  await app.type('Names', 'East monitor');
  await inspect('1 name');
  await app.press('Make cards');
  await inspect('Print cards');
  const code = (await app.texts()).find((text) => /^\w{5}-\w{5}$/.test(text));
  await app.open('account');
  await app.press('Sign out');
  await app.see('Welcome');
  await app.open(`code/${code}`);
  await screen('Welcome, East monitor', 'Sign in as East monitor');
  await app.press('Sign in as East monitor');
  await screen('My work', 'Forms to fill');
};

journey(
  'no screen or main sheet has a serious accessibility fault',
  async ({ app }) => {
    const tour = tourOf(app);
    const openTab = async (name) => {
      const isInMenu = (await app.page.getByRole('tab', { name }).count()) === 0;
      if (isInMenu) await app.press('Menu');
      await app.press(name, isInMenu ? {} : { role: 'tab' });
    };
    await visitAccountScreens(app, tour);
    await tour.screen('Forms', 'Water point visit');
    await visitProjectTabs(app, tour, openTab);
    await visitFormScreens(app, tour, openTab);
    await visitWideLayouts(app, tour);
    await visitCollectorScreens(app, tour);
    assert.deepEqual(tour.faults, []);
  },
  { start },
);
