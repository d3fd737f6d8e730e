import {
  getDistanceM,
  getDropOff,
  getPickup,
  toCoordinate,
  toPosition,
} from '@flagfall/rules/geo.js';
import {
  cityIdSchema,
  createLineSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
} from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { paymentMethodSchema } from '../trips/schemas.js';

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
