import { hash } from 'node:crypto';
import { parseJsonRow, toRowObjects } from './rows.js';

const statementNamesByText = new Map();

function getStatementName(text) {
  let name = statementNamesByText.get(text);
  if (!name) {
    name = hash('sha256', text, 'base64url');
    statementNamesByText.set(text, name);
  }
  return name;
}

/**
 * A statement is {text, values}, as the `sql` tag returns it. It is prepared once per connection,
 * unless `isPrepared` is false because its best plan depends on its values.
 */
export function toQueryConfig({ text, values, isPrepared = true }) {
  const name = isPrepared ? getStatementName(text) : undefined;
  return { name, text, values, rowMode: 'array' };
}

/** Returns the methods that the pool and a transaction share. `query` has pg's interface. */
export function createQueryMethods(query) {
  const runStatement = (statement) => query(toQueryConfig(statement));

  return {
    /** For libraries that bring their SQL. */
    query,
    queryRows: async (statement) => toRowObjects(await runStatement(statement)),
    queryRow: async (statement) => toRowObjects(await runStatement(statement))[0] ?? null,

    /**
     * Like `queryRow`, for a statement that selects `to_json(table)` instead of `*`. pg's cost grows
     * with the number of columns, so this is for the wide rows that every ride reads.
     */
    async queryJsonRow(statement) {
      const { rows } = await runStatement(statement);
      return rows.length > 0 ? parseJsonRow(rows[0][0]) : null;
    },

    /** Returns the number of affected rows. */
    execute: async (statement) => (await runStatement(statement)).rowCount,
  };
}
