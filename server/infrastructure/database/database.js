import { hash } from 'node:crypto';
import pg from 'pg';
import { rowTypes, toRowObjects } from './rows.js';

export const CONNECT_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;
const POOL_SIZE = 10;
// SQLSTATE classes: connection failure, rollback, insufficient resources, operator intervention.
// 0A000 means that a migration has changed the columns of a statement prepared on this connection.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|0A000)/;
// JIT compilation and parallel workers take longer to start than these queries take to run. The
// default page cost models a spinning disk, and favours sorting a whole history over an index scan.
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super('PostgreSQL is unavailable', { cause });
    this.name = 'DatabaseUnavailableError';
  }
}

async function runQuery(client, config, values) {
  try {
    return await client.query(config, values);
  } catch (error) {
    const isQueryError =
      error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code);
    throw isQueryError ? error : new DatabaseUnavailableError(error);
  }
}

/**
 * A statement is {text, values}, as the `sql` tag returns it. It is prepared once per connection,
 * unless `isPrepared` is false because its best plan depends on its values.
 */
function toQueryConfig({ text, values, isPrepared = true }) {
  const name = isPrepared ? hash('sha256', text, 'base64url') : undefined;
  return { name, text, values, rowMode: 'array' };
}

function createQueryMethods(query) {
  async function queryRows(statement) {
    return toRowObjects(await query(toQueryConfig(statement)));
  }
  return {
    /** pg's own interface, for libraries that bring their SQL. */
    query,
    queryRows,
    queryRow: async (statement) => (await queryRows(statement))[0] ?? null,
    /** Returns the number of affected rows. */
    execute: async (statement) => (await query(toQueryConfig(statement))).rowCount,
  };
}

export function openDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: rowTypes,
    options: PLANNER_OPTIONS,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Client-side backstop for a server that has stopped responding.
    query_timeout: STATEMENT_TIMEOUT_MS + 2000,
  });
  // An unhandled error event, on an idle or a checked-out client, would end the process.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection failed'));
  pool.on('connect', (client) => client.on('error', () => {}));

  async function withClient(work) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailableError(error);
    });
    let isBroken = false;
    try {
      return await work((config, values) => runQuery(client, config, values));
    } catch (error) {
      // pg-boss sends BEGIN inside its SQL, so its failure leaves the session in an aborted state.
      isBroken = error instanceof DatabaseUnavailableError || error instanceof pg.DatabaseError;
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  function runTransaction(work) {
    return withClient(async (query) => {
      // Inside a transaction, NOTIFY holds a cluster-wide lock during the commit's disk flush, which
      // serializes commits. So it follows COMMIT, in the same message.
      const notifyCommands = [];
      function notifyAfterCommit(channel, payload) {
        notifyCommands.push(`notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`);
      }

      await query('begin');
      try {
        const result = await work({ ...createQueryMethods(query), notifyAfterCommit });
        await query(['commit', ...notifyCommands].join('; '));
        return result;
      } catch (error) {
        // A broken client is destroyed on release, which also rolls back.
        if (!(error instanceof DatabaseUnavailableError)) await query('rollback');
        throw error;
      }
    });
  }

  return {
    ...createQueryMethods((config, values) => withClient((query) => query(config, values))),
    runTransaction,
    close: () => pool.end(),
  };
}
