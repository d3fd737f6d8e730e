import DataLoader from 'dataloader';
import { storePingRequests } from './queries.js';

const BATCH_WINDOW_MS = 15;
// Small, so that PostgreSQL stores one batch while Node reads the requests of the next.
const MAX_BATCH_SIZE = 16;

/** Returns a `batchScheduleFn` that dispatches a batch after BATCH_WINDOW_MS, or when it overflows. */
function createBatchScheduler() {
  let openBatch = null;

  function dispatchOpenBatch() {
    clearTimeout(openBatch.timer);
    openBatch.dispatch();
    openBatch = null;
  }

  return (dispatch) => {
    // DataLoader starts a second batch only when the first one is full.
    if (openBatch) dispatchOpenBatch();
    openBatch = { dispatch, timer: setTimeout(dispatchOpenBatch, BATCH_WINDOW_MS) };
  };
}

/** Joins concurrent ping requests into one statement, which shares its commit among them. */
export function createPingBatcher(db, clock) {
  return new DataLoader((requests) => storePingRequests(db, requests, clock.now()), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: createBatchScheduler(),
  });
}
