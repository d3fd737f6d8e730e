import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../test-results/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['camera'],
    launchOptions: getLaunchOptions(),
  },
});
