import { runExpo } from '@flagfall/dev/expo.js';
import { seedDatabase } from '@flagfall/dev/seed/seedDatabase.js';
import { createTestDatabase } from '../../support/database.js';

/** Builds the app for the browser, and seeds the database that each test copies. */
export default async function setUpBrowserTests() {
  const template = await createTestDatabase();
  process.env.FLAGFALL_TEMPLATE_DATABASE = template.name;
  try {
    await Promise.all([
      runExpo('dev/browser', ['export', '--platform', 'web', '--no-minify']),
      seedDatabase(template.url),
    ]);
  } catch (error) {
    await template.drop();
    throw error;
  }
  return template.drop;
}
