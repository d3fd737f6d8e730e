import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver, createCity, createOnlineDriver } from '../support/drivers.js';
import { postEntry, requestPayout, savePayoutMethod } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createOfferedRide,
  driveStandardTrack,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

const DEFAULT_OPTIONS = {
  fees: { waitPerMin: 0, freeWaitMin: 2, cancellation: 0, maxExtras: 0 },
  tariffs: [],
  commissionPercent: 20,
  minimumPayout: 50_000,
  fareStep: 100,
  rematchOnCancel: false,
  searchRadiusKm: 7,
  matchTimeoutMin: 3,
};
const TARIFF = { name: 'Festival', rates: { ...CITY.rates, perKm: 1520 } };
const OPTIONS = {
  fees: { waitPerMin: 200, freeWaitMin: 3, cancellation: 4000, maxExtras: 10_000 },
  tariffs: [TARIFF],
  commissionPercent: 12.5,
  minimumPayout: 10_000,
  fareStep: 500,
  rematchOnCancel: true,
  searchRadiusKm: 12,
  matchTimeoutMin: 5,
};

async function updateCity(cityId, overrides) {
  return (await server.dispatchApi.put(`/dispatch/cities/${cityId}`, { ...CITY, ...overrides }))
    .city;
}

async function createDriverWithOptions() {
  return createOnlineDriver(server, { city: await createCity(server, OPTIONS) });
}

test('a city that sets no option gets the defaults', async () => {
  assertProperties(await updateCity('without-options'), DEFAULT_OPTIONS);
});

test('an omitted option keeps its value, also inside fees', async () => {
  const cityId = await createCity(server, OPTIONS);

  const city = await updateCity(cityId, { fees: { cancellation: 0 } });

  assertProperties(city, { ...OPTIONS, fees: { ...OPTIONS.fees, cancellation: 0 } });
});

test('a new currency resets the options that are amounts', async () => {
  const city = await updateCity(await createCity(server, OPTIONS), { currency: 'JPY' });

  const { fees } = DEFAULT_OPTIONS;
  assertProperties(city, { ...OPTIONS, fees, tariffs: [], minimumPayout: 500, fareStep: 1 });
});

for (const [field, options] of Object.entries({
  fareStep: { fareStep: 0 },
  commissionPercent: { commissionPercent: 101 },
  'fees.waitPerMin': { fees: { waitPerMin: -1 } },
  'fees.noShow': { fees: { noShow: 4000 } },
  'tariffs.0.from': { tariffs: [{ ...TARIFF, from: '10pm' }] },
  'tariffs.0.days.0': { tariffs: [{ ...TARIFF, days: [0] }] },
  'tariffs.0.dates.0': { tariffs: [{ ...TARIFF, dates: ['2027-02-30'] }] },
})) {
  test(`an invalid ${field} is refused by name`, async () => {
    await assert.rejects(createCity(server, options), ({ details }) => field in details.fields);
  });
}

test('an offer carries the city’s commission and the tariff with its estimate', async () => {
  const { trip, offer } = await createOfferedRide(server, {
    driver: await createDriverWithOptions(),
  });

  assert.deepEqual(trip.rates, TARIFF.rates);
  assertProperties(offer, {
    commissionPercent: 12.5,
    tariffName: 'Festival',
    estFare: trip.estFare,
  });
});

test('a trip is billed by the options at its booking, although they change in mid-trip', async () => {
  const ride = await createArrivedRide(server, { driver: await createDriverWithOptions() });
  await updateCity(ride.trip.city, DEFAULT_OPTIONS);
  server.clock.advance(5 * MINUTE_MS);
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  await performAction(server, ride, 'set-extras', { extras: [{ kind: 'toll', amount: 4200 }] });
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'complete');

  assertProperties(trip, {
    finalFare: 24_000,
    commission: 3000,
    waitingFee: 400,
    amountDue: 28_600,
  });
});

test('a payout needs the city’s own minimum', async () => {
  const driver = await createApprovedDriver(server, { city: await createCity(server, OPTIONS) });
  await savePayoutMethod(driver);
  await postEntry(server, driver, { amount: 9999 });
  await assert.rejects(requestPayout(driver), { message: 'The minimum payout is $100.' });

  await postEntry(server, driver, { amount: 1 });

  assert.equal((await requestPayout(driver)).amount, 10_000);
});
