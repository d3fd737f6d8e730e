import { hashToken } from '../sessions/sessions.js';
import { recordPings } from './pings.js';
import { pingRequestSchema, pingResponseSchema } from './schemas.js';

export const pingRoutes = [
  {
    method: 'post',
    path: '/pings',
    summary: 'Store location pings',
    access: 'token',
    body: pingRequestSchema,
    response: pingResponseSchema,
    handle: (context, { token, body }) =>
      recordPings(context, { tokenHash: hashToken(token), transport: 'http' }, body),
  },
];
