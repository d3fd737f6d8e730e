import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.goOnline();
});

test('a warning does not follow the driver to another screen', async ({ app, stack }) => {
  const trip = await app.receiveOffer();
  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  await expect(app.getText('Ride no longer available')).toBeVisible();

  await app.openTab('History');

  await expect(app.getText('No trips yet')).toBeVisible();
  expect(await app.getText('Ride no longer available').count()).toBe(0);
});

test('the summary of a cancelled trip gives dispatch’s reason', async ({ app, stack }) => {
  const trip = await app.acceptRide();

  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, {
    cancelledBy: 'dispatch',
    reason: 'The street is closed',
  });

  await expect(app.getText('Reason: The street is closed')).toBeVisible();
});
