import { after } from 'node:test';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { createDevSettings, LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { createManualClock } from '@flagfall/dev/simulation/clock.js';
import { startInbox } from '@flagfall/dev/simulation/inbox.js';
import { createMailer } from '@flagfall/server/infrastructure/gateways/mailer.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import { startServer } from '@flagfall/server/startServer.js';
import { createTestDatabase } from './database.js';

// A Wednesday at noon in Montevideo.
const START_TIME = '2027-01-13T15:00:00.000Z';

/**
 * Starts the real server on a new database, with a manual clock and a local SMTP inbox.
 * `settings` and `dependencies` override those of `startServer`.
 */
export async function startTestServer({ settings: settingOverrides, ...dependencies } = {}) {
  const ownDatabase = settingOverrides?.databaseUrl ? null : await createTestDatabase();
  const inbox = await startInbox();
  const clock = createManualClock(START_TIME);
  const logLines = [];
  const settings = createDevSettings({
    databaseUrl: ownDatabase?.url,
    smtpUrl: inbox.smtpUrl,
    ...settingOverrides,
  });
  const server = await startServer({
    settings,
    clock,
    logger: createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } }),
    mailer: createMailer(settings),
    smsGateway: inbox.smsGateway,
    router: null,
    ...dependencies,
  });

  const url = `http://${LOOPBACK_HOST}:${server.port}`;
  return {
    url,
    clock,
    inbox,
    logLines,
    context: server.context,
    db: server.context.db,
    publicApi: createTokenClient(url),
    dispatchApi: createTokenClient(url, settings.dispatchApiKey),

    async stop() {
      await Promise.all([server.stop(), inbox.stop()]);
      await ownDatabase?.drop();
    },
  };
}

/** Starts a server that the tests of one file share. Each test isolates itself in its own city. */
export async function startSharedTestServer(options) {
  const server = await startTestServer(options);
  after(server.stop);
  return server;
}
