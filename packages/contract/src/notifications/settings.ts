import { z } from 'zod';

import type { NotificationType } from './schemas';

export const notificationTopicSchema = z.enum([
  'quote_requests',
  'offers',
  'messages',
  'reviews',
  'listings',
  'saved_searches',
  'events',
  'moderation',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

const notificationChannelSchema = z.enum(['push', 'email']);
export type NotificationChannel = z.infer<typeof notificationChannelSchema>;

export const NOTIFICATION_TOPICS: Record<
  NotificationTopic,
  { label: string; channels: NotificationChannel[] }
> = {
  quote_requests: { label: 'Quote requests', channels: ['push', 'email'] },
  offers: { label: 'Offers', channels: ['push', 'email'] },
  messages: { label: 'Messages', channels: ['push', 'email'] },
  reviews: { label: 'Reviews', channels: ['push'] },
  listings: { label: 'Expiring listings', channels: ['push'] },
  saved_searches: { label: 'Saved searches', channels: ['push'] },
  events: { label: 'Events', channels: ['push'] },
  moderation: { label: 'Moderation', channels: ['push'] },
};

export const TOPIC_BY_NOTIFICATION_TYPE: Record<NotificationType, NotificationTopic> = {
  quote_request: 'quote_requests',
  offer_received: 'offers',
  offer_accepted: 'offers',
  offer_rejected: 'offers',
  message: 'messages',
  review_received: 'reviews',
  review_replied: 'reviews',
  listing_expiring: 'listings',
  saved_search_match: 'saved_searches',
  event_reminder: 'events',
  event_cancelled: 'events',
  content_hidden: 'moderation',
  report_resolved: 'moderation',
  claim_decided: 'moderation',
};

export const UNREAD_EMAIL_DELAY_MINUTES = 15;
export const NOTIFICATION_RETENTION_DAYS = 90;
export const LISTING_EXPIRY_NOTICE_DAYS = 3;

export const notificationSettingSchema = z
  .object({
    topic: notificationTopicSchema,
    channel: notificationChannelSchema,
    isEnabled: z.boolean(),
  })
  .refine(({ topic, channel }) => NOTIFICATION_TOPICS[topic].channels.includes(channel), {
    path: ['channel'],
    error: 'This topic isn’t sent that way.',
  })
  .meta({ id: 'NotificationSetting' });
export type NotificationSetting = z.infer<typeof notificationSettingSchema>;

export const notificationSettingsSchema = z.object({
  settings: z.array(notificationSettingSchema),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
