/**
 * Returns a function that runs `task`, one run at a time. Calls during a run share one further
 * run, and resolve when that run has ended. `task` must not reject.
 */
export function createCoalescedRunner(task) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isRunQueued) lastRun = lastRun.then(startRun);
    isRunQueued = true;
    return lastRun;
  };
}
