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
import { priceSchema } from '../cities/optionSchemas.js';
import { paymentMethodSchema } from '../trips/schemas.js';
import { detailFields } from './detailSchemas.js';

const MAX_ROUTE_POINTS = 5000;
const MAX_ROUTE_END_OFFSET_M = 2000;
const MAX_TRIP_DISTANCE_M = 1_000_000;
const ZERO_POSITION_MESSAGE =
  'This position is at sea beside (0, 0), which a failed address lookup returns.';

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

/** There is no land within several degrees of (0, 0). */
function isNearZeroPosition({ lat, lng }) {
  return Math.abs(lat) <= 1 && Math.abs(lng) <= 1;
}

function isDistancePlausible(booking) {
  return getDistanceM(getPickup(booking), getDropOff(booking)) <= MAX_TRIP_DISTANCE_M;
}

const whenFieldsAreValid = { when: ({ issues }) => issues.length === 0 };

function addStopChecks(schema) {
  return schema
    .refine((booking) => !isNearZeroPosition(getPickup(booking)), {
      path: ['pickupLat'],
      message: ZERO_POSITION_MESSAGE,
    })
    .refine((booking) => !isNearZeroPosition(getDropOff(booking)), {
      path: ['dropLat'],
      message: ZERO_POSITION_MESSAGE,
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
}

const stopFields = {
  pickupAddress: createLineSchema(300),
  pickupLat: latitudeSchema,
  pickupLng: longitudeSchema,
  dropAddress: createLineSchema(300),
  dropLat: latitudeSchema,
  dropLng: longitudeSchema,
  route: z.array(coordinateSchema).min(2).max(MAX_ROUTE_POINTS).nullish(),
};

export const stopsSchema = addStopChecks(z.object(stopFields));

export const bookingSchema = addStopChecks(
  z.object({
    reference: createLineSchema(200),
    city: cityIdSchema,
    passengerName: createLineSchema(100),
    passengerPhone: z
      .string()
      .max(60)
      .nullish()
      .catch(null)
      .describe('Dropped if it is unreadable'),
    ...stopFields,
    paymentMethod: paymentMethodSchema,
    fixedFare: priceSchema.min(1).nullish().describe('The `finalFare`, in place of the meter’s'),
    ...detailFields,
  }),
);

function createPairCheck(latName, lngName) {
  return z.refine((edit) => (edit[latName] === undefined) === (edit[lngName] === undefined), {
    path: [lngName],
    message: `Send both ${latName} and ${lngName}, or neither.`,
  });
}

export const tripEditSchema = z
  .object({ ...stopFields, note: detailFields.note })
  .partial()
  .check(createPairCheck('pickupLat', 'pickupLng'), createPairCheck('dropLat', 'dropLng'))
  .refine((edit) => !edit.route || 'pickupLat' in edit || 'dropLat' in edit, {
    path: ['route'],
    message: 'Send a route only with the position of a stop.',
  })
  .refine((edit) => Object.keys(edit).length > 0, 'Give a pickup, a drop-off or a note.');
