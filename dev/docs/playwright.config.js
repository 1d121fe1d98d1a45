const { defineConfig } = require('@playwright/test');
const testConfig = require('../../playwright.config');

// `npm run docs` uses the Playwright runner for its web server, fixtures and app driver.
module.exports = defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'generateAssets.js',
  outputDir: '../../test-results/docs',
  use: { ...testConfig.use, deviceScaleFactor: 2, timezoneId: 'Europe/Warsaw' },
  webServer: { ...testConfig.webServer, cwd: '../..' },
});
