import { MAX_PINGS_PER_REQUEST } from '@flagfall/rules/pings.js';
import * as z from 'zod';
import { onlineStateSchema } from '../drivers/schemas.js';
import { recordPings } from './pings.js';

const rawPingSchema = z
  .unknown()
  .describe(
    '{lat, lng, heading, speedKmh, accuracyM, isMocked, recordedAt}. An invalid ping is skipped.',
  );

export const pingRoutes = [
  {
    method: 'post',
    path: '/pings',
    summary: 'Store location pings',
    access: 'token',
    body: z.object({ pings: z.array(rawPingSchema).max(MAX_PINGS_PER_REQUEST) }),
    response: z.object({ acceptedCount: z.int(), onlineState: onlineStateSchema }),
    handle: (context, { token, body }) => recordPings(context, token, body.pings),
  },
];
