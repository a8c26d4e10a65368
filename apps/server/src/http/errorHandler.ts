import type { ErrorResponse } from '@townlane/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from '../ApiError';
import { isDatabaseUnavailableError, isWriteConflictError } from '../db/errors';

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return new ApiError('internal_error');

  // Express, body-parser and send set `status` on the errors that a request causes.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('body_too_large');
  if (status === 415) return new ApiError('unsupported_media_type');
  if (status >= 400 && status < 500) return new ApiError('malformed_request');

  if (isWriteConflictError(error)) return new ApiError('write_conflict');
  if (isDatabaseUnavailableError(error))
    return new ApiError('unavailable', { retryAfterSeconds: 2 });
  return new ApiError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fields, retryAfterSeconds } = convertToApiError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    const body: ErrorResponse = { error: { code, message, fields } };
    response.status(status).json(body);
  };
}
