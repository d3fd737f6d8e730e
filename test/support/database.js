import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '@flagfall/dev/database.js';

/** Creates a database with a random name, empty or as a copy of `templateName`. */
export async function createTestDatabase(templateName) {
  const name = `flagfall_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await createDatabase(name, templateName), drop: () => dropDatabase(name) };
}
