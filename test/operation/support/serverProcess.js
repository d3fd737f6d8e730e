import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { startInbox } from '@flagfall/dev/simulation/inbox.js';
import { createTestDatabase, EMPTY_TEMPLATE } from '../../support/database.js';
import { waitUntil } from '../../support/waitUntil.js';

const ENTRY_PATH = fileURLToPath(import.meta.resolve('@flagfall/server/main.js'));
const START_TIMEOUT_MS = 60_000;

function spawnProcess(environment) {
  // The developer's .env may name real services, so the process must not read it.
  const env = { ...environment, DOTENV_CONFIG_PATH: devNull };
  const child = spawn(process.execPath, [ENTRY_PATH], { env });
  const logs = [];
  createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );

  return {
    exit,
    findLog: (message) => logs.find(({ msg }) => msg === message),
    clearLogs: () => logs.splice(0),
    isRunning: () => child.exitCode === null && child.signalCode === null,

    /** Resolves to {exitCode, stderr}. */
    sendSignal(signal) {
      child.kill(signal);
      return exit;
    },
  };
}

/** Creates an empty database on which a test runs real `npm start` processes, on the real clock. */
export async function createCluster() {
  const [database, inbox] = await Promise.all([createTestDatabase(EMPTY_TEMPLATE), startInbox()]);
  const environment = {
    DATABASE_URL: database.url,
    DISPATCH_API_KEY: randomBytes(32).toString('hex'),
    DATA_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    PORT: '0',
  };
  const processes = [];

  function spawnServer(overrides) {
    processes.push(spawnProcess({ ...environment, ...overrides }));
    return processes.at(-1);
  }

  return {
    databaseUrl: database.url,
    dispatchApiKey: environment.DISPATCH_API_KEY,
    spawnServer,

    /** Resolves, once the process listens, to a `server` as the functions in test/support take it. */
    async startServer(overrides) {
      const server = spawnServer(overrides);
      const findListeningLog = () => server.findLog('server listening');
      await waitUntil(() => findListeningLog() || !server.isRunning(), START_TIMEOUT_MS);
      if (!server.isRunning()) throw new Error((await server.exit).stderr);
      const url = `http://${LOOPBACK_HOST}:${findListeningLog().port}`;
      return {
        ...server,
        url,
        clock: { now: () => new Date() },
        publicApi: createTokenClient(url),
        dispatchApi: createTokenClient(url, environment.DISPATCH_API_KEY),
      };
    },

    async stop() {
      await Promise.all(processes.map((server) => server.sendSignal('SIGKILL')));
      await Promise.all([database.drop(), inbox.stop()]);
    },
  };
}
