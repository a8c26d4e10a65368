import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getDevDatabaseUrl } from '../database/databaseUrl';
import { describeDatabaseError } from '../database/describeDatabaseError';
import { createDatabaseIfMissing } from '../database/manageDatabases';
import { findClosedPort } from './listeners';

const DATABASE_URL = 'postgres://dana:secret-password@db.example:6543/townlane_dev';

function createError(message: string, code?: string) {
  return Object.assign(new Error(message), { code });
}

describe('createDatabaseIfMissing', () => {
  it('names the address and the fix when no server listens', async () => {
    const port = await findClosedPort();

    const creation = createDatabaseIfMissing(`postgres://dana@127.0.0.1:${port}/townlane_dev`);

    await expect(creation).rejects.toThrow(
      `PostgreSQL is unreachable at 127.0.0.1:${port} (ECONNREFUSED). Start the server, or set DATABASE_URL in .env.`,
    );
  });
});

describe('describeDatabaseError', () => {
  const cases = [
    [
      'a wrong password',
      createError('password authentication failed', '28P01'),
      'PostgreSQL at db.example:6543 refused the login of role "dana"',
    ],
    [
      'a missing password',
      createError('SASL: client password must be a string'),
      'refused the login of role "dana"',
    ],
    [
      'a role without CREATEDB',
      createError('permission denied', '42501'),
      'As a superuser, run: ALTER ROLE "dana" CREATEDB;',
    ],
    [
      'an unknown host',
      createError('getaddrinfo', 'ENOTFOUND'),
      'unreachable at db.example:6543 (ENOTFOUND)',
    ],
    [
      'a timeout',
      createError('timeout expired'),
      'unreachable at db.example:6543 (timeout expired)',
    ],
    [
      'any other failure',
      createError('too many clients', '53300'),
      'PostgreSQL at db.example:6543 failed: too many clients',
    ],
  ];

  it.each(cases)('explains %s', (_name, error, expectedText) => {
    expect(describeDatabaseError(error, DATABASE_URL)).toContain(expectedText);
  });

  it.each(cases)('omits the password after %s', (_name, error) => {
    expect(describeDatabaseError(error, DATABASE_URL)).not.toContain('secret-password');
  });
});

describe('getDevDatabaseUrl', () => {
  it('rejects the URL of another database system', () => {
    vi.stubEnv('DATABASE_URL', 'mysql://localhost/townlane');
    onTestFinished(() => void vi.unstubAllEnvs());

    expect(getDevDatabaseUrl).toThrow('DATABASE_URL must be a URL like postgres://');
  });
});
