import { randomUUID } from 'node:crypto';
import { calculateCommission, calculateFare } from '@flagfall/rules/fare.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { buildRoute, buildStraightRoute } from '@flagfall/rules/routes.js';
import { isTripActive, PIN_LENGTH } from '@flagfall/rules/stages.js';
import { tripSchema } from '@flagfall/server/features/trips/schemas.js';
import { generateDigits } from '@flagfall/server/infrastructure/randomDigits.js';
import { streetRouter } from '../streets/streetRouter.js';
import { addEntry, FAKE_CITY, findPendingOffer, requireRecord } from './drivers.js';

const NULL_TRIP = Object.fromEntries(Object.keys(tripSchema.shape).map((key) => [key, null]));

export function findRoute(from, to) {
  const roadRoute = streetRouter.findRoute(from, to);
  return roadRoute ? buildRoute(roadRoute) : buildStraightRoute(from, to);
}

/** Returns what a trip takes from its `booking`: the stops, the route and the estimate. */
export function quoteBooking(booking) {
  const { rates, currencyDecimals } = FAKE_CITY;
  const route = findRoute(getPickup(booking), getDropOff(booking));
  const estFare = calculateFare({ ...route, rates, currencyDecimals }).total;
  return { ...booking, route, rates, currencyDecimals, estFare };
}

export function createTrip(quote, requestedAt) {
  return {
    ...NULL_TRIP,
    ...quote,
    id: randomUUID(),
    requestedAt,
    version: 1,
    status: 'requested',
    paymentState: 'pending',
    pin: generateDigits(PIN_LENGTH),
    wrongPinCount: 0,
    isEstimated: false,
    isReportedUnpaid: false,
    actionIds: new Set(),
    offers: [],
    messages: [],
    flags: [],
  };
}

export function addTripEntries(driver, trip) {
  const { id: tripId, finalFare, pickupAddress, dropAddress, completedAt: createdAt } = trip;
  const amountsByType = {
    fare: finalFare,
    commission: -calculateCommission(finalFare),
    ...(trip.paymentMethod === 'cash' && { cash_kept: -finalFare }),
  };
  for (const [type, amount] of Object.entries(amountsByType)) {
    addEntry(driver, { type, amount, tripId, pickupAddress, dropAddress, createdAt });
  }
}

/** Adds the message once per `id`. */
export function addMessage(trip, { id = randomUUID(), ...fields }) {
  if (!trip.messages.some((message) => message.id === id)) {
    trip.messages.push({ ...fields, id, tripId: trip.id });
  }
  return requireRecord(trip.messages, id);
}

/** Applies `changes` to `trip`, and sends it to its driver. */
export function updateTrip({ socket, drivers }, trip, changes) {
  const wasActive = isTripActive(trip);
  Object.assign(trip, changes, { version: trip.version + 1 });
  if (!isTripActive(trip)) trip.passengerPhone = null;
  socket.sendFrame(trip.driverId, 'trip.updated', trip);
  if (wasActive && !isTripActive(trip)) {
    const driver = requireRecord(drivers, trip.driverId);
    if (trip.status === 'completed') addTripEntries(driver, trip);
    if (driver.shift.isLastRide) driver.shift = null;
    socket.sendFrame(driver.id, 'state.changed', {});
  }
  return trip;
}

/** Ends a pending `offer`, if there is one, without the driver's answer. */
export function closeOffer({ socket }, offer, response) {
  if (!offer) return;
  const { id, tripId, driverId } = Object.assign(offer, { response });
  socket.sendFrame(driverId, 'offer.expired', { id, offerId: id, tripId, reason: response });
}

export function endShift(context, driver) {
  if (driver.onlineState === 'on_trip') throw new Refusal('trip_active');
  closeOffer(context, findPendingOffer(driver), 'withdrawn');
  driver.shift = null;
}
