const path = require('node:path');
const { pathToFileURL } = require('node:url');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Lets tests import modules outside Jest's sandbox, where the real server can run. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.importInNode = (file) =>
      import(pathToFileURL(path.join(config.projectConfig.rootDir, file)));
  }
};
