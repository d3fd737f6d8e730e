import * as z from 'zod';
import { t } from '../i18n/translate.js';
import { createLineSchema, createTextSchema, idSchema } from './fields.js';

export const MAX_MESSAGE_LENGTH = 500;

export const problemReportSchema = z.object({
  note: createTextSchema(1000, { error: () => t('validation.trip.problem') }),
});

export const destinationSchema = z.object({
  address: createLineSchema(300, { error: () => t('validation.trip.destination') }),
});

export const offerResponseSchema = z.object({ offerId: idSchema });
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH, {
  error: () => t('validation.trip.message'),
});
export const outgoingMessageSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  body: messageBodySchema,
});
