import express, { type Express } from 'express';
import helmet from 'helmet';

import { ApiError } from './ApiError';
import type { Dependencies } from './dependencies';
import { createErrorHandler } from './http/errorHandler';
import { createOpenApiDocument } from './http/openApi';
import { createRequestRateLimit } from './http/requestLimits';
import { createRequestLog } from './http/requestLog';
import { createRouter } from './http/router';
import { ROUTES } from './routes';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const openApiDocument = createOpenApiDocument(ROUTES);

  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createRequestLog(logger));
  app.use(
    helmet({
      // Link previews on other sites embed public images.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // Pages load only same-origin resources, and PUBLIC_URL may be http.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  app.use(createRequestRateLimit(config));
  app.use(createRouter(dependencies, ROUTES));
  app.get('/openapi.json', (_request, response) => {
    response.json(openApiDocument);
  });
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
