import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['packages/contract/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/tests/**/*.test.ts', 'dev/tests/**/*.test.ts'],
          globalSetup: 'apps/server/tests/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'phone-build',
          include: ['e2e/phone-build/*.test.ts'],
          // Loading a Metro config empties NativeWind's shared style cache.
          fileParallelism: false,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
