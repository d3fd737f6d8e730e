import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDropOff, getPickup, toCoordinate } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createStraightTrack, offsetPosition, ORIGIN } from '../support/tracks.js';
import { moveDropOff, movePickup } from '../support/tripEdits.js';
import {
  createArrivedRide,
  createAssignedRide,
  driveStandardTrack,
  getWrongPin,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

function createRouteVia(midpointOffset) {
  return [{}, midpointOffset, { eastM: 10_000 }].map((offset) =>
    toCoordinate(offsetPosition(ORIGIN, offset)),
  );
}

const ROAD_ROUTE = createRouteVia({ eastM: 5000, northM: 300 });
const DETOUR_ROUTE = createRouteVia({ eastM: 5000, northM: -4000 });

function pickItinerary({ pickupAddress, dropAddress, route, estFare }) {
  return { pickupAddress, dropAddress, route, estFare };
}

function assertRouteJoinsStops(trip) {
  const stops = [getPickup(trip), getDropOff(trip)];
  assert.deepEqual(trip.route.coordinates, stops.map(toCoordinate));
}

async function createRideWithMovedPickup(booking) {
  const ride = await createAssignedRide(server, { route: ROAD_ROUTE, ...booking });
  await movePickup(server, ride.trip, { northM: 5000 });
  return ride;
}

async function startAtBookedPickup(ride, pin = ride.trip.pin) {
  await performAction(server, ride, 'arrive', ORIGIN);
  return performAction(server, ride, 'start', { pin });
}

function startHereAtBookedPickup(ride, pin = ride.trip.pin) {
  return performAction(server, ride, 'start-here', { pin, ...ORIGIN });
}

/** Sends only the first and the last ping of the standard track. */
async function driveWithGpsGap({ driver }) {
  const pings = createStraightTrack({ startTime: server.clock.now() });
  server.clock.advance(20 * MINUTE_MS);
  await driver.api.post('/pings', { pings: [pings[0], pings.at(-1)] });
}

test('Start restores a previous pickup with its route and estimate', async () => {
  const ride = await createRideWithMovedPickup();

  const trip = await startAtBookedPickup(ride);

  assertProperties(trip, pickItinerary(ride.trip));
});

test('start-here restores a previous pickup with its route and estimate', async () => {
  const ride = await createRideWithMovedPickup();
  const position = offsetPosition(ORIGIN, { eastM: 150 });

  const trip = await performAction(server, ride, 'start-here', { pin: ride.trip.pin, ...position });

  assertProperties(trip, pickItinerary(ride.trip));
});

test('the route of a restored pickup leads to a drop-off that has moved since', async () => {
  const ride = await createRideWithMovedPickup();
  await moveDropOff(server, ride.trip);

  const trip = await startAtBookedPickup(ride);

  assertRouteJoinsStops(trip);
  assert.equal(trip.estFare, 48_600);
});

test('a trip whose pickup and drop-off are both restored gets its booked route back', async () => {
  const ride = await createRideWithMovedPickup();
  await moveDropOff(server, ride.trip);
  await startAtBookedPickup(ride);
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'complete');

  assertProperties(trip, pickItinerary(ride.trip));
});

test('the route of a restored drop-off begins at a pickup that has moved since', async () => {
  const ride = await createAssignedRide(server, { route: ROAD_ROUTE });
  await moveDropOff(server, ride.trip);
  await performAction(server, ride, 'arrive', getPickup(await movePickup(server, ride.trip)));
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'complete');

  assert.equal(trip.dropAddress, ride.trip.dropAddress);
  assertRouteJoinsStops(trip);
});

test('an abandoned trip gets back the stops and the fixed fare that it was driven with', async () => {
  const ride = await createRideWithMovedPickup({ fixedFare: 15_000 });
  await moveDropOff(server, ride.trip);
  await assert.rejects(startAtBookedPickup(ride, getWrongPin(ride.trip)), { code: 'wrong_pin' });
  await driveStandardTrack(server, ride);

  const trip = await performAction(server, ride, 'abandon');

  assertProperties(trip, { ...pickItinerary(ride.trip), meteredFare: 15_000 });
});

test('a trip abandoned after a refused start-here is metered like one that started', async () => {
  const startedRide = await createRideWithMovedPickup({ route: DETOUR_ROUTE });
  await startHereAtBookedPickup(startedRide);
  await driveWithGpsGap(startedRide);
  const { finalFare } = await performAction(server, startedRide, 'complete');
  const ride = await createRideWithMovedPickup({ route: DETOUR_ROUTE });
  await assert.rejects(startHereAtBookedPickup(ride, getWrongPin(ride.trip)), {
    code: 'wrong_pin',
  });
  await driveWithGpsGap(ride);

  const trip = await performAction(server, ride, 'abandon');

  assertProperties(trip, { ...pickItinerary(ride.trip), meteredFare: finalFare });
});

test('a destination is refused before any start', async () => {
  const ride = await createArrivedRide(server);

  const change = performAction(server, ride, 'change-destination', { address: 'Tres Cruces' });

  await assert.rejects(change, { code: 'wrong_stage' });
});

test('a trip keeps its drop-off if it is cancelled after a refused start and a destination', async () => {
  const ride = await createArrivedRide(server);
  await assert.rejects(performAction(server, ride, 'start', { pin: getWrongPin(ride.trip) }));
  await performAction(server, ride, 'change-destination', { address: 'Tres Cruces' });

  const trip = await performAction(server, ride, 'cancel', { reason: 'Flat tyre' });

  assertProperties(trip, pickItinerary(ride.trip));
});
