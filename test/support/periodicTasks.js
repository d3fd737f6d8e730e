import { periodicTasks } from '@flagfall/server/periodicTasks.js';

/** Runs every periodic task once, so that a test can assert that nothing was due. */
export async function runPeriodicTasks(server) {
  for (const task of periodicTasks) await task.run(server.context);
}
