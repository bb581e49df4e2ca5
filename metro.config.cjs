const { realpathSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro reads nothing outside its watched folders, and node_modules may be a link.
  watchFolders: [realpathSync(`${__dirname}/node_modules`)],
});
