import { dispatchTripResponseSchema } from '../trips/schemas.js';
import { bookTrip } from './bookings.js';
import { bookingSchema } from './schemas.js';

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
];
