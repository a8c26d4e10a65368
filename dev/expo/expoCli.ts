import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI's version checks, telemetry, DevTools download and Bonjour broadcasts. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
