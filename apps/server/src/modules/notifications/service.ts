import {
  NOTIFICATION_TOPICS,
  TOPIC_BY_NOTIFICATION_TYPE,
  type NotificationType,
  type Page,
  type PageQuery,
  type UserNotification,
} from '@townlane/contract';

import { runInTransaction, type Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { publishFrame } from '../realtime';
import { enqueueDeliveries } from './deliveryService';
import { describeSubject } from './describeSubject';
import {
  insertNotifications,
  listNotificationRows,
  updateReadTime,
  type NotificationRow,
  type Recipient,
} from './queries';
import { splitIntoBatches } from '../../splitIntoBatches';

const RECIPIENT_BATCH_SIZE = 1000;

async function notifyBatch(
  context: Context,
  type: NotificationType,
  candidates: Recipient[],
): Promise<void> {
  const recipients = await insertNotifications(context.db, type, candidates, context.now);
  if (recipients.length === 0) return;

  for (const channel of NOTIFICATION_TOPICS[TOPIC_BY_NOTIFICATION_TYPE[type]].channels) {
    await enqueueDeliveries(context, channel, type, recipients);
  }
  const userIds = [...new Set(recipients.map((recipient) => recipient.userId))];
  await publishFrame(context.db, userIds, { type: 'notification.new', notificationType: type });
}

/** Commits one transaction for each batch. Repeating the call notifies nobody twice. */
export async function notifyUsers(
  context: Context,
  type: NotificationType,
  candidates: Recipient[],
): Promise<void> {
  for (const batch of splitIntoBatches(candidates, RECIPIENT_BATCH_SIZE)) {
    await runInTransaction(context, (transaction) => notifyBatch(transaction, type, batch));
  }
}

function buildNotification({ subject, ...row }: NotificationRow): UserNotification {
  const { title, body, path, price = null, imageUrl = null } = describeSubject(subject);
  return { ...row, type: subject.type, title, body, path, price, imageUrl };
}

export async function getNotificationPage(
  { db, now }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UserNotification>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listNotificationRows(db, userId, { after, limit: limit + 1, now });
  return createPage(rows.map(buildNotification), limit, (item) => [item.createdAt, item.id]);
}

/** Without `notificationId` it marks them all. */
export async function markNotificationsRead(
  { db, now }: Context,
  userId: string,
  notificationId?: string,
): Promise<void> {
  const hasChanged = await updateReadTime(db, userId, notificationId, now);
  if (hasChanged) await publishFrame(db, [userId], { type: 'notification.read' });
}
