import { getOpenStatus, weeklyHoursSchema } from '@townlane/contract';

import { getBusinessBadge } from '@/features/businesses/formatBusiness';
import { describeOpenStatus } from '@/features/businesses/formatHours';

describe('describeOpenStatus', () => {
  const hours = weeklyHoursSchema.parse({
    mon: [
      { open: '09:00', close: '14:00' },
      { open: '16:30', close: '24:00' },
    ],
    sat: [{ open: '00:00', close: '24:00' }],
    sun: [{ open: '00:00', close: '20:00' }],
  });

  // January 11, 2027 is a Monday.
  it.each([
    ['2027-01-11T10:00Z', 'Open until 2 PM'],
    ['2027-01-11T13:45Z', 'Closes soon at 2 PM'],
    ['2027-01-11T15:00Z', 'Closed opens 4:30 PM'],
    ['2027-01-11T20:00Z', 'Open until midnight'],
    ['2027-01-16T08:00Z', 'Open 24 hours'],
    ['2027-01-17T21:00Z', 'Closed opens 9 AM Mon'],
  ])('at %s reads "%s"', (instant, expectedText) => {
    const { label, detail } = describeOpenStatus(getOpenStatus(hours, 'UTC', new Date(instant)));

    expect(`${label} ${detail}`.replace(/\s/g, ' ')).toBe(expectedText);
  });
});

describe('getBusinessBadge', () => {
  const now = new Date('2027-01-11T12:00Z');
  const newBusiness = {
    ownerId: 'owner',
    campaign: null,
    medianReplySeconds: null,
    hireCount: 0,
    createdAt: '2027-01-01T12:00Z',
  };

  it.each([
    ['20% off', { campaign: { title: '20% off', endsAt: '2027-01-12T00:00Z' }, hireCount: 3 }],
    ['Hired 3 times', { campaign: { title: '20% off', endsAt: now.toISOString() }, hireCount: 3 }],
    ['Replies in about 15 min', { medianReplySeconds: 840, hireCount: 3 }],
    ['Hired once', { medianReplySeconds: 90_000, hireCount: 1 }],
    ['New on Townlane', {}],
    [undefined, { ownerId: null }],
    [undefined, { createdAt: '2026-11-01T12:00Z' }],
  ])('is %s for %j', (expectedLabel, overrides) => {
    expect(getBusinessBadge({ ...newBusiness, ...overrides }, now)?.label).toBe(expectedLabel);
  });
});
