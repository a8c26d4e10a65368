import { z } from 'zod';

import { createTextSchema, timestampSchema, uuidSchema, type TextLimits } from '../common';

export const MAX_WATCHED_TERMS = 500;
export const WATCHED_TERM_LIMITS: TextLimits = { min: 2, max: 60 };

export const createWatchedTermSchema = z.object({ text: createTextSchema(WATCHED_TERM_LIMITS) });
export type CreateWatchedTermInput = z.infer<typeof createWatchedTermSchema>;

/** A word or phrase that sends new content to the moderation queue. */
export const watchedTermSchema = z
  .object({ id: uuidSchema, text: z.string(), createdAt: timestampSchema })
  .meta({ id: 'WatchedTerm' });
export type WatchedTerm = z.infer<typeof watchedTermSchema>;
