import { calculateFare } from '@flagfall/rules/fare.js';
import {
  getDistanceM,
  getDropOff,
  getPickup,
  toCoordinate,
  toPosition,
} from '@flagfall/rules/geo.js';
import { parseInput } from '@flagfall/rules/refusals.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { createPhoneSchema } from '@flagfall/rules/schemas/accounts.js';
import {
  cityIdSchema,
  createLineSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
} from '@flagfall/rules/schemas/fields.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { addMs } from '@flagfall/rules/time.js';
import * as z from 'zod';
import { generateDigits } from '../accounts/codes.js';
import { requireCity } from '../cities/cities.js';
import { matchTrip, NEXT_DRIVER_DELAY_MS } from '../offers/matching.js';
import { findTripByReference, insertTrip } from './queries.js';
import { getRoute } from './routing.js';
import { paymentMethodSchema } from './schemas.js';

const MAX_ROUTE_POINTS = 5000;
const MAX_ROUTE_END_OFFSET_M = 2000;
const MAX_TRIP_DISTANCE_M = 1_000_000;

const coordinateSchema = z.union([
  z.tuple([longitudeSchema, latitudeSchema]),
  positionSchema.transform(toCoordinate),
]);

function isRouteBetweenStops({ route, ...booking }) {
  const isNear = (coordinate, stop) =>
    getDistanceM(toPosition(coordinate), stop) <= MAX_ROUTE_END_OFFSET_M;
  return (
    !route || (isNear(route[0], getPickup(booking)) && isNear(route.at(-1), getDropOff(booking)))
  );
}

function isDistancePlausible(booking) {
  return getDistanceM(getPickup(booking), getDropOff(booking)) <= MAX_TRIP_DISTANCE_M;
}

const whenFieldsAreValid = { when: ({ issues }) => issues.length === 0 };

export const bookingSchema = z
  .object({
    reference: createLineSchema(200),
    city: cityIdSchema,
    passengerName: createLineSchema(100),
    passengerPhone: z.string().nullish(),
    pickupAddress: createLineSchema(300),
    pickupLat: latitudeSchema,
    pickupLng: longitudeSchema,
    dropAddress: createLineSchema(300),
    dropLat: latitudeSchema,
    dropLng: longitudeSchema,
    paymentMethod: paymentMethodSchema,
    route: z.array(coordinateSchema).min(2).max(MAX_ROUTE_POINTS).nullish(),
  })
  .refine(isDistancePlausible, {
    ...whenFieldsAreValid,
    path: ['dropLat'],
    message: 'The drop-off is over 1,000 km from the pickup.',
  })
  .refine(isRouteBetweenStops, {
    ...whenFieldsAreValid,
    path: ['route'],
    message: 'The route must run from the pickup to the drop-off, as [lng, lat] pairs.',
  });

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
