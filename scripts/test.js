import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { installChromium, installPackages } from './install.js';
import { filesUnder, ROOT, run } from './project.js';

// `npm test -- PATH…` runs only the test files whose paths start that way.
const wanted = process.argv.slice(2).map((start) => start.replace(/^\.\//, ''));
const files = filesUnder('domain', 'server', 'src', 'tests')
  // WebKit, LibreOffice and GDAL are Debian's packages, which .ci/run installs.
  .filter((file) => file.endsWith('.test.js') && !/^tests\/(webkit|readers)\//.test(file))
  .filter((file) => wanted.length === 0 || wanted.some((start) => file.startsWith(start)));

const inJest = (file) => /^tests\/(journeys|phone)\/|\.phone\.test\.js$/.test(file);
const inChromium = (file) => /^tests\/(journeys|browser)\//.test(file);

// These tests often wait for a server, so one more than there are cores keeps all cores busy.
const workers = availableParallelism() + 1;
const NODE_TEST = ['--test', '--test-reporter=spec', `--test-concurrency=${workers}`];
const CHROMIUM = ['--test-reporter=spec', 'tests/support/browser/runFiles.js'];
const JEST = [
  // Each start of the app makes much short-lived garbage.
  '--max-semi-space-size=64',
  'node_modules/jest/bin/jest.js',
  `--maxWorkers=${workers}`,
  '--runTestsByPath',
];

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

// On an empty cache every Jest worker would compile the whole app, some of it in mid-journey.
const compiled =
  files.some(inJest) &&
  once(
    spawn(process.execPath, [...JEST, 'tests/phone/modules.test.js'], {
      cwd: ROOT,
      stdio: 'ignore',
    }),
    'exit',
  );
// In a process of its own, since Vite sets NODE_ENV to production and Jest would inherit that.
if (!run(process.execPath, ['scripts/build-web.js'])) process.exit(1);

const results = [];
for (const [name, runner, chosen] of suites) {
  console.log(`\n${name}\n`);
  const start = Date.now();
  if (runner === JEST) await compiled;
  const passed = run(process.execPath, [...runner, ...chosen]);
  if (!passed) process.exitCode = 1;
  const seconds = Math.round((Date.now() - start) / 1000);
  results.push(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
console.log(`\n${results.join('\n')}`);
