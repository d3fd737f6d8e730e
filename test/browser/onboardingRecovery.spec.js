import { LOGINS, TEST_PASSWORD } from '@flagfall/dev/seed/network.js';
import { setStatus, takeCode } from '../support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { findSeededDriver, openProfileRow } from './support/profileActions.js';
import { fillFields } from './support/registration.js';
import { createScreenAuditor } from './support/screenAudit.js';

test.use({ viewport: { width: 320, height: 568 } });

test('a rejected applicant corrects the name beside the reason, and resubmits', async ({
  app,
  page,
  stack,
}) => {
  const auditScreen = createScreenAuditor(page);
  const reason = 'The name differs from the licence.';
  await setStatus(stack, await findSeededDriver(stack, LOGINS.pending), 'rejected', reason);
  await app.signIn(LOGINS.pending);

  await app.getButton(/Correct your name/).click();
  await app.getField('Full name').fill('Camila Rossi Paz');
  await expect(app.getText(reason)).toBeVisible();
  await auditScreen('correct-name');
  await app.getButton('Save').click();
  await expect(app.getText('Camila Rossi Paz')).toBeVisible();
  await expect(app.getText(reason)).toBeVisible();
  await app.getButton('Ask for a new review').click();

  await expect(app.getText('We’re reviewing your documents')).toBeVisible();
});

test('a suspended driver has the balance, the statement and a number to call', async ({
  app,
  page,
  stack,
}) => {
  await setStatus(stack, await findSeededDriver(stack, LOGINS.experienced), 'suspended');
  await app.signIn(LOGINS.experienced);
  await expect(app.getText(/^Balance$/)).toBeVisible();
  await expect(app.getButton(/^Call support.*\+598/)).toBeVisible();

  const download = page.waitForEvent('download');
  await app.getButton('Share the statement').click();

  expect((await download).suggestedFilename()).toMatch(/^flagfall-statement-.*\.csv$/);
  await createScreenAuditor(page)('status-suspended');
});

test('a changed email leads straight to its confirmation', async ({ app, stack }) => {
  const email = 'mateo.ruiz@example.com';
  await app.signIn();
  await openProfileRow(app, 'Personal details');
  await fillFields(app, { 'Email (optional)': email, Password: TEST_PASSWORD });

  await app.getButton('Save').click();
  await app.getField('One-time code').fill(await takeCode(stack, email));
  await app.getButton('Confirm').click();

  await expect(app.getText('Your email is confirmed.')).toBeVisible();
});

test('a driver with no confirmed contact is told why to confirm one', async ({ app }) => {
  await app.signIn(LOGINS.pending);
  await expect(app.getText('A forgotten password can only be reset')).toBeVisible();

  await app.getButton('Look around the app').click();

  await expect(app.getText('so you can reset a forgotten password')).toBeVisible();
});

test('a driver who gets no code is given a number to call', async ({ app, page }) => {
  await app.open();
  await app.getButton('Sign in').click();
  await app.getField('Phone or email').fill(LOGINS.pending.email);
  await app.getButton('Forgot password?').click();

  await app.getButton('No code?').click();

  await expect(app.getButton(/^Call support in Montevideo/)).toBeVisible();
  await createScreenAuditor(page)('missing-code');
});
