import { NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption } from './support/profileActions.js';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
});

test('acceptance 11: after completion the chat shows its history and no input', async ({
  app,
  page,
  stack,
}) => {
  const trip = await app.startRide();
  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, {
    body: 'I have a suitcase',
  });
  await app.getButton('Chat, 1 unread').click();
  await app.getField('Message Martín').fill('No problem, there’s room');
  await app.getButton('Send').click();
  await app.getButton('Back').click();
  await app.completeEarly();

  await app.getButton('Chat').click();

  await expect(app.getText('I have a suitcase')).toBeVisible();
  await expect(app.getText('No problem, there’s room')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('an unread message shows on the map until the chat is opened', async ({ app, stack }) => {
  const trip = await app.acceptRide();
  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body: 'By the kiosk' });

  await app.getButton('Martín: By the kiosk').click();
  await app.getButton('Back').click();

  await expect(app.getButton('Chat')).toBeVisible();
  await expect(app.getText('By the kiosk')).toBeHidden();
});

test('a message over 500 characters is kept but cannot be sent', async ({ app }) => {
  await app.acceptRide();
  await app.getButton('Chat').click();

  await app.getField('Message Martín').fill('x'.repeat(501));

  await app.getButton('Back').click();
  await app.getButton('Chat').click();
  await expect(app.getText('Too long: 501 of 500 characters')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('a no-show after five minutes is recorded as the passenger’s cancellation', async ({
  app,
  page,
  stack,
}) => {
  const trip = await app.arriveAtPickup();
  await expect(app.getButton('Start trip')).toBeVisible();
  await app.getButton('Cancel').click();
  const noShowOption = page.getByRole('radio', { name: 'Passenger didn’t show' });
  await expect(noShowOption).toBeDisabled();

  await app.advanceTime(NO_SHOW_WAIT_MS);
  await noShowOption.click();
  await app.getButton('Cancel trip').click();

  await expect(app.onlineSwitch).toBeChecked();
  await expect
    .poll(async () => (await getDispatchView(stack, trip)).trip.cancelledBy)
    .toBe('passenger');
});

test('the passenger’s cancellation interrupts the chat and says who cancelled', async ({
  app,
  stack,
}) => {
  const trip = await app.acceptRide();
  await app.getButton('Chat').click();

  await stack.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, { cancelledBy: 'passenger' });

  await expect(app.getText('This doesn’t count against you.')).toBeVisible();
  await app.getButton('Back to Home').click();
  await expect(app.onlineSwitch).toBeChecked();
});

test('"Last ride" takes the driver offline after the trip', async ({ app, page }) => {
  await app.startRide({ paymentMethod: 'online' });

  await page.getByRole('switch', { name: 'Last ride' }).click();
  await app.completeEarly();
  await app.getButton('Back to Home').click();

  await expect(app.onlineSwitch).not.toBeChecked();
});

test('a double tap on the cash confirmation does not close the summary', async ({ app }) => {
  await app.startRide();
  await app.completeEarly();

  await app.getButton('I collected $60').dblclick({ delay: 40 });

  await expect(app.getButton('Back to Home')).toBeEnabled();
});

test('a fare that is reported unpaid is marked in the history', async ({ app }) => {
  await app.startRide();
  await app.completeEarly();

  await app.getButton('Passenger didn’t pay').click();
  await expect(app.getText('$12 comes off your balance for commission')).toBeVisible();
  await app.getButton('Report as unpaid').click();

  await app.openTab('History');
  await expect(app.getButton(/^Reported unpaid/)).toContainText('$60');
});

test('navigation, calls and sharing are handed to the phone’s own apps', async ({ app }) => {
  const trip = await app.acceptRide({ passengerPhone: '099 123 456' });
  async function expectHandover(buttonName, expectedText) {
    await app.getButton(buttonName).click();
    await expect(app.getText(expectedText)).toBeVisible();
    await app.getButton('OK').click();
  }

  await app.getButton('Open in external navigation').click();
  await chooseOption(app, 'Waze');
  await app.getButton('OK').click();
  await expectHandover(
    'Open in external navigation',
    `Waze would navigate to ${trip.pickupLat}, ${trip.pickupLng}`,
  );
  await expectHandover('Call', 'would call +59899123456');
  await app.getButton('Safety').click();
  await expectHandover('Call emergency, 911', 'would call 911');
  await expectHandover(/^Share my position/, 'plate STX4822');
});

test('a suspension in mid-trip still shows the cash to collect', async ({ app, stack }) => {
  const { trip } = await getDispatchView(stack, await app.startRide());

  await stack.dispatchApi.patch(`/dispatch/drivers/${trip.driverId}`, { status: 'suspended' });

  await expect(app.getText('Your account is suspended')).toBeVisible();
  await expect(app.getText('Collect in cash from Martín')).toBeVisible();
});

test('moving the map offers to recentre it', async ({ app, page }) => {
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(100, 450, { steps: 5 });
  await page.mouse.up();

  await app.getButton('Recentre the map').click();

  await expect(app.getButton('Recentre the map')).toBeHidden();
});
