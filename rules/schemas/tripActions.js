import * as z from 'zod';
import { DRIVER_EXTRA_KINDS, MAX_EXTRA_COUNT } from '../fees.js';
import { t } from '../i18n/translate.js';
import { PIN_LENGTH } from '../stages.js';
import {
  amountSchema,
  createDigitsSchema,
  createLineSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from './fields.js';

export function addOptionalPosition(schema) {
  return schema
    .extend(positionSchema.partial().shape)
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
      path: ['lng'],
      message: 'Send both lat and lng, or neither.',
    });
}

export const actionSchema = z.object({ actionId: idSchema, at: timestampSchema });

const meterActionSchema = actionSchema.extend({
  isTimeUncertain: z.boolean().optional().describe('The phone’s clock may have jumped before `at`'),
});

export const startSchema = meterActionSchema.extend({
  pin: createDigitsSchema(PIN_LENGTH, { error: () => t('validation.trip.pin') }),
});

export const startHereSchema = addOptionalPosition(startSchema);

export const meterStopSchema = meterActionSchema.extend({
  isAtDropOff: z.boolean().optional().describe('The driver’s answer, when GPS cannot tell'),
});

const shownAmount = amountSchema.optional().describe('What the phone showed, for comparison only');

export const completeSchema = meterStopSchema.extend({ shownAmount });

export const collectCashSchema = actionSchema.extend({ shownAmount });

const extraSchema = z.object({ kind: z.enum(DRIVER_EXTRA_KINDS), amount: amountSchema.min(1) });

export const setExtrasSchema = actionSchema.extend({
  extras: z.array(extraSchema).max(MAX_EXTRA_COUNT).describe('Replaces all of the trip’s extras'),
});

export const cancelSchema = addOptionalPosition(
  actionSchema.extend({
    reason: createLineSchema(200, { error: () => t('validation.trip.cancelReason') }),
  }),
);
