import { networkInterfaces } from 'node:os';
import { startPhoneBundler } from './bundler.js';
import { runDevCommand, startDevelopment } from './devCommand.js';
import { selectLanAddress } from './lanAddress.js';

await runDevCommand(async () => {
  const host = selectLanAddress(networkInterfaces(), process.env.DEV_HOST);
  await startDevelopment({ host, startBundler: startPhoneBundler, hasRealGps: true });
  console.log(
    'Enter the App address in Flagfall Dev on your phone. docs/phones.md shows how to build it.\n' +
      'Anyone on this network can use the logins and the dispatch key above.',
  );
});
