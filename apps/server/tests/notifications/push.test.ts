import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { enqueueJob } from '../../src/jobs/enqueueJob';
import { runQueuedJobs } from '../support/jobs';
import { registerDevice, setUpNotificationServer } from '../support/notifications';

const { server, gateway, collectMails, collectNotifications, collectPushes, createPendingOffer } =
  await setUpNotificationServer();

describe('the push payload', () => {
  it('is an alert with its data as an object on iOS', async () => {
    const { customer, request } = await createPendingOffer();

    expect(await collectPushes(customer.id)).toMatchObject([
      {
        platform: 1,
        topic: 'app.townlane.mobile',
        title: 'New offer from Northside Pipe Works',
        message: '$190 · Replace kitchen faucet',
        data: { body: { userId: customer.id, path: `/quote-requests/${request.id}` } },
      },
    ]);
  });

  it('is a data message without a topic on Android', async () => {
    const { customer, request } = await createPendingOffer();

    await registerDevice(customer, 'fcm:token', 'android');

    expect(await collectPushes('fcm:token')).toEqual([
      {
        notif_id: expect.any(String),
        platform: 2,
        priority: 'high',
        tokens: ['fcm:token'],
        data: expect.objectContaining({
          message: '$190 · Replace kitchen faucet',
          body: expect.stringContaining(`"path":"/quote-requests/${request.id}"`),
        }),
      },
    ]);
  });
});

describe('device tokens', () => {
  it('go with the session on sign-out', async () => {
    const { customer } = await createPendingOffer();

    await customer.post('/auth/signout');

    expect(await collectPushes(customer.id)).toEqual([]);
  });

  it('move to the next account on the device, without the pushes of the previous one', async () => {
    const { customer, owner } = await createPendingOffer();

    await registerDevice(owner, customer.id);

    expect(await collectPushes(customer.id)).toMatchObject([
      { data: { body: { userId: owner.id } } },
    ]);
  });

  it('are replaced by the session’s next token', async () => {
    const { customer } = await createPendingOffer();

    await registerDevice(customer, 'rotated');

    expect(await collectPushes('rotated')).toHaveLength(1);
    expect(await collectPushes(customer.id)).toEqual([]);
  });

  it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
    'are deleted after the reply "%s"',
    async (error) => {
      const { customer } = await createPendingOffer();
      gateway.errorsByToken.set(customer.id, error);

      await runQueuedJobs(server);

      const { body: exportedData } = await customer.get('/me/export');
      expect(exportedData.records.pushDevices).toEqual([]);
    },
  );

  it.each(['', 'a/b', 'a'.repeat(1025)])('are refused when malformed (case %#)', async (token) => {
    const user = await createTestUser(server);

    const response = await user.put('/me/push-token', { platform: 'ios', token });

    expect(response.status).toBe(400);
  });
});

describe('retries', () => {
  it('sends nothing twice when the event’s job runs again', async () => {
    const { customer, offer } = await createPendingOffer();
    await runQueuedJobs(server);

    await enqueueJob(server.dependencies.pool, 'notify_offer_sent', { offerId: offer.id });

    expect(await collectNotifications(customer, 'offer_received')).toHaveLength(1);
    expect(await collectPushes(customer.id)).toHaveLength(1);
    expect(await collectMails(customer)).toHaveLength(1);
  });

  it('lists and emails a notification during a gateway outage', async () => {
    gateway.isAvailable = false;

    const { customer } = await createPendingOffer();

    expect(await collectNotifications(customer, 'offer_received')).toHaveLength(1);
    expect(await collectMails(customer)).toHaveLength(1);
  });

  it('pushes once after a gateway outage, even if the app registered again meanwhile', async () => {
    gateway.isAvailable = false;
    const { customer } = await createPendingOffer();
    await runQueuedJobs(server);
    await registerDevice(customer);

    gateway.isAvailable = true;

    expect(await collectPushes(customer.id)).toHaveLength(1);
  });

  it('retries only the device that failed', async () => {
    const { customer } = await createPendingOffer();
    await registerDevice(await createTestUser(server, { email: customer.email }), 'tablet');
    gateway.errorsByToken.set('tablet', 'ServiceUnavailable');
    await runQueuedJobs(server);

    gateway.errorsByToken.delete('tablet');

    expect(await collectPushes('tablet')).toHaveLength(1);
    expect(await collectPushes(customer.id)).toHaveLength(1);
  });

  it('drops a delayed push whose subject is gone', async () => {
    gateway.isAvailable = false;
    const { customer, owner } = await createPendingOffer();
    await runQueuedJobs(server);

    await owner.post('/me/delete-request');
    gateway.isAvailable = true;

    expect(await collectPushes(customer.id)).toEqual([]);
  });
});
