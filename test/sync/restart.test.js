import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedPhone } from './support/phones.js';

const server = await startSharedTestServer();

const TRIP_STEPS = {
  'a fix': (phone) => phone.deliverCurrentFix(),
  Arrived: (phone) => phone.deliverCurrentFix().then(phone.actions.arriveAtPickup),
  Start: (phone, trip) => phone.deliverCurrentFix().then(() => phone.actions.startTrip(trip.pin)),
  'the drive': (phone) => phone.driveEast(),
  Complete: (phone) => phone.actions.completeTrip(),
  'the cash confirmation': (phone) => phone.actions.confirmCash(),
  'the return to Home': (phone) => phone.actions.dismissTrip(),
  'going offline': (phone) => phone.actions.goOffline(),
};

for (const isSynchronized of [true, false]) {
  const stepState = isSynchronized ? 'synchronized' : 'queued';

  test(`an app killed after each ${stepState} step reopens unchanged without signal`, async (t) => {
    const ride = await createAssignedPhone(t, server);
    const { phone } = ride;

    for (const [stepName, performStep] of Object.entries(TRIP_STEPS)) {
      await performStep(phone, ride.trip);
      if (isSynchronized) await phone.synchronize();
      phone.network.setSignal(false);
      const { trip, shift, queuedActionCount } = phone.state;

      await phone.restartApp();

      assertProperties(phone.state, { trip, shift, queuedActionCount }, `after ${stepName}`);
    }
    await phone.synchronize();
    assertProperties((await ride.getServerView()).trip, {
      finalFare: 21_000,
      paymentState: 'cash_collected',
    });
  });
}
