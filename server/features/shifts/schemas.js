import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const shiftSchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  isLastRide: z.boolean().describe('The shift ends with the current trip'),
});
