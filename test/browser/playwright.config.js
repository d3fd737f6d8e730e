import {
  accentTexts,
  createPseudoCatalogue,
  PSEUDO_LANGUAGE,
} from '@flagfall/dev/pseudoLanguage.js';
import { addCatalogue, addTexts } from '@flagfall/rules/i18n/translate.js';
import { SERVER_TEXTS } from '@flagfall/server/infrastructure/texts.js';
import { defineConfig } from '@playwright/test';
import { BROWSER_WORKER_COUNT } from '../concurrency.js';
import { getLaunchOptions } from './support/chromium.js';

const CAMERA_REFUSED_PATTERN = /camera permission refused/;

// Each worker loads this file first, so the server's schemas accept the pseudo-language too.
addCatalogue(PSEUDO_LANGUAGE, createPseudoCatalogue());
addTexts(PSEUDO_LANGUAGE, accentTexts(SERVER_TEXTS.en));

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../test-results/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: BROWSER_WORKER_COUNT,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The headless shell takes the answer to the camera prompt only as a launch option.
  projects: [
    { grepInvert: CAMERA_REFUSED_PATTERN },
    {
      grep: CAMERA_REFUSED_PATTERN,
      use: { launchOptions: getLaunchOptions({ isCameraAllowed: false }) },
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['camera'],
    launchOptions: getLaunchOptions(),
  },
});
