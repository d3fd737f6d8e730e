import { CITY, CITY_ID, CITY_OPTIONS } from '@flagfall/dev/seed/network.js';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { correctBill } from '../support/money.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';

const DROP_OFF = offsetPosition(ORIGIN, { eastM: 10_000 });
// The clocks also run in real time, and 19:31 to 20:29 all bill as 20 minutes.
const DRIVE_DURATION_MS = 19 * MINUTE_MS + 31 * SECOND_MS;

function setCityOptions(stack, options) {
  return stack.dispatchApi.put(`/dispatch/cities/${CITY_ID}`, { ...CITY, ...options });
}

async function openExtras(app) {
  await app.getButton('More').click();
  await app.getButton(/Tolls and parking/).click();
}

async function submitToll(app, amountText) {
  await app.getField('Amount in UYU').fill(amountText);
  await app.getButton('Add toll').click();
}

/** Drives 10 km in 20 minutes as through a tunnel, so that two fixes describe the trip. */
async function driveStandardTrip(app, { gateway, car }) {
  gateway.updateDevice({ hasGps: false });
  await app.advanceTime(MINUTE_MS);
  await expect(app.getText('Estimated total')).toBeVisible();
  await app.advanceTime(DRIVE_DURATION_MS - MINUTE_MS);
  car.setPosition(DROP_OFF);
  gateway.updateDevice({ hasGps: true });
}

test.beforeEach(async ({ app, page, stack }) => {
  await setCityOptions(stack, { fees: CITY_OPTIONS.fees });
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
});

test('without signal, waiting and a toll make 264 to collect, and the server books the same', async ({
  app,
  stack,
}) => {
  const trip = await app.acceptRide({ route: [ORIGIN, DROP_OFF].map(toCoordinate) });
  stack.gateway.updateDevice({ signal: 'off' });
  await app.getButton('Arrived').click();
  await expect(app.getText(/Paid waiting starts in [12]:\d\d/)).toBeVisible();
  await app.advanceTime(8 * MINUTE_MS);
  await expect(app.getText(/Paid waiting 6:\d\d · \$12/)).toBeVisible();
  await openExtras(app);
  await submitToll(app, '42,00');
  await app.submitPin(trip.pin);
  await expect(app.getText('with $12 waiting, $42 toll')).toBeVisible();

  await driveStandardTrip(app, stack);
  await expect(app.getText('$264')).toBeVisible();
  await app.getButton('Complete').click();

  await expect(app.getText('Waiting, 6 paid min × $2')).toBeVisible();
  await app.getButton('I collected $264').click();
  stack.gateway.updateDevice({ signal: 'on' });
  await expect
    .poll(async () => (await getDispatchView(stack, trip)).trip)
    .toMatchObject({ finalFare: 21_000, amountDue: 26_400, paymentState: 'cash_collected' });
  await expect(app.getText('$180')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a fixed fare takes a recent toll in one tap, refuses a bad one, and gets a tip', async ({
    app,
    page,
    stack,
  }) => {
    const auditScreen = createScreenAuditor(page);
    const trip = await app.startRide({ fixedFare: 30_000, paymentMethod: 'online' });
    await openExtras(app);
    await submitToll(app, '42.50');
    await openExtras(app);
    await submitToll(app, '458');
    await expect(app.getText('You can add up to $457.50 more to this trip.')).toBeVisible();
    await auditScreen('trip-extras');
    await app.getButton('Toll $42.50').click();
    await expect(app.getText('$385')).toBeVisible();
    await auditScreen('trip-fixed-fare');
    await app.completeEarly();
    await auditScreen('summary-fixed-fare');
    await expect.poll(async () => (await getDispatchView(stack, trip)).trip.amountDue).toBe(38_500);

    await correctBill(stack, { trip }, { tip: 2000 });

    await expect(app.getText('Martín tipped you $20')).toBeVisible();
  });

  test('the offer names its tariff, and the cancel sheet what a no-show pays', async ({
    app,
    page,
    stack,
  }) => {
    const auditScreen = createScreenAuditor(page);
    await setCityOptions(stack, { tariffs: [{ name: 'Carnival', rates: CITY.rates }] });
    await app.receiveOffer();
    await expect(app.getText('Carnival')).toBeVisible();
    await auditScreen('offer-tariff');
    await app.getButton('Accept').click();
    await app.getButton('Arrived').click();
    await auditScreen('trip-free-wait');

    await app.getButton('Cancel').click();
    await expect(app.getText('Pays $40')).toBeVisible();
    await auditScreen('trip-cancel-fee');
    await app.advanceTime(5 * MINUTE_MS);
    await page.getByRole('radio', { name: /Pays you \$40/ }).click();
    await app.getButton('Cancel trip').click();

    await expect(app.getText('No-show recorded. $40 goes to your earnings.')).toBeVisible();
  });
});
