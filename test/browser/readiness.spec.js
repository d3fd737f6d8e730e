import { LOGINS } from '@flagfall/dev/seed/network.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { reviewDocument } from '../support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { chooseFile, getDispatchProfile } from './support/registration.js';

async function reviewLicence(stack, review) {
  const { documents } = await getDispatchProfile(stack, LOGINS.newcomer.email);
  await reviewDocument(
    stack,
    documents.find(({ type }) => type === 'licence'),
    review,
  );
}

test('Home and Ready to drive both say that a rejected licence stops offers', async ({
  app,
  stack,
}) => {
  await app.signIn();
  await app.goOnline();

  await reviewLicence(stack, { state: 'rejected', rejectReason: 'It is blurred.' });

  await expect(app.getText('No offers until your documents are valid')).toBeVisible();
  await app.getButton('Profile').click();
  await app.getButton(/^Ready to drive/).click();
  await expect(app.getText('No offers until your documents are valid')).toBeVisible();
  await expect(app.getButton('Open: Documents')).toBeVisible();
});

test('Home and Documents agree while a lapsed licence’s replacement is in review', async ({
  app,
  stack,
}) => {
  await reviewLicence(stack, { state: 'approved', expiresOn: '2020-01-01' });
  await app.signIn();
  await app.getButton('Update').click();
  await app.getButton('Upload the new one').click();

  await chooseFile(app, 'licence', SAMPLE_DOCUMENTS.licence);

  await expect(app.getText('Submitted')).toBeVisible();
  await expect(app.getText('You can keep driving')).toBeHidden();
  await app.getButton('Back').click();
  await expect(app.getText('Offers resume once your new document is approved')).toBeVisible();
  await expect(app.onlineSwitch).toBeDisabled();
});

test('Home stops "Looking for rides" while GPS is lost', async ({ app, page, stack }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();

  stack.gateway.updateDevice({ hasGps: false });
  // A fix that is already on its way restarts the minute.
  await expect(async () => {
    await app.advanceTime(65 * SECOND_MS);
    await expect(app.getText('No offers until GPS is back')).toBeVisible({ timeout: SECOND_MS });
  }).toPass({ timeout: 8 * SECOND_MS });

  stack.gateway.updateDevice({ hasGps: true });
  await expect(app.getText('Looking for rides')).toBeVisible();
});
