import { once } from 'node:events';
import { createHttpApp } from './api/http/createHttpApp.js';
import { createHttpServer } from './api/http/createHttpServer.js';
import { routes } from './api/routes.js';
import { startSocketServer } from './api/socket/socketServer.js';
import { createContext } from './context.js';
import { migrateDatabase } from './infrastructure/database/migrate.js';
import { verifyDataKey } from './infrastructure/dataKey.js';
import { startScheduler } from './infrastructure/tasks/scheduler.js';
import { periodicTasks } from './periodicTasks.js';

const HTTP_TIMEOUTS_MS = {
  headersTimeout: 30_000,
  // Covers three documents over a slow mobile link.
  requestTimeout: 300_000,
  // Node's default of 5 s equals the ping interval, so pings would race closing connections.
  keepAliveTimeout: 65_000,
};
const SHUTDOWN_GRACE_MS = 10_000;

async function startListening(httpServer, { port, host }) {
  await once(httpServer.listen(port, host), 'listening').catch((cause) => {
    throw new Error(`HOST and PORT cannot be used: ${cause.message}`, { cause });
  });
}

async function closeHttpServer(httpServer) {
  const closed = once(httpServer, 'close');
  httpServer.close();
  // A connection becomes idle only after its in-flight request has been answered.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/**
 * Migrates the database and serves the API.
 * `dependencies` is {settings, logger, clock, mailer, smsGateway, router}; the last two may be null.
 */
export async function startServer(dependencies) {
  const { settings, logger } = dependencies;
  await migrateDatabase(settings.databaseUrl, logger);
  const context = await createContext(dependencies);
  await verifyDataKey(context);

  const httpServer = createHttpServer(createHttpApp(context, routes), HTTP_TIMEOUTS_MS);
  const socketServer = await startSocketServer(context, httpServer);
  await startListening(httpServer, settings);
  const scheduler = startScheduler(context, periodicTasks);
  const { port } = httpServer.address();
  logger.info({ host: settings.host, port }, 'server listening');

  async function shutDown() {
    await Promise.all([closeHttpServer(httpServer), socketServer.stop(), scheduler.stop()]);
    await context.close();
    logger.info('server stopped');
  }

  let shutdown;
  return { port, context, stop: () => (shutdown ??= shutDown()) };
}
