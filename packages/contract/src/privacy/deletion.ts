import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { userSchema } from '../accounts';
import { timestampSchema } from '../common';

export const PURGE_DELAY_DAYS = 28;

export function getPurgeTime(deletionRequestedAt: string | Date): Date {
  return addHours(deletionRequestedAt, PURGE_DELAY_DAYS * 24);
}

export const deletionRequestSchema = z
  .object({ deletionRequestedAt: timestampSchema, purgeAt: timestampSchema })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const dataExportSchema = z.object({
  exportedAt: timestampSchema,
  user: userSchema,
  /** The account's rows by kind, such as `listings`. Prices are in minor units. */
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type DataExport = z.infer<typeof dataExportSchema>;

/** What the app and the web page tell a user before a deletion. */
export const DELETION_EFFECTS = {
  immediate: {
    label: 'Hidden right away',
    description:
      'Your businesses, listings, reviews and other posts leave view. Open quote requests and offers close, and you’re signed out everywhere.',
  },
  purge: {
    label: `Erased within ${PURGE_DELAY_DAYS} days`,
    description:
      'Your account, posts, messages and photos are removed for good. People you chatted with see “Deleted user”.',
  },
  cancellation: {
    label: 'You can change your mind',
    description:
      'Sign in before your data is erased to get your account back. Closed requests and offers stay closed.',
  },
};
