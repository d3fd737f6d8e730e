import * as z from 'zod';
import { getBestHours } from './bestHours.js';
import { getPerformance } from './performance.js';

const metricsSchema = z.object({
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

const slotSchema = z.object({
  weekday: z.int().describe('1 is Monday'),
  startHour: z.int(),
  endHour: z.int(),
  onlineMs: z.int(),
  earningsPerHour: z.int(),
});

export const performanceRoutes = [
  {
    method: 'get',
    path: '/performance',
    summary: 'Get the metrics of the last 7 or 30 days, and of the period before',
    access: 'driver',
    query: z.object({ days: z.enum(['7', '30']).default('7') }),
    response: metricsSchema.extend({ days: z.int(), previous: metricsSchema }),
    handle: (context, { driver, query }) => getPerformance(context, driver, Number(query.days)),
  },
  {
    method: 'get',
    path: '/performance/best-hours',
    summary: 'List the hours of the week in which the driver earned most per hour online',
    access: 'driver',
    response: z.object({ weekCount: z.int(), slots: z.array(slotSchema) }),
    handle: (context, { driver }) => getBestHours(context, driver),
  },
];
