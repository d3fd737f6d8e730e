import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { getTrackStartTime } from '@flagfall/rules/meter.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { findPendingOfferWithTrip } from '../offers/queries.js';
import { listPings } from '../pings/queries.js';
import { findTrip } from './queries.js';
import { getGuidedRoute } from './routing.js';

/** Another driver's trip is reported as missing, so that ids reveal nothing. */
export function requireOwnTrip(trip, driverId) {
  if (trip?.driverId !== driverId) throw new Refusal('not_found');
  return trip;
}

/** The driver has the passenger's number only during the trip. */
export function toDriverTrip(trip) {
  return isTripActive(trip) ? trip : { ...trip, passengerPhone: null };
}

export async function getDriverTrip({ db }, driverId, tripId) {
  return toDriverTrip(requireOwnTrip(await findTrip(db, tripId), driverId));
}

export async function getTripPings(context, driverId, tripId) {
  const trip = await getDriverTrip(context, driverId, tripId);
  if (!trip.startedAt) return [];
  const endTime = trip.endedAt ?? context.clock.now();
  return listPings(context.db, driverId, getTrackStartTime(trip), endTime);
}

/** Routes from `position` to the next stop of a trip that the driver has, or is being offered. */
export async function getRouteToNextStop(context, driverId, tripId, { stop, ...position }) {
  const offer = await findPendingOfferWithTrip(context.db, driverId, context.clock.now());
  const trip = offer?.tripId === tripId ? offer : await getDriverTrip(context, driverId, tripId);
  const destination = stop === 'pickup' ? getPickup(trip) : getDropOff(trip);
  if (typeof destination?.lat !== 'number') throw new Refusal('not_found');
  return getGuidedRoute(context, position, destination);
}
