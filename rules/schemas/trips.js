import * as z from 'zod';
import { PIN_LENGTH } from '../stages.js';
import {
  createDigitsSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from './fields.js';

export const MAX_MESSAGE_LENGTH = 500;

export const problemReportSchema = z.object({
  note: createTextSchema(1000, 'Tell us what happened.'),
});
const cancellationSchema = z.object({ reason: createLineSchema(200, 'Choose a reason.') });

const actionSchema = z.object({ actionId: idSchema, at: timestampSchema });

/** The body of `POST /trips/:id/<action type>`, by action type. */
export const TRIP_ACTION_SCHEMAS = {
  arrive: actionSchema.extend(positionSchema.shape),
  start: actionSchema.extend({ pin: createDigitsSchema(PIN_LENGTH, 'Enter the 4-digit PIN.') }),
  complete: actionSchema,
  cancel: actionSchema.extend(cancellationSchema.shape),
  abandon: actionSchema,
  'collect-cash': actionSchema,
  'report-unpaid': actionSchema,
  'report-problem': actionSchema.extend(problemReportSchema.shape),
};

export const offerResponseSchema = z.object({ offerId: idSchema });
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH, 'Type a message.');
export const outgoingMessageSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  body: messageBodySchema,
});
