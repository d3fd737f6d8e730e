import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/database/pagination.js';
import { idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { getDocumentFile, reviewDocument, uploadDocument } from './documents.js';
import { listDocumentsForReview } from './queries.js';
import {
  documentReviewSchema,
  documentSchema,
  documentStateSchema,
  documentTypeSchema,
} from './schemas.js';

const documentResponseSchema = z.object({ document: documentSchema });

export const documentRoutes = [
  {
    method: 'put',
    path: '/me/documents/:type',
    summary: 'Upload a document again, or its renewal',
    access: 'account',
    driverLimit: 'upload',
    params: z.object({ type: documentTypeSchema }),
    multipart: { fileFields: ['file'] },
    response: documentResponseSchema,
    handle: async (context, { driver, params, files }) => ({
      document: await uploadDocument(context, driver.id, params.type, files.file),
    }),
  },
  {
    method: 'get',
    path: '/documents/:id/file',
    summary: 'Download a document, or the thumbnail of an image',
    access: 'accountOrDispatch',
    params: idParamsSchema,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    fileTypes: ['image/jpeg', 'image/png', 'application/pdf'],
    handle: (context, { driver, params, query }) =>
      getDocumentFile(context, params.id, {
        driverId: driver?.id,
        isThumbnail: query.size === 'thumbnail',
      }),
  },
  {
    method: 'get',
    path: '/dispatch/documents',
    summary: 'List documents; `state=submitted` lists the review queue, renewals included',
    access: 'dispatch',
    query: pageQuerySchema.extend({ state: documentStateSchema.optional() }),
    response: createPageSchema('documents', documentSchema),
    handle: ({ db, clock }, { query }) => listDocumentsForReview(db, query, clock.now()),
  },
  {
    method: 'patch',
    path: '/dispatch/documents/:id',
    summary: 'Approve or reject a document',
    access: 'dispatch',
    params: idParamsSchema,
    body: documentReviewSchema,
    response: documentResponseSchema,
    handle: async (context, { params, body }) => ({
      document: await reviewDocument(context, params.id, body),
    }),
  },
];
