import { MINUTE_MS } from '@flagfall/rules/time.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';

async function turnGpsOff(app, stack) {
  stack.gateway.updateDevice({ hasGps: false });
  await app.page.waitForResponse(
    async (response) => response.url().endsWith('/dev/device') && !(await response.json()).hasGps,
  );
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
});

test('a trip warns of lost GPS within half a minute', async ({ app, stack }) => {
  const pickup = offsetPosition(ORIGIN, { northM: 1000 });
  await app.acceptRide({ pickupLat: pickup.lat, pickupLng: pickup.lng });
  await turnGpsOff(app, stack);

  await app.advanceTime(30_000);

  await expect(app.getText('No GPS signal')).toBeVisible();
  await expect(app.getText('Arrived needs a GPS signal')).toBeVisible();
});

test('a trip that loses GPS after the pickup is billed for its route', async ({ app, stack }) => {
  const trip = await app.startRide();
  await turnGpsOff(app, stack);
  await app.advanceTime((trip.route.durationMin + 1) * MINUTE_MS);

  await app.getButton('Complete').click();
  await app.getButton('I’m at the drop-off').click();

  await expect(app.getText(`${trip.route.distanceKm.toFixed(2)} km ×`)).toBeVisible();
  await expect
    .poll(async () => (await getDispatchView(stack, trip)).trip)
    .toMatchObject({ isEstimated: true, distanceKm: trip.route.distanceKm });
});
