import { ServerResponse, type IncomingMessage } from 'node:http';

import express, { type RequestHandler } from 'express';

import { ApiError } from '../../ApiError';
import type { Dependencies } from '../../dependencies';
import { createErrorHandler } from '../../http/errorHandler';
import { createRequestRateLimit } from '../../http/requestLimits';
import { createRequestLog } from '../../http/requestLog';

/**
 * Passes an upgrade request through Express, which gives a refused handshake the API's rate limit,
 * log and error body. Node creates no response object for an upgrade, so this does.
 */
export function createUpgradeListener(
  { config, logger }: Dependencies,
  handleHandshake: RequestHandler,
): (request: IncomingMessage) => void {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustProxy);
  app.use(createRequestLog(logger), createRequestRateLimit(config));
  app.get('/ws', handleHandshake);
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));

  return (request) => {
    const { socket } = request;
    // Node has removed its own listener, and an unhandled "error" event ends the process.
    socket.on('error', () => socket.destroy());

    const response = new ServerResponse(request);
    response.shouldKeepAlive = false;
    response.on('finish', () => socket.destroySoon());
    try {
      response.assignSocket(socket);
    } catch {
      // The upgrade was pipelined behind a request whose response still holds the socket.
      socket.destroy();
      return;
    }
    app(request, response);
  };
}
