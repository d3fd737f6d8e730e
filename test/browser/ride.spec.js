import { getDistanceM } from '@flagfall/rules/geo.js';
import { MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView, getWrongPin } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';

/** Drives 10 km to the east in 20 minutes of accelerated time, with a ping every 40 s. */
async function driveStandardTrip(app, trip) {
  const { stack } = app;
  const stepCount = 30;
  const startMs = toEpochMs((await getDispatchView(stack, trip)).trip.startedAt);
  for (let step = 1; step <= stepCount; step++) {
    const position = offsetPosition(ORIGIN, { eastM: (10_000 * step) / stepCount });
    stack.car.setPosition(position);
    await app.advanceTime(startMs + (20 * MINUTE_MS * step) / stepCount - stack.clock.now());
    const getLagM = async () =>
      getDistanceM((await getDispatchView(stack, trip)).driverPosition, position);
    await expect.poll(getLagM, { intervals: [50] }).toBeLessThan(1);
  }
}

test('left alone, the stand-ins take a driver from sign-in to a trip summary', async ({
  app,
  stack,
}) => {
  stack.car.setPace('fast');
  stack.dispatcher.start();
  await app.signInOnScreen();
  await app.goOnline();

  await app.getButton('Accept').click();
  await app.getButton('Arrived').click({ timeout: 40_000 });
  await app.getButton('Chat, 1 unread').click();
  const [pin] = /\d{4}/.exec(await app.getText('My PIN is').textContent());
  await app.getButton('Back').click();
  await app.submitPin(pin);
  await expect(app.getText('This is your stop')).toBeVisible({ timeout: 80_000 });
  await app.getButton('Complete').click();
  await app.getButton(/^I collected \$\d+$/).click();

  await expect(app.getText('Cash collected')).toBeVisible();
  await app.getButton('Back to Home').click();
  await expect(app.onlineSwitch).toBeChecked();
});

test('acceptance 4: a refused location permission leaves the toggle offline', async ({
  app,
  stack,
}) => {
  stack.gateway.updateDevice({ locationPermission: 'denied' });
  await app.signIn();

  await app.onlineSwitch.click();
  await app.getButton('Continue').click();
  await expect(app.getText('Allow “Flagfall” to use your location?')).toBeVisible();
  await app.getButton('Don’t allow').click();

  await expect(app.getText('You can’t go online without location')).toBeVisible();
  await expect(app.onlineSwitch).not.toBeChecked();
  expect((await stack.dispatchApi.get('/dispatch/drivers?onlineState=online')).drivers).toEqual([]);
});

test('acceptance 5: an unanswered offer closes and expires after 20 s', async ({ app, stack }) => {
  await app.signIn();
  await app.goOnline();
  const trip = await app.receiveOffer();

  await expect(app.getButton('Accept')).toBeHidden({ timeout: 25 * SECOND_MS });

  const getOffer = async () => (await getDispatchView(stack, trip)).offers[0];
  expect(stack.clock.now() - toEpochMs((await getOffer()).sentAt)).toBeGreaterThan(19 * SECOND_MS);
  await expect.poll(getOffer).toMatchObject({ response: 'expired' });
});

test('acceptance 6: accepting a trip that another driver took leaves the driver online', async ({
  app,
  stack,
}) => {
  await app.signIn();
  await app.goOnline();
  await stack.giveRideToRival(await app.receiveOffer());

  await app.getButton('Accept').click();

  await expect(app.getText('Ride no longer available')).toBeVisible();
  await expect(app.getButton('Accept')).toBeHidden();
  await expect(app.onlineSwitch).toBeChecked();
});

test('acceptance 7: three wrong PINs lock Start for 60 s', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
  const trip = await app.arriveAtPickup();

  for (const expectedMessage of ['2 tries left', '1 try left', /Start is locked for (60|5\d) s/]) {
    await app.submitPin(getWrongPin(trip));
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  await app.advanceTime(45 * SECOND_MS);
  await expect(app.getField('Passenger PIN')).not.toBeEditable();
  await expect(app.getButton('Start trip')).toBeDisabled();

  await app.advanceTime(15 * SECOND_MS);
  await app.submitPin(trip.pin);
  await expect(app.getButton('Complete')).toBeVisible();
});

test('acceptance 8: 10 km in 20 min gives a fare of 210 and a commission of −42', async ({
  app,
  page,
  stack,
}) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
  const trip = await app.startRide();

  await driveStandardTrip(app, trip);
  await app.getButton('Complete').click();

  await expect(app.getText('$210.00')).toBeVisible();
  await expect(app.getText('−$42.00')).toBeVisible();
  const getTrip = async () => (await getDispatchView(stack, trip)).trip;
  await expect.poll(getTrip).toMatchObject({ finalFare: 21_000, distanceKm: 10, durationMin: 20 });
  const { entries } = await stack.dispatchApi.get(
    `/dispatch/drivers/${(await getTrip()).driverId}/entries`,
  );
  expect(entries).toContainEqual(expect.objectContaining({ type: 'commission', amount: -4200 }));
});
