import { describe, expect, it } from 'vitest';

import { getPeriodStatus } from './period';

describe('getPeriodStatus', () => {
  const period = { startsAt: '2030-05-01T10:00:00Z', endsAt: '2030-05-01T12:00:00Z' };

  it.each([
    ['2030-05-01T09:59:59.999Z', 'scheduled'],
    ['2030-05-01T10:00:00.000Z', 'running'],
    ['2030-05-01T11:59:59.999Z', 'running'],
    ['2030-05-01T12:00:00.000Z', 'ended'],
  ])('at %s is %s', (now, expectedStatus) => {
    expect(getPeriodStatus(period, new Date(now))).toBe(expectedStatus);
  });
});
