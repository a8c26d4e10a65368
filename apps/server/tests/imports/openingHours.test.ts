import { listWeekRanges, MINUTES_PER_WEEK } from '@townlane/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createWeeklyHours } from '../../src/modules/imports/createWeeklyHours';
import { parseOpeningHours } from '../../src/modules/imports/parseOpeningHours';

describe('parseOpeningHours', () => {
  it.each([
    ['Mo-Fr 09:00-17:00', 'fri', ['09:00-17:00']],
    ['Mo-Fr 09:00-17:00', 'sat', []],
    ['Mo-Sa 12:00-14:00, 16:30-22:00', 'mon', ['12:00-14:00', '16:30-22:00']],
    ['Mo-Su 10:00-20:00; Tu off', 'tue', []],
    ['Fr 19:00-02:00', 'fri', ['19:00-02:00']],
    ['Su 19:00-02:00', 'sun', ['19:00-02:00']],
    ['Su 19:00-02:00', 'mon', []],
    ['Mo 18:00-00:00; Tu 10:00-12:00', 'mon', ['18:00-24:00']],
    ['24/7', 'wed', ['00:00-24:00']],
    ['Mo-Su,PH 08:00-23:00', 'thu', ['08:00-23:00']],
    ['Mon–Fri 08:00-17:00', 'mon', ['08:00-17:00']],
  ])('reads "%s" on %s', (value, weekday, expectedIntervals) => {
    const intervals = parseOpeningHours(value)[weekday];

    expect(intervals.map(({ open, close }) => `${open}-${close}`)).toEqual(expectedIntervals);
  });

  it.each([
    ['a season', 'Apr-Oct 10:00-18:00'],
    ['a holiday closure', 'Mo-Fr 09:00-18:00; PH off'],
    ['shorter holiday hours', 'Mo-Sa 10:00-22:00, Su,PH 12:00-20:00'],
    ['a date', 'Mo-Su 09:00-18:00; Dec 24 off'],
    ['one weekday a month', 'Sa[1] 10:00-14:00'],
    ['an open end', 'Mo-Sa 18:00+'],
    ['sunset', 'Mo-Su 10:00-sunset'],
    ['a comment', 'Mo-Fr 10:00-16:00 "by appointment"'],
    ['a 12-hour time', 'Mo-Fr 9:00-5:00'],
    ['days without times', 'We-Sa'],
    ['a night that the next rule replaces', 'We 17:00-01:00; Th-Sa 19:00-03:00'],
    ['a night before a closed day', 'Tu-Sa 20:00-02:00; Su off'],
    ['no open time', 'closed'],
    ['invalid syntax', 'call us first'],
  ])('leaves hours with %s unknown', (_description, value) => {
    expect(parseOpeningHours(value)).toBeNull();
  });
});

describe('createWeeklyHours', () => {
  it('keeps exactly the open minutes of any week', () => {
    const hourArbitrary = fc.integer({ min: 0, max: MINUTES_PER_WEEK / 60 });
    fc.assert(
      fc.property(fc.uniqueArray(hourArbitrary, { minLength: 6, maxLength: 6 }), (hours) => {
        const minutes = hours.map((hour) => hour * 60).sort((first, second) => first - second);
        const ranges = [0, 2, 4].map((index) => ({
          start: minutes[index],
          end: minutes[index + 1],
        }));

        expect(listWeekRanges(createWeeklyHours(ranges))).toEqual(ranges);
      }),
    );
  });
});
