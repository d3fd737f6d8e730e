import { serveBrowserBuild } from '@flagfall/dev/browserBuild.js';
import { startDevStack } from '@flagfall/dev/devStack.js';
import { matchLanguage } from '@flagfall/rules/i18n/languages.js';
import { test as baseTest, expect } from '@playwright/test';
import { createTestDatabase } from '../../support/database.js';
import { DriverApp } from './DriverApp.js';
import { SEEDED_TEMPLATE } from './seededTemplate.js';

export { expect };

export const test = baseTest.extend({
  /** Drawing the streets under the route and markers is slow without a GPU, so it is for screenshots. */
  hasStreetMap: [false, { option: true }],

  /** The real server on a copy of the seeded database. The car and the dispatcher stand still. */
  async stack({}, use) {
    const database = await createTestDatabase(SEEDED_TEMPLATE);
    const stack = await startDevStack({
      serverSettings: { databaseUrl: database.url },
      appHandler: serveBrowserBuild,
    });
    stack.gateway.updateDevice({ locationPermission: 'always' });
    stack.car.setPace('paused');
    await use(stack);
    await stack.stop();
    await database.drop();
  },

  /** The app, not yet opened. An uncaught error in the page fails the test. */
  async app({ stack, page, hasStreetMap, locale }, use) {
    stack.gateway.updateDevice({ hasStreetMap });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // Playwright intercepts file choosers only some time after a listener is added, so one stays on.
    page.on('filechooser', () => {});
    await use(new DriverApp(page, stack, matchLanguage([locale])));
    expect(pageErrors).toEqual([]);
  },
});
