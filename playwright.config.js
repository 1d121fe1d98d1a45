const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./dev/server/chromium');

// With a PORT and a SITE folder each, several runs can share one checkout.
const PORT = process.env.PORT ?? '8090';
const SITE = process.env.SITE ?? 'dist/web';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: process.env.CI ? 2 : undefined,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'npm run preview', url: baseURL, env: { PORT, SITE } },
});
