import { calculateFare } from '@flagfall/rules/fare.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { parseInput } from '@flagfall/rules/refusals.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { createPhoneSchema } from '@flagfall/rules/schemas/accounts.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { addMs } from '@flagfall/rules/time.js';
import * as z from 'zod';
import { generateDigits } from '../../infrastructure/randomDigits.js';
import { requireCity } from '../cities/cities.js';
import { matchTrip, NEXT_DRIVER_DELAY_MS } from '../matching/matching.js';
import { getRoute } from '../trips/routing.js';
import { findTripByReference, insertTrip } from './queries.js';

function parsePassengerPhone({ passengerPhone }, city) {
  if (!passengerPhone?.trim()) return null;
  const schema = z.object({ passengerPhone: createPhoneSchema(city.country) });
  return parseInput(schema, { passengerPhone }).passengerPhone;
}

/** Creates a trip and makes its first offer. A repeated `reference` returns the existing trip. */
export async function bookTrip(context, booking) {
  const city = await requireCity(context.db, booking.city);
  const { rates, currencyDecimals } = city;
  const passengerPhone = parsePassengerPhone(booking, city);
  const route = booking.route
    ? buildRoute({ coordinates: booking.route })
    : await getRoute(context, getPickup(booking), getDropOff(booking));

  return context.runTransaction(async (tx) => {
    const trip = await insertTrip(tx.db, {
      ...booking,
      passengerPhone,
      route,
      rates,
      currencyDecimals,
      estFare: calculateFare({ ...route, rates, currencyDecimals }).total,
      pin: generateDigits(PIN_LENGTH),
      requestedAt: tx.now,
      // The first offer usually succeeds, and matchTrip then has no need to rewrite the row.
      nextMatchAt: addMs(tx.now, NEXT_DRIVER_DELAY_MS),
    });
    if (!trip) return findTripByReference(tx.db, booking.reference);
    await matchTrip(tx, trip);
    return trip;
  });
}
