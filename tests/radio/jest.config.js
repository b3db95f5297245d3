const { join } = require('node:path');
const { projects, testTimeout } = require('../../jest.config');

const rootDir = join(__dirname, '../..');

/** The phone projects, with Bluetooth's native modules only. */
const onRadio = (platform, tests) => ({
  ...projects.find(({ displayName }) => displayName === platform),
  rootDir,
  setupFiles: ['<rootDir>/tests/support/native/bridge.ts'],
  testMatch: [`<rootDir>/tests/radio/${tests}.test.ts`],
});

module.exports = {
  rootDir,
  testTimeout,
  projects: [onRadio('android', '*'), onRadio('ios', 'coreJob')],
};
