import { z } from 'zod';

import { timestampSchema, uuidSchema } from '../common';
import { currencySchema, priceSchema } from '../money';

/** Counting for a badge stops one past this value, and the app then shows "99+". */
export const MAX_BADGE_COUNT = 99;

/** A `message` is pushed and emailed but never listed, because chat has its own badge. */
export const notificationTypeSchema = z.enum([
  'quote_request',
  'offer_received',
  'offer_accepted',
  'offer_rejected',
  'message',
  'review_received',
  'review_replied',
  'listing_expiring',
  'saved_search_match',
  'event_reminder',
  'event_cancelled',
  'content_hidden',
  'report_resolved',
  'claim_decided',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The path of one of the app's deep links. It cannot name another host or scheme. */
export const appPathSchema = z
  .string()
  .max(200)
  .regex(/^(\/[a-z0-9-]+)+$/);

export const notificationSchema = z
  .object({
    id: uuidSchema,
    type: notificationTypeSchema,
    title: z.string(),
    body: z.string(),
    path: appPathSchema,
    price: z.object({ amount: priceSchema, currency: currencySchema }).nullable(),
    imageUrl: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type UserNotification = z.infer<typeof notificationSchema>;

export const unreadNotificationCountSchema = z.object({ unreadCount: z.int() });
export type UnreadNotificationCount = z.infer<typeof unreadNotificationCountSchema>;

/** An APNs or FCM device token. */
export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'This device token is not valid.'),
});
export type PushTokenInput = z.infer<typeof pushTokenSchema>;

/** What a push carries for the app. */
export const pushDataSchema = z.object({
  userId: uuidSchema,
  /** Null for a message. */
  notificationId: uuidSchema.nullable(),
  type: notificationTypeSchema,
  title: z.string(),
  path: appPathSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;
