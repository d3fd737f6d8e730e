import { toEpochMs } from '@flagfall/rules/time.js';

/** A server clock that stands still until it is moved. */
export function createManualClock(startTime = Date.now()) {
  let nowMs = toEpochMs(startTime);
  return {
    now: () => new Date(nowMs),
    advance: (durationMs) => (nowMs += Math.round(durationMs)),
    setTime: (time) => (nowMs = toEpochMs(time)),
  };
}

/** A server clock that follows real time, and can also be moved forward. */
export function createRunningClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (durationMs) => (offsetMs += durationMs),
  };
}
