import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { prepareDevDatabase } from '@flagfall/dev/database.js';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { createTestDatabase } from '../support/database.js';

const resettingServer = createServer((socket) => socket.resetAndDestroy());
await once(resettingServer.listen(0, LOOPBACK_HOST), 'listening');
process.env.DATABASE_URL = `postgres://postgres@${LOOPBACK_HOST}:${resettingServer.address().port}/flagfall_dev`;
after(() => resettingServer.close());

test('without PostgreSQL, npm run dev suggests the fake', async () => {
  await assert.rejects(prepareDevDatabase(), /cannot be reached.*npm run dev:fake/s);
});

test('without PostgreSQL, npm test does not suggest the fake', async () => {
  const { message } = await createTestDatabase().catch((error) => error);

  assert.match(message, /cannot be reached/);
  assert.doesNotMatch(message, /dev:fake/);
});
