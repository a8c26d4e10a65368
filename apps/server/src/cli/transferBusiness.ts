import { emailSchema, uuidSchema } from '@townlane/contract';
import { Command } from 'commander';

import { runInTransaction, type Context } from '../context';
import type { Database } from '../db/query';
import { transferBusiness } from '../modules/claims';
import { findUserIdByEmail } from '../modules/privacy';
import { runCommand } from './runCommand';

async function getUserId(db: Database, emailText: string): Promise<string> {
  const { data: email } = emailSchema.safeParse(emailText);
  const userId = email && (await findUserIdByEmail(db, email));
  if (!userId) throw new Error(`No account has the email "${emailText}". Sign in with it first.`);
  return userId;
}

/** Returns the message to print. */
async function runTransfer(context: Context, businessId: string, email?: string): Promise<string> {
  const ownerId = email === undefined ? null : await getUserId(context.db, email);
  const previous = await transferBusiness(context, businessId, ownerId);

  // JSON escapes control characters, which a terminal would interpret.
  const name = JSON.stringify(previous.name);
  const state = email === undefined ? 'unclaimed' : `owned by ${email}`;
  return `${name} is ${previous.ownerId === ownerId ? 'already' : 'now'} ${state}.`;
}

export const transferBusinessCommand = new Command('transfer-business')
  .description('Correct the owner of a business, and remove what the previous owner published')
  .argument('<business-id>', 'the last part of the business’s Share link')
  .argument('[email]', 'the email address of the new owner’s account')
  .option('--unclaim', 'leave the business without an owner')
  .action(
    (idText: string, email: string | undefined, { unclaim = false }: { unclaim?: boolean }) => {
      const { data: businessId } = uuidSchema.safeParse(idText);
      if (!businessId) throw new Error(`<business-id> must be a UUID, received "${idText}".`);
      if (unclaim === (email !== undefined)) throw new Error('Pass either [email] or --unclaim.');

      return runCommand(async (context) => {
        const message = await runInTransaction(context, (transaction) =>
          runTransfer(transaction, businessId, email),
        );
        console.log(message);
      });
    },
  );
