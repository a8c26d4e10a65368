import { addMinutes } from 'date-fns';
import { array, assert, date, integer, pre, property, record, tuple } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMinuteOfDay, getOpenStatus } from './openStatus';
import { WEEKDAYS, weeklyHoursSchema, type WeeklyHours } from './schemas';

const ALL_DAY = [{ open: '00:00', close: '24:00' }];
const OVERNIGHT = [{ open: '19:00', close: '02:00' }];
const OFFICE_DAY = [{ open: '09:00', close: '17:00' }];

function getStatusAt(days: Partial<WeeklyHours>, instant: string, timeZone = 'America/Chicago') {
  return getOpenStatus(weeklyHoursSchema.parse(days), timeZone, new Date(instant));
}

describe('weeklyHoursSchema', () => {
  it('reads an omitted day as closed', () => {
    expect(weeklyHoursSchema.parse({ mon: OFFICE_DAY }).tue).toEqual([]);
  });

  it.each([
    ['an unknown day', { monday: OFFICE_DAY }],
    ['an opening at 24:00', { mon: [{ open: '24:00', close: '02:00' }] }],
    ['equal opening and closing times', { mon: [{ open: '09:00', close: '09:00' }] }],
    ['overlapping intervals', { mon: [...OFFICE_DAY, { open: '16:00', close: '20:00' }] }],
    [
      'an interval inside an overnight one',
      { mon: [...OVERNIGHT, { open: '22:00', close: '23:00' }] },
    ],
  ])('rejects %s', (_description, hours) => {
    expect(weeklyHoursSchema.safeParse(hours).success).toBe(false);
  });
});

// January 11, 2027 is a Monday. Chicago's clocks change on March 14 and November 7.
describe('getOpenStatus', () => {
  it.each([
    ['mon', '2027-01-11T18:59-06:00', 'closed'],
    ['mon', '2027-01-11T19:00-06:00', 'open'],
    ['mon', '2027-01-11T22:46-06:00', 'open'],
    ['mon', '2027-01-12T01:00-06:00', 'open'],
    ['mon', '2027-01-12T02:00-06:00', 'closed'],
    ['mon', '2027-01-11T01:00-06:00', 'closed'],
    ['sun', '2027-01-10T22:46-06:00', 'open'],
    ['sun', '2027-01-11T01:00-06:00', 'open'],
    ['sat', '2027-03-14T01:59-06:00', 'open'],
    ['sat', '2027-03-14T03:00-05:00', 'closed'],
    ['sat', '2027-11-07T01:30-05:00', 'open'],
    ['sat', '2027-11-07T01:30-06:00', 'open'],
    ['sat', '2027-11-07T02:00-06:00', 'closed'],
  ])('with 19:00–02:00 on %s, at %s is %s', (weekday, instant, expectedState) => {
    expect(getStatusAt({ [weekday]: OVERNIGHT }, instant).state).toBe(expectedState);
  });

  it('names the end of a break', () => {
    const mon = [
      { open: '09:00', close: '14:00' },
      { open: '16:30', close: '20:00' },
    ];

    expect(getStatusAt({ mon }, '2027-01-11T15:00-06:00')).toMatchObject({
      state: 'closed',
      transition: { time: '16:30', dayOffset: 0 },
    });
  });

  it('finds a New York shop open at 20:00 in London', () => {
    const status = getStatusAt({ mon: OFFICE_DAY }, '2027-01-11T20:00Z', 'America/New_York');

    expect(status.state).toBe('open');
  });

  it('closes a Sunday night on Monday', () => {
    expect(getStatusAt({ sun: OVERNIGHT }, '2027-01-10T22:00-06:00')).toMatchObject({
      transition: { weekday: 'mon', time: '02:00', dayOffset: 1 },
    });
  });

  it('reopens a week later when only one day has hours', () => {
    expect(getStatusAt({ mon: OFFICE_DAY }, '2027-01-11T18:00-06:00')).toMatchObject({
      transition: { weekday: 'mon', time: '09:00', dayOffset: 7 },
    });
  });

  it.each([
    ['alwaysOpen', ALL_DAY],
    ['alwaysClosed', []],
  ])('reports %s for a week without a transition', (state, intervals) => {
    const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, intervals]));

    expect(getStatusAt(hours, '2027-01-11T12:00Z')).toEqual({ state });
  });
});

describe('getOpenStatus on arbitrary hours', () => {
  const timeArbitrary = integer({ min: 0, max: 47 }).map((index) => formatMinuteOfDay(index * 30));
  const dayArbitrary = array(
    record({ open: timeArbitrary, close: timeArbitrary }).filter(
      ({ open, close }) => open !== close,
    ),
    { maxLength: 2 },
  );
  const caseArbitrary = tuple(
    record(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayArbitrary]))),
    date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
  );

  function isWithinInterval(hours: WeeklyHours, instant: Date) {
    const time = instant.toISOString().slice(11, 16);
    const today = hours[WEEKDAYS.at(instant.getUTCDay() - 1)];
    const yesterday = hours[WEEKDAYS.at(instant.getUTCDay() - 2)];
    return (
      today.some(({ open, close }) => open <= time && (time < close || close < open)) ||
      yesterday.some(({ open, close }) => close < open && time < close)
    );
  }

  it('is open exactly within an interval', () => {
    assert(
      property(caseArbitrary, ([hours, now]) => {
        const { state } = getOpenStatus(hours, 'UTC', now);

        expect(state === 'open' || state === 'alwaysOpen').toBe(isWithinInterval(hours, now));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('changes state at the reported transition', () => {
    assert(
      property(caseArbitrary, ([hours, now]) => {
        const status = getOpenStatus(hours, 'UTC', now);
        pre('transition' in status);
        const transitionTime = addMinutes(now, status.transition.minutesFromNow);

        expect(isWithinInterval(hours, addMinutes(transitionTime, -1))).toBe(
          status.state === 'open',
        );
        expect(isWithinInterval(hours, transitionTime)).toBe(status.state === 'closed');
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
