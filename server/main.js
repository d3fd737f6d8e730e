import 'dotenv/config';
import 'zod/compile';
import { createMailer } from './infrastructure/gateways/mailer.js';
import { createOsrmRouter } from './infrastructure/gateways/osrmRouter.js';
import { createSmsGateway } from './infrastructure/gateways/smsGateway.js';
import { createBufferedOutput, createLogger } from './infrastructure/logger.js';
import { parseSettings } from './infrastructure/settings.js';
import { startServer } from './startServer.js';

// Below the 30 s after which most supervisors send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

function stopOnSignals(server, logger) {
  function exitWithError(error) {
    logger.error({ error }, 'shutdown failed');
    process.exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'server stopping');
      const timeoutError = new Error(`Work is still running after ${SHUTDOWN_TIMEOUT_MS} ms`);
      setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
      server.stop().then(() => process.exit(0), exitWithError);
    });
  }
}

try {
  const settings = parseSettings(process.env);
  const logger = createLogger({ level: settings.logLevel, destination: createBufferedOutput() });
  const server = await startServer({
    settings,
    logger,
    clock: { now: () => new Date() },
    mailer: createMailer(settings),
    smsGateway: settings.smsGatewayUrl ? createSmsGateway(settings.smsGatewayUrl) : null,
    router: settings.osrmUrl ? createOsrmRouter(settings.osrmUrl) : null,
  });
  stopOnSignals(server, logger);
} catch (error) {
  console.error(`Flagfall cannot start:\n${error.message}`);
  process.exit(1);
}
