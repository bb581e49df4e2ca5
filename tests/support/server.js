import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Tests run from the project's root. Jest cannot parse `import.meta`, so the path starts there.
const CLI = resolve('server/cli.js');

const running = new Set();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Runs one statement on a PostgreSQL database, by default the one that DATABASE_URL names. */
export const administer = async (statement, url = process.env.DATABASE_URL) => {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty data folder and, when DATABASE_URL is set, an empty database on that server. */
export const createStorage = async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'fieldframe-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!process.env.DATABASE_URL) return { env: { DATA_DIR: dataDir }, remove: removeFolder };
  const database = `fieldframe_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${database}`);
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = database;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    remove: () => administer(`drop database ${database} with (force)`).then(removeFolder),
  };
};

const launchProcess = (env, onLog) =>
  new Promise((started, failed) => {
    const child = spawn(process.execPath, [CLI, 'serve'], { env: { ...process.env, ...env } });
    running.add(child);
    const kill = async (signal) => {
      if (!running.has(child)) return child.exitCode;
      child.kill(signal);
      return (await once(child, 'close'))[0];
    };
    let log = '';
    const hear = (chunk) => {
      onLog(String(chunk));
      log = `${log}${chunk}`.slice(-2000);
      const url = /listening on (http:[^"]+)/.exec(chunk)?.[1];
      if (url) started({ url, pid: child.pid, kill });
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    child.once('close', () => {
      running.delete(child);
      failed(new Error(`The server did not start:\n${log}`));
    });
  });

/**
 * Starts the real server in its own process, on a free port and empty storage. `settings` are
 * environment variables; pass another server's `env` to share its storage. `kill` ends the process
 * and keeps the data, `restart` brings it back at the same address, and `stop` clears up.
 */
export const startServer = async (settings = {}, launchFirst = launchProcess) => {
  const storage = settings.DATA_DIR ? undefined : await createStorage();
  const env = { HOST: '127.0.0.1', PORT: '0', SCRYPT_COST: '8', ...storage?.env, ...settings };
  const server = { env, dataDir: env.DATA_DIR, log: '' };
  let current;

  const start = async (launch, changes) => {
    current = await launch({ ...env, ...changes }, (text) => {
      server.log += text;
      if (text.includes('"level":50') && !server.expectsErrors) process.stderr.write(text);
    });
    Object.assign(server, { url: current.url, pid: current.pid });
  };

  server.kill = (signal = 'SIGKILL') => current.kill(signal);
  server.restart = async (changes) => {
    await server.kill('SIGTERM');
    await start(launchProcess, { PORT: new URL(server.url).port, ...changes });
  };
  server.stop = async () => {
    await server.kill();
    await storage?.remove();
  };

  await start(launchFirst).catch(async (error) => {
    await storage?.remove();
    throw error;
  });
  return server;
};
