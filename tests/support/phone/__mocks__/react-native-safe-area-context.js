// The library's own double. The real provider draws nothing until native code reports the insets.
module.exports = jest.requireActual('react-native-safe-area-context/jest/mock').default;
