import { emailSchema, type User } from '@townlane/contract';
import { Command } from 'commander';

import { updateUserRole } from '../modules/moderation';
import { runCommand } from './runCommand';

async function assignRole(emailText: string, role: User['role']): Promise<void> {
  const { data: email } = emailSchema.safeParse(emailText);
  if (!email) throw new Error(`<email> must be an email address, received "${emailText}".`);

  await runCommand(async ({ db }) => {
    const hasAccount = await updateUserRole(db, email, role);
    if (!hasAccount) throw new Error(`No account has the email "${email}". Sign in with it first.`);
    console.log(`${email} now has the role "${role}".`);
  });
}

export const grantModeratorCommand = new Command('grant-moderator')
  .description('Make an account a moderator')
  .argument('<email>', 'the email address of the account')
  .action((email: string) => assignRole(email, 'moderator'));

export const revokeModeratorCommand = new Command('revoke-moderator')
  .description('Make a moderator an ordinary user')
  .argument('<email>', 'the email address of the account')
  .action((email: string) => assignRole(email, 'user'));
