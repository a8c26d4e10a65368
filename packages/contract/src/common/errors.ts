import { z } from 'zod';

/** Maps a field's dotted path, such as `attrs.year`, to its message. */
export type FieldErrors = Record<string, string>;

export interface ErrorDefinition {
  status: number;
  /** Shown to the user. */
  message: string;
}

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const COMMON_ERRORS = {
  invalid_input: { status: 400, message: 'Some details need another look.' },
  malformed_request: { status: 400, message: 'We couldn’t read that request.' },
  invalid_cursor: { status: 400, message: 'This list has changed. Refresh it to continue.' },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  forbidden: { status: 403, message: 'You don’t have permission to do that.' },
  not_found: { status: 404, message: 'This is no longer available.' },
  write_conflict: { status: 409, message: 'Something changed just now. Please try again.' },
  idempotency_key_reused: {
    status: 409,
    message: 'An earlier version of this was already saved. Open it to make changes.',
  },
  body_too_large: { status: 413, message: 'That is too much to send at once.' },
  unsupported_media_type: { status: 415, message: 'Send the request as UTF-8 JSON.' },
  rate_limited: { status: 429, message: 'That’s a lot at once. Try again in a moment.' },
  daily_cap: { status: 429, message: 'You’ve reached today’s limit. Try again tomorrow.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Please try again.' },
  unavailable: { status: 503, message: 'Townlane is busy right now. Please try again.' },
} satisfies Record<string, ErrorDefinition>;
