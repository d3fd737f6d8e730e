import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DEV_DISPATCH_API_KEY } from '@flagfall/dev/settings.js';

const ENTRY_PATH = fileURLToPath(import.meta.resolve('@flagfall/server/cli/main.js'));

/**
 * Runs `npm run dispatch -- <commandLine>` against `server`, and resolves to
 * {exitCode, stdout, stderr}. Double quotes in `commandLine` group words.
 */
export function runDispatch(server, commandLine, environment) {
  const words = commandLine.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));
  const env = {
    DOTENV_CONFIG_PATH: devNull,
    DISPATCH_API_URL: server.url,
    DISPATCH_API_KEY: DEV_DISPATCH_API_KEY,
    ...environment,
  };
  return new Promise((resolve) => {
    execFile(process.execPath, [ENTRY_PATH, ...words], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
