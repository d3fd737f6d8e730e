import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY, CITY_OPTIONS } from '@flagfall/dev/seed/network.js';
import { MAX_EXTRA_COUNT } from '@flagfall/rules/fees.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { listFlagReasons } from '../support/flags.js';
import { getEarnings } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createOnlinePhone, offerTrip } from './support/phones.js';

const server = await startSharedTestServer();

const TOLL = { kind: 'toll', amount: 4200 };
const PARKING = { kind: 'parking', amount: 1000 };

async function arriveWithoutSignal(t) {
  const { phone, driver } = await createOnlinePhone(t, server);
  const city = { ...CITY, fees: CITY_OPTIONS.fees };
  await server.dispatchApi.put(`/dispatch/cities/${driver.profile.city}`, city);
  const trip = await offerTrip(phone);
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip);
  await phone.synchronize();
  phone.network.setSignal(false);
  server.clock.advance(SECOND_MS);
  await phone.actions.arriveAtPickup();
  return { phone, driver, trip };
}

test('waiting and a toll survive a restart without signal, and are booked as shown', async (t) => {
  const { phone, driver, trip } = await arriveWithoutSignal(t);
  server.clock.advance(8 * MINUTE_MS);
  await phone.deliverCurrentFix();
  await phone.actions.startTrip(trip.pin);
  await phone.actions.addExtra(TOLL);
  await phone.restartApp();
  await phone.driveEast({ distanceM: 10_000, durationMs: 20 * MINUTE_MS });
  await phone.actions.completeTrip();
  assert.equal(phone.state.trip.amountDue, 26_400);

  await phone.synchronize();

  const { totals, balance } = await getEarnings(driver);
  assert.deepEqual([totals.earnings, balance], [18_000, -4200]);
  assert.ok(!(await listFlagReasons(server, trip)).includes('amount_mismatch'));
});

test('removing one of two equal tolls keeps the other', async (t) => {
  const { phone } = await arriveWithoutSignal(t);
  for (const extra of [TOLL, PARKING, TOLL]) await phone.actions.addExtra(extra);

  await phone.actions.removeExtra(0);

  assert.deepEqual(phone.state.trip.extras, [PARKING, TOLL]);
});

test('recent extras are distinct, newest first, and kept across a restart', async (t) => {
  const { phone } = await arriveWithoutSignal(t);
  for (const extra of [TOLL, PARKING, TOLL]) await phone.actions.addExtra(extra);

  await phone.restartApp();

  assert.deepEqual(await phone.actions.listRecentExtras(), [TOLL, PARKING]);
});

test('a toll added before Start, when no total shows it, is confirmed', async (t) => {
  const { phone } = await arriveWithoutSignal(t);

  await phone.actions.addExtra(TOLL);

  assert.equal(phone.runtime.store.getState().notice?.message, '$42 was added to the bill.');
});

test('the phone refuses an extra beyond the count that the server accepts', async (t) => {
  const { phone } = await arriveWithoutSignal(t);
  const extras = Array(MAX_EXTRA_COUNT).fill({ kind: 'toll', amount: 100 });
  for (const extra of extras) await phone.actions.addExtra(extra);

  await phone.actions.addExtra(PARKING);

  assert.deepEqual(phone.state.trip.extras, extras);
});
