import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    // The default leaves a core idle, and many tests only wait for a socket or a process.
    maxWorkers: availableParallelism() + 1,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: ['test/native/**', 'test/bluez/**', 'test/screens/**'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        // The "unit" project runs the same files on a slice of the inputs.
        test: {
          name: 'stress',
          include: ['test/stress/*.test.ts'],
          env: { WALK_ACTION_COUNT: '100000', FUZZ_INPUT_COUNT: '1000000' },
          testTimeout: 1_800_000,
        },
      },
      {
        test: {
          name: 'native',
          include: ['test/native/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
      {
        test: {
          name: 'bluez',
          include: ['test/bluez/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
