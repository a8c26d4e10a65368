import { addDaysToDate, parseLocalDateTime } from '@townlane/contract';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestEvent, createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import { runPeriodicJob } from '../support/jobs';
import { setUpNotificationServer } from '../support/notifications';

const { server, collectNotifications, createPendingOffer } = await setUpNotificationServer();

const TIME_ZONE = 'America/Chicago';
const START_DATE = '2020-05-04';

function getCityTime(day: number, time: string) {
  return parseLocalDateTime(addDaysToDate(START_DATE, day), time, TIME_ZONE).toISOString();
}

async function runReminders(day: number, time = '12:00') {
  server.clock.setTime(getCityTime(day, time));
  await runPeriodicJob(server, 'remind_expiring_listings');
  await runPeriodicJob(server, 'remind_upcoming_events');
  await runPeriodicJob(server, 'announce_expired_requests');
}

/** A user who is interested in an event on the evening of day 3. */
async function createInterestedUser() {
  const { owner, business } = await createTestPublisher(server);
  const period = { startsAt: getCityTime(3, '20:00'), endsAt: getCityTime(3, '22:00') };
  const event = await createTestEvent(owner, business, period);
  const user = await createTestUser(server);
  await user.put(`/events/${event.id}/interest`);
  return { owner, user, event };
}

beforeEach(() => server.clock.setTime(getCityTime(0, '10:00')));

describe('the listing reminder', () => {
  it.each([
    { day: 56, time: '12:00', expectedCount: 0 },
    { day: 57, time: '12:00', expectedCount: 1 },
    { day: 58, time: '03:00', expectedCount: 0 },
  ])('numbers $expectedCount on day $day at $time', async ({ day, time, expectedCount }) => {
    const seller = await createTestUser(server);
    await createTestListing(seller);

    await runReminders(day, time);

    expect(await collectNotifications(seller, 'listing_expiring')).toHaveLength(expectedCount);
  });

  it('comes once for an expiry', async () => {
    const seller = await createTestUser(server);
    const listing = await createTestListing(seller);

    await runReminders(58);
    await runReminders(59);

    expect(await collectNotifications(seller, 'listing_expiring')).toMatchObject([
      { title: 'Your listing expires soon', path: `/listings/${listing.id}` },
    ]);
  });

  it('comes again before a renewed listing expires', async () => {
    const seller = await createTestUser(server);
    const listing = await createTestListing(seller);
    await runReminders(58);
    await seller.post('/notifications/read');

    await seller.post(`/listings/${listing.id}/renew`);
    await runReminders(116);

    expect(await collectNotifications(seller, 'listing_expiring')).toMatchObject([
      { isRead: false },
    ]);
  });

  it('skips a closed listing', async () => {
    const seller = await createTestUser(server);
    const listing = await createTestListing(seller);
    await seller.post(`/listings/${listing.id}/close`);

    await runReminders(58);

    expect(await collectNotifications(seller, 'listing_expiring')).toEqual([]);
  });
});

describe('the event reminder', () => {
  it('reaches only interested users, once, on the day before', async () => {
    const { owner, user, event } = await createInterestedUser();

    await runReminders(2, '09:00');
    await runReminders(2, '10:00');

    expect(await collectNotifications(user, 'event_reminder')).toMatchObject([
      { title: `“${event.title}” is tomorrow`, path: `/events/${event.id}` },
    ]);
    expect(await collectNotifications(owner, 'event_reminder')).toEqual([]);
  });

  it.each([
    [1, '20:30'],
    [2, '08:00'],
  ])('is not due on day %i at %s', async (day, time) => {
    const { user } = await createInterestedUser();

    await runReminders(day, time);

    expect(await collectNotifications(user, 'event_reminder')).toEqual([]);
  });

  it('reads "today" on the day of the event', async () => {
    const { user, event } = await createInterestedUser();
    await runReminders(2);

    server.clock.setTime(getCityTime(3, '08:00'));

    expect(await collectNotifications(user, 'event_reminder')).toMatchObject([
      { title: `“${event.title}” is today` },
    ]);
  });
});

describe('a cancelled event', () => {
  it('is announced to interested users, but not to its organiser', async () => {
    const { owner, user, event } = await createInterestedUser();
    await owner.put(`/events/${event.id}/interest`);

    await owner.post(`/events/${event.id}/cancel`).expect(200);

    expect(await collectNotifications(user, 'event_cancelled')).toMatchObject([
      { title: `“${event.title}” was cancelled` },
    ]);
    expect(await collectNotifications(owner, 'event_cancelled')).toEqual([]);
  });

  it('loses its reminder', async () => {
    const { owner, user, event } = await createInterestedUser();
    await runReminders(2);

    await owner.post(`/events/${event.id}/cancel`);

    expect(await collectNotifications(user, 'event_reminder')).toEqual([]);
  });
});

describe('an expired request', () => {
  it.each([
    [13, []],
    [14, [{ title: 'Dana’s request expired without a hire' }]],
  ])('on day %i gives a business with a pending offer %j', async (day, expectedNotifications) => {
    const { owner } = await createPendingOffer();

    await runReminders(day);

    expect(await collectNotifications(owner, 'offer_rejected')).toMatchObject(
      expectedNotifications,
    );
  });
});
