import { idSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { emptyResponseSchema } from '../../infrastructure/routeSchemas.js';
import { getInboxPage } from './notifications.js';
import { markNotificationsRead } from './queries.js';
import { notificationSchema } from './schemas.js';

const inboxItemSchema = notificationSchema.extend({
  offerResponse: z.string().nullable().describe('For an offer, its `response` as it now stands'),
});

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List the inbox, or only its offers, or only the rest',
    access: 'account',
    query: pageQuerySchema.extend({ group: z.enum(['updates', 'offers']).optional() }),
    response: createPageSchema('notifications', inboxItemSchema),
    handle: ({ db }, { driver, query, language }) => getInboxPage(db, driver.id, query, language),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the notifications in `ids` as read, or all without it',
    access: 'driver',
    body: z.object({ ids: z.array(idSchema).max(100).optional() }),
    response: emptyResponseSchema,
    handle: ({ db }, { driver, body }) => markNotificationsRead(db, driver.id, body.ids),
  },
];
