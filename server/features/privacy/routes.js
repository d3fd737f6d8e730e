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
];
