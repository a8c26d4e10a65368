import { queryOptionalRow, queryRow, type Database } from '../../db/query';
import type { SessionUser } from '../../http/route';

interface SignInCodeRow {
  codeHash: Buffer;
  attemptCount: number;
}

interface SessionRow extends SessionUser {
  expiresAt: string;
}

export async function upsertSignInCode(
  db: Database,
  code: { email: string; codeHash: Buffer; expiresAt: Date },
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [code.email, code.codeHash, code.expiresAt],
  );
}

/** Locks the row so that concurrent verifications of one code serialize. */
export function lockSignInCode(
  db: Database,
  email: string,
  now: Date,
): Promise<SignInCodeRow | null> {
  return queryOptionalRow(
    db,
    `SELECT code_hash AS "codeHash", attempt_count AS "attemptCount"
     FROM sign_in_codes
     WHERE email = $1 AND expires_at > $2
     FOR UPDATE`,
    [email, now],
  );
}

export async function incrementAttemptCount(db: Database, email: string): Promise<void> {
  await db.query('UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1', [
    email,
  ]);
}

export async function deleteSignInCode(db: Database, email: string): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

/** Each sign-in accepts the current terms, so it also updates `terms_accepted_at`. */
export function upsertUser(
  db: Database,
  email: string,
  now: Date,
): Promise<{ id: string; isSuspended: boolean; suspensionReason: string | null }> {
  return queryRow(
    db,
    `INSERT INTO users (email, terms_accepted_at, created_at)
     VALUES ($1, $2, $2)
     ON CONFLICT (email) DO UPDATE SET terms_accepted_at = $2
     RETURNING id, suspended_at IS NOT NULL AS "isSuspended",
       suspension_reason AS "suspensionReason"`,
    [email, now],
  );
}

export async function insertSession(
  db: Database,
  session: { tokenHash: Buffer; userId: string; createdAt: Date; expiresAt: Date },
): Promise<void> {
  await db.query(
    `INSERT INTO sessions (token_hash, user_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [session.tokenHash, session.userId, session.createdAt, session.expiresAt],
  );
}

export async function findSession(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<SessionRow | null> {
  // Named, because it runs for every signed-in request and its plan never varies.
  const result = await db.query<SessionRow>({
    name: 'find_session',
    text: `SELECT users.id, sessions.id AS "sessionId", users.role, users.is_active AS "isActive",
             sessions.expires_at AS "expiresAt"
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           WHERE sessions.token_hash = $1
             AND sessions.expires_at > $2
             AND users.suspended_at IS NULL`,
    values: [tokenHash, now],
  });
  return result.rows[0] ?? null;
}

export async function extendSession(
  db: Database,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(db: Database, userId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
