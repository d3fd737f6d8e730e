import { LOGINS } from '@flagfall/dev/seed/network.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { expect, test } from './support/fixtures.js';

const AGE_PATTERN = /^Updated .*at \d\d:\d\d$/;

test('without signal, each period of Earnings says when it was fetched', async ({
  app,
  page,
  stack,
}) => {
  async function selectPeriod(name) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(app.getText(/^after .* commission/)).toBeVisible();
  }
  await page.clock.install();
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');
  await selectPeriod('This month');
  await selectPeriod('Today');
  await app.advanceTime(2 * MINUTE_MS);
  const weekResponse = page.waitForResponse(/earnings\?period=week/);
  await selectPeriod('This week');
  await (await weekResponse).finished();

  stack.gateway.updateDevice({ signal: 'off' });

  const weekAge = await app.getText(AGE_PATTERN).textContent();
  await selectPeriod('This month');
  await expect(app.getText(AGE_PATTERN)).not.toHaveText(weekAge);
});

test('"Today" is not selected over yesterday’s earnings, and leads back', async ({ app, page }) => {
  const today = page.getByRole('radio', { name: 'Today' });
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');
  await today.click();

  await app.getButton('Previous day').click();

  await expect(today).not.toBeChecked();
  await today.click();
  await expect(app.getButton('Next day')).toBeDisabled();
});
