const presetResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// Metro follows socket.io's "browser" field, which swaps out its Node transports. Jest does not.
const asOnPhone = (request, { basedir }) =>
  basedir.includes('engine.io-client') ? request.replace(/\.node\.js$/, '.js') : request;

// Metro also prefers a package's "react-native" entry to its "main".
const packageFilter = (manifest) =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  reanimatedResolver(asOnPhone(request, options), {
    ...options,
    defaultResolver: (name, given) =>
      presetResolver(name, { ...given, packageFilter, defaultResolver: options.defaultResolver }),
  });
