import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { spawnExpo } from './expo.js';
import { probePort } from './ports.js';

async function buildFirstBundle(bundlerUrl) {
  let page;
  while (!(page = await fetch(bundlerUrl).catch(() => null))) await sleep(300);
  const [, scriptPath] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(scriptPath, bundlerUrl))).arrayBuffer();
}

/** Starts Metro for the browser build. `handler` proxies to it, and `ready` is its first bundle. */
export async function startBrowserBundler() {
  const port = await probePort(0);
  const child = spawnExpo(
    'dev/browser',
    ['start', '--web', '--localhost', '--port', String(port)],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => exitCode && process.exit(exitCode));
  const target = `http://localhost:${port}`;
  return { handler: createProxyMiddleware({ target }), ready: buildFirstBundle(target) };
}
