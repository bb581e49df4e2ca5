import assert from 'node:assert/strict';
import { journey } from '#journey';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { leaveForTheField } from '../support/offline.js';
import { addPerson, seedProject } from '../support/serverSeed.js';

/** What WebKit does to a page whose storage process has gone, until the page is reloaded. */
const loseDatabases = () => {
  IDBDatabase.prototype.transaction = () => {
    throw new DOMException(
      'Connection to Indexed Database server lost. Refresh the page to try again',
      'UnknownError',
    );
  };
};

journey('answers and a photo outlast a lost connection to IndexedDB', async ({ app, server }) => {
  const photos = { key: 'photos', label: 'Photos', type: 'photo' };
  const { fillPath, stored } = await leaveForTheField({ app, server }, [photos]);
  await app.open(fillPath);
  await app.type('Village', 'Kib');
  await app.see('Draft saved');

  await app.page.evaluate(loseDatabases);
  const reloaded = app.page.waitForEvent('load');
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await reloaded;
  await app.see('Photo 1');

  await app.page.evaluate(loseDatabases);
  await Promise.all([app.page.waitForEvent('load'), app.type('Village', 'Kibera')]);
  await reviewAndSubmit(app);
  await app.goOnline();
  await app.see('It has reached the server.');
  const [{ answers, photoUrls }] = await stored();
  assert.deepEqual([answers.village, photoUrls.length], ['Kibera', 1]);
});

const actAsSafari16OnAnIPhone = () => {
  Object.defineProperty(navigator, 'standalone', { value: false });
  delete StorageManager.prototype.estimate;
};

journey(
  'an iPhone is told to install before collecting, and to send first afterwards',
  async ({ app, server }) => {
    await app.page.addInitScript(actAsSafari16OnAnIPhone);
    await app.open();
    await app.see(/Install the app before you collect/);
    const { fillPath } = await leaveForTheField({ app, server });
    await app.open(fillPath);
    await app.type('Village', 'Kibera');
    await reviewAndSubmit(app);
    await app.press(/Send from here before you install the app/);
    await app.see(/Finish and send what is here first/);
  },
  { browser: { hasTouch: true } },
);

journey(
  'a PIN typed after the data was cleared opens nothing',
  async ({ app, server }) => {
    await app.signIn(await addPerson(await seedProject(server), 'field', 'Amina Yusuf'));
    await app.open('switch-person');
    await app.type('New PIN', '2580');
    await app.type('New PIN again', '2580');
    await app.press(/Amina Yusuf/);
    await app.see('Enter your PIN');
    await app.restart();
    await app.see('Enter your PIN');

    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'all' });
    const sent = [];
    app.page.on('request', (request) => sent.push(request.postData() ?? ''));
    await Promise.all([app.page.waitForEvent('load'), app.type('PIN', '2580')]);
    await app.see('Password');
    await app.notSee(/Amina/);
    assert.ok(!sent.join().includes('"2580"'));
  },
  // AsyncStorage leaves the wordless error of a transaction that is cut short unhandled.
  { expectedLogs: [/^$/] },
);
