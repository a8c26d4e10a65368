import { describe, expect, it } from 'vitest';

import { parseConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/townlane',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'hello@townlane.example',
  AUTH_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/townlane',
  PUBLIC_URL: 'http://localhost:3000',
};

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/townlane'],
    ['AUTH_SECRET', 'short'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT_MULTIPLIER', '0'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });

  it('requires TRUST_PROXY for an https PUBLIC_URL', () => {
    const environment = { ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://townlane.example' };

    expect(() => parseConfig(environment)).toThrow('TRUST_PROXY');
  });

  it('trusts no proxy by default', () => {
    expect(parseConfig(REQUIRED_VARIABLES).trustProxy).toBe(0);
  });
});
