import { hasDropOff } from '@flagfall/rules/destinations.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';

// A leg is the drive to one stop of a trip: {key, tripId, stop}, where `stop` is 'pickup' or 'drop'.

const STOPS_BY_STATUS = { assigned: 'pickup', in_progress: 'drop' };

/** `ride` is a trip or an offer. Returns null for a destination that is only an address. */
export function getStopPosition(ride, stop) {
  if (stop === 'pickup') return getPickup(ride);
  return hasDropOff(ride) ? getDropOff(ride) : null;
}

/** The key holds the stop's position, so a stop that is moved starts a new leg. */
export function getLeg(ride, stop) {
  const position = getStopPosition(ride, stop);
  const tripId = ride.tripId ?? ride.id;
  return position && { key: `${tripId}/${stop}/${position.lat},${position.lng}`, tripId, stop };
}

/** Returns the leg being driven, or null. */
export function getCurrentLeg(trip) {
  const stop = STOPS_BY_STATUS[trip?.status];
  return stop ? getLeg(trip, stop) : null;
}

/** Returns the offer's straight-line estimate until the road route has arrived. */
export function selectOfferPickupRoute({ routes }, offer) {
  return offer && (routes[getLeg(offer, 'pickup').key] ?? offer.pickupRoute);
}
