const SUPPORT = '<rootDir>/tests/support/phone';

// Packages that are published as JSX, TypeScript or ES modules.
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@notifee',
  '@bam.tech',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
  'standard-navigation',
];

// Jest runs the app's Android files. Everything else runs under `node --test`.
module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['**/*.phone.test.js', '<rootDir>/tests/(journeys|phone)/**/*.test.js'],
  testEnvironment: `${SUPPORT}/environment.cjs`,
  resolver: `${SUPPORT}/resolver.cjs`,
  moduleNameMapper: {
    '^#journey$': `${SUPPORT}/journey.js`,
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', `${SUPPORT}/setUp.js`],
  setupFilesAfterEnv: [`${SUPPORT}/resetBetweenTests.js`],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  // Longer than a journey's own deadline, after which it still stops its app and server.
  testTimeout: 360_000,
  watchman: false,
};
