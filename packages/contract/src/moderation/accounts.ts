import { z } from 'zod';

import { publicUserSchema, userSchema } from '../accounts';
import { timestampSchema } from '../common';

/** What a moderator may see of an account. */
export const moderatedAccountSchema = z
  .object({
    ...publicUserSchema.shape,
    role: userSchema.shape.role,
    createdAt: timestampSchema,
    suspendedAt: timestampSchema.nullable(),
    suspensionReason: z.string().nullable(),
    deletionRequestedAt: timestampSchema.nullable(),
    /** How many of the account's records moderators have hidden and not restored. */
    hiddenCount: z.int(),
  })
  .meta({ id: 'ModeratedAccount' });
export type ModeratedAccount = z.infer<typeof moderatedAccountSchema>;
