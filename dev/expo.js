import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// With these, Expo contacts no outside service and opens no browser.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts the Expo CLI in `projectPath`, which is absolute or relative to the repository root. */
export function spawnExpo(projectPath, args, { environment, stdio } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.resolve(ROOT_DIRECTORY, projectPath),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}

/** Runs the Expo CLI to its end, and throws with its output if it fails. */
export async function runExpo(projectPath, args, environment) {
  const child = spawnExpo(projectPath, args, { environment, stdio: ['ignore', 'pipe', 'pipe'] });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo ${args[0]} exited with code ${exitCode}:\n${stdout}${stderr}`);
  }
}
