import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/processes/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Each worker runs its own server, so tests in different workers share nothing.
  fullyParallel: true,
  workers: '50%',
  forbidOnly: true,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
