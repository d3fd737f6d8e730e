import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.goOnline();
});

test('an offer over a summary repeats the cash that is due, and confirms it', async ({
  app,
  stack,
}) => {
  const trip = await app.startRide();
  await app.completeEarly();
  await app.receiveOffer();
  await expect(app.getText('First collect $60 from Martín')).toBeVisible();

  await app.getButton('Collected').click();

  await expect
    .poll(async () => (await getDispatchView(stack, trip)).trip.paymentState)
    .toBe('cash_collected');
  await expect(app.getButton('Accept')).toBeVisible();
});

test('an unsent problem report outlasts the next trip', async ({ app, stack }) => {
  await app.startRide();
  await app.completeEarly();
  await app.getButton('Report a problem').click();
  await app.getField('What happened?').fill('The seat was stained');

  const nextTrip = await app.acceptRide();
  await stack.dispatchApi.post(`/dispatch/trips/${nextTrip.id}/cancel`);
  await app.getButton('Back to Home').click();

  // The first trip's summary returns, because its cash is unconfirmed.
  await expect(app.getButton('I collected $60')).toBeVisible();
  await app.getButton('Report a problem').click();
  await expect(app.getField('What happened?')).toHaveValue('The seat was stained');
});
