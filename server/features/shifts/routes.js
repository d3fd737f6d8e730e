import { APP_VERSION_HEADER } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { idSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import { isVersionBelow } from '@flagfall/rules/versions.js';
import * as z from 'zod';
import { appVersionSchema } from '../../infrastructure/appVersions.js';
import { shiftSchema } from './schemas.js';
import { goOffline, goOnline, setLastRide } from './shifts.js';

const VERSION_HEADER_KEY = APP_VERSION_HEADER.toLowerCase();
const shiftResponseSchema = z.object({ shift: shiftSchema.nullable() });

export const shiftRoutes = [
  {
    method: 'post',
    path: '/shifts',
    summary: 'Go online, unless the app is older than MIN_APP_VERSION',
    access: 'driver',
    status: 201,
    headers: z.object({ [VERSION_HEADER_KEY]: appVersionSchema }),
    response: shiftResponseSchema,
    async handle(context, { driver, headers }) {
      if (isVersionBelow(headers[VERSION_HEADER_KEY], context.settings.minAppVersion)) {
        throw new Refusal('update_required');
      }
      return { shift: await goOnline(context, driver.id) };
    },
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
