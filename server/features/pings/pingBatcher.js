import { Refusal } from '@flagfall/rules/refusals.js';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { storePingRequests } from './queries.js';

// The rest of the connection pool stays free for offers and trips.
const MAX_CONCURRENT_STATEMENTS = 3;
const BACKLOG_STATEMENT_COUNT = 10;
export const MAX_WAITING_STATEMENTS = 50;
const RETRY_AFTER_S = 20;
const MAX_BATCHED_PING_COUNT = 20;
const WINDOW_MS_PER_REQUEST = 5;

const BATCH_OPTIONS = {
  // A waiting request occupies a connection. Small batches also let PostgreSQL store one while Node
  // reads the requests of the next.
  http: { maxBatchSize: 16, maxWindowMs: 15 },
  socket: { maxBatchSize: 128, maxWindowMs: 100 },
};

/** Dispatches a batch when it is full, or after a window that grows with the last batch's size. */
function createLoader(storeBatch, { maxBatchSize, maxWindowMs }) {
  let openBatch = null;
  let lastBatchSize = 1;

  function dispatchOpenBatch() {
    clearTimeout(openBatch.timer);
    openBatch.dispatch();
    openBatch = null;
  }

  function scheduleBatch(dispatch) {
    // DataLoader starts a second batch only when the first one is full.
    if (openBatch) dispatchOpenBatch();
    const windowMs = Math.min(lastBatchSize * WINDOW_MS_PER_REQUEST, maxWindowMs);
    openBatch = { dispatch, timer: setTimeout(dispatchOpenBatch, windowMs) };
  }

  function loadBatch(requests) {
    lastBatchSize = requests.length;
    return storeBatch(requests);
  }

  return new DataLoader(loadBatch, { cache: false, maxBatchSize, batchScheduleFn: scheduleBatch });
}

/** Joins concurrent ping requests into one statement, which shares its commit among them. */
export function createPingBatcher(db, clock) {
  const statementQueue = pLimit(MAX_CONCURRENT_STATEMENTS);
  const storeBatch = (requests) => storePingRequests(db, requests, clock.now());

  async function queueBatch(requests) {
    if (statementQueue.pendingCount >= MAX_WAITING_STATEMENTS) {
      throw new Refusal('unavailable', { retryAfterS: RETRY_AFTER_S });
    }
    return statementQueue(storeBatch, requests);
  }

  const loaders = {
    http: createLoader(queueBatch, BATCH_OPTIONS.http),
    socket: createLoader(queueBatch, BATCH_OPTIONS.socket),
  };

  return {
    isBacklogged: () => statementQueue.pendingCount > BACKLOG_STATEMENT_COUNT,

    /** Stores {tokenHash, pings, transport, isUrgent}, and resolves to its sender or null. */
    async storeRequest(request) {
      if (request.isUrgent) return (await storeBatch([request]))[0];
      // A backlog gains nothing from waiting for a batch, and would slow the other requests in it.
      if (request.pings.length > MAX_BATCHED_PING_COUNT) return (await queueBatch([request]))[0];
      return loaders[request.transport].load(request);
    },
  };
}
