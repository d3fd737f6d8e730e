import { randomUUID } from 'node:crypto';
import { getPickup } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { createOnlineDriver, sendPosition } from './drivers.js';
import { createStraightTrack, offsetPosition, ORIGIN } from './tracks.js';
import { waitUntil } from './waitUntil.js';

/** Returns a cash booking from ORIGIN to 10 km east of it. */
export function createBookingBody(overrides) {
  const dropOff = offsetPosition(ORIGIN, { eastM: 10_000 });
  return {
    reference: randomUUID(),
    passengerName: 'Martín Sosa',
    pickupAddress: 'Av. 18 de Julio 1360',
    pickupLat: ORIGIN.lat,
    pickupLng: ORIGIN.lng,
    dropAddress: 'Ellauri 650',
    dropLat: dropOff.lat,
    dropLng: dropOff.lng,
    paymentMethod: 'cash',
    ...overrides,
  };
}

/** `overrides` must hold `city`. Resolves to dispatch's view of the trip, which has the PIN. */
export async function bookTrip(server, overrides) {
  return (await server.dispatchApi.post('/dispatch/trips', createBookingBody(overrides))).trip;
}

/** Resolves to {trip, offers, flags, driverPosition}. */
export function getDispatchView(server, trip) {
  return server.dispatchApi.get(`/dispatch/trips/${trip.id}`);
}

/** Until the server has recorded the socket's pong, an unanswered offer closes as withdrawn. */
function waitForOfferDelivery(server, offer) {
  return waitUntil(async () => {
    const { offers } = await getDispatchView(server, { id: offer.tripId });
    return offers.some(({ id, isDelivered }) => id === offer.id && isDelivered);
  });
}

// A ride is {driver, trip, offer}, where `trip` is the trip as booked. Each function below takes
// {driver, ...booking overrides}, and creates an online driver in a new city if none is given.

export async function performAction(server, { driver, trip }, type, fields) {
  const body = { actionId: randomUUID(), at: server.clock.now(), ...fields };
  return (await driver.api.post(`/trips/${trip.id}/${type}`, body)).trip;
}

export async function createOfferedRide(server, { driver: givenDriver, ...booking } = {}) {
  const driver = givenDriver ?? (await createOnlineDriver(server));
  await sendPosition(server, driver, ORIGIN);
  const trip = await bookTrip(server, { city: driver.profile.city, ...booking });
  const offer = await driver.socket.takeFrame('offer.new', ({ tripId }) => tripId === trip.id);
  await waitForOfferDelivery(server, offer);
  return { driver, trip, offer };
}

export async function acceptOffer({ driver, trip, offer }) {
  driver.socket.sendFrame('offer.accept', { offerId: offer.id });
  await driver.socket.takeFrame('trip.updated', ({ id }) => id === trip.id);
}

export async function createAssignedRide(server, options) {
  const ride = await createOfferedRide(server, options);
  await acceptOffer(ride);
  return ride;
}

export async function createArrivedRide(server, options) {
  const ride = await createAssignedRide(server, options);
  server.clock.advance(1000);
  await performAction(server, ride, 'arrive', getPickup(ride.trip));
  return ride;
}

export async function createStartedRide(server, options) {
  const ride = await createArrivedRide(server, options);
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  return ride;
}

/** Drives 10 km in 20 minutes, for a fare of 210. */
export async function driveStandardTrack(server, { driver }) {
  const pings = createStraightTrack({ startTime: server.clock.now() });
  server.clock.advance(20 * MINUTE_MS);
  await driver.api.post('/pings', { pings });
}

export async function createCompletedRide(server, options) {
  const ride = await createStartedRide(server, options);
  await driveStandardTrack(server, ride);
  await performAction(server, ride, 'complete');
  return ride;
}

export function getWrongPin(trip) {
  return trip.pin === '0000' ? '1111' : '0000';
}
