import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createFakeClock } from '../../tests/support/queue/fakeClock.js';
import { faults } from '../../tests/support/queue/faults.js';
import { startServer } from '../../tests/support/server.js';
import { signUp } from '../../tests/support/serverSeed.js';
import { logIn, readServerUrl } from './auth.js';
import { toBase64 } from './base64.js';
import { callServer, createClient } from './client.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const PHOTO_BYTES = 1_000_000;

/** Uploads a photo at 5 kB/s, of which the system takes `buffered` bytes early, until `stopsAt`. */
const uploadSlowly = async ({ buffered = 0, stopsAt = PHOTO_BYTES }) => {
  const clock = createFakeClock();
  const transport = (request) =>
    new Promise((resolve, reject) => {
      faults.stalled({ args: [request] }).catch(reject);
      const move = (sent) => {
        if (sent + buffered <= PHOTO_BYTES) request.onUploadProgress({ loaded: sent + buffered });
        if (sent === PHOTO_BYTES)
          resolve({ status: 201, headers: {}, data: { url: '/uploads/1' } });
        else if (sent < stopsAt) clock.after(1000, () => move(sent + 5000));
      };
      move(0);
    });
  const startedAt = clock.now();
  const outcome = callServer({ clock, transport }, {}).catch((error) => error);
  while (clock.skip() !== undefined);
  return { ...(await outcome), seconds: (clock.now() - startedAt) / 1000 };
};

test('a photo that moves at 5 kB/s finishes, also when the system hides its last part', async () => {
  assert.equal((await uploadSlowly({})).status, 201);
  assert.equal((await uploadSlowly({ buffered: PHOTO_BYTES })).status, 201);
});

test('a photo that stalls times out', async () => {
  const { code, seconds } = await uploadSlowly({ stopsAt: 20_000 });
  assert.deepEqual([code, seconds], ['timedOut', 44]);
});

test("a refusal carries the server's status and wording, also when a file was asked for", async () => {
  const { email, token } = await signUp(server);
  await assert.rejects(logIn(server.url, { email, password: 'not the password' }), {
    name: 'ApiError',
    status: 401,
  });
  const client = createClient({ serverUrl: server.url, credentials: { get: () => ({ token }) } });
  const asBrowser = { url: '/uploads/none', responseType: 'arraybuffer', adapter: 'fetch' };
  await assert.rejects(client.request(asBrowser), { status: 404, message: /photo/ });
});

test('a full address in a request still goes to our own server', async (t) => {
  const other = await startServer();
  t.after(other.stop);
  await assert.rejects(callServer({ serverUrl: server.url }, { url: `${other.url}/health` }), {
    status: 404,
  });
});

test('every way of typing one server gives the same address', () => {
  for (const typed of [
    'data.example.org',
    ' Data.Example.org/ ',
    'HTTPS://data.example.org:443',
    'https://data.example.org/app/projects/1?tab=forms#top',
  ]) {
    assert.equal(readServerUrl(typed), 'https://data.example.org');
  }
  assert.equal(readServerUrl('http://10.0.0.5:4000/app'), 'http://10.0.0.5:4000');
  assert.equal(readServerUrl('example.org/Apps/field/'), 'https://example.org/Apps/field');
  for (const typed of ['', 'https://', 'ftp://example.org', 'my server', 'amina@example.org']) {
    assert.throws(() => readServerUrl(typed), { code: 'badServerAddress' });
  }
});

test("base64 agrees with Node's at any length", () => {
  const lengths = fc.oneof(fc.nat(10), fc.integer({ min: 24_570, max: 24_580 }), fc.nat(100_000));
  fc.assert(
    fc.property(lengths, fc.uint8Array({ minLength: 1 }), (length, pattern) => {
      const bytes = Buffer.alloc(length, pattern);
      assert.equal(toBase64(bytes), bytes.toString('base64'));
    }),
    { seed: 5, numRuns: 50 },
  );
});
