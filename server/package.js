import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The path of a file or folder that ships in this package. */
export const packagePath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const { version, description } = JSON.parse(readFileSync(packagePath('package.json')));
