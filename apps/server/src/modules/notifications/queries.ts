import {
  MAX_BADGE_COUNT,
  notificationTypeSchema,
  type NotificationType,
  type UserNotification,
} from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryRows, type Database } from '../../db/query';
import type { Subject } from './subjects';
import { buildSubjectJoinSql } from './subjectSql';

/** A user to notify, and the record that the notification is about. */
export interface Recipient {
  userId: string;
  subjectId: string;
  subjectTime?: string | null;
  /** Set once the notification is stored. */
  notificationId?: string;
}

export interface NotificationRow extends Pick<UserNotification, 'id' | 'isRead' | 'createdAt'> {
  subject: Subject;
}

/** Statements with this join are named, because planning it costs more than running it. */
export const SUBJECT_JOIN_SQL = buildSubjectJoinSql(notificationTypeSchema.options);

/** Skips those already notified and those who may not see the subject, and returns the rest. */
export function insertNotifications(
  db: Database,
  type: NotificationType,
  recipients: Recipient[],
  now: Date,
): Promise<Recipient[]> {
  return queryRows(
    db,
    `INSERT INTO notifications (user_id, type, subject_id, subject_time, created_at)
     SELECT user_id, type, subject_id, subject_time, $1
     FROM (
       SELECT "userId", $2::text, "subjectId", "subjectTime"
       FROM json_to_recordset($3) AS ("userId" uuid, "subjectId" uuid, "subjectTime" timestamptz)
     ) notification (user_id, type, subject_id, subject_time)
     ${buildSubjectJoinSql([type])}
     WHERE (SELECT is_active FROM users WHERE id = notification.user_id)
     ON CONFLICT DO NOTHING
     RETURNING id AS "notificationId", user_id AS "userId", subject_id AS "subjectId",
       subject_time AS "subjectTime"`,
    [now, type, JSON.stringify(recipients)],
  );
}

export async function listNotificationRows(
  db: Database,
  userId: string,
  { after, limit, now }: { after: TimeKeyset | null; limit: number; now: Date },
): Promise<NotificationRow[]> {
  const result = await db.query<NotificationRow>({
    name: after ? 'list_notifications_after' : 'list_notifications',
    text: `SELECT id, read_at IS NOT NULL AS "isRead", created_at AS "createdAt", subject
           FROM notifications notification
           ${SUBJECT_JOIN_SQL}
           WHERE user_id = $2 ${after ? 'AND (created_at, id) < ($4, $5)' : ''}
           ORDER BY created_at DESC, id DESC
           LIMIT $3`,
    values: [now, userId, limit, ...(after ?? [])],
  });
  return result.rows;
}

export async function countUnreadNotifications(
  db: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const result = await db.query({
    name: 'count_unread_notifications',
    text: `SELECT FROM notifications notification
           ${SUBJECT_JOIN_SQL}
           WHERE user_id = $2 AND read_at IS NULL
           LIMIT ${MAX_BADGE_COUNT + 1}`,
    values: [now, userId],
  });
  return result.rows.length;
}

/** Without `notificationId` it marks them all. Returns whether any was unread. */
export async function updateReadTime(
  db: Database,
  userId: string,
  notificationId: string | undefined,
  now: Date,
): Promise<boolean> {
  const result = await db.query(
    `UPDATE notifications SET read_at = $1
     WHERE user_id = $2 AND read_at IS NULL ${notificationId ? 'AND id = $3' : ''}`,
    notificationId ? [now, userId, notificationId] : [now, userId],
  );
  return result.rowCount !== 0;
}
