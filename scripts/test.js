import { availableParallelism } from 'node:os';
import { buildWeb } from './build-web.js';
import { installChromium, installPackages } from './install.js';
import { filesUnder, run } from './project.js';

// `npm test -- PATH…` runs only the test files whose paths start that way.
const wanted = process.argv.slice(2).map((start) => start.replace(/^\.\//, ''));
const files = filesUnder('domain', 'server', 'src', 'tests')
  .filter((file) => file.endsWith('.test.js'))
  .filter((file) => wanted.length === 0 || wanted.some((start) => file.startsWith(start)));

const inJest = (file) => /^tests\/(journeys|phone)\/|\.phone\.test\.js$/.test(file);
const inChromium = (file) => /^tests\/(journeys|browser)\//.test(file);

const cores = availableParallelism();
const NODE_TEST = ['--test', '--test-reporter=spec', `--test-concurrency=${cores}`];
const CHROMIUM = ['--test-reporter=spec', 'tests/support/browser/runFiles.js'];
const JEST = ['node_modules/jest/bin/jest.js', `--maxWorkers=${cores}`, '--runTestsByPath'];

const suites = [
  ['Rules, services and API', NODE_TEST, files.filter((f) => !inJest(f) && !inChromium(f))],
  ['Android files in Jest', JEST, files.filter(inJest)],
  ['Chromium', CHROMIUM, files.filter(inChromium)],
].filter(([, , chosen]) => chosen.length > 0);

if (suites.length === 0) {
  console.error(`No test file's path starts with ${wanted.join(' or ')}`);
  process.exit(1);
}

installPackages();
if (files.some(inChromium)) await installChromium();
await buildWeb();

const results = suites.map(([name, runner, chosen]) => {
  console.log(`\n${name}\n`);
  const start = Date.now();
  const passed = run(process.execPath, [...runner, ...chosen]);
  if (!passed) process.exitCode = 1;
  return `${passed ? 'passed' : 'FAILED'}  ${name} (${Math.round((Date.now() - start) / 1000)} s)`;
});
console.log(`\n${results.join('\n')}`);
