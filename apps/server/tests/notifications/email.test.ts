import type { NotificationSetting } from '@townlane/contract';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { runQueuedJobs } from '../support/jobs';
import { setUpNotificationServer } from '../support/notifications';

const { server, collectMails, collectNotifications, collectPushes, createPendingOffer } =
  await setUpNotificationServer();

const SETTINGS_PATH = '/me/notification-settings';

async function readHeaderText(user: TestUser) {
  const [mail] = await collectMails(user);
  return mail?.headerLines.map(({ line }) => line).join('\n') ?? '';
}

async function readUnsubscribePath(user: TestUser) {
  const pattern = /List-Unsubscribe:\s+<http:\/\/townlane\.example(\S+)>/;
  return pattern.exec(await readHeaderText(user))?.[1] ?? '';
}

async function listDisabledSettings(user: TestUser) {
  const { body } = await user.get(SETTINGS_PATH);
  return body.settings.filter((setting: NotificationSetting) => !setting.isEnabled);
}

describe('notification emails', () => {
  it('describes a request and links to it', async () => {
    const { owner, request } = await createQuoteScenario(server);

    const [mail] = await collectMails(owner);

    expect(mail?.subject).toBe('New quote request from Dana');
    expect(mail?.text).toContain(
      `/open?path=/businesses/${owner.businessId}/quote-requests/${request.id}`,
    );
  });

  it('escapes a user’s markup', async () => {
    const { owner } = await createQuoteScenario(server, { title: 'Fix a <b>big</b> leak' });

    const [mail] = await collectMails(owner);

    expect(mail?.html).toContain('Fix a &lt;b&gt;big&lt;/b&gt; leak');
  });

  it.each([
    [421, 1],
    [450, 1],
    [550, 0],
  ])('after the SMTP reply %i, sends %i email and no second push', async (code, expectedCount) => {
    const { customer } = await createPendingOffer();
    server.smtpServer.refusalCodes.set(customer.email, code);
    await runQueuedJobs(server);

    server.smtpServer.refusalCodes.clear();

    expect(await collectMails(customer)).toHaveLength(expectedCount);
    expect(await collectPushes(customer.id)).toHaveLength(1);
  });

  it('keeps a refused address out of the job’s error', async () => {
    const { customer } = await createPendingOffer();
    server.smtpServer.refusalCodes.set(customer.email, 450);

    await runQueuedJobs(server);

    const { rows } = await server.dependencies.pool.query(
      'SELECT last_error FROM graphile_worker.jobs',
    );
    expect(rows).toEqual([{ last_error: 'The SMTP server answered RCPT TO with 450' }]);
  });

  it.each([
    ['/conversations/1', 'townlane://conversations/1'],
    ['//example.com', 'townlane://notifications'],
  ])('turns the link path %s into %s', async (path, expectedUrl) => {
    const response = await server.guest.get('/open', { path });

    expect(response.text).toContain(`href="${expectedUrl}"`);
  });
});

describe('notification settings', () => {
  it.each([
    { topic: 'offers', channel: 'push', pushCount: 0, mailCount: 1 },
    { topic: 'offers', channel: 'email', pushCount: 1, mailCount: 0 },
    { topic: 'messages', channel: 'push', pushCount: 1, mailCount: 1 },
  ])('turns off only the $channel of $topic', async ({ topic, channel, pushCount, mailCount }) => {
    const { customer } = await createPendingOffer();

    await customer.patch(SETTINGS_PATH, { topic, channel, isEnabled: false }).expect(204);

    expect(await collectPushes(customer.id)).toHaveLength(pushCount);
    expect(await collectMails(customer)).toHaveLength(mailCount);
    expect(await collectNotifications(customer, 'offer_received')).toHaveLength(1);
  });

  it('turns a channel back on', async () => {
    const { customer } = await createPendingOffer();
    await customer.patch(SETTINGS_PATH, { topic: 'offers', channel: 'email', isEnabled: false });

    await customer.patch(SETTINGS_PATH, { topic: 'offers', channel: 'email', isEnabled: true });

    expect(await collectMails(customer)).toHaveLength(1);
  });
});

describe('unsubscribe', () => {
  it('announces one-click support', async () => {
    const { customer } = await createPendingOffer();

    expect(await readHeaderText(customer)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
  });

  it('changes nothing on a GET', async () => {
    const { customer } = await createPendingOffer();

    await server.guest.get(await readUnsubscribePath(customer)).expect(200);

    expect(await listDisabledSettings(customer)).toEqual([]);
  });

  it.each(['multipart', 'urlencoded'])('accepts a %s one-click POST', async (encoding) => {
    const { customer } = await createPendingOffer();
    const request = server.guest.post(await readUnsubscribePath(customer)).expect(200);

    if (encoding === 'multipart') await request.field('List-Unsubscribe', 'One-Click');
    else await request.type('form').send('List-Unsubscribe=One-Click');

    expect(await listDisabledSettings(customer)).toMatchObject([
      { topic: 'offers', channel: 'email' },
    ]);
  });

  it('refuses a link that was edited to name another user', async () => {
    const { customer, owner } = await createPendingOffer();
    const path = await readUnsubscribePath(customer);

    await server.guest.post(path.replace(customer.id, owner.id)).expect(400);

    expect(await listDisabledSettings(owner)).toEqual([]);
  });
});
