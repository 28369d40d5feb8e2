import { defineConfig } from '@playwright/test';
import { browserPath } from '../scripts/browser.mjs';

export default defineConfig({
  outputDir: '../test-results',
  workers: 2,
  // On a shared machine. A test that needs its retry is still reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the university, so that any use of the device's zone shows.
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: browserPath() },
    screenshot: 'only-on-failure',
  },
});
