import { Refusal } from '@flagfall/rules/refusals.js';
import express from 'express';
import helmet from 'helmet';
import { isLocalAddress } from '../../infrastructure/ipAddresses.js';
import { createDeletionPage } from './deletionPage.js';
import { createErrorHandler } from './errors.js';
import { createRequestLogger } from './requestLogger.js';
import { createRouteHandlers } from './routeHandlers.js';

/** Only the connection's own peer is trusted, so a client cannot choose its address. */
function isLocalProxy(address, hopIndex) {
  return hopIndex === 0 && isLocalAddress(address);
}

export function createHttpApp(context, routes) {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount ?? isLocalProxy);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), helmet());

  for (const route of routes) {
    app[route.method](route.path, createRouteHandlers(context, route));
  }
  app.use('/delete-account', createDeletionPage(context));

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
