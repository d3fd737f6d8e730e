import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  runAdminQuery,
} from '@flagfall/dev/database.js';
import { createDevSettings } from '@flagfall/dev/settings.js';
import { createManualClock } from '@flagfall/dev/simulation/clock.js';
import { createContext } from '@flagfall/server/context.js';
import { migrateDatabase } from '@flagfall/server/infrastructure/database/migrate.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';

export const EMPTY_TEMPLATE = 'template0';
const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);

/** Checkouts with different schemas get different names. So do roles: only its owner may copy it. */
function getMigratedTemplateName() {
  const migrations = readdirSync(MIGRATIONS_URL).map((fileName) => [
    fileName,
    readFileSync(new URL(fileName, MIGRATIONS_URL), 'utf8'),
  ]);
  const queueVersion = createRequire(MIGRATIONS_URL)('pg-boss/package.json').version;
  const { username } = new URL(getDatabaseUrl(EMPTY_TEMPLATE));
  const digest = hash('sha256', JSON.stringify([migrations, queueVersion, username]));
  return `flagfall_template_${digest.slice(0, 16)}`;
}

async function hasDatabase(name) {
  return (await runAdminQuery(`select from pg_database where datname = '${name}'`)).length > 0;
}

async function installSchema(databaseUrl) {
  const logger = createLogger({ level: 'silent' });
  await migrateDatabase(databaseUrl, logger);
  // Creating a context installs the schema of the webhook queue.
  const settings = createDevSettings({ databaseUrl });
  const context = await createContext({ settings, logger, clock: createManualClock() });
  await context.close();
}

/** Resolves to the name of a database that has the current schema and no rows. It outlives the run. */
async function prepareMigratedTemplate() {
  const templateName = getMigratedTemplateName();
  if (await hasDatabase(templateName)) return templateName;

  // Renaming is atomic, so no process copies a template that is half built.
  const draft = await createTestDatabase(EMPTY_TEMPLATE);
  try {
    await installSchema(draft.url);
    await runAdminQuery(`alter database ${draft.name} rename to ${templateName}`);
  } catch (error) {
    await draft.drop();
    const isBuiltByOtherProcess = await hasDatabase(templateName);
    if (!isBuiltByOtherProcess) throw error;
  }
  return templateName;
}

/** Creates a database with a random name: a copy of `templateName`, by default of the bare schema. */
export async function createTestDatabase(templateName) {
  const name = `flagfall_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name, templateName ?? (await prepareMigratedTemplate()));
  // A commit skips the wait for the disk, which matters only if PostgreSQL itself crashes.
  await runAdminQuery(`alter database ${name} set synchronous_commit = off`);
  return { name, url, drop: () => dropDatabase(name) };
}
