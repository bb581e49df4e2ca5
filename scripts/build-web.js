import { existsSync } from 'node:fs';
import { compressAssets } from './compress-assets.js';
import { filesUnder, inProject, remakeWhenChanged, ROOT } from './project.js';

const ROOT_FILES = [
  'App.js',
  'app.json',
  'index.css',
  'index.html',
  'index.web.js',
  'package-lock.json',
  'scripts/compress-assets.js',
  'scripts/trim-icons.js',
  'vite.config.js',
];

// npm hands --global on to the install that prepares a git URL, which then gets no build tools.
const GLOBAL_FROM_GIT = `npm cannot build a git URL during a global install. Use two steps:
  npm pack GIT_URL && npm install --global ./fieldframe-*.tgz`;

/** Builds the web app into dist/, unless dist/ already matches the sources. */
export const buildWeb = () =>
  remakeWhenChanged({
    inputs: [...ROOT_FILES, ...filesUnder('src', 'domain', 'public')].filter(
      (file) => !file.endsWith('.test.js'),
    ),
    stamp: 'dist/.sources',
    make: async () => {
      if (process.env.npm_config_global === 'true' && !existsSync(inProject('node_modules'))) {
        throw new Error(GLOBAL_FROM_GIT);
      }
      console.log('Building the web app…');
      const { build } = await import('vite');
      await build({ root: ROOT, logLevel: 'warn' });
      await compressAssets();
    },
  });

if (process.argv[1] === inProject('scripts/build-web.js')) await buildWeb();
