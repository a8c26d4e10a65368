import { afterEach, expect, it, vi } from 'vitest';

import { getLocalTime } from './localTime';
import { getSupportedTimeZone } from './timeZones';

afterEach(() => vi.restoreAllMocks());

it.each(['America/Chicago', 'Europe/Kyiv'])('keeps %s where the runtime knows it', (timeZone) => {
  expect(getSupportedTimeZone(timeZone)).toBe(timeZone);
});

it('reads the time in a zone whose current name the runtime rejects', () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });

  expect(getLocalTime('2027-01-09T03:00:00Z', 'Asia/Kolkata')).toBe('08:30');
});
