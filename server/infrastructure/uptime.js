import { MINUTE_MS } from '@flagfall/rules/time.js';

const MAX_CHECK_GAP_MS = 2 * MINUTE_MS;

/** Measures how long this process and its database have both been working. */
export function createUptime(clock) {
  let startTime = clock.now();
  // The system clock also runs while the process is suspended.
  let lastCheckMs = Date.now();

  return {
    /** Call it regularly, after a write has succeeded. A long gap between calls is an outage. */
    recordCheck() {
      if (Date.now() - lastCheckMs > MAX_CHECK_GAP_MS) startTime = clock.now();
      lastCheckMs = Date.now();
    },

    getDurationMs: () => Math.abs(clock.now() - startTime),
  };
}
