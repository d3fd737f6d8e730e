import 'dotenv/config';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/flagfall_dev';
const CONNECT_TIMEOUT_MS = 3000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const OBJECT_IN_USE_SQLSTATE = '55006';

function getConfiguredDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of the database `name` on the configured PostgreSQL server. */
export function getDatabaseUrl(name) {
  const url = new URL(getConfiguredDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function explainFailure(error, databaseUrl) {
  const { host, username } = new URL(databaseUrl);
  const lines =
    error instanceof pg.DatabaseError || error.message.startsWith('SASL')
      ? [
          `PostgreSQL at ${host} refused the role "${username}": ${error.message}.`,
          'Create a role that may create databases and set DATABASE_URL in .env, as the README shows.',
        ]
      : [
          `PostgreSQL cannot be reached at ${host} (${error.code ?? error.message}).`,
          'Start it, or set DATABASE_URL in .env to the address of a running server.',
        ];
  return new Error(lines.join('\n'), { cause: error });
}

async function queryOnce(databaseUrl, text) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(text)).rows;
  } catch (error) {
    throw explainFailure(error, databaseUrl);
  } finally {
    await client.end();
  }
}

/** Runs a statement about whole databases, from the server's maintenance database. */
export function runAdminQuery(text) {
  return queryOnce(getDatabaseUrl('postgres'), text);
}

export async function createDatabase(name, templateName = 'template0') {
  const [target, template] = [name, templateName].map(pg.escapeIdentifier);
  await runAdminQuery(`create database ${target} template ${template} encoding 'UTF8'`);
  return getDatabaseUrl(name);
}

export async function dropDatabase(name) {
  const statement = `drop database if exists ${pg.escapeIdentifier(name)}`;
  // A plain drop waits for closing connections and cancels autovacuum. Forcing out an autovacuum
  // worker needs a superuser.
  await runAdminQuery(statement).catch((error) => {
    if (error.cause.code !== OBJECT_IN_USE_SQLSTATE) throw error;
    return runAdminQuery(`${statement} with (force)`);
  });
}

/** Creates the configured database if needed. Refuses one that a real server has used. */
export async function prepareDevDatabase() {
  const databaseUrl = getConfiguredDatabaseUrl();
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await queryOnce(databaseUrl, 'select 1').catch((error) => {
    if (error.cause.code === UNKNOWN_DATABASE_SQLSTATE) return createDatabase(name);
    error.message += '\nTo try the app without a database, run: npm run dev:fake';
    throw error;
  });
  const [{ is_real: isReal }] = await queryOnce(
    databaseUrl,
    `select to_regclass('drivers') is not null and to_regclass('dev_marker') is null as is_real`,
  );
  if (isReal) {
    throw new Error(
      `The database "${name}" belongs to a real server, and must not get test logins.\n` +
        'Set DATABASE_URL to another name, such as flagfall_dev.',
    );
  }
  await queryOnce(databaseUrl, 'create table if not exists dev_marker ()');
  return databaseUrl;
}
