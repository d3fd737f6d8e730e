import { SECOND_MS } from '@flagfall/rules/time.js';

const SAMPLE_INTERVAL_MS = 500;
// Above this, event loop delay adds to each of a transaction's round trips.
const MAX_EVENT_LOOP_UTILIZATION = 0.7;
// Fewer ping requests than this are not what keeps a process busy.
const MIN_THROTTLED_REQUESTS_PER_S = 300;
// The longest hold and an idle phone's ping interval leave its position fresh enough for offers.
const MAX_HOLD_S = 40;
const MIN_HOLD_S = 6;
const HOLD_GROWTH_PER_S = 10;
const HOLD_DECAY_PER_S = 0.25;

/** Decides how long phones hold their next pings, so that a busy process gets them in batches. */
export function createPingThrottle({ isBacklogged }) {
  let lastUsage = performance.eventLoopUtilization();
  let requestCount = 0;
  let holdS = 0;

  function sampleLoad() {
    const { idle, active, utilization } = performance.eventLoopUtilization(lastUsage);
    if (idle + active < SAMPLE_INTERVAL_MS) return;
    const elapsedS = (idle + active) / SECOND_MS;
    const isBusy =
      utilization > MAX_EVENT_LOOP_UTILIZATION &&
      requestCount / elapsedS > MIN_THROTTLED_REQUESTS_PER_S;
    const changeS = elapsedS * (isBusy || isBacklogged() ? HOLD_GROWTH_PER_S : -HOLD_DECAY_PER_S);
    holdS = Math.min(Math.max(holdS + changeS, 0), MAX_HOLD_S);
    lastUsage = performance.eventLoopUtilization();
    requestCount = 0;
  }

  return {
    /** Counts a request, and returns its hold in seconds, or undefined under normal load. */
    assignHoldS() {
      requestCount += 1;
      sampleLoad();
      // The random part keeps the phones from returning together.
      return holdS < MIN_HOLD_S ? undefined : Math.ceil(holdS * (1 - Math.random() / 2));
    },
  };
}
