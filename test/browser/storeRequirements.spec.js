import { LOGINS, TEST_PASSWORD } from '@flagfall/dev/seed/network.js';
import { expect, test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';

test.use({ viewport: { width: 320, height: 568 } });

test('Ready to drive shows the disclosure before the prompt', async ({ app, page, stack }) => {
  const auditScreen = createScreenAuditor(page);
  stack.gateway.updateDevice({ locationPermission: 'undetermined' });
  await app.signIn();
  await app.getButton('Profile').click();
  await app.getButton(/^Ready to drive/).click();

  await app.getButton('Continue: Location').click();

  await expect(app.getText('even when the app is closed or not in use')).toBeVisible();
  await auditScreen('location-disclosure');
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
  await app.getButton('Always allow').click();
  await expect(app.getText('Allowed all the time')).toBeVisible();
});

test('Home says that the Location switch is off', async ({ app, page, stack }) => {
  await app.signIn();
  await app.goOnline();

  stack.gateway.updateDevice({ locationPermission: 'servicesDisabled' });
  await page.reload();

  await expect(app.getText('Location is switched off')).toBeVisible();
  await createScreenAuditor(page)('location-switched-off');
});

test('the web page takes a deletion request', async ({ page, stack }) => {
  await page.goto(`${stack.apiUrl}/delete-account`);
  await createScreenAuditor(page)('web-deletion');
  await page.getByLabel('Phone number or email').fill(LOGINS.newcomer.email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'We’ve received your request' })).toBeVisible();
});
