import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { spawnExpo } from './expo.js';
import { probePort, requireFreePort } from './ports.js';

/** Runs `expo start` for as long as this process lives. */
function startMetro(projectPath, args, options) {
  const child = spawnExpo(projectPath, ['start', ...args], options);
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => exitCode && process.exit(exitCode));
}

async function fetchWhenListening(url) {
  let response;
  while (!(response = await fetch(url).catch(() => null))) await sleep(300);
  return response;
}

async function buildFirstBundle(bundlerUrl) {
  const page = await fetchWhenListening(bundlerUrl);
  const [, scriptPath] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(scriptPath, bundlerUrl))).arrayBuffer();
}

/** Starts Metro for the browser build. `handler` proxies to it, and `ready` is its first bundle. */
export async function startBrowserBundler() {
  const port = await probePort(0);
  startMetro('dev/browser', ['--web', '--localhost', '--port', String(port)], {
    // Headless mode would skip Expo's check of the web dependencies, and print a warning.
    environment: { EXPO_NO_WEB_SETUP: '0' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const target = `http://localhost:${port}`;
  return { handler: createProxyMiddleware({ target }), ready: buildFirstBundle(target) };
}

/** Starts Metro for a development build, which reaches it at `url`. The phone's logs are printed. */
export async function startPhoneBundler({ host, apiUrl }) {
  const port = await requireFreePort('METRO_PORT', 8081);
  startMetro('dev/phone', ['--dev-client', '--port', String(port)], {
    environment: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  return {
    url: `http://${host}:${port}`,
    handler: (request, response) => response.type('text').send('The app runs on your phone.'),
    ready: fetchWhenListening(`http://localhost:${port}/status`),
  };
}
