// Jest takes one resolver, and React Native and Worklets each need their own.
const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
