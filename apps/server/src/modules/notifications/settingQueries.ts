import {
  NOTIFICATION_TOPICS,
  notificationTopicSchema,
  type NotificationSetting,
} from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';

export async function listSettings(db: Database, userId: string): Promise<NotificationSetting[]> {
  const optOuts = await queryRows<Omit<NotificationSetting, 'isEnabled'>>(
    db,
    'SELECT topic, channel FROM notification_opt_outs WHERE user_id = $1',
    [userId],
  );
  return notificationTopicSchema.options.flatMap((topic) =>
    NOTIFICATION_TOPICS[topic].channels.map((channel) => ({
      topic,
      channel,
      isEnabled: !optOuts.some((optOut) => optOut.topic === topic && optOut.channel === channel),
    })),
  );
}

/** Does nothing for a purged account, whose unsubscribe links can still be opened. */
export async function saveSetting(
  db: Database,
  userId: string,
  { topic, channel, isEnabled }: NotificationSetting,
): Promise<void> {
  const sql = isEnabled
    ? 'DELETE FROM notification_opt_outs WHERE user_id = $1 AND topic = $2 AND channel = $3'
    : `INSERT INTO notification_opt_outs (user_id, topic, channel)
       SELECT id, $2, $3 FROM users WHERE id = $1
       ON CONFLICT DO NOTHING`;
  await db.query(sql, [userId, topic, channel]);
}
