import { FIRST_APP_VERSION } from '@flagfall/server/infrastructure/appVersions.js';
import { prepareDevDatabase } from './database.js';
import { startDevStack } from './devStack.js';
import { requireFreePort } from './ports.js';
import { CITY_OPTIONS, LOGINS, TEST_PASSWORD } from './seed/network.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { DEV_DISPATCH_API_KEY } from './settings.js';

function printGuide({ gateway, apiUrl }, appUrl) {
  const loginLines = Object.values(LOGINS).map(
    ({ email, description }) => `    ${email.padEnd(24)}${description}`,
  );
  console.log(`
Flagfall is running. Press Ctrl-C to stop it.

  App            ${appUrl}
  Dispatch desk  ${gateway.url}/desk/
  API            ${apiUrl} (dispatch key: ${DEV_DISPATCH_API_KEY})

  Test logins, all with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);
}

/** Starts a bundler and the seeded stack, with the API on `host`, and prints their addresses. */
export async function startDevelopment({ host, startBundler, hasRealGps = false }) {
  const gatewayPort = await requireFreePort('DEV_PORT', 3000);
  const port = await requireFreePort('PORT', 4000, host);
  const databaseUrl = await prepareDevDatabase();
  const minAppVersion = process.env.MIN_APP_VERSION || FIRST_APP_VERSION;

  console.log('Building the app and preparing its data. The first run takes about a minute.');
  const bundler = await startBundler({ host, apiUrl: `http://${host}:${port}` });
  await seedDatabase(databaseUrl, CITY_OPTIONS);
  const stack = await startDevStack({
    serverSettings: { databaseUrl, host, port, minAppVersion },
    gatewayPort,
    appHandler: bundler.handler,
    hasRealGps,
  });
  stack.dispatcher.start();
  await bundler.ready;
  printGuide(stack, bundler.url ?? stack.gateway.url);
}

/** Runs `start` as a command that Ctrl-C stops, and that prints only the message of an error. */
export async function runDevCommand(start) {
  // Exiting, unlike dying of the signal, also stops the bundler.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  try {
    await start();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
