import { LOGINS } from '@flagfall/dev/seed/network.js';
import { expect, FAILURE, FAILURE_MESSAGE, tapControls, test } from './support/fakeFixtures.js';
import { chooseOption } from './support/profileActions.js';

test('an account that fails to load shows the error, and then recovers', async ({ app, stack }) => {
  stack.faults.setFault('GET /me', FAILURE);
  await app.signIn();

  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();

  stack.faults.clearFaults();
  await expect(app.onlineSwitch).toBeVisible();
});

test('the status screen says when its refresh has failed', async ({ app, page, stack }) => {
  await app.signIn(LOGINS.pending);
  stack.faults.setFault('GET /me', FAILURE);

  await page.reload();

  await expect(app.getText('This may be out of date.')).toBeVisible();
});

test('an offer that fails to load is not called unavailable', async ({ app, stack }) => {
  stack.faults.setFault('GET /offers/:id', FAILURE);
  await app.signIn();
  await app.goOnline();
  await app.receiveOffer();

  await tapControls(app, ['Decline', /^Notifications/]);
  await chooseOption(app, 'Offers');
  await tapControls(app, [/^Ride offer Declined/]);

  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
});

test('a refused statement shows the server’s message', async ({ app, stack }) => {
  stack.faults.setFault('GET /earnings/statement', FAILURE);
  await app.signIn();

  await tapControls(app, ['Earnings', 'Share the statement']);

  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
});
