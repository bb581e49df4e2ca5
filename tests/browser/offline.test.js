import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { eventually, journey } from '#journey';
import { driveApp } from '../support/browser/app.js';
import { photoFile } from '../support/filling.js';
import { leaveForTheField, submitVillages } from '../support/offline.js';
import { addPerson, seedProject } from '../support/serverSeed.js';

journey('two tabs share one queue, and send each record once', async ({ app, server }) => {
  const { fillPath, stored } = await leaveForTheField({ app, server });
  await app.open(fillPath);
  await submitVillages(app, 'A', 'B', 'C', 'D');
  await app.type('Village', 'E');
  await app.see('Draft saved');
  const other = await driveApp(await app.page.context().newPage(), server.url);
  await other.open(app.page.url());
  assert.equal(await other.valueOf('Village'), 'E');

  await other.type('Village', 'F');
  await other.press('Review answers');
  await other.see('Draft saved');
  await app.press('Clear answer: Village');
  await app.press('Open the newer answers');
  await app.see('F');

  await app.press('Submit');
  await other.see('Offline – 5 items queued');
  await other.press('Submit');
  await other.see(/submitted or discarded/);

  await app.goOnline();
  await Promise.all([app, other].map((tab) => tab.see('Sync: Everything is sent')));
  assert.deepEqual((await stored()).map(({ answers }) => answers.village).sort(), [...'ABCDF']);
});

journey('unsent work downloads as one file, photos included', async ({ app, server }) => {
  const { fillPath } = await leaveForTheField({ app, server }, [
    { key: 'photos', label: 'Photos', type: 'photo' },
  ]);
  await app.open(fillPath);
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await app.see('Photo 1');
  await submitVillages(app, 'São Tomé');
  await app.press('Offline – 1 item queued');
  await app.see(/This browser may clear unsent work/);

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Save unsent work to a file'),
  ]);
  const { queue, photos } = JSON.parse(await readFile(await download.path(), 'utf8'));
  const [[name, base64]] = Object.entries(photos);
  assert.deepEqual(queue[0].body.answers, { village: 'São Tomé', photos: [`local:${name}`] });
  assert.equal(Buffer.from(base64, 'base64').toString('hex', 0, 2), 'ffd8');
});

/** Puts a proxy before the server, which can serve another release, or fail to serve all of one. */
const withReleases = async ({ startServer }) => {
  const server = await startServer();
  const release = { isNew: false };
  const EDITS = {
    '/app/sw.js': (source) => source.replace(/(index\.html",revision:")/, '$1new'),
    '/app/index.html': (source) => source.replace('<html', '<html data-release="new"'),
  };
  const proxy = createServer((incoming, outgoing) => {
    const { url, method } = incoming;
    if (release.isCutShort && url.startsWith('/app/index.html')) {
      outgoing.destroy();
      return;
    }
    const edit = release.isNew && EDITS[url.split('?')[0]];
    const headers = edit ? {} : incoming.headers;
    const pass = async (reply) => {
      if (!edit) return reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      outgoing.setHeader('content-type', reply.headers['content-type']);
      return outgoing.end(edit(await text(reply)));
    };
    incoming.pipe(
      request(server.url + url, { method, headers }, pass).on('error', () => outgoing.destroy()),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${proxy.address().port}`;
  return { server: { ...server, url }, release, stop: () => proxy.close().closeAllConnections() };
};

journey(
  'a new release takes over at a later load, with forms and drafts intact',
  async ({ app, server, release }) => {
    const { fillPath } = await leaveForTheField({ app, server });
    await app.open(fillPath);
    await app.type('Village', 'Kibera');
    await app.see('Draft saved');

    release.isNew = true;
    await app.goOnline();
    await app.restart();
    await eventually(async () =>
      assert.ok(
        await app.page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)),
      ),
    );
    assert.equal(await app.page.getAttribute('html', 'data-release'), null);

    await app.goOffline();
    await app.restart();
    await app.page.waitForSelector('html[data-release=new]');
    assert.equal(await app.valueOf('Village'), 'Kibera');
  },
  { start: withReleases },
);

journey(
  'there is no tick until the app is stored, and a failed install is tried again',
  async ({ app, server, release }) => {
    release.isCutShort = true;
    await app.signIn(await addPerson(await seedProject(server), 'field'));
    await app.press('sync-status');
    await app.see(/Last synced/);
    await app.see('Downloading for offline use');

    release.isCutShort = false;
    await app.see('This device is ready to work offline.');
    await app.goOffline();
    await app.restart();
    await app.see('Sync: Offline');
  },
  { start: withReleases },
);

journey('a sign-out made offline ends the session once it can', async ({ app, server }) => {
  const signIn = app.page.waitForResponse(/auth\/login/).then((reply) => reply.json());
  const { field } = await leaveForTheField({ app, server });
  const { refreshToken } = await signIn;
  const renew = async () => (await field.send('POST', '/auth/refresh', { refreshToken })).status;
  await app.open('account');
  await app.press('Sign out');
  await app.press('Sign out anyway');
  await app.see('Password');
  await app.restart();
  assert.equal(await renew(), 200);

  await app.see('Password');
  await app.goOnline();
  await eventually(async () => assert.equal(await renew(), 401));
});

journey('the browser finds nothing against installing the app', async ({ app }) => {
  await app.open();
  await app.see('Password');
  const session = await app.page.context().newCDPSession(app.page);
  const { errors, data } = await session.send('Page.getAppManifest');
  assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone']);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one.
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );
});
