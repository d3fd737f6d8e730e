import { MINUTE_MS } from '@flagfall/rules/time.js';
import { postEntry } from '../support/money.js';
import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption } from './support/profileActions.js';

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('an offer rings over another screen until it is answered', async ({ app, page }) => {
  await app.signIn();
  await app.goOnline();
  await app.openTab('Earnings');

  await app.receiveOffer();

  await expect(page.locator('html')).toHaveAttribute('data-ringing');
  await app.getButton('Decline').click();
  await expect(page.locator('html')).not.toHaveAttribute('data-ringing');
});

test('an offer in the background raises a notification that opens it on Home', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.goOnline();
  await app.getButton('Profile').click();
  await setVisibility(page, 'hidden');
  await app.receiveOffer();

  await app.getButton(/^New ride · \$\d+/).click();

  await expect(page.getByRole('heading', { name: 'Hello, Mateo' })).toBeVisible();
  await expect(app.getButton('Accept')).toBeEnabled();
});

test('an offer that follows at once can be accepted with Reduce Motion on', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.signIn();
  await app.goOnline();
  await app.receiveOffer();
  await app.receiveOffer({ pickupAddress: 'Sarandí 690' });

  await app.getButton('Decline').click();
  await expect(app.getText('Sarandí 690')).toBeVisible();
  await app.getButton('Accept').click();

  await expect(app.getText('Pickup · Sarandí 690')).toBeVisible();
});

test('the alert of a withdrawn offer says "Ride no longer available" once', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn();
  await app.goOnline();
  const trip = await app.receiveOffer();
  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  await app.getButton('OK').click();

  await app.getButton(/^Notifications/).click();
  await chooseOption(app, 'Offers');
  await app.getButton(/^Ride offer/).click();

  await expect(page.getByText('Ride no longer available')).toHaveCount(1);
});

test('a phone whose clock is ten minutes fast counts down from 20 s', async ({ app, page }) => {
  await page.clock.install({ time: Date.now() + 10 * MINUTE_MS });
  await app.signIn();
  await app.goOnline();

  await app.receiveOffer();

  await expect(page.getByRole('timer')).toHaveText(/^1\d$/);
});

test('the screen stays awake only while online', async ({ app, page }) => {
  await app.signIn();
  await app.goOnline();
  await expect(page.locator('html')).toHaveAttribute('data-screen-awake');

  await app.onlineSwitch.click();

  await expect(page.locator('html')).not.toHaveAttribute('data-screen-awake');
});

async function openLocationPrompt(app) {
  await app.getButton('Continue').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
}

test('without "always" location a banner warns until it is allowed', async ({ app, stack }) => {
  stack.gateway.updateDevice({ locationPermission: 'whileInUse' });
  await app.signIn();
  await app.goOnline();
  await expect(app.getText('Offers stop when the app is closed')).toBeVisible();

  await openLocationPrompt(app);
  await app.getButton('Always allow').click();

  await expect(app.getText('Offers stop when the app is closed')).toBeHidden();
});

test('the banner offers Settings once "always" location has been refused', async ({
  app,
  stack,
}) => {
  stack.gateway.updateDevice({ locationPermission: 'whileInUse' });
  await app.signIn();
  await app.goOnline();
  await openLocationPrompt(app);
  await app.getButton('Allow while using the app').click();

  await app.getButton('Settings').click();

  await expect(app.getText('The phone would open Settings')).toBeVisible();
});

test('an alert tapped during a trip opens its subject, and Back returns to the trip', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn();
  await app.goOnline();
  const { trip } = await getDispatchView(stack, await app.acceptRide());
  await setVisibility(page, 'hidden');
  await postEntry(stack, { id: trip.driverId }, { amount: 5000 });

  await app.getButton(/^\$50 bonus/).click();

  await expect(page.getByRole('heading', { name: 'Balance' })).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Arrived')).toBeVisible();
});
