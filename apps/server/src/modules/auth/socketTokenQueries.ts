import { queryOptionalRow, type Database } from '../../db/query';

/** Also deletes the session's expired tokens, so that unused ones do not accumulate. */
export async function insertSocketToken(
  db: Database,
  token: { tokenHash: Buffer; sessionId: string; expiresAt: Date },
  now: Date,
): Promise<void> {
  await db.query(
    `WITH expired AS (DELETE FROM socket_tokens WHERE session_id = $2 AND expires_at <= $4)
     INSERT INTO socket_tokens (token_hash, session_id, expires_at) VALUES ($1, $2, $3)`,
    [token.tokenHash, token.sessionId, token.expiresAt, now],
  );
}

/** Deletes an unexpired socket token, and returns the token hash of its session. */
export async function consumeSocketToken(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<Buffer | null> {
  const row = await queryOptionalRow<{ sessionTokenHash: Buffer }>(
    db,
    `DELETE FROM socket_tokens token USING sessions
     WHERE token.token_hash = $1 AND token.expires_at > $2 AND sessions.id = token.session_id
     RETURNING sessions.token_hash AS "sessionTokenHash"`,
    [tokenHash, now],
  );
  return row?.sessionTokenHash ?? null;
}
