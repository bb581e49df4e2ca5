import { existsSync, readdirSync, rmSync } from 'node:fs';
import { readdir, rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { syncFile, syncFolder } from '../uploads/photoFolder.js';

// A backup folder holds one dated copy of the database for each backup, and one photo folder that
// they all share. These copies are never migrated, so their SQL relies on few columns.

const SNAPSHOT = /^fieldframe-\d{4}-[\dT-]+Z\.db$/;
const UNFINISHED = /^fieldframe.*\.db\.unfinished(-journal|-wal|-shm)?$/;
const INTERRUPTIONS = ['SIGINT', 'SIGTERM'];
const PHOTOS_AT_ONCE = 16;

export const newSnapshotIn = (folder) =>
  join(folder, `fieldframe-${new Date().toISOString().replace(/[:.]/g, '-')}.db`);

export const photosBeside = (snapshot) => join(dirname(snapshot), 'photos');

/** The snapshot that a path names: itself, or the newest one in it. */
export const findSnapshot = async (path) => {
  if (!existsSync(path)) throw new Error(`There is nothing at ${path}`);
  if ((await stat(path)).isFile()) return path;
  const names = (await readdir(path)).filter((name) => SNAPSHOT.test(name));
  if (names.length === 0) throw new Error(`There is no backup in ${path}`);
  return join(path, names.sort().at(-1));
};

/** Gives what `work(connection)` does, and closes the connection. */
export const withDatabase = async (file, options, work) => {
  const connection = new Database(file, { fileMustExist: true, ...options });
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
};

/**
 * Calls `copy({ id, userId })` for each upload in a database, and gives those for which it
 * resolved false, each with the id of a `submission` that shows it, or null.
 */
export const copyUploads = async (connection, copy) => {
  const uploads = connection.prepare('select id, userId from uploads').iterate();
  const failed = [];
  const takeTurns = async () => {
    for (const upload of uploads) if (!(await copy(upload))) failed.push(upload.id);
  };
  const turns = await Promise.allSettled(Array.from({ length: PHOTOS_AT_ONCE }, takeTurns));
  const fault = turns.find(({ status }) => status === 'rejected');
  if (fault) throw fault.reason;
  const claim = connection.prepare('select submissionId from submissionPhotos where uploadId = ?');
  return failed.map((id) => ({ id, submission: claim.pluck().get(id) ?? null }));
};

const clearUnfinished = (folder) => {
  for (const name of readdirSync(folder)) {
    if (UNFINISHED.test(name)) rmSync(join(folder, name), { force: true });
  }
};

/**
 * Has `make(path)` write a database that gets its real name last, so that one which has the name is
 * whole. A run that fails or is interrupted leaves nothing, and clears what a killed one left.
 */
export const writeDatabase = async (file, make) => {
  const [folder, unfinished] = [dirname(file), `${file}.unfinished`];
  const stop = (signal) => {
    clearUnfinished(folder);
    process.kill(process.pid, signal);
  };
  clearUnfinished(folder);
  for (const signal of INTERRUPTIONS) process.once(signal, stop);
  try {
    const result = await make(unfinished);
    await syncFile(unfinished);
    await rename(unfinished, file);
    await syncFolder(folder);
    return result;
  } catch (error) {
    rmSync(unfinished, { force: true });
    throw error;
  } finally {
    for (const signal of INTERRUPTIONS) process.off(signal, stop);
  }
};

export const countSubmissions = (connection) =>
  connection.prepare('select count(*) from submissions').pluck().get();
