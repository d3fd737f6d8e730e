import { idSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { shiftSchema } from './schemas.js';
import { goOffline, goOnline, setLastRide } from './shifts.js';

const shiftResponseSchema = z.object({ shift: shiftSchema.nullable() });

export const shiftRoutes = [
  {
    method: 'post',
    path: '/shifts',
    summary: 'Go online',
    access: 'driver',
    status: 201,
    response: shiftResponseSchema,
    handle: async (context, { driver }) => ({ shift: await goOnline(context, driver.id) }),
  },
  {
    method: 'post',
    path: '/shifts/end',
    summary: 'Go offline',
    access: 'account',
    body: z.object({ shiftId: idSchema.optional(), at: timestampSchema.optional() }),
    response: shiftResponseSchema,
    handle: async (context, { driver, body }) => ({
      shift: await goOffline(context, driver.id, body),
    }),
  },
  {
    method: 'post',
    path: '/shifts/last-ride',
    summary: 'Choose whether the shift ends with the current trip',
    access: 'account',
    body: z.object({ shiftId: idSchema, isLastRide: z.boolean() }),
    response: shiftResponseSchema,
    handle: async (context, { driver, body }) => ({
      shift: await setLastRide(context, driver.id, body),
    }),
  },
];
