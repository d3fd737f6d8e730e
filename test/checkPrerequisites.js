// Fails within seconds, with advice, instead of letting every test file fail on its own.
import { findChromium } from './browser/support/chromium.js';
import { createTestDatabase } from './support/database.js';

try {
  await (await createTestDatabase()).drop();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
