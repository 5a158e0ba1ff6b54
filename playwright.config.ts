import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/e2e/support/browser';

export default defineConfig<{ inputMethod: 'pointer' | 'keyboard' }>({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Tests spend much of their time waiting for the app's own timeouts, so each core takes a worker.
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'pointer', use: { inputMethod: 'pointer' } },
    { name: 'keyboard', testDir: 'test/e2e/acceptance', use: { inputMethod: 'keyboard' } },
  ],
});
