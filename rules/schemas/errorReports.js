import * as z from 'zod';
import { timestampSchema } from './fields.js';

export const MAX_ERROR_REPORTS = 10;
export const MAX_STACK_FRAMES = 20;
export const MAX_FRAME_LENGTH = 300;

// A report has no message and no id, because either could identify a person.
const errorReportSchema = z.object({
  source: z.enum(['startup', 'storage', 'outbox', 'refresh', 'request', 'screen', 'uncaught']),
  name: z.string().max(MAX_FRAME_LENGTH),
  frames: z.array(z.string().max(MAX_FRAME_LENGTH)).max(MAX_STACK_FRAMES),
  appVersion: z.string().max(20),
  occurredAt: timestampSchema,
});

export const errorReportsSchema = z.object({
  reports: z.array(errorReportSchema).max(MAX_ERROR_REPORTS),
});
