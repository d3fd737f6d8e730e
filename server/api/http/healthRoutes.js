import sql from 'sql-template-tag';
import * as z from 'zod';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ db }) => db.queryRow(sql`select 'ok' as status`),
  },
];
