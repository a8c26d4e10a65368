import { ERROR_CATALOGUE, type ErrorCode, type FieldErrors } from '@townlane/contract';
import type { z } from 'zod';

interface ApiErrorOptions {
  /** Replaces the catalogue's message. It is shown to the user. */
  message?: string;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** A refusal that the client receives as `{error: {code, message, fields}}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    super(options.message ?? ERROR_CATALOGUE[code].message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_CATALOGUE[code].status;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('invalid_input', { message, fields: { [fieldName]: message } });
}

const MAX_REPORTED_ISSUES = 50;

/** Parses untrusted `input`, or throws `invalid_input` with the first message of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ApiError('invalid_input', { fields });
}
