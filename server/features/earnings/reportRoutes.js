import { createLineSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { BALANCE_KEYS } from './balanceColumns.js';
import { createMonthEndFile, getMonthEndReport } from './monthEndReport.js';

const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Use YYYY-MM.');
const reportQuerySchema = z.object({ month: monthSchema, city: createLineSchema(100).optional() });

const totalsSchema = z.object({
  currency: z.string(),
  ...Object.fromEntries(BALANCE_KEYS.map((key) => [key, z.int()])),
});

const driverRowSchema = z.object({
  driverId: z.guid(),
  fullName: z.string().nullable(),
  city: z.string(),
  ...totalsSchema.shape,
});

export const reportRoutes = [
  {
    method: 'get',
    path: '/dispatch/reports/month-end',
    summary: 'Get each driver’s month from opening to closing balance, with totals per currency',
    access: 'dispatch',
    query: reportQuerySchema,
    response: z.object({
      month: z.string(),
      drivers: z.array(driverRowSchema),
      totals: z.array(totalsSchema),
    }),
    handle: (context, { query }) => getMonthEndReport(context, query),
  },
  {
    method: 'get',
    path: '/dispatch/reports/month-end/csv',
    summary: 'Download the month-end report',
    access: 'dispatch',
    query: reportQuerySchema,
    fileTypes: ['text/csv'],
    handle: async (context, { query }) =>
      createMonthEndFile(await getMonthEndReport(context, query)),
  },
];
