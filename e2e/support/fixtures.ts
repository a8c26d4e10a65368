import { test as baseTest, expect } from '@playwright/test';
import { createRemoteBackend, type RemoteBackend } from '@townlane/dev/testing/remoteBackend';
import { spawnBackend } from '@townlane/dev/testing/spawnBackend';

import { loadDemoFixture } from './loadDemoFixture';
import type { ScreenFixture } from './screens';

// The browser itself logs each failed request, including those that a test causes on purpose.
// The last message comes from the bottom sheet's web-only code, for each text input.
const IGNORED_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|could not find scrollable ref)/;

interface WorkerFixtures {
  backend: RemoteBackend;
  /** Only for screenshot tests, whose backend has the demo data. */
  demoFixture: ScreenFixture;
}

export const test = baseTest.extend<object, WorkerFixtures>({
  // Unless a global setup has started one, each worker has its own server, database and clock.
  backend: [
    async ({ browserName: _browserName }, provideFixture) => {
      const sharedAddresses = process.env.TEST_BACKEND_ADDRESSES;
      if (sharedAddresses) return provideFixture(createRemoteBackend(JSON.parse(sharedAddresses)));

      const backendProcess = await spawnBackend();
      await provideFixture(createRemoteBackend(backendProcess.addresses));
      await backendProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  demoFixture: [
    async ({ backend }, provideFixture) => provideFixture(await loadDemoFixture(backend)),
    { scope: 'worker' },
  ],

  async page({ page }, provideFixture) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !IGNORED_LOG_PATTERN.test(message.text())) problems.push(message.text());
    });
    await provideFixture(page);
    expect(problems, 'browser console errors and warnings').toEqual([]);
  },
});

export { expect };
