import { errorResponseSchema, type FieldErrors } from '@townlane/contract';
import { isAxiosError } from 'axios';

export const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet to do this.';
const UNREACHABLE_MESSAGE = 'We couldn’t reach Townlane. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** A failed API call. `message` is always fit to show to the user. */
export class RequestError extends Error {
  constructor(
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly code: string | null = null,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) return new RequestError(UNEXPECTED_MESSAGE);
  if (!error.response) return new RequestError(UNREACHABLE_MESSAGE);

  // A proxy in front of the server can answer with a body of its own.
  const body = errorResponseSchema.safeParse(error.response.data);
  if (!body.success) return new RequestError(UNEXPECTED_MESSAGE, error.response.status);

  const { message, code, fields } = body.data.error;
  return new RequestError(message, error.response.status, code, fields);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : UNEXPECTED_MESSAGE;
}

/** True for a timeout, a network failure or a 5xx; a 4xx would fail again. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === null || error.status >= 500);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof RequestError && error.status === 404;
}
