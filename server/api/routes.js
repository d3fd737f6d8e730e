import { accountRoutes } from '../features/accounts/routes.js';
import { alarmRoutes } from '../features/alarms/routes.js';
import { bookingRoutes } from '../features/bookings/routes.js';
import { chatRoutes } from '../features/chat/routes.js';
import { cityRoutes } from '../features/cities/routes.js';
import { documentRoutes } from '../features/documents/routes.js';
import { reportRoutes } from '../features/earnings/reportRoutes.js';
import { earningsRoutes } from '../features/earnings/routes.js';
import { flagRoutes } from '../features/flags/routes.js';
import { fleetRoutes } from '../features/fleet/routes.js';
import { offerRoutes } from '../features/matching/routes.js';
import { notificationRoutes } from '../features/notifications/routes.js';
import { payoutRoutes } from '../features/payouts/routes.js';
import { performanceRoutes } from '../features/performance/routes.js';
import { pingRoutes } from '../features/pings/routes.js';
import { privacyRoutes } from '../features/privacy/routes.js';
import { driverDispatchRoutes } from '../features/profiles/dispatchRoutes.js';
import { driverRoutes } from '../features/profiles/routes.js';
import { shiftRoutes } from '../features/shifts/routes.js';
import { tripDispatchRoutes } from '../features/trips/dispatchRoutes.js';
import { tripRoutes } from '../features/trips/routes.js';
import { errorReportRoutes } from './http/errorReportRoutes.js';
import { healthRoutes } from './http/healthRoutes.js';

// Express tries routes in order, so the most frequent request comes first.
export const routes = [
  ...pingRoutes,
  ...healthRoutes,
  ...errorReportRoutes,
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
  ...bookingRoutes,
  ...tripDispatchRoutes,
  ...flagRoutes,
  ...alarmRoutes,
  ...fleetRoutes,
  ...reportRoutes,
];
