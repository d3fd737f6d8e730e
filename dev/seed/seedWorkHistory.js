import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { getLocalDayStart, toLocalDate } from '@flagfall/server/cities/calendar.js';
import { updatePreferences } from '@flagfall/server/drivers/queries.js';
import { postEntry } from '@flagfall/server/earnings/ledger.js';
import { markNotificationsRead } from '@flagfall/server/notifications/queries.js';
import { savePayoutMethod } from '@flagfall/server/payouts/methods.js';
import { advancePayout, requestPayout } from '@flagfall/server/payouts/payouts.js';
import { goOffline, goOnline } from '@flagfall/server/shifts/shifts.js';
import seedrandom from 'seedrandom';
import { CITY, START_POSITION, TEST_PASSWORD } from './network.js';
import { seedRide } from './seedRide.js';

export const HISTORY_DAYS = 42;
// No seeded ride takes longer, so none ends in the future.
const MAX_RIDE_MS = HOUR_MS;

async function seedShift(work, startMs, lastBookingMs) {
  const { context, driverId, random } = work;
  if (startMs >= lastBookingMs) return;
  context.clock.setTime(startMs);
  await markNotificationsRead(context.db, driverId);
  await goOnline(context, driverId);
  let position = START_POSITION;
  while (context.clock.now() < lastBookingMs) {
    context.clock.advance((2 + 8 * random()) * MINUTE_MS);
    position = await seedRide(work, position);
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
  await advancePayout(context, payout.id, { state: 'paid' });
}

/** Gives a driver HISTORY_DAYS of shifts, trips and payouts, up to the present. */
export async function seedWorkHistory(context, { driver, token }) {
  const work = { context, token, driverId: driver.id, random: seedrandom('flagfall') };
  const method = { holderName: driver.fullName, kind: 'bank', accountRef: '001234564821' };
  await savePayoutMethod(context, driver, { ...method, password: TEST_PASSWORD });
  await updatePreferences(context.db, driver.id, { dailyGoal: 120_000 });

  const nowMs = Date.now();
  const getDayStartMs = (daysAgo) =>
    getLocalDayStart(toLocalDate(nowMs, CITY), CITY, -daysAgo).getTime();
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const isRestDay = daysAgo % 7 === 5;
    const startMs = getDayStartMs(daysAgo) + (7 + 3 * work.random()) * HOUR_MS;
    if (!isRestDay) await seedShift(work, startMs, startMs + (1.5 + 3 * work.random()) * HOUR_MS);
    if (daysAgo % 7 === 6) await seedWeeklyPayout(work);
  }
  await seedShift(work, Math.max(getDayStartMs(0), nowMs - 4 * HOUR_MS), nowMs - MAX_RIDE_MS);
}
