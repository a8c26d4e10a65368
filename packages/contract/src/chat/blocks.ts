import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import { timestampSchema, uuidSchema } from '../common';

export const blockParamsSchema = z.object({ userId: uuidSchema });

export const blockedUserSchema = z
  .object({
    ...publicUserSchema.shape,
    /** The business under whose name the blocker has chatted with this user. */
    businessName: z.string().nullable(),
    blockedAt: timestampSchema,
  })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
