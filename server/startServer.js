import { once } from 'node:events';
import { createServer } from 'node:http';
import { createContext } from './context.js';
import { migrateDatabase } from './database/migrate.js';
import { createHttpApp } from './http/createHttpApp.js';
import { startSocketServer } from './realtime/socketServer.js';
import { routes } from './routes.js';
import { periodicTasks } from './tasks/periodicTasks.js';
import { startScheduler } from './tasks/scheduler.js';

// Node's default of 5 s equals the ping interval, so pings would race closing connections.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_GRACE_MS = 10_000;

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

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context, routes),
  );
  const socketServer = await startSocketServer(context, httpServer);
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening');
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
