// These packages give React Native their ES module build, so Jest has to compile them too.
const ES_MODULES = ['immer', 'react-redux'];

function project(platform, folders) {
  const preset = `jest-expo/${platform}`;
  const [first, ...rest] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset,
    testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
    setupFiles: ['<rootDir>/test/support/jestSetup.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transformIgnorePatterns: [first.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...rest],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [project('ios', ['test']), project('android', ['test/services', 'test/screens'])],
};
