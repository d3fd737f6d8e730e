import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { dispatchTripResponseSchema } from '../trips/schemas.js';
import { bookTrip } from './bookings.js';
import { editTrip } from './edits.js';
import { bookingSchema, tripEditSchema } from './schemas.js';

export const bookingRoutes = [
  {
    method: 'post',
    path: '/dispatch/trips',
    summary: 'Book a ride; a repeat with the same `reference` and values returns the same trip',
    access: 'dispatch',
    body: bookingSchema,
    status: 201,
    response: dispatchTripResponseSchema,
    handle: async (context, { body }) => ({ trip: await bookTrip(context, body) }),
  },
  {
    method: 'patch',
    path: '/dispatch/trips/:id',
    summary: 'Move the pickup until Start or the drop-off until the end, or change the note',
    access: 'dispatch',
    params: idParamsSchema,
    body: tripEditSchema,
    response: dispatchTripResponseSchema,
    handle: async (context, { params, body }) => ({
      trip: await editTrip(context, params.id, body),
    }),
  },
];
