export default {
  getConstants: () => ({
    isTesting: true,
    isDisableAnimations: true,
    Version: 34,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
};
