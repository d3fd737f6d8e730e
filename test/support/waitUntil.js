import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(getResult, timeoutMs = 15_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition still false after ${timeoutMs} ms: ${getResult}`);
}
