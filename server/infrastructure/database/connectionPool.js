import pg from 'pg';
import { rowTypes } from './rows.js';

export const CONNECT_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;
const POOL_SIZE = 10;
// A new connection must prepare every statement again, so idle ones are kept between bursts.
const IDLE_TIMEOUT_MS = 120_000;

const SESSION_SETTINGS = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  // JIT compilation and parallel workers take longer to start than these queries take to run.
  jit: 'off',
  max_parallel_workers_per_gather: 0,
  // The default models a spinning disk, and favours sorting a whole history over an index scan.
  random_page_cost: 1.1,
};

export const READ_ONLY_SQLSTATE = '25006';
export const STATEMENT_TIMEOUT_SQLSTATE = '57014';
// Connection failure, shutdown, or a migration that has changed a prepared statement's columns.
const BROKEN_SESSION_SQLSTATES = ['08', '57P', '0A000'];
// 40 is a rollback, such as after a deadlock, and 53 is a lack of resources.
const TRANSIENT_SQLSTATES = [
  ...BROKEN_SESSION_SQLSTATES,
  READ_ONLY_SQLSTATE,
  STATEMENT_TIMEOUT_SQLSTATE,
  '40',
  '53',
];
// Only a new connection reaches a promoted primary, but one per refused write is too many.
const READ_ONLY_CONNECTION_LIFETIME_MS = 3000;

export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super('PostgreSQL is unavailable', { cause });
    this.name = 'DatabaseUnavailableError';
  }
}

/** An error that PostgreSQL did not send, such as a closed socket, matches any `prefixes`. */
function matchesSqlstate(error, prefixes) {
  if (!(error instanceof pg.DatabaseError)) return true;
  return prefixes.some((prefix) => error.code.startsWith(prefix));
}

/** PgBouncer refuses startup parameters. Those in the `options` of DATABASE_URL take precedence. */
function applySessionSettings(client) {
  return client.query(
    `select set_config(key, value, false)
     from json_each_text($1) join pg_settings on name = key where source <> 'client'`,
    [SESSION_SETTINGS],
  );
}

export function createConnectionPool(databaseUrl, logger) {
  const connectTimesMs = new WeakMap();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: rowTypes,
    pipeline: true,
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    onConnect: applySessionSettings,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Client-side backstop for a server that has stopped responding.
    query_timeout: STATEMENT_TIMEOUT_MS + 2000,
  });
  // An unhandled error event, on an idle or a checked-out client, would end the process.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', () => {});
    connectTimesMs.set(client, performance.now());
  });

  function shouldReplaceClient(client, error) {
    if (error.code !== READ_ONLY_SQLSTATE) return matchesSqlstate(error, BROKEN_SESSION_SQLSTATES);
    return performance.now() - connectTimesMs.get(client) > READ_ONLY_CONNECTION_LIFETIME_MS;
  }

  return {
    /** Calls `work(query)`, where `query` has pg's interface and uses one connection throughout. */
    async withConnection(work) {
      const client = await pool.connect().catch((error) => {
        throw new DatabaseUnavailableError(error);
      });
      let isBroken = false;

      function query(config, values) {
        return client.query(config, values).catch((error) => {
          isBroken ||= shouldReplaceClient(client, error);
          const isTransient = matchesSqlstate(error, TRANSIENT_SQLSTATES);
          throw isTransient ? new DatabaseUnavailableError(error) : error;
        });
      }

      try {
        return await work(query);
      } catch (error) {
        // Also ends a transaction that pg-boss has begun inside its SQL.
        if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },

    isClosed: () => pool.ending,
    close: () => pool.end(),
  };
}
