import * as z from 'zod';
import { getPerformance } from './performance.js';

const performanceSchema = z.object({
  days: z.int(),
  acceptedCount: z.int(),
  declinedCount: z.int(),
  expiredCount: z.int(),
  cancelledCount: z.int(),
  acceptanceRate: z.number().nullable(),
  cancellationRate: z.number().nullable(),
  averageRating: z.number().nullable(),
  ratingCount: z.int(),
  ratings: z.array(z.object({ stars: z.int(), count: z.int() })),
  completedTripCount: z.int(),
  onlineMs: z.int(),
});

export const performanceRoutes = [
  {
    method: 'get',
    path: '/performance',
    summary: 'Get the metrics of the last 7 or 30 days',
    access: 'driver',
    query: z.object({ days: z.enum(['7', '30']).default('7') }),
    response: performanceSchema,
    handle: (context, { driver, query }) => getPerformance(context, driver, Number(query.days)),
  },
];
