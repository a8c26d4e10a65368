import { spawnBackend } from '@townlane/dev/testing/spawnBackend';

/** Starts one backend with the demo city, which all screenshot tests share. */
export default async function startDemoBackend() {
  const backendProcess = await spawnBackend({ hasDemoData: true });
  process.env.TEST_BACKEND_ADDRESSES = JSON.stringify(backendProcess.addresses);
  return () => backendProcess.stop();
}
