import type {
  NotificationChannel,
  NotificationTopic,
  NotificationType,
  PushTokenInput,
} from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';
import { buildRequestedIdsSql } from '../../db/requestedIdsSql';
import { SUBJECT_JOIN_SQL, type Recipient } from './queries';
import type { Subject } from './subjects';

export interface DeliveryRow {
  id: string;
  userId: string;
  notificationId: string | null;
  subject: Subject;
  email: string;
  /** Null for an email. */
  device: PushTokenInput | null;
  /** The topics that the user has turned off on this channel. */
  disabledTopics: NotificationTopic[];
}

/** One `push_token_id` for each delivery to `recipient`. $1 is the current time. */
const DESTINATIONS_SQL: Record<NotificationChannel, string> = {
  email: 'SELECT NULL::uuid',
  push: `SELECT token.id
    FROM sessions session
    JOIN push_tokens token ON token.session_id = session.id
    WHERE session.user_id = recipient."userId" AND session.expires_at > $1`,
};

/** Returns the ids of the new rows. */
export async function insertDeliveries(
  db: Database,
  { channel, type }: { channel: NotificationChannel; type: NotificationType },
  recipients: Recipient[],
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `INSERT INTO notification_deliveries (
       created_at, channel, type, user_id, notification_id, subject_id, subject_time, push_token_id
     )
     SELECT $1, $2, $3, "userId", "notificationId", "subjectId", "subjectTime", push_token_id
     FROM json_to_recordset($4) AS recipient (
       "userId" uuid, "notificationId" uuid, "subjectId" uuid, "subjectTime" timestamptz
     )
     CROSS JOIN LATERAL (${DESTINATIONS_SQL[channel]}) destination (push_token_id)
     RETURNING id`,
    [now, channel, type, JSON.stringify(recipients)],
  );
  return rows.map((row) => row.id);
}

/** Omits the deliveries whose user is inactive or may no longer see the subject. */
export async function listDeliveryRows(
  db: Database,
  deliveryIds: string[],
  now: Date,
): Promise<DeliveryRow[]> {
  const result = await db.query<DeliveryRow>({
    name: 'list_deliveries',
    text: `SELECT notification.id, user_id AS "userId", notification_id AS "notificationId",
             subject, users.email,
             (
               SELECT json_build_object('platform', platform, 'token', token)
               FROM push_tokens WHERE id = notification.push_token_id
             ) AS device,
             ARRAY(
               SELECT topic FROM notification_opt_outs
               WHERE user_id = notification.user_id AND channel = notification.channel
             ) AS "disabledTopics"
           FROM ${buildRequestedIdsSql('$2')}
           JOIN notification_deliveries notification ON notification.id = requested.id
           JOIN users ON users.id = notification.user_id AND users.is_active
           ${SUBJECT_JOIN_SQL}`,
    values: [now, deliveryIds],
  });
  return result.rows;
}

export async function deleteDeliveries(db: Database, deliveryIds: string[]): Promise<void> {
  await db.query('DELETE FROM notification_deliveries WHERE id = ANY ($1)', [deliveryIds]);
}
