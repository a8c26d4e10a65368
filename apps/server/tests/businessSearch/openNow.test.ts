import { formatMinuteOfDay, listWeekRanges, WEEKDAYS, weeklyHoursSchema } from '@townlane/contract';
import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  dictionary,
  integer,
  oneof,
  record,
} from 'fast-check';
import { expect, it } from 'vitest';

import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const NEW_YORK_ID = 5128581;
const OVERNIGHT = [{ open: '19:00', close: '02:00' }];
const WITH_BREAK = [
  { open: '09:00', close: '14:00' },
  { open: '16:30', close: '20:00' },
];

const server = await setUpTestServer();

it.each([
  ['Monday 22:46 of a Monday night', { mon: OVERNIGHT }, '2027-01-11T22:46-06:00', 1],
  ['Tuesday 01:00 of a Monday night', { mon: OVERNIGHT }, '2027-01-12T01:00-06:00', 1],
  ['the closing minute', { mon: OVERNIGHT }, '2027-01-12T02:00-06:00', 0],
  ['Monday 01:00 of a Sunday night', { sun: OVERNIGHT }, '2027-01-11T01:00-06:00', 1],
  ['the opening minute after a DST change', { sun: OVERNIGHT }, '2027-03-14T19:00-05:00', 1],
  ['15:00 in a break', { mon: WITH_BREAK }, '2027-01-11T15:00-06:00', 0],
  ['any time when every day is closed', {}, '2027-01-11T12:00-06:00', 0],
  ['any time when the hours are unknown', null, '2027-01-11T12:00-06:00', 0],
])('applies the hours at %s', async (_description, hours, time, expectedCount) => {
  const { addBusiness, listNames } = await createSearchCity(server);
  await addBusiness({ hours: hours && weeklyHoursSchema.parse(hours) });
  server.clock.setTime(time);

  expect(await listNames({ openNow: true })).toHaveLength(expectedCount);
});

it('reads the time in the city’s time zone', async () => {
  const { addBusiness, listNames } = await createSearchCity(server, NEW_YORK_ID);
  await addBusiness({
    hours: weeklyHoursSchema.parse({ mon: [{ open: '09:00', close: '17:00' }] }),
  });
  server.clock.setTime('2027-01-11T20:00Z');

  expect(await listNames({ openNow: true })).toHaveLength(1);
});

it('derives the same open minutes as the contract for any hours', async () => {
  const time = oneof(constantFrom(0, 1439), integer({ min: 0, max: 1439 })).map(formatMinuteOfDay);
  const interval = record({ open: time, close: oneof(time, time, constantFrom('24:00')) });
  const dayHours = array(interval, { maxLength: 3 }).filter(
    (intervals) => weeklyHoursSchema.safeParse({ mon: intervals }).success,
  );

  await assert(
    asyncProperty(dictionary(constantFrom(...WEEKDAYS), dayHours), async (days) => {
      const hours = weeklyHoursSchema.parse(days);
      const { rows } = await server.dependencies.pool.query(
        `SELECT lower(minutes) AS start, upper(minutes) AS end
         FROM unnest(convert_hours_to_minutes($1)) AS minutes`,
        [hours],
      );
      expect(rows).toEqual(listWeekRanges(hours));
    }),
    { seed: 1, numRuns: 500 },
  );
});
