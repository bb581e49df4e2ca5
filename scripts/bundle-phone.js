import { mkdirSync } from 'node:fs';
import { inProject, run } from './project.js';

// Builds both release bundles and compiles Android's as Gradle does. It needs no SDK, and finds
// imports and syntax that only the browser accepts.

const OUTPUT = '.cache/phone';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const bundle = (platform) =>
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${OUTPUT}/${platform}.bundle`,
  ]);

const compile = () =>
  run(inProject('node_modules/hermes-compiler/hermesc', HERMESC), [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${OUTPUT}/android.hbc`,
    `${OUTPUT}/android.bundle`,
  ]);

mkdirSync(inProject(OUTPUT), { recursive: true });
if (bundle('android') && bundle('ios') && compile()) console.log(`The bundles are in ${OUTPUT}`);
else process.exitCode = 1;
