import { availableParallelism } from 'node:os';

const coreCount = availableParallelism();

// Each browser worker and each Node test file runs a server with a connection pool of its own. The
// upper limits keep their sum within PostgreSQL's default of 100 connections.
export const BROWSER_WORKER_COUNT = Math.min(coreCount, 4);
export const NODE_FILE_CONCURRENCY = Math.min(coreCount, 3);

// More workers than the two platforms would transform the same modules again.
export const JEST_WORKER_COUNT = Math.min(Math.ceil(coreCount / 4), 2);
