import type { PushTokenInput } from '@townlane/contract';

import type { Database } from '../../db/query';

/**
 * Replaces the session's earlier token, and takes the token from any other session. Deleting that
 * row also drops the pushes that were waiting for the device's previous account.
 */
export async function replacePushToken(
  db: Database,
  sessionId: string,
  { platform, token }: PushTokenInput,
): Promise<void> {
  await db.query(
    `DELETE FROM push_tokens
     WHERE (session_id = $1 OR token = $2) AND (session_id, token, platform) <> ($1, $2, $3)`,
    [sessionId, token, platform],
  );
  await db.query(
    `INSERT INTO push_tokens (session_id, token, platform)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [sessionId, token, platform],
  );
}

export async function deleteDeliveryTokens(db: Database, deliveryIds: string[]): Promise<void> {
  await db.query(
    `DELETE FROM push_tokens
     WHERE id IN (SELECT push_token_id FROM notification_deliveries WHERE id = ANY ($1))`,
    [deliveryIds],
  );
}
