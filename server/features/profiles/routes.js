import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { preferencesSchema } from '@flagfall/rules/schemas/accounts.js';
import { cityIdSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { driverResponseSchema, sessionResponseSchema } from '../drivers/schemas.js';
import { resubmitApplication } from './application.js';
import { changePersonalDetails, changePreferences, changeVehicle } from './profile.js';
import { registerDriver } from './registration.js';
import { snapshotSchema } from './schemas.js';
import { getSnapshot } from './snapshot.js';

// The full schemas of these bodies depend on the city, so their handlers validate them.
const cityDependentBodySchema = z.looseObject({});

export const driverRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'Get the driver’s current state',
    access: 'account',
    response: snapshotSchema,
    handle: (context, { driver }) => getSnapshot(context, driver),
  },
  {
    method: 'post',
    path: '/drivers',
    summary: 'Register, with the vehicle and three documents; an applicant may repeat it',
    access: 'public',
    addressLimit: 'addressRegistration',
    multipart: { jsonField: 'profile', fileFields: DOCUMENT_TYPES },
    body: cityDependentBodySchema.extend({ city: cityIdSchema }),
    status: 201,
    response: sessionResponseSchema,
    handle: (context, { body, files, language }) => registerDriver(context, body, files, language),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change the daily goal, the alert settings, the language or the push token',
    access: 'account',
    body: preferencesSchema,
    response: driverResponseSchema,
    handle: async (context, { driver, body }) => ({
      driver: await changePreferences(context, driver.id, body),
    }),
  },
  {
    method: 'put',
    path: '/me/details',
    summary: 'Change the name, phone or email; a contact or an approved name takes the password',
    access: 'account',
    body: cityDependentBodySchema,
    response: driverResponseSchema,
    handle: async (context, { driver, body }) => ({
      driver: await changePersonalDetails(context, driver, body),
    }),
  },
  {
    method: 'put',
    path: '/me/vehicle',
    summary: 'Send the vehicle and its registration; a changed vehicle returns to review',
    access: 'account',
    driverLimit: 'upload',
    multipart: { jsonField: 'vehicle', fileFields: ['registration'] },
    body: cityDependentBodySchema,
    response: driverResponseSchema,
    handle: async (context, { driver, body, files }) => ({
      driver: await changeVehicle(context, driver, body, files.registration),
    }),
  },
  {
    method: 'post',
    path: '/me/application',
    summary: 'Resubmit a rejected application',
    access: 'account',
    response: driverResponseSchema,
    handle: async (context, { driver }) => ({
      driver: await resubmitApplication(context, driver.id),
    }),
  },
];
