import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
// During a database outage a task fails on every poll.
const ERROR_LOG_INTERVAL_MS = 10_000;

/**
 * Runs each {run, intervalMs} task at start-up and whenever `context.clock` has advanced by its
 * interval. Every process runs every task, so a task must be safe to run concurrently.
 */
export function startScheduler(context, tasks) {
  const { clock, logger } = context;
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runPeriodically({ run, intervalMs }) {
    let lastRunMs = -Infinity;
    let lastErrorLogMs = -Infinity;
    while (!signal.aborted) {
      const nowMs = clock.now().getTime();
      if (Math.abs(nowMs - lastRunMs) >= intervalMs) {
        lastRunMs = nowMs;
        await run(context).catch((error) => {
          if (Math.abs(nowMs - lastErrorLogMs) < ERROR_LOG_INTERVAL_MS) return;
          lastErrorLogMs = nowMs;
          logger.error({ error, task: run.name }, 'task failed');
        });
      }
      await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }

  const loops = tasks.map(runPeriodically);
  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
    },
  };
}
