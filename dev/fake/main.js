import 'dotenv/config';
import { startBrowserBundler } from '../bundler.js';
import { runDevCommand } from '../devCommand.js';
import { requireFreePort } from '../ports.js';
import { LOGINS } from '../seed/network.js';
import { startFakeStack } from './fakeStack.js';

await runDevCommand(async () => {
  const gatewayPort = await requireFreePort('DEV_PORT', 3000);
  console.log('Building the app. The first run takes about a minute.');
  const bundler = await startBrowserBundler();
  const stack = await startFakeStack({ gatewayPort, appHandler: bundler.handler });
  stack.dispatcher.start();
  await bundler.ready;
  const { email, password } = LOGINS.experienced;
  console.log(`
Flagfall is running on the in-memory API fake. Press Ctrl-C to stop it and discard its data.

  App            ${stack.gateway.url}
  Control panel  ${stack.gateway.url}/desk/

  Sign in as ${email} with the password ${password}. The panel lists the other logins.
`);
});
