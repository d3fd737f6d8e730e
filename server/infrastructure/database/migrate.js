import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECT_TIMEOUT_MS } from './connectionPool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function getAdvice(reason) {
  if (/certificate/.test(reason)) {
    return 'If the provider has its own CA, add sslmode=verify-full&sslrootcert=/path/to/ca.pem to the URL’s query.';
  }
  if (/permission denied|must be owner/.test(reason)) {
    return 'The role must own its database. As a superuser, run: alter database <name> owner to <role>';
  }
  return null;
}

/** Converts a failure to connect or to create tables into an error that says what to do. */
export function explainSetupFailure(cause) {
  // A refused connection to a host with several addresses has a code and no message, and
  // node-pg-migrate appends a stack trace to some messages.
  const [reason] = (cause.message || cause.code).split('\n');
  const lines = [`DATABASE_URL cannot be reached or migrated: ${reason}`, getAdvice(reason)];
  return new Error(lines.filter(Boolean).join('\n'), { cause });
}

export async function migrateDatabase(databaseUrl, logger) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    // Processes that start together take turns instead of failing.
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  }).catch((cause) => {
    throw explainSetupFailure(cause);
  });
}
