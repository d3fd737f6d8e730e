import 'dotenv/config';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first: it has no browser UI to build for each test's window.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
// Chromium reads only the last --disable-features, so this list replaces Playwright's own.
const DISABLED_FEATURES = [
  // Each window would preload the address bar's popups, for about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each context would start a second renderer process that it never uses.
  'SpareRendererForSitePerProcess',
  // These contact outside services.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found.\nInstall it, or set CHROMIUM_PATH in .env to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions({ isCameraAllowed = true } = {}) {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-fake-ui-for-media-stream${isCameraAllowed ? '' : '=deny'}`,
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
