import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { routeSchema, tripSchema } from '../trips/schemas.js';

export const offerRecordSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  driverId: z.guid(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
  response: z.enum(['pending', 'accepted', 'declined', 'expired', 'withdrawn']),
});

export const offerSchema = tripSchema
  .pick({
    pickupAddress: true,
    pickupLat: true,
    pickupLng: true,
    dropAddress: true,
    dropLat: true,
    dropLng: true,
    route: true,
    estFare: true,
    paymentMethod: true,
  })
  .extend({ ...offerRecordSchema.shape, pickupRoute: routeSchema });
