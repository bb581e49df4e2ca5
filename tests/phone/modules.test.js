import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const sources = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.web|\.ios|\.test)\.js$/.test(file))
  .map((file) => path.resolve('src', file));

const importedFromReactNative = (file) =>
  /import \{([^}]*)\} from 'react-native'/
    .exec(readFileSync(file, 'utf8'))?.[1]
    .match(/(?<=(^|,)\s*)\w+/g) ?? [];

// `npm test` also runs this file ahead of the journeys, to fill Jest's cache of compiled modules.

test('every module loads on Android, even those that the app loads on demand', () => {
  expect(sources.length).toBeGreaterThan(0);
  for (const file of [path.resolve('App.js'), ...sources]) jest.requireActual(file);
});

test('React Native has every export that the app imports', () => {
  const reactNative = jest.requireActual('react-native');
  const names = new Set(sources.flatMap(importedFromReactNative));
  expect([...names].filter((name) => !reactNative[name])).toEqual([]);
});
