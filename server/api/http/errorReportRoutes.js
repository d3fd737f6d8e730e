import { errorReportsSchema } from '@flagfall/rules/schemas/errorReports.js';
import { emptyResponseSchema } from '../../infrastructure/routeSchemas.js';

export const errorReportRoutes = [
  {
    method: 'post',
    path: '/error-reports',
    summary: 'Write the app’s errors to the server’s log',
    // The app can fail before anyone has signed in.
    access: 'public',
    addressLimit: 'addressErrorReport',
    body: errorReportsSchema,
    response: emptyResponseSchema,
    handle({ logger }, { body }) {
      for (const report of body.reports) logger.warn({ report }, 'app error');
    },
  },
];
