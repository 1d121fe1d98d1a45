const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./dev/server/chromium');

// With a PORT and a SITE folder each, several runs can share one checkout.
const PORT = process.env.PORT ?? '8090';
const SITE = process.env.SITE ?? 'dist/web';
const baseURL = `http://127.0.0.1:${PORT}`;

// Timeouts only detect hangs; the benchmark checks speed. They must cover the slowest steps, such as
// generating a sample logbook or attaching 40 photos, on a busy two-core machine.
const STEP_TIMEOUT_MS = 60000;
const TEST_TIMEOUT_MS = 300000;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: process.env.CI ? 2 : undefined,
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'npm run preview', url: baseURL, env: { PORT, SITE } },
});
