import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { CITY } from '@flagfall/dev/seed/network.js';
import { calculateCommission } from '@flagfall/rules/fare.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import fc from 'fast-check';
import { acknowledgeAlarm, listAlarms } from '../support/alarms.js';
import { assertProperties } from '../support/assertProperties.js';
import { startRestartableServer } from '../support/restartableServer.js';
import { getDispatchView } from '../support/trips.js';
import { createOnlinePhone } from './support/phones.js';
import { planArbitrary, runTrip } from './support/randomTrips.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const TRIP_COUNT = Number(process.env.FAULT_TRIP_COUNT ?? 200);

function assertShownFare(trip, flags, shownTrip) {
  const { finalFare, distanceKm, durationMin } = shownTrip;
  // A GPS gap is estimated along the route, and the phone may not have heard of the new one.
  const isEstimatedOnOtherRoute =
    trip.isEstimated && !isDeepStrictEqual(trip.route, shownTrip.route);
  if (isEstimatedOnOtherRoute) {
    const isFlagged = flags.some(({ reason }) => reason === 'amount_mismatch');
    assert.equal(isFlagged, trip.finalFare !== finalFare);
  } else {
    assertProperties(trip, { finalFare, distanceKm, durationMin });
  }
}

test(`${TRIP_COUNT} trips under random faults are each booked once, as shown or flagged`, async (t) => {
  const server = await startRestartableServer();
  const { phone, driver } = await createOnlinePhone(t, server, { clockErrorMs: 7 * MINUTE_MS });
  t.after(server.stop);
  const city = { ...CITY, fees: { maxExtras: 10_000 } };
  await server.dispatchApi.put(`/dispatch/cities/${driver.profile.city}`, city);
  const plans = fc.sample(planArbitrary, { seed: SEED, numRuns: TRIP_COUNT, unbiased: true });
  let expectedBalance = 0;

  for (const [index, plan] of plans.entries()) {
    const shownTrip = await runTrip(phone, { ...plan, restartsServer: index % 80 === 79 });

    const { trip, flags } = await getDispatchView(server, shownTrip);
    const isCash = plan.paymentMethod === 'cash';
    assertShownFare(trip, flags, shownTrip);
    assertProperties(trip, {
      startedAt: shownTrip.startedAt,
      completedAt: shownTrip.completedAt,
      status: 'completed',
      extras: plan.extra ? [plan.extra] : [],
      paymentState: isCash ? 'cash_collected' : 'pending',
      wrongPinCount: plan.isPinMistyped ? 1 : 0,
    });
    const alarms = await listAlarms(server, driver);
    assert.equal(alarms.length, plan.alarmStep === null ? 0 : 1);
    for (const alarm of alarms) await acknowledgeAlarm(server, alarm);
    expectedBalance += (isCash ? 0 : trip.amountDue) - calculateCommission(trip.finalFare, 20);
  }

  const { balance } = await createTokenClient(server.url, driver.token).get('/earnings');
  assert.equal(balance, expectedBalance);
  const warnings = phone.notices.filter((notice) => !notice.startsWith('Dispatch changed'));
  assert.deepEqual([warnings, phone.listOutboxKeys()], [[], []]);
});
