import { normalizePhone } from '@flagfall/rules/contacts.js';
import { getTripFare } from '@flagfall/rules/fare.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { addMs, DAY_MS, MINUTE_MS, toEpochMs } from '@flagfall/rules/time.js';
import { generateDigits } from '../../infrastructure/randomDigits.js';
import { requireCity } from '../cities/cities.js';
import { getTripPricing } from '../cities/pricing.js';
import { matchTrip, NEXT_DRIVER_DELAY_MS } from '../matching/matching.js';
import { getRoute } from '../trips/routing.js';
import { findTripByReference, insertTrip } from './queries.js';
import { requireSameBooking, toStoredBooking } from './repeats.js';

// Under an hour, so that a wrong time zone is refused.
const MAX_PICKUP_AGE_MIN = 30;
const MAX_ADVANCE_DAYS = 366;

function checkPickupTime(pickupAt, now) {
  const leadMs = toEpochMs(pickupAt) - now;
  if (leadMs >= -MAX_PICKUP_AGE_MIN * MINUTE_MS && leadMs <= MAX_ADVANCE_DAYS * DAY_MS) return;
  const message = `pickupAt must be from ${MAX_PICKUP_AGE_MIN} minutes ago to ${MAX_ADVANCE_DAYS} days ahead.`;
  throw createFieldRefusal('invalid_input', 'pickupAt', message);
}

/** Returns the route that dispatch gave as coordinates, or else the router's. */
export async function getBookingRoute(context, booking) {
  if (booking.route) return buildRoute({ coordinates: booking.route });
  return getRoute(context, getPickup(booking), getDropOff(booking));
}

/** Creates a trip and makes its first offer. A repeated booking returns the existing trip. */
export async function bookTrip(context, input) {
  const city = await requireCity(context.db, input.city);
  // An unreadable number becomes null, because the ride matters more than the call button.
  const passengerPhone = input.passengerPhone
    ? normalizePhone(input.passengerPhone, city.country)
    : null;
  const booking = { ...input, passengerPhone };
  const route = await getBookingRoute(context, booking);

  return context.runTransaction(async (tx) => {
    const pricing = getTripPricing(city, booking.pickupAt ?? tx.now);
    const trip = await insertTrip(tx.db, {
      ...booking,
      booking: toStoredBooking(booking),
      route,
      ...pricing,
      estFare: getTripFare({ ...booking, ...pricing }, route),
      pin: generateDigits(PIN_LENGTH),
      requestedAt: tx.now,
      // The first offer usually succeeds, and matchTrip then has no need to rewrite the row.
      nextMatchAt: addMs(tx.now, NEXT_DRIVER_DELAY_MS),
    });
    if (!trip) {
      return requireSameBooking(await findTripByReference(tx.db, booking.reference), booking);
    }
    // Checked only for a new trip, so that a late repeat still gets its answer.
    if (trip.pickupAt) checkPickupTime(trip.pickupAt, tx.now);
    await matchTrip(tx, trip, { city, pendingOffers: [] });
    return trip;
  });
}
