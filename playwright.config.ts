import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/e2e/support/browser';

/** A container can report all of its host's cores, whatever its CPU quota. */
const MAX_WORKER_COUNT = 5;

export default defineConfig<{ inputMethod: 'pointer' | 'keyboard' }>({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // The extra worker uses the time in which a test waits for the app's own timeouts.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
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
    {
      name: 'keyboard',
      testDir: 'test/e2e/acceptance',
      // These repeat a check on another radio, with the same screens.
      grepInvert: /\(iphone\)/,
      use: { inputMethod: 'keyboard' },
    },
  ],
});
