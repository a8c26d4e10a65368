import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the path without its query string, which can hold the device's position or a token. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
