import * as z from 'zod';
import { hasMobileLength, normalizeEmail, normalizeMobilePhone } from '../contacts.js';
import { CATALOGUES } from '../i18n/languages.js';
import { t } from '../i18n/translate.js';
import { normalizeTypedText } from '../typedText.js';
import {
  amountSchema,
  cityIdSchema,
  createDigitsSchema,
  createIntegerSchema,
  createLineSchema,
  createTooLongMessage,
} from './fields.js';

export const CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_S = 30;
export const ALERT_KINDS = ['offer', 'message', 'trip_update', 'document', 'payout'];
const MIN_VEHICLE_YEAR = 1990;
const MAX_PASSWORD_LENGTH = 200;

function createPasswordSchema(minLength, message) {
  return z
    .string(message)
    .normalize('NFKC')
    .min(minLength, message)
    .max(MAX_PASSWORD_LENGTH, createTooLongMessage(MAX_PASSWORD_LENGTH));
}

export const passwordSchema = createPasswordSchema(1, {
  error: () => t('validation.account.password'),
});
const newPasswordSchema = createPasswordSchema(8, {
  error: () => t('validation.account.shortPassword'),
});
const identifierSchema = createLineSchema(254, { error: () => t('validation.account.identifier') });
const codeSchema = createDigitsSchema(CODE_LENGTH, { error: () => t('validation.account.code') });

function createPhoneSchema(country) {
  const message = { error: () => t('validation.account.phone') };
  return z
    .string(message)
    .max(60, message)
    .refine((text) => normalizeMobilePhone(text, country) !== null, message)
    .transform((text) => normalizeMobilePhone(text, country));
}

function createEmailSchema(isRequired) {
  const addressSchema = z
    .email({ error: () => t('validation.account.email') })
    .max(254, createTooLongMessage(254));
  return z
    .string()
    .nullish()
    .transform((text) => normalizeEmail(text ?? '') || null)
    .pipe(isRequired ? addressSchema : addressSchema.nullable());
}

function createContactFields({ country, isSmsEnabled }) {
  return {
    fullName: createLineSchema(100, { error: () => t('validation.account.fullName') }),
    phone: createPhoneSchema(country).pipe(
      z.string().refine(hasMobileLength, { error: () => t('validation.account.phoneLength') }),
    ),
    // Without SMS, email is the only channel for one-time codes.
    email: createEmailSchema(!isSmsEnabled),
  };
}

/** `country` is the selected city's ISO 3166 code. */
export function createPersonalDetailsSchema({ country, isSmsEnabled }) {
  const contactFields = createContactFields({ country, isSmsEnabled });
  return z.object({ ...contactFields, city: cityIdSchema, password: newPasswordSchema });
}

export function createVehicleSchema(currentYear) {
  const plateMessage = { error: () => t('validation.vehicle.plate') };
  const yearMessage = {
    error: () => t('validation.vehicle.year', { min: MIN_VEHICLE_YEAR, max: currentYear }),
  };
  return z.object({
    make: createLineSchema(40, { error: () => t('validation.vehicle.make') }),
    model: createLineSchema(40, { error: () => t('validation.vehicle.model') }),
    year: createIntegerSchema(MIN_VEHICLE_YEAR, currentYear, yearMessage),
    colour: createLineSchema(30, { error: () => t('validation.vehicle.colour') }),
    plate: z
      .string(plateMessage)
      .overwrite((text) => normalizeTypedText(text).replace(/[\s.·•・\u2010-\u2015\u2212-]/g, ''))
      .toUpperCase()
      .regex(/^[\p{L}\p{M}\p{Nd}]{4,12}$/u, plateMessage),
    seats: createIntegerSchema(2, 8, { error: () => t('validation.vehicle.seats') }),
  });
}

export function createRegistrationSchema({ currentYear, ...options }) {
  return createPersonalDetailsSchema(options).extend({
    vehicle: createVehicleSchema(currentYear),
    isRetry: z.boolean().optional().describe('An earlier attempt got no response'),
  });
}

/** `password` is required by the server only when the phone or the email changes. */
export function createDetailsUpdateSchema(options) {
  return z.object({
    ...createContactFields(options),
    password: createPasswordSchema(0).optional(),
  });
}

export const codeRequestSchema = z.object({ identifier: identifierSchema });
export const passwordSignInSchema = codeRequestSchema.extend({ password: passwordSchema });
export const codeSignInSchema = codeRequestSchema.extend({ code: codeSchema });
export const signInSchema = codeRequestSchema
  .extend({ password: passwordSchema.optional(), code: codeSchema.optional() })
  .refine(({ password, code }) => Boolean(password) !== Boolean(code), {
    path: ['password'],
    message: 'Give either a password or a code.',
  });
export const passwordResetSchema = codeSignInSchema.extend({ password: newPasswordSchema });
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export const contactConfirmationSchema = z.object({ code: codeSchema });

export const preferencesSchema = z
  .object({
    dailyGoal: amountSchema.positive().nullable(),
    alertSettings: z.partialRecord(z.enum(ALERT_KINDS), z.boolean()),
    language: z.enum(Object.keys(CATALOGUES)),
    pushToken: createLineSchema(2000).nullable(),
  })
  .partial();
