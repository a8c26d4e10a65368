import { REPAIRS_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { CHICAGO_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { buildBusinessInput, createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('POST /businesses', () => {
  it('publishes the business at once', async () => {
    const owner = await createTestUser(server);
    const { id } = await createTestBusiness(owner);

    const response = await server.guest.get(`/businesses/${id}`);

    expect(response.body).toMatchObject({
      ownerId: owner.id,
      name: 'Northside Pipe Works',
      categoryName: 'Plumbing',
      timeZone: 'America/Chicago',
      status: 'active',
      hours: null,
      photoUrls: [],
      ratingAvg: null,
      ratingCount: 0,
    });
  });

  it('creates one business for a retried request', async () => {
    const owner = await createTestUser(server);
    const sendRequest = () =>
      owner.post('/businesses', buildBusinessInput()).set('Idempotency-Key', 'registration-1');

    await Promise.all([sendRequest(), sendRequest()]);

    expect((await owner.get('/me/businesses')).body.items).toHaveLength(1);
  });

  it('requires sign-in', async () => {
    const response = await server.guest.post('/businesses', buildBusinessInput());

    expect(response.status).toBe(401);
  });

  it.each([
    ['name', { name: ' x ' }],
    ['name', { name: 'x'.repeat(101) }],
    ['categoryId', { categoryId: REPAIRS_CATEGORY_ID }],
    ['cityId', { cityId: 1 }],
    ['phone', { phone: '555-0142' }],
    ['phone', { phone: 'call us' }],
    ['website', { website: 'ftp://example.com' }],
    ['lat', { lat: 41.9 }],
    ['hours.mon.0.open', { hours: { mon: [{ open: '25:00', close: '17:00' }] } }],
  ])('reports an error on %s for %j', async (fieldName, overrides) => {
    const owner = await createTestUser(server);

    const response = await owner.post('/businesses', { ...buildBusinessInput(), ...overrides });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });

  it.each([
    [CHICAGO_ID, '(312) 555-0142', '+13125550142', '(312) 555-0142'],
    [CHICAGO_ID, '555.555.0142', '+15555550142', '(555) 555-0142'],
    [CHICAGO_ID, '312-555-0142 x12', '+13125550142', '(312) 555-0142 ext. 12'],
    [CHICAGO_ID, '+44 20 7946 0958', '+442079460958', '+44 20 7946 0958'],
    [MONTEVIDEO_ID, '099 123 456', '+59899123456', '099 123 456'],
  ])('in city %i, normalizes the phone number %s', async (cityId, text, phone, formattedPhone) => {
    const business = await createTestBusiness(await createTestUser(server), {
      cityId,
      phone: text,
    });

    expect(business).toMatchObject({ phone, formattedPhone });
  });

  it('makes the attached photos public', async () => {
    const owner = await createTestUser(server);
    const photoUrl = await uploadTestImage(owner);

    await createTestBusiness(owner, { photoUrls: [photoUrl] });

    expect((await server.guest.get(photoUrl)).status).toBe(200);
  });

  it('rejects a logo that another user uploaded', async () => {
    const logoUrl = await uploadTestImage(await createTestUser(server));
    const owner = await createTestUser(server);

    const response = await owner.post('/businesses', buildBusinessInput({ logoUrl }));

    expect(response.body.error.fields).toHaveProperty('logoUrl');
  });
});
