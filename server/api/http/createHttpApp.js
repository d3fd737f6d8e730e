import { Refusal } from '@flagfall/rules/refusals.js';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './errors.js';
import { createRequestLogger } from './requestLogger.js';
import { createRouteHandlers } from './routeHandlers.js';

export function createHttpApp(context, routes) {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), helmet());

  for (const route of routes) {
    app[route.method](route.path, createRouteHandlers(context, route));
  }

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
