import { filesUnder, inProject, remakeWhenChanged, ROOT } from './project.js';

const ROOT_FILES = [
  'App.js',
  'app.json',
  'index.css',
  'index.html',
  'index.web.js',
  'package-lock.json',
  'scripts/trim-icons.js',
  'vite.config.js',
];

/** Builds the web app into dist/, unless dist/ already matches the sources. */
export const buildWeb = () =>
  remakeWhenChanged({
    inputs: [...ROOT_FILES, ...filesUnder('src', 'domain', 'public')].filter(
      (file) => !file.endsWith('.test.js'),
    ),
    stamp: 'dist/.sources',
    make: async () => {
      console.log('Building the web app…');
      const { build } = await import('vite');
      await build({ root: ROOT, logLevel: 'warn' });
    },
  });

if (process.argv[1] === inProject('scripts/build-web.js')) await buildWeb();
