import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { findCompleteQuestion } from '../../app/screens/ride/completeQuestion.js';
import { assertProperties } from '../support/assertProperties.js';
import { changePings } from '../support/meterTrips.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import { createArrivedPhone } from './support/phones.js';

const server = await startSharedTestServer();

/** Starts a trip `startDelayS` after the phone's last fix, and drives 10 km with `addFault`. */
async function driveWithFault(ride, { addFault, startDelayS = 0, isAtDropOff }) {
  const { phone, trip, getServerView } = ride;
  server.clock.advance(startDelayS * SECOND_MS);
  await phone.synchronize();
  phone.network.setSignal(false);
  await phone.waitForState((state) => state.connection !== 'connected');
  await phone.actions.startTrip(trip.pin);

  const points = createStraightTrack({ startTime: server.clock.now() });
  server.clock.setTime(points.at(-1).recordedAt);
  await phone.deliverFixes(addFault(points));
  await phone.actions.completeTrip({ isAtDropOff });
  const shownTrip = phone.state.trip;

  await phone.synchronize();
  const { trip: bookedTrip, flags } = await getServerView();
  return { shownTrip, bookedTrip, flagReasons: flags.map((flag) => flag.reason) };
}

const CASES = {
  'no fix for the first 3 minutes': {
    startDelayS: 120,
    addFault: (points) => points.slice(36),
    flagReasons: [],
  },
  'no fix for the first 9 minutes': {
    startDelayS: 120,
    addFault: (points) => points.slice(108),
    flagReasons: ['estimated_fare'],
  },
  'the last 11 minutes jammed': {
    addFault: (points) =>
      changePings(points, [9, 21], () => offsetPosition(ORIGIN, { northM: 120_000 })),
    isAtDropOff: true,
    flagReasons: ['estimated_fare'],
  },
  '3 minutes of fixes 150 m off with a negative accuracy': {
    addFault: (points) =>
      changePings(points, [4, 7], (point) => ({
        ...offsetPosition(point, { northM: 150 }),
        accuracyM: -1,
      })),
    flagReasons: [],
  },
  'a position frozen at 2 km': {
    addFault: (points) =>
      changePings(points, [4, 21], () => ({ lng: points[48].lng, speedKmh: 0 })),
    isAtDropOff: true,
    flagReasons: ['estimated_fare'],
  },
};

for (const [name, { flagReasons, ...options }] of Object.entries(CASES)) {
  test(`the phone without signal and the server both estimate 210: ${name}`, async (t) => {
    const result = await driveWithFault(await createArrivedPhone(t, server), options);

    assertProperties(result.shownTrip, { finalFare: 21_000, isEstimated: true });
    assertProperties(result.bookedTrip, { finalFare: 21_000, isEstimated: true });
    assert.deepEqual(result.flagReasons, flagReasons);
  });
}

test('the phone and the server both begin at a good fix from before Start', async (t) => {
  const ride = await createArrivedPhone(t, server);
  server.clock.advance(30 * SECOND_MS);
  ride.phone.position = offsetPosition(ORIGIN, { eastM: -180 });
  await ride.phone.deliverCurrentFix();

  const { shownTrip, bookedTrip } = await driveWithFault(ride, {
    startDelayS: 40,
    addFault: (points) => points.slice(36),
  });

  assert.deepEqual([shownTrip.distanceKm, bookedTrip.distanceKm], [10.18, 10.18]);
});

test('Complete asks nothing when GPS is lost under the drop-off’s roof', async (t) => {
  const { phone, trip } = await createArrivedPhone(t, server);
  await phone.actions.startTrip(trip.pin);
  const points = createStraightTrack({ startTime: server.clock.now() });
  server.clock.setTime(points.at(-1).recordedAt);
  await phone.deliverFixes(points);

  server.clock.advance(40 * SECOND_MS);
  await phone.synchronize();

  assert.equal(findCompleteQuestion(phone.session), null);
});
