import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const payoutStateSchema = z.enum(['requested', 'processing', 'paid', 'failed']);

export const payoutMethodSchema = z.object({
  driverId: z.guid(),
  holderName: z.string().nullable(),
  kind: z.enum(['bank', 'wallet']),
  accountRef: z.string().nullable().describe('Masked for the driver, complete for dispatch'),
});

export const payoutSchema = payoutMethodSchema.extend({
  id: z.guid(),
  amount: z.int(),
  city: z.string(),
  currency: z.string(),
  state: payoutStateSchema,
  providerRef: z.string().nullable(),
  requestedAt: timestampSchema,
});
