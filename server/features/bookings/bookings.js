import { normalizePhone } from '@flagfall/rules/contacts.js';
import { getTripFare } from '@flagfall/rules/fare.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { addMs } from '@flagfall/rules/time.js';
import { generateDigits } from '../../infrastructure/randomDigits.js';
import { requireCity } from '../cities/cities.js';
import { getTripPricing } from '../cities/pricing.js';
import { matchTrip, NEXT_DRIVER_DELAY_MS } from '../matching/matching.js';
import { getRoute } from '../trips/routing.js';
import { findTripByReference, insertTrip } from './queries.js';
import { requireSameBooking, toStoredBooking } from './repeats.js';

/** Creates a trip and makes its first offer. A repeated booking returns the existing trip. */
export async function bookTrip(context, input) {
  const city = await requireCity(context.db, input.city);
  // An unreadable number becomes null, because the ride matters more than the call button.
  const passengerPhone = normalizePhone(input.passengerPhone ?? '', city.country);
  const booking = { ...input, passengerPhone };
  const route = booking.route
    ? buildRoute({ coordinates: booking.route })
    : await getRoute(context, getPickup(booking), getDropOff(booking));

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
    await matchTrip(tx, trip);
    return trip;
  });
}
