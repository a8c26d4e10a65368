import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { BackendAddresses } from './remoteBackend';

interface BackendProcess {
  addresses: BackendAddresses;
  stop(): Promise<void>;
}

/** Starts backendMain.ts, which drops its database and exits when this process disconnects. */
export async function spawnBackend({ hasDemoData = false } = {}): Promise<BackendProcess> {
  // Jest loads this file as CommonJS, where import.meta does not exist.
  const entryPath = createRequire(path.resolve('package.json')).resolve(
    '@townlane/dev/testing/backendMain',
  );
  const child = fork(entryPath, hasDemoData ? ['--demo'] : [], { execArgv: ['--import', 'tsx'] });

  const addresses = await new Promise<BackendAddresses>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(new Error(`The test backend exited with code ${exitCode}`)),
    );
  });
  return {
    addresses,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
