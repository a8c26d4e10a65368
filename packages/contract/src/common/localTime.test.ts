import { expect, it } from 'vitest';

import { getLocalDate, getLocalTime, parseLocalDateTime } from './localTime';

it('reads the date in the given time zone', () => {
  expect(getLocalDate('2027-01-09T03:00:00Z', 'America/Chicago')).toBe('2027-01-08');
});

it('reads the time in the given time zone', () => {
  expect(getLocalTime('2027-01-09T03:00:00Z', 'America/Chicago')).toBe('21:00');
});

it.each([
  ['2027-01-08', '2027-01-08T15:00:00.000Z'],
  ['2027-07-08', '2027-07-08T14:00:00.000Z'],
])('parses 09:00 on %s with that day’s UTC offset', (date, expected) => {
  expect(parseLocalDateTime(date, '09:00', 'America/Chicago').toISOString()).toBe(expected);
});
