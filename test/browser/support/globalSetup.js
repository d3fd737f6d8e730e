import { exportBrowserBuild } from '@flagfall/dev/browserBuild.js';
import { createDatabase, dropDatabase } from '@flagfall/dev/database.js';
import { seedDatabase } from '@flagfall/dev/seed/seedDatabase.js';
import { SEEDED_TEMPLATE } from './seededTemplate.js';

async function seedTemplate() {
  await dropDatabase(SEEDED_TEMPLATE);
  await seedDatabase(await createDatabase(SEEDED_TEMPLATE));
}

/**
 * Builds the app for the browser, and seeds the database that each test copies. With SKIP_EXPORT or
 * SKIP_SEED set, that of the previous run is used.
 */
export default async function setUpBrowserTests() {
  await Promise.all([
    process.env.SKIP_EXPORT ? null : exportBrowserBuild(),
    process.env.SKIP_SEED ? null : seedTemplate(),
  ]);
}
