#!/usr/bin/env node
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { description, packagePath, version } from './package.js';
import { readSettings } from './settings.js';

// Each file in commands/ exports `summary`, `run(settings, ...values)` and, if it takes any
// values, their names as `parameters`.
const COMMANDS = readdirSync(packagePath('server/commands'))
  .filter((file) => !file.endsWith('.test.js'))
  .map((file) => basename(file, '.js'));

const SETTINGS_HELP = `Settings are environment variables:
  PORT          4000 unless set
  HOST          127.0.0.1 unless set; 0.0.0.0 lets other machines connect
  DATA_DIR      holds the database and photos; a folder of your user account unless set
  DATABASE_URL  a PostgreSQL database to use in place of the embedded one
  PUBLIC_URL    the address at which people reach this server
  TRUST_PROXY   true when all requests come through one reverse proxy

The rest are in ${packagePath('docs/deployment.md')}`;

const load = async (name) => {
  const { summary, run, parameters = [] } = await import(`./commands/${name}.js`);
  return { summary, run, parameters, usage: [name, ...parameters].join(' ') };
};

const help = async () => {
  const commands = await Promise.all(COMMANDS.map(load));
  const width = Math.max(...commands.map(({ usage }) => usage.length));
  const lines = commands.map(({ usage, summary }) => `  ${usage.padEnd(width)}  ${summary}`);
  const usage = 'Usage: fieldframe COMMAND | --help | --version';
  return [description, usage, `Commands:\n${lines.join('\n')}`, SETTINGS_HELP].join('\n\n');
};

const main = async (words) => {
  const [name, ...values] = words;
  if (name === '--version') return console.log(version);
  if (!name || words.includes('--help') || words.includes('-h')) return console.log(await help());
  if (!COMMANDS.includes(name)) throw new Error(`There is no command "${name}". Try --help.`);
  const { run, parameters, usage } = await load(name);
  if (values.length !== parameters.length) throw new Error(`Usage: fieldframe ${usage}`);
  return run(readSettings(), ...values);
};

main(process.argv.slice(2)).catch((error) => {
  console.error(`fieldframe: ${error.message}`);
  process.exitCode = 1;
});
