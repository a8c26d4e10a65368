import { networkInterfaces } from 'node:os';

import { getDevDatabaseUrl } from '../database/databaseUrl';
import { readAvailablePort } from './ports';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

export interface DevSettings {
  databaseUrl: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
  /** The address at which a phone reaches this computer. Null offline, or with a loopback HOST. */
  lanAddress: string | null;
}

function findLanAddress(): string | null {
  if (LOOPBACK_HOSTS.includes(process.env.HOST ?? '')) return null;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? null;
}

export async function readDevSettings(): Promise<DevSettings> {
  // Also loads .env, so it comes first.
  const databaseUrl = getDevDatabaseUrl();
  return {
    databaseUrl,
    apiPort: await readAvailablePort('PORT', process.env),
    metroPort: await readAvailablePort('METRO_PORT', process.env),
    previewPort: await readAvailablePort('PREVIEW_PORT', process.env),
    lanAddress: findLanAddress(),
  };
}
