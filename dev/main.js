import { startBrowserBundler } from './bundler.js';
import { runDevCommand, startDevelopment } from './devCommand.js';
import { LOOPBACK_HOST } from './settings.js';

await runDevCommand(() =>
  startDevelopment({ host: LOOPBACK_HOST, startBundler: startBrowserBundler }),
);
