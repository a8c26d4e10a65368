import { getDistanceMeters } from '@townlane/contract';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

async function listEventIds(query: object) {
  const response = await server.guest.get('/events', query).expect(200);
  return response.body.items.map((item) => item.id);
}

describe('GET /events', () => {
  it('lists events in progress and to come by their start', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const later = await createTestEvent(owner, business, createTestPeriod(5, 6));
    const inProgress = await createTestEvent(owner, business, createTestPeriod(-89 * 24, 24));
    await createTestEvent(owner, business, createTestPeriod(-3, -1));

    expect(await listEventIds({ cityId: city.id })).toEqual([inProgress.id, later.id]);
  });

  it.each([
    ['as upcoming', {}],
    ['under that date', { from: '2040-05-02', to: '2040-05-02' }],
  ])('lists a three-day event on its second day %s', async (_filterName, range) => {
    const { owner, business, city } = await createTestPublisher(server);
    const event = await createTestEvent(owner, business, {
      startsAt: '2040-05-01T10:00:00-05:00',
      endsAt: '2040-05-03T18:00:00-05:00',
    });

    server.clock.setTime('2040-05-02T12:00:00-05:00');

    expect(await listEventIds({ cityId: city.id, ...range })).toEqual([event.id]);
  });

  it.each([
    ['2040-04-30', '2040-04-30', 0],
    ['2040-05-01', '2040-05-01', 1],
    ['2040-05-02', '2040-05-02', 0],
    ['2040-05-02T04:00:00Z', '2040-05-02T06:00:00Z', 1],
  ])(
    'from %s to %s finds %i for an event at 22:00–24:00 city time on May 1',
    async (from, to, expectedCount) => {
      const { owner, business, city } = await createTestPublisher(server);
      await createTestEvent(owner, business, {
        startsAt: '2040-05-01T22:00:00-05:00',
        endsAt: '2040-05-02T00:00:00-05:00',
      });

      expect(await listEventIds({ cityId: city.id, from, to })).toHaveLength(expectedCount);
    },
  );

  it.each([{ from: 'tomorrow' }, { from: '2040-05-02', to: '2040-05-01' }, { cursor: 'abc' }])(
    'rejects %o',
    async (query) => {
      await server.guest.get('/events', { cityId: CHICAGO_ID, ...query }).expect(400);
    },
  );

  it('drops the events of a deleted business', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    await createTestEvent(owner, business);

    await owner.delete(`/businesses/${business.id}`).expect(204);

    expect(await listEventIds({ cityId: city.id })).toEqual([]);
  });
});

describe('an event’s venue', () => {
  const address = '900 W Armitage Ave 60614';

  async function createChicagoEvent(overrides = {}, businessOverrides = {}) {
    const owner = await createTestUser(server);
    const business = await createTestBusiness(owner, businessOverrides);
    return { owner, event: await createTestEvent(owner, business, overrides) };
  }

  it('is geocoded from its address, with the geocoder’s precision', async () => {
    const { body: geocoded } = await server.guest.get('/geocode', { cityId: CHICAGO_ID, address });

    const { event } = await createChicagoEvent({ address });

    expect(event).toMatchObject({ lat: geocoded.lat, locationPrecision: geocoded.precision });
  });

  it('never reveals the street of an owner who works from home', async () => {
    const { event } = await createChicagoEvent({}, { travelsToCustomers: true });

    expect(event.address).not.toContain('Halsted');
  });

  it.each([{ lat: 40.7, lng: -74 }, { lat: 41.9 }])('rejects the pin %o', async (pin) => {
    await expect(createChicagoEvent(pin)).rejects.toThrow('"lat"');
  });

  it('keeps its pin through an edit of the title', async () => {
    const { owner, event } = await createChicagoEvent({ address, lat: 41.8, lng: -87.6 });

    const response = await owner.patch(`/events/${event.id}`, { title: 'Open house' });

    expect(response.body).toEqual({ ...event, title: 'Open house' });
  });

  it('moves with a new address', async () => {
    const { owner, event } = await createChicagoEvent({ lat: 41.8, lng: -87.6 });

    const response = await owner.patch(`/events/${event.id}`, { address });

    expect(getDistanceMeters(event, response.body)).toBeGreaterThan(5_000);
  });
});

describe('event writes', () => {
  it.each([
    [4, 'The end must be later than the start.'],
    [6 + 90 * 24, 'An event can last up to 90 days.'],
  ])('rejects a start in 5 hours with an end in %i', async (endHours, expectedMessage) => {
    const { owner, business } = await createTestPublisher(server);

    await expect(createTestEvent(owner, business, createTestPeriod(5, endHours))).rejects.toThrow(
      expectedMessage,
    );
  });

  it.each([
    ['user', 400],
    ['moderator', 201],
  ] as const)('answers a %s’s event without a business with %i', async (role, expectedStatus) => {
    const user = await createTestUser(server, { role });
    const body = {
      title: 'Lakefront cleanup',
      description: '',
      cityId: CHICAGO_ID,
      lat: 41.9,
      lng: -87.62,
    };

    await user.post('/events', { ...body, ...createTestPeriod(5, 6) }).expect(expectedStatus);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/cancel'],
  ] as const)('refuses %s /events/:id%s to another user', async (method, suffix) => {
    const { owner, business } = await createTestPublisher(server);
    const event = await createTestEvent(owner, business);
    const otherUser = await createTestUser(server);

    await otherUser[method](`/events/${event.id}${suffix}`).expect(403);
  });

  it('takes a cancelled event off the city’s list', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const event = await createTestEvent(owner, business);

    await owner.post(`/events/${event.id}/cancel`).expect(200);

    expect(await listEventIds({ cityId: city.id })).toEqual([]);
  });

  it('answers 404 for a deleted event', async () => {
    const { owner, business } = await createTestPublisher(server);
    const event = await createTestEvent(owner, business);

    await owner.delete(`/events/${event.id}`).expect(204);

    await owner.get(`/events/${event.id}`).expect(404);
  });
});
