import { createTestDatabase } from './database.js';
import { startTestServer } from './testServer.js';

/** Starts a test server whose `restart` keeps the database and the clock, but changes `url`. */
export async function startRestartableServer() {
  const database = await createTestDatabase();
  const settings = { databaseUrl: database.url };
  let instance = await startTestServer({ settings });
  const { clock } = instance;

  async function restart({ downtimeMs = 0 } = {}) {
    await instance.stop();
    clock.advance(downtimeMs);
    instance = await startTestServer({ settings, clock });
    Object.assign(server, instance, { clock, stop });
  }

  async function stop() {
    await instance.stop();
    await database.drop();
  }

  const server = { ...instance, restart, stop };
  return server;
}
