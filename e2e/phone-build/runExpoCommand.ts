import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from '@townlane/dev/expo/expoCli';
import { MOBILE_DIRECTORY } from '@townlane/dev/paths';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  API_URL: 'https://api.townlane.example',
};

/** Runs the Expo CLI on the phone app with a release build's settings, and returns its output. */
export async function runExpoCommand(args: string[], environment: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...RELEASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}
