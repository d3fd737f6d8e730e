import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { sendPosition } from '../support/drivers.js';
import { listFlagReasons } from '../support/flags.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { editTrip, moveDropOff, movePickup } from '../support/tripEdits.js';
import {
  createArrivedRide,
  createAssignedRide,
  createCompletedRide,
  createOfferedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

test('a moved drop-off changes the route and the estimate, and alerts the driver', async () => {
  const { driver, trip } = await createStartedRide(server, { fixedFare: 15_000 });

  const editedTrip = await moveDropOff(server, trip);

  assertProperties(editedTrip, { fixedFare: null, estFare: 48_600 });
  assert.equal(Math.round(editedTrip.route.distanceKm), 26);
  const alert = await driver.socket.takeFrame('notification.new', ({ refId }) => refId === trip.id);
  assert.equal(alert.body, 'New drop-off: Carrasco Airport. The meter replaces the fixed fare.');
});

test('a corrected address or note keeps the fixed fare', async () => {
  const { trip } = await createStartedRide(server, { fixedFare: 15_000 });

  const editedTrip = await editTrip(server, trip, { dropAddress: 'Ellauri 652', note: 'Gate B' });

  assertProperties(editedTrip, { fixedFare: 15_000, dropAddress: 'Ellauri 652', note: 'Gate B' });
});

test('a repeated edit changes nothing', async () => {
  const { trip } = await createAssignedRide(server);

  const trips = await Promise.all([movePickup(server, trip), movePickup(server, trip)]);

  assert.deepEqual(trips[0], trips[1]);
});

test('the pickup cannot move after Start, or the drop-off after the end', async () => {
  const ride = await createStartedRide(server);
  await assert.rejects(movePickup(server, ride.trip), { code: 'wrong_stage' });
  await performAction(server, ride, 'complete');
  await assert.rejects(moveDropOff(server, ride.trip), { code: 'wrong_stage' });
});

test('an edit that is empty, has half a position or is implausible is refused', async () => {
  const { trip } = await createAssignedRide(server);
  const edits = [{}, { dropLat: -34 }, { dropLat: 0, dropLng: 0 }, { dropLat: 34, dropLng: 56 }];

  for (const edit of edits) {
    await assert.rejects(editTrip(server, trip, edit), { code: 'invalid_input' });
  }
});

test('an offer is replaced when its stops move', async () => {
  const { driver, trip, offer } = await createOfferedRide(server);

  await moveDropOff(server, trip);

  assert.equal((await driver.socket.takeFrame('offer.new')).dropAddress, 'Carrasco Airport');
  assert.equal((await driver.api.get(`/offers/${offer.id}`)).offer.response, 'withdrawn');
});

for (const [northM, status] of [
  [50, 'arrived'],
  [1000, 'assigned'],
]) {
  test(`a pickup that moves ${northM} m after Arrived leaves the trip ${status}`, async () => {
    const { trip } = await createArrivedRide(server);

    assert.equal((await movePickup(server, trip, { northM })).status, status);
  });
}

test('a late Arrived at the previous pickup leaves the driver on the way to the new one', async () => {
  const ride = await createAssignedRide(server);
  await movePickup(server, ride.trip);

  const trip = await performAction(server, ride, 'arrive', ORIGIN);

  assertProperties(trip, { status: 'assigned', pickupAddress: 'Colonia 900' });
});

test('a trip driven from the previous pickup is booked from there, unflagged', async () => {
  const ride = await createAssignedRide(server);
  await movePickup(server, ride.trip);

  await performAction(server, ride, 'arrive', ORIGIN);
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  await driveStandardTrack(server, ride);
  const trip = await performAction(server, ride, 'complete');

  assertProperties(trip, { finalFare: 21_000, pickupAddress: ride.trip.pickupAddress });
  assert.deepEqual(await listFlagReasons(server, trip), []);
});

test('a no-show at the previous pickup is refused', async () => {
  const ride = await createArrivedRide(server);
  await movePickup(server, ride.trip);
  server.clock.advance(NO_SHOW_WAIT_MS);
  await sendPosition(server, ride.driver, ORIGIN);

  const noShow = performAction(server, ride, 'cancel', { reason: 'no_show' });

  await assert.rejects(noShow, { code: 'no_show_too_early' });
});

test('a trip that ends at the previous drop-off gets its address and fixed fare back', async () => {
  const ride = await createStartedRide(server, { fixedFare: 15_000 });
  await moveDropOff(server, ride.trip);
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'complete');

  assertProperties(trip, { finalFare: 15_000, dropAddress: 'Ellauri 650', isEndedEarly: false });
});

test('a typed destination makes a fixed fare metered', async () => {
  const ride = await createStartedRide(server, { fixedFare: 15_000 });

  await performAction(server, ride, 'change-destination', { address: ' Tres  Cruces ' });
  await driveStandardTrack(server, ride);
  const trip = await performAction(server, ride, 'complete');

  assertProperties(trip, { finalFare: 21_000, dropAddress: 'Tres Cruces', route: null });
});

test('a destination typed before dispatch’s edit does not undo it', async () => {
  const ride = await createStartedRide(server);
  const action = { address: 'Tres Cruces', at: server.clock.now() };
  server.clock.advance(MINUTE_MS);
  await moveDropOff(server, ride.trip);

  const trip = await performAction(server, ride, 'change-destination', action);

  assert.equal(trip.dropAddress, 'Carrasco Airport');
});

test('History and the statement say that a trip ended early', async () => {
  const dropLng = offsetPosition(ORIGIN, { eastM: 15_000 }).lng;

  const { driver } = await createCompletedRide(server, { dropLng });

  assert.equal((await driver.api.get('/trips')).trips[0].isEndedEarly, true);
  const statement = await driver.api.get('/earnings/statement');
  assert.match(statement, /Ended early, before Ellauri 650/);
});

test('a trip whose end GPS did not see is not called early', async () => {
  const ride = await createStartedRide(server);
  server.clock.advance(20 * MINUTE_MS);

  await performAction(server, ride, 'complete');

  assert.equal((await getDispatchView(server, ride.trip)).trip.isEndedEarly, false);
});

test('start-here is accepted after an Arrived that a second move of the pickup made valid', async () => {
  const ride = await createAssignedRide(server);
  await movePickup(server, ride.trip);
  await movePickup(server, ride.trip, { northM: 60 });
  await performAction(server, ride, 'arrive', ORIGIN);

  const trip = await performAction(server, ride, 'start-here', { pin: ride.trip.pin, ...ORIGIN });

  assert.equal(trip.status, 'in_progress');
});
