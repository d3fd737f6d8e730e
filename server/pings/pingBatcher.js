import DataLoader from 'dataloader';
import { storePingRequests } from './queries.js';

const BATCH_WINDOW_MS = 5;
const MAX_BATCH_SIZE = 500;

/** Joins concurrent ping requests into one statement, which shares its commit among them. */
export function createPingBatcher(db, clock) {
  return new DataLoader((requests) => storePingRequests(db, requests, clock.now()), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, BATCH_WINDOW_MS),
  });
}
