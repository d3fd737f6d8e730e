import { getPickup } from '@flagfall/rules/geo.js';
import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { findPendingOfferWithTrip } from '../offers/queries.js';

/** `pickupRoute` is an estimate, so that no router delays the offer. The app fetches the real one. */
export function addPickupRoute(offer) {
  const origin = { lat: offer.originLat, lng: offer.originLng };
  return { pickupRoute: buildStraightRoute(origin, getPickup(offer)), ...offer };
}

export async function getPendingOffer({ db, clock }, driverId) {
  const offer = await findPendingOfferWithTrip(db, driverId, clock.now());
  return offer && addPickupRoute(offer);
}
