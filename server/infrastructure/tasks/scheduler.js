const POLL_INTERVAL_MS = 200;
// During a database outage a task fails on every poll.
const ERROR_LOG_INTERVAL_MS = 10_000;

function createTaskRunner(context, { run, intervalMs }) {
  let currentRun = null;
  let lastRunMs = -Infinity;
  let lastErrorLogMs = -Infinity;

  function logError(error) {
    if (Math.abs(lastRunMs - lastErrorLogMs) < ERROR_LOG_INTERVAL_MS) return;
    lastErrorLogMs = lastRunMs;
    context.logger.error({ error, task: run.name }, 'task failed');
  }

  return {
    startIfDue(nowMs) {
      if (currentRun || Math.abs(nowMs - lastRunMs) < intervalMs) return;
      lastRunMs = nowMs;
      currentRun = run(context)
        .catch(logError)
        .finally(() => (currentRun = null));
    },
    waitUntilIdle: () => currentRun,
  };
}

/**
 * Runs each {run, intervalMs} task at start-up and whenever `context.clock` has advanced by its
 * interval. Every process runs every task, so a task must be safe to run concurrently.
 */
export function startScheduler(context, tasks) {
  const runners = tasks.map((task) => createTaskRunner(context, task));

  function startDueTasks() {
    const nowMs = context.clock.now().getTime();
    for (const runner of runners) runner.startIfDue(nowMs);
  }

  startDueTasks();
  const timer = setInterval(startDueTasks, POLL_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await Promise.all(runners.map((runner) => runner.waitUntilIdle()));
    },
  };
}
