import { readFile } from 'node:fs/promises';
import { LOGINS } from '@flagfall/dev/seed/network.js';
import { postEntry } from '../support/money.js';
import { expect, test } from './support/fixtures.js';
import { findSeededDriver } from './support/profileActions.js';
import { createScreenAuditor } from './support/screenAudit.js';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Returns a function that audits a screen at each size, with `locator` scrolled into view. */
function createAuditorOfAllSizes(page) {
  const auditScreen = createScreenAuditor(page);
  return async (name, locator) => {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await locator?.scrollIntoViewIfNeeded();
      await auditScreen(name);
    }
  };
}

test('a receipt is shared without signal, and has no commission', async ({ app, stack }) => {
  await app.signIn();
  await app.goOnline();
  await app.startRide();
  stack.gateway.updateDevice({ signal: 'off' });
  await app.completeEarly();

  await app.getButton('Receipt').click();
  await app.getButton('Share receipt').click();

  const sharedText = app.getText('The phone would share');
  await expect(sharedText).toContainText(LOGINS.newcomer.vehicle.plate);
  await expect(sharedText).toContainText('Total (UYU): $60.00');
  await expect(app.getText(/commission|you keep/i)).toBeHidden();
});

test('a row of Balance opens its lines, its trip and its receipt', async ({ app, page }) => {
  const auditScreen = createAuditorOfAllSizes(page);
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');
  await app.getButton(/^Payout balance/).click();

  await app
    .getButton(/Cash · commission/)
    .first()
    .click();

  await expect(page.getByRole('dialog')).toContainText(
    /Trip fare\+.*Commission, 20%−.*Cash you kept−/,
  );
  await auditScreen('balance-lines');
  await app.getButton('Open the trip').click();
  await app.getButton('Receipt').click();
  await expect(app.getText('Paid in cash')).toBeVisible();
  await auditScreen('receipt');
});

test('a driver who owes sees the cause and can call dispatch', async ({ app, page, stack }) => {
  const auditScreen = createAuditorOfAllSizes(page);
  await postEntry(stack, await findSeededDriver(stack), { type: 'adjustment', amount: -30_000 });
  await app.signIn();

  await app.openTab('Earnings');

  await expect(page.locator('body')).toContainText('Adjustments by dispatch$300');
  await auditScreen('earnings-debt', app.getButton(/^Call dispatch/));
});

test('a year’s statement is shared as a CSV file', async ({ app, page }) => {
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');

  const downloadEvent = page.waitForEvent('download');
  await app
    .getButton(/^Statement for \d{4}/)
    .first()
    .click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/-01-01-to-\d{4}-12-31\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('Month,Trips,Km on trips');
});

test('Performance shows the period before and the best hours', async ({ app, page }) => {
  const auditScreen = createAuditorOfAllSizes(page);
  await app.signIn(LOGINS.experienced);

  await app.openTab('Performance');

  await expect(page.getByRole('group', { name: 'Acceptance rate' })).toContainText(
    /Previous 7 days: \d+%/,
  );
  const bestHours = page.getByRole('group', { name: 'Your best hours' });
  await expect(bestHours).toContainText(/day \d\d:00–\d\d:00\$\d/);
  await auditScreen('best-hours', bestHours);
});
