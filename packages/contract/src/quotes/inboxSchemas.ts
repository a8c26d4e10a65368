import { z } from 'zod';

import { pageQuerySchema, timestampSchema, uuidSchema } from '../common';
import { offerSchema } from './offerSchemas';
import { quoteRequestSchema } from './requestSchemas';

const inboxStateSchema = z.enum(['new', 'offered', 'won', 'lost']);
export type InboxState = z.infer<typeof inboxStateSchema>;

export const inboxQuerySchema = z.object({
  ...pageQuerySchema.shape,
  /** Without it, the open requests that match and are not dismissed, with or without an offer. */
  state: inboxStateSchema.optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxRequestParamsSchema = z.object({ id: uuidSchema, requestId: uuidSchema });

/** A request as one business sees it. */
export const inboxRequestSchema = z
  .object({
    ...quoteRequestSchema.shape,
    businessId: uuidSchema,
    /** This business's offer, unless it was withdrawn. */
    offer: offerSchema.nullable(),
    noteHiddenReason: z.string().nullable(),
    isDismissed: z.boolean(),
  })
  .meta({ id: 'InboxRequest' });
export type InboxRequest = z.infer<typeof inboxRequestSchema>;

export const inboxSummarySchema = z
  .object({
    businessId: uuidSchema,
    /** Counted up to MAX_EXACT_COUNT + 1. */
    newRequestCount: z.int(),
    latestRequestAt: timestampSchema.nullable(),
  })
  .meta({ id: 'InboxSummary' });
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

export const quoteSummarySchema = z
  .object({
    /** The caller's own requests that count toward MAX_OPEN_QUOTE_REQUESTS. */
    openRequestCount: z.int(),
    /** One for each of the caller's businesses. */
    inboxes: z.array(inboxSummarySchema),
  })
  .meta({ id: 'QuoteSummary' });
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;
