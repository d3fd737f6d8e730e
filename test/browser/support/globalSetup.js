import { exportBrowserBuild } from '@flagfall/dev/browserBuild.js';
import { seedDatabase } from '@flagfall/dev/seed/seedDatabase.js';
import { createTestDatabase } from '../../support/database.js';

/** Builds the app for the browser, and seeds the database that each test copies. */
export default async function setUpBrowserTests() {
  const template = await createTestDatabase();
  process.env.FLAGFALL_TEMPLATE_DATABASE = template.name;
  try {
    await Promise.all([exportBrowserBuild(), seedDatabase(template.url)]);
  } catch (error) {
    await template.drop();
    throw error;
  }
  return template.drop;
}
