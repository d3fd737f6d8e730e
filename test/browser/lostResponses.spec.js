import { LOGINS } from '@flagfall/dev/seed/network.js';
import { takeCode } from '../support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { openProfileRow } from './support/profileActions.js';

/** Lets the next `method` request to `path` reach the server, and drops its response. */
function loseNextResponse(page, method, path) {
  let isLost = false;
  return page.route(`**/api${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.continue();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

test('a password reset whose response was lost signs in on the next try', async ({
  app,
  page,
  stack,
}) => {
  const { email } = LOGINS.newcomer;
  await loseNextResponse(page, 'POST', '/password-resets');
  await app.open();
  await app.getButton('Sign in').click();
  await app.getField('Phone or email').fill(email);
  await app.getButton('Forgot password?').click();
  await app.getField('New password').fill('a new password');
  await app.getField('One-time code').fill(await takeCode(stack, email));
  await app.getButton('Save and sign in').click();
  await expect(app.getText('No connection')).toBeVisible();

  await app.getButton('Save and sign in').click();

  await expect(app.onlineSwitch).toBeVisible();
});

test('a switch whose response was lost shows what the server stored', async ({ app, page }) => {
  await app.signIn();
  await openProfileRow(app, 'Alert settings');
  await loseNextResponse(page, 'PATCH', '/me');

  await page.getByRole('switch', { name: 'Money' }).click();

  await expect(page.getByRole('switch', { name: 'Money' })).not.toBeChecked();
});
