import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/townlane_dev';

/** DATABASE_URL from the environment, then from `.env`, then the default. */
export function getDevDatabaseUrl(): string {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a URL like ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}
