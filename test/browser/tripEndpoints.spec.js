import { getDropOff } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView, getWrongPin } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} points`, () => {
    test.use({ viewport });

    test('More starts a trip 270 m from its pickup with the PIN', async ({ app, page }) => {
      const auditScreen = createScreenAuditor(page);
      const trip = await app.acceptRide({ pickupLat: offsetPosition(ORIGIN, { northM: 270 }).lat });
      await expect(app.getButton('Arrived')).toBeDisabled();

      await app.getButton('More').click();
      await auditScreen('trip-more');
      await app.getButton(/Martín is with me/).click();
      await app.submitPin(getWrongPin(trip));
      await expect(app.getText('Wrong PIN. 2 tries left.')).toBeVisible();
      await auditScreen('trip-start-here');
      await app.submitPin(trip.pin);

      await expect(app.getButton('Complete')).toBeVisible();
    });

    test('an overdue Complete offers the time of reaching the drop-off', async ({
      app,
      page,
      stack,
    }) => {
      const auditScreen = createScreenAuditor(page);
      const trip = await app.startRide({ dropLng: offsetPosition(ORIGIN, { eastM: 900 }).lng });
      await app.advanceTime(1.5 * MINUTE_MS);
      stack.car.setPosition(getDropOff(trip));
      await expect
        .poll(async () => (await getDispatchView(stack, trip)).driverPosition)
        .toMatchObject(getDropOff(trip));

      await app.advanceTime(8 * MINUTE_MS);
      await expect(app.getText('the meter is still running')).toBeVisible();
      await auditScreen('trip-reminder');
      await app.getButton('Complete').click();
      await auditScreen('trip-end-time');
      await app.getButton(/^It ended at/).click();

      await expect
        .poll(async () => (await getDispatchView(stack, trip)).trip)
        .toMatchObject({ status: 'completed', durationMin: 2 });
    });
  });
}

test('a 440 m trip asks before it is completed at its pickup', async ({ app }) => {
  await app.startRide({ dropLng: offsetPosition(ORIGIN, { eastM: 440 }).lng });

  await app.getButton('Complete').click();

  await expect(app.getText('End the trip here?')).toBeVisible();
});

test('Complete with a frozen position asks for the drop-off', async ({ app, page, stack }) => {
  const auditScreen = createScreenAuditor(page);
  const trip = await app.startRide({
    dropLng: offsetPosition(ORIGIN, { eastM: 900 }).lng,
    passengerPhone: '+59899000000',
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.advanceTime(4 * MINUTE_MS);
  await auditScreen('trip-shortcuts');

  await app.getButton('Complete').click();
  await auditScreen('trip-drop-off-question');
  await app.getButton('No, end trip here').click();

  await expect
    .poll(async () => (await getDispatchView(stack, trip)).trip)
    .toMatchObject({ status: 'completed', isAtDropOff: false });
});
