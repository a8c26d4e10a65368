import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

const MAX_NOTIFICATION_COUNT = 100;

interface GorushNotification {
  notif_id: string;
  tokens: string[];
  [field: string]: unknown;
}

export interface FakePushGateway {
  url: string;
  /** The notifications that it accepted. */
  notifications: GorushNotification[];
  /** The error with which APNs or FCM refuses each listed device token. */
  errorsByToken: Map<string, string>;
  /** While false, it answers 503. */
  isAvailable: boolean;
  stop(): void;
}

/** Answers like gorush with `core.sync` on, which lists only failures and masks their tokens. */
export async function startFakePushGateway(bearerToken: string): Promise<FakePushGateway> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const gateway: FakePushGateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/push`,
    notifications: [],
    errorsByToken: new Map(),
    isAvailable: true,
    stop: () => server.close().closeAllConnections(),
  };

  app.post('/api/push', express.json({ limit: '1mb' }), (request, response) => {
    const notifications: GorushNotification[] = request.body.notifications;
    const counts = notifications.length;
    if (!gateway.isAvailable) return response.sendStatus(503);
    if (request.headers.authorization !== `Bearer ${bearerToken}`) return response.sendStatus(401);
    if (counts === 0 || counts > MAX_NOTIFICATION_COUNT) return response.sendStatus(400);

    const logs = [];
    for (const notification of notifications) {
      const error = gateway.errorsByToken.get(notification.tokens.join());
      if (error)
        logs.push({ type: 'failed-push', notif_id: notification.notif_id, token: '***', error });
      else gateway.notifications.push(notification);
    }
    return response.json({ success: 'ok', counts, logs });
  });
  return gateway;
}
