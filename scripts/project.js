import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// These helpers run before anything is installed, so they use Node's own modules only.

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The absolute path of a file of the project. */
export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Every file under the given folders, relative to the project's root, with forward slashes. */
export const filesUnder = (...folders) =>
  folders
    .filter((folder) => existsSync(inProject(folder)))
    .flatMap((folder) => readdirSync(inProject(folder), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT, path.join(entry.parentPath, entry.name)))
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();

/** Runs a command in the project's root, showing its output, and says whether it succeeded. */
export const run = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options }).status === 0;

/** Calls `make` unless `stamp` shows that it has already run on files with this content. */
export const remakeWhenChanged = async ({ inputs, stamp, make }) => {
  const hash = createHash('sha256');
  inputs.forEach((file) => hash.update(file).update(readFileSync(inProject(file))));
  const fingerprint = hash.digest('hex');
  const stampFile = inProject(stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;

  await make();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, fingerprint);
};
