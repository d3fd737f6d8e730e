import { SECOND_MS } from '@flagfall/rules/time.js';

const DELIVERY_JITTER_MS = 2 * SECOND_MS;
const MIN_SPAN_MS = 4 * SECOND_MS;

/**
 * Returns `isLiveFix(timestampMs)`, to call with the newest fix of each delivery. Live timestamps
 * keep pace with the monotonic clock whatever their date, and cached or delayed ones do not.
 */
export function createLiveFixDetector(deviceClock) {
  let firstSample = null;
  return (timestampMs) => {
    const lagMs = deviceClock.getMonotonicMs() - timestampMs;
    if (!firstSample || Math.abs(lagMs - firstSample.lagMs) > DELIVERY_JITTER_MS) {
      firstSample = { timestampMs, lagMs };
    }
    return timestampMs - firstSample.timestampMs >= MIN_SPAN_MS;
  };
}
