import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECT_TIMEOUT_MS } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
    // A refused connection to a host with several addresses has a code and no message.
    const reason = cause.message || cause.code;
    throw new Error(`DATABASE_URL cannot be reached or migrated: ${reason}`, { cause });
  });
}
