import { randomUUID } from 'node:crypto';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { findCity } from '@flagfall/server/features/cities/queries.js';
import { updatePreferences } from '@flagfall/server/features/drivers/queries.js';
import { postEntry } from '@flagfall/server/features/ledger/ledger.js';
import { markNotificationsRead } from '@flagfall/server/features/notifications/queries.js';
import { savePayoutMethod } from '@flagfall/server/features/payouts/methods.js';
import { advancePayout, requestPayout } from '@flagfall/server/features/payouts/payouts.js';
import { goOffline, goOnline } from '@flagfall/server/features/shifts/shifts.js';
import seedrandom from 'seedrandom';
import { createBooking } from '../simulation/bookings.js';
import { streetRouter } from '../streets/streetRouter.js';
import { CITY_ID, START_POSITION, TEST_PASSWORD } from './network.js';
import { getMaxRideDurationMs, seedRide } from './seedRide.js';

export const HISTORY_DAYS = 42;
// Routing is the slowest step, so the history repeats this many journeys.
const JOURNEY_COUNT = 47;

/** Yields bookings with their routes, each starting near the previous drop-off. */
function* generateBookings(random) {
  const journeys = [];
  let position = START_POSITION;
  while (journeys.length < JOURNEY_COUNT) {
    const booking = createBooking(position, { rideDistanceRangeM: [1800, 6000], random });
    position = getDropOff(booking);
    const { coordinates } = streetRouter.findRoute(getPickup(booking), position);
    journeys.push({ ...booking, route: coordinates });
  }
  for (let index = 0; ; index++) {
    const paymentMethod = random() < 0.35 ? 'cash' : 'online';
    yield { ...journeys[index % JOURNEY_COUNT], reference: `dev-${randomUUID()}`, paymentMethod };
  }
}

async function seedShift(work, startMs, endMs) {
  const { context, driverId, random, bookings } = work;
  const { clock } = context;
  clock.setTime(startMs);
  await markNotificationsRead(context.db, driverId);
  await goOnline(context, driverId);
  while (true) {
    const booking = bookings.next().value;
    const waitMs = (2 + 8 * random()) * MINUTE_MS;
    if (clock.now().getTime() + waitMs + getMaxRideDurationMs(booking) > endMs) break;
    clock.advance(waitMs);
    await seedRide(work, booking);
  }
  await goOffline(context, driverId, {});
}

async function seedWeeklyPayout({ context, driverId }) {
  await postEntry(context, driverId, {
    reference: randomUUID(),
    type: 'bonus',
    amount: 30_000,
    note: 'Weekly streak',
  });
  const payout = await requestPayout(context, driverId, randomUUID());
  context.clock.advance(HOUR_MS);
  const providerRef = `TR-${payout.id.slice(0, 6).toUpperCase()}`;
  await advancePayout(context, payout.id, { state: 'paid', providerRef });
}

/** Gives a driver HISTORY_DAYS of shifts, trips and payouts, up to the present. */
export async function seedWorkHistory(context, { driver, token }) {
  const random = seedrandom('flagfall');
  const { fees } = await findCity(context.db, CITY_ID);
  const work = {
    context,
    token,
    driverId: driver.id,
    random,
    hasFees: fees.waitPerMin > 0,
    bookings: generateBookings(random),
  };
  const method = { holderName: driver.fullName, kind: 'bank', accountRef: '001234564821' };
  await savePayoutMethod(context, driver, { ...method, password: TEST_PASSWORD });
  await updatePreferences(context.db, driver.id, { dailyGoal: 120_000 });

  // A driver left online by an earlier run must not be offered these rides.
  await context.db.query('delete from driver_positions');

  // The driver's usual hours end at the current time of day, so the last shift has just ended.
  const nowMs = Date.now();
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const isRestDay = daysAgo % 7 === 5;
    const endMs = nowMs - daysAgo * DAY_MS + (2 * random() - 1) * HOUR_MS;
    if (!isRestDay) await seedShift(work, endMs - (2.5 + 3 * random()) * HOUR_MS, endMs);
    if (daysAgo % 7 === 6) await seedWeeklyPayout(work);
  }
  await seedShift(work, nowMs - 4 * HOUR_MS, nowMs);
}
