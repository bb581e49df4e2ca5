// Freezes what a release's server stores, for server/db/upgrade.test.js. Run it from the root of an
// installed checkout of that release, once as it is and once with DATABASE_URL and pg_dump:
//   node PATH/scripts/freeze-server.js OUTPUT_FOLDER
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromRelease, seedEverything } from './freeze-server/seed.js';

const { startWithProvider } = await fromRelease('identityProvider');
const { contentsOf, inDatabase } = await fromRelease('operator');

const folder = join(process.argv[2], process.env.DATABASE_URL ? 'postgres' : 'sqlite');
const { server, provider, stop } = await startWithProvider();
try {
  const known = await seedEverything(server, provider);
  await server.kill('SIGTERM');
  const filled = await contentsOf(server.env);
  for (const { name } of await inDatabase(server.env, (trx) => trx.introspection.getTables())) {
    assert.ok(name in filled || name === 'socket_io_attachments', `No row was made in ${name}`);
  }
  const { DATA_DIR, DATABASE_URL } = server.env;
  const database = DATABASE_URL
    ? execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', DATABASE_URL])
    : await readFile(join(DATA_DIR, 'fieldframe.db'));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'database.gz'), gzipSync(database));
  await writeFile(join(folder, 'known.json.gz'), gzipSync(JSON.stringify(known)));
  await cp(join(DATA_DIR, 'photos'), join(folder, 'photos'), { recursive: true });
} finally {
  await server.stop().then(stop);
}
