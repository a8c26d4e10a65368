import type { PushData, PushTokenInput } from '@townlane/contract';
import { z } from 'zod';

import type { Config } from '../config';

/** The default of gorush's `core.max_notification`. */
export const MAX_PUSH_BATCH_SIZE = 100;

const GATEWAY_TIMEOUT_MS = 15_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

// gorush passes on the reason that APNs gives, or the message that FCM gives.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM registration token/i;

const gatewayResponseSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
    .nullish(),
});

export interface Push {
  id: string;
  device: PushTokenInput;
  title: string;
  body: string;
  /** On the device, a push replaces an earlier one with the same key. */
  collapseKey: string;
  data: PushData;
}

interface PushFailure {
  pushId: string;
  reason: string;
  isTokenInvalid: boolean;
}

export interface PushSender {
  /** Resolves to the pushes that failed, and rejects when the whole request did. */
  sendPushes(pushes: Push[]): Promise<PushFailure[]>;
}

/** expo-notifications reads the app's data from `body`. */
function buildGorushNotification(push: Push, appIdentifier: string): object {
  const { device, title, body: message, collapseKey, data } = push;
  const commonFields = {
    // gorush masks the token in its response, so a failure is identified by this id.
    notif_id: push.id,
    platform: GORUSH_PLATFORMS[device.platform],
    tokens: [device.token],
    priority: 'high',
  };
  if (device.platform === 'android') {
    // A data message, which expo-notifications displays. FCM would broadcast to a `topic`.
    return {
      ...commonFields,
      data: { title, message, channelId: 'default', tag: collapseKey, body: JSON.stringify(data) },
    };
  }
  return {
    ...commonFields,
    topic: appIdentifier,
    push_type: 'alert',
    collapse_id: collapseKey,
    sound: 'default',
    title,
    message,
    data: { body: data },
  };
}

/** gorush reports failures only when its `core.sync` setting is true. */
function parseFailures(responseBody: unknown): PushFailure[] {
  const logs = gatewayResponseSchema.parse(responseBody).logs ?? [];
  return logs.flatMap(({ type, notif_id: pushId, error }) =>
    type === 'failed-push' && pushId
      ? { pushId, reason: error, isTokenInvalid: INVALID_TOKEN_PATTERN.test(error) }
      : [],
  );
}

/** Returns null when PUSH_GATEWAY_URL is not set. */
export function createPushSender(config: Config): PushSender | null {
  const { pushGatewayUrl, pushGatewayToken, appIdentifier } = config;
  if (!pushGatewayUrl) return null;

  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (pushGatewayToken) headers.set('Authorization', `Bearer ${pushGatewayToken}`);

  return {
    async sendPushes(pushes) {
      // gorush refuses an empty list.
      if (pushes.length === 0) return [];

      const notifications = pushes.map((push) => buildGorushNotification(push, appIdentifier));
      const response = await fetch(pushGatewayUrl, {
        method: 'POST',
        headers,
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (response.ok) return parseFailures(await response.json());

      await response.body?.cancel();
      throw new Error(`Expected a 2xx status from PUSH_GATEWAY_URL, received ${response.status}`);
    },
  };
}
