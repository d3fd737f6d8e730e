import * as z from 'zod';
import { createLineSchema, createTextSchema, idSchema } from './fields.js';

export const MAX_MESSAGE_LENGTH = 500;

export const problemReportSchema = z.object({
  note: createTextSchema(1000, 'Tell us what happened.'),
});

export const destinationSchema = z.object({
  address: createLineSchema(300, 'Type where the passenger is going.'),
});

export const offerResponseSchema = z.object({ offerId: idSchema });
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH, 'Type a message.');
export const outgoingMessageSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  body: messageBodySchema,
});
