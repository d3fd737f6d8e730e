import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { driverResponseSchema } from '../drivers/schemas.js';
import { requestDeletion } from './deletion.js';

export const privacyRoutes = [
  {
    method: 'delete',
    path: '/me',
    summary: 'Request deletion of the account',
    access: 'account',
    response: driverResponseSchema,
    handle: async (context, { driver }) => ({ driver: await requestDeletion(context, driver.id) }),
  },
  {
    method: 'delete',
    path: '/dispatch/drivers/:id',
    summary: 'Record a deletion request that came by phone, mail or the web',
    access: 'dispatch',
    params: idParamsSchema,
    response: driverResponseSchema,
    handle: async (context, { params }) => ({ driver: await requestDeletion(context, params.id) }),
  },
];
