import { createIntegerSchema, idSchema } from '@flagfall/rules/schemas/fields.js';
import sql, { empty } from 'sql-template-tag';
import * as z from 'zod';

// Keyset pagination, newest first. A cursor is "<time>_<tie-breaker>" of a page's last row.

export function createPageQuerySchema(tieBreakerSchema = idSchema) {
  const cursorSchema = z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([z.iso.datetime().startsWith('2'), tieBreakerSchema]));
  return z.object({
    cursor: cursorSchema.optional(),
    limit: createIntegerSchema(1, 100).default(30),
  });
}

export const pageQuerySchema = createPageQuerySchema();

export function createPageSchema(listName, itemSchema) {
  return z.object({ [listName]: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns `and <condition>` if `value` was given. */
export function filterIfDefined(value, condition) {
  return value === undefined ? empty : sql`and ${condition}`;
}

/**
 * Returns {[listName]: rows, nextCursor}. `statement` is an unordered select, and `timeColumn` and
 * `tieBreakerColumn` name two of its output columns.
 */
export async function queryPage(db, statement, options) {
  const { listName, timeColumn, tieBreakerColumn = sql`id`, cursor, limit } = options;
  const [cursorTime, cursorTieBreaker] = cursor ?? [];
  const isBeforeCursor = sql`(${timeColumn}, ${tieBreakerColumn}) < (${cursorTime}, ${cursorTieBreaker})`;
  const { text, values } = sql`
    select *, ${timeColumn} as cursor_time, ${tieBreakerColumn} as cursor_tie_breaker
    from (${statement}) as unpaged
    where true ${filterIfDefined(cursor, isBeforeCursor)}
    order by ${timeColumn} desc, ${tieBreakerColumn} desc
    limit ${limit + 1}`;
  // A filter's value decides which partial index serves it.
  const rows = await db.queryRows({ text, values, isPrepared: false });
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    [listName]: rows.slice(0, limit),
    nextCursor: lastRow && `${lastRow.cursorTime}_${lastRow.cursorTieBreaker}`,
  };
}
