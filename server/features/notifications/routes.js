import { idSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { emptyResponseSchema } from '../../infrastructure/routeSchemas.js';
import { listNotifications, markNotificationsRead } from './queries.js';
import { notificationSchema } from './schemas.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List the inbox',
    access: 'account',
    query: pageQuerySchema,
    response: createPageSchema('notifications', notificationSchema),
    handle: ({ db }, { driver, query }) => listNotifications(db, driver.id, query),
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
