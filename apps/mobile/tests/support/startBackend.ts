import { spawnBackend } from '@townlane/dev/testing/spawnBackend';

/** All test files share one server, so each test creates its own users and allocates its own city. */
export default async function startBackend() {
  globalThis.backendProcess = await spawnBackend();
  process.env.TEST_BACKEND_ADDRESSES = JSON.stringify(globalThis.backendProcess.addresses);
}
