import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'contract', include: ['packages/contract/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/tests/**/*.test.ts', 'dev/tests/**/*.test.ts'],
          globalSetup: 'apps/server/tests/support/globalSetup.ts',
          // Each file has its own server and database, so a worker loads the modules only once.
          isolate: false,
          env: { PGOPTIONS: '-c synchronous_commit=off' },
          testTimeout: 60_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000 } },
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
