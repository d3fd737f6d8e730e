import { offerRecordSchema } from '../offers/schemas.js';
import { routeSchema, tripSchema } from '../trips/schemas.js';

export const offerSchema = tripSchema
  .pick({
    pickupAt: true,
    passengerCount: true,
    pickupAddress: true,
    pickupLat: true,
    pickupLng: true,
    dropAddress: true,
    dropLat: true,
    dropLng: true,
    route: true,
    estFare: true,
    commissionPercent: true,
    tariffName: true,
    fixedFare: true,
    paymentMethod: true,
  })
  .extend({ ...offerRecordSchema.shape, pickupRoute: routeSchema });
