import { Refusal } from '@flagfall/rules/refusals.js';
import sql from 'sql-template-tag';
import * as z from 'zod';
import { READ_ONLY_SQLSTATE } from '../../infrastructure/database/connectionPool.js';

async function checkHealth({ db }) {
  // A locking read needs a writable database, although this one locks no row.
  await db.queryRow(sql`select from cities where false for share`).catch((error) => {
    if (error.cause?.code !== READ_ONLY_SQLSTATE) throw error;
    throw new Refusal('unavailable', { message: 'The database is read-only.' });
  });
  return { status: 'ok' };
}

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server answers and its database takes writes',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  },
];
