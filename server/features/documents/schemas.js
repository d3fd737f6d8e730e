import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { createLineSchema, dateSchema, timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';

export const documentTypeSchema = z.enum(DOCUMENT_TYPES);
export const documentStateSchema = z.enum(['submitted', 'approved', 'rejected']);

export const documentSchema = z.object({
  id: z.guid(),
  driverId: z.guid(),
  type: documentTypeSchema,
  state: documentStateSchema,
  rejectReason: z.string().nullable(),
  expiresOn: dateSchema.nullable(),
  daysUntilExpiry: z.int().nullable().describe('0 on the last valid day, negative once expired'),
  fileUrl: z.string().describe('A path on this server; it takes the driver’s or dispatch’s token'),
  contentType: z.string(),
  sizeBytes: z.int(),
  submittedAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
});

export const documentReviewSchema = z
  .object({
    state: documentStateSchema.exclude(['submitted']),
    rejectReason: createLineSchema(500).nullish(),
    expiresOn: dateSchema.nullish(),
  })
  .refine(({ state, rejectReason }) => state !== 'rejected' || rejectReason, {
    path: ['rejectReason'],
    message: 'Give the driver a reason.',
  });
