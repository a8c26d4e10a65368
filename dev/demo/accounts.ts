import type { Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';

export interface DemoAccount {
  email: string;
  displayName: string;
  role?: 'moderator';
}

export const DEMO_ACCOUNTS = {
  customer: { email: 'customer@example.com', displayName: 'Dana Kim' },
  owner: { email: 'owner@example.com', displayName: 'Marcus Reed' },
  secondOwner: { email: 'owner2@example.com', displayName: 'Elena Ortiz' },
  moderator: { email: 'moderator@example.com', displayName: 'Priya Shah', role: 'moderator' },
} satisfies Record<string, DemoAccount>;

/** Returns the account's id, and creates it if it is missing. */
export async function upsertDemoUser(context: Context, account: DemoAccount): Promise<string> {
  const user = await queryRow<{ id: string }>(
    context.db,
    `INSERT INTO users (email, display_name, role, terms_accepted_at, created_at)
     VALUES ($1, $2, $3, $4, $4)
     ON CONFLICT (email) DO UPDATE SET created_at = least(users.created_at, $4)
     RETURNING id`,
    [account.email, account.displayName, account.role ?? 'user', context.now],
  );
  return user.id;
}

/** Returns the id of the invented resident with `displayName`, and creates them if needed. */
export function upsertDemoResident(context: Context, displayName: string): Promise<string> {
  const email = `${displayName.toLowerCase().replace(/[^a-z]+/g, '.')}@example.com`;
  return upsertDemoUser(context, { email, displayName });
}
