import { createHmac, timingSafeEqual } from 'node:crypto';

import { notificationTopicSchema, type NotificationTopic } from '@townlane/contract';

export interface Subscription {
  userId: string;
  topic: NotificationTopic;
}

/** The token never expires, and can only turn off one topic's emails. */
export function createUnsubscribeToken(secret: string, { userId, topic }: Subscription): string {
  const hmac = createHmac('sha256', secret).update(`unsubscribe:${userId}:${topic}`);
  return `${userId}.${topic}.${hmac.digest('base64url')}`;
}

/** Returns null unless `token` was created with `secret`. */
export function parseUnsubscribeToken(secret: string, token: string): Subscription | null {
  const [userId = '', topicText] = token.split('.');
  const topic = notificationTopicSchema.safeParse(topicText).data;
  if (!topic) return null;

  const received = Buffer.from(token);
  const expected = Buffer.from(createUnsubscribeToken(secret, { userId, topic }));
  const isAuthentic = received.length === expected.length && timingSafeEqual(received, expected);
  return isAuthentic ? { userId, topic } : null;
}
