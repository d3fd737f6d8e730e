import 'dotenv/config';
import { createMailer } from './gateways/mailer.js';
import { createOsrmRouter } from './gateways/osrmRouter.js';
import { createSmsGateway } from './gateways/smsGateway.js';
import { createLogger } from './logger.js';
import { parseSettings } from './settings.js';
import { startServer } from './startServer.js';

try {
  const settings = parseSettings(process.env);
  const server = await startServer({
    settings,
    logger: createLogger(),
    clock: { now: () => new Date() },
    mailer: createMailer(settings),
    smsGateway: settings.smsGatewayUrl ? createSmsGateway(settings.smsGatewayUrl) : null,
    router: settings.osrmUrl ? createOsrmRouter(settings.osrmUrl) : null,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.stop().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(`Flagfall cannot start:\n${error.message || error.code}`);
  process.exit(1);
}
