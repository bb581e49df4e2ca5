// Used by Metro and Jest. The web build has its own settings in vite.config.js.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro handles import() itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
