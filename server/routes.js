import { accountRoutes } from './accounts/routes.js';
import { chatRoutes } from './chat/routes.js';
import { cityRoutes } from './cities/routes.js';
import { documentRoutes } from './documents/routes.js';
import { driverDispatchRoutes } from './drivers/dispatchRoutes.js';
import { driverRoutes } from './drivers/routes.js';
import { earningsRoutes } from './earnings/routes.js';
import { flagRoutes } from './flags/routes.js';
import { healthRoutes } from './http/healthRoutes.js';
import { notificationRoutes } from './notifications/routes.js';
import { offerRoutes } from './offers/routes.js';
import { payoutRoutes } from './payouts/routes.js';
import { performanceRoutes } from './performance/routes.js';
import { pingRoutes } from './pings/routes.js';
import { privacyRoutes } from './privacy/routes.js';
import { shiftRoutes } from './shifts/routes.js';
import { tripDispatchRoutes } from './trips/dispatchRoutes.js';
import { tripRoutes } from './trips/routes.js';

// Express tries routes in order, so the most frequent request comes first.
export const routes = [
  ...pingRoutes,
  ...healthRoutes,
  ...cityRoutes,
  ...accountRoutes,
  ...driverRoutes,
  ...documentRoutes,
  ...shiftRoutes,
  ...offerRoutes,
  ...tripRoutes,
  ...chatRoutes,
  ...earningsRoutes,
  ...payoutRoutes,
  ...performanceRoutes,
  ...notificationRoutes,
  ...privacyRoutes,
  ...driverDispatchRoutes,
  ...tripDispatchRoutes,
  ...flagRoutes,
];
