import type { Page, UserNotification } from '@townlane/contract';
import { startFakePushGateway } from '@townlane/dev/push/fakePushGateway';
import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { afterAll, afterEach } from 'vitest';

import { runQueuedJobs } from './jobs';
import { setUpTestServer } from './setUpTestServer';

/** By default the device token is the user's id. */
export function registerDevice(user: TestUser, token = user.id, platform = 'ios') {
  return user.put('/me/push-token', { platform, token }).expect(204);
}

/** A server with a push gateway. Each `collect` function first runs the queued jobs. */
export async function setUpNotificationServer() {
  const gateway = await startFakePushGateway('gateway-token');
  const server = await setUpTestServer({
    PUSH_GATEWAY_URL: gateway.url,
    PUSH_GATEWAY_TOKEN: 'gateway-token',
    LOG_LEVEL: 'fatal',
  });
  afterEach(() => void (gateway.isAvailable = true));
  afterAll(gateway.stop);

  return {
    server,
    gateway,
    async collectNotifications(user: TestUser, type: UserNotification['type']) {
      await runQueuedJobs(server);
      const page = await readSuccessBody<Page<UserNotification>>(user.get('/notifications'));
      return page.items.filter((notification) => notification.type === type);
    },
    async collectPushes(token: string) {
      await runQueuedJobs(server);
      return gateway.notifications.filter((push) => push.tokens.includes(token));
    },
    async collectMails(user: TestUser) {
      await runQueuedJobs(server);
      return server.smtpServer.receivedMails.filter((mail) => mail.to === user.email);
    },
    /** A customer with a device, and an offer of which they have not been notified yet. */
    async createPendingOffer() {
      const scenario = await createQuoteScenario(server);
      await registerDevice(scenario.customer);
      return { ...scenario, offer: await sendTestOffer(scenario.owner, scenario.request) };
    },
  };
}
