import { MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';

const STORAGE_KEY = 'clockOffsetMs';
const JUMP_TOLERANCE_MS = SECOND_MS;
// The monotonic clock pauses in deep sleep, but tracking wakes the device well within this time.
const MAX_SLEEP_WHILE_TRACKING_MS = MINUTE_MS;

export const systemClock = {
  getWallMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};

/** Estimates the server's time, whatever the device's clock says and even if it is changed. */
export async function loadServerClock(storage, deviceClock) {
  const getClockGapMs = () => deviceClock.getWallMs() - deviceClock.getMonotonicMs();
  let offsetMs = (await storage.readValue(STORAGE_KEY)) ?? 0;
  let lastClockGapMs = getClockGapMs();
  let isTracking = false;
  let isVerified = false;

  function shiftOffset(deltaMs) {
    offsetMs += Math.round(deltaMs);
    storage.cacheValue(STORAGE_KEY, offsetMs);
  }

  function now() {
    const clockGapMs = getClockGapMs();
    const jumpMs = clockGapMs - lastClockGapMs;
    lastClockGapMs = clockGapMs;
    if (jumpMs > JUMP_TOLERANCE_MS) isVerified = false;
    if (jumpMs < -JUMP_TOLERANCE_MS || (isTracking && jumpMs > MAX_SLEEP_WHILE_TRACKING_MS)) {
      shiftOffset(-jumpMs);
    }
    return deviceClock.getWallMs() + offsetMs;
  }

  return {
    now,

    /** Makes the smallest correction that agrees with a `serverTime` at most `maxAgeMs` old. */
    synchronize(serverTime, maxAgeMs = Infinity) {
      const ageMs = now() - toEpochMs(serverTime);
      if (ageMs < 0) shiftOffset(-ageMs);
      else if (ageMs > maxAgeMs) shiftOffset(maxAgeMs / 2 - ageMs);
      isVerified ||= maxAgeMs < Infinity || ageMs <= JUMP_TOLERANCE_MS;
    },

    /** False while a forward jump could be either deep sleep or a change of the device's clock. */
    isVerified: () => isVerified,

    /** Returns the age of a timestamp that is on either the device's clock or satellite time. */
    getAgeMs(timestampMs) {
      const agesMs = [deviceClock.getWallMs() - timestampMs, now() - timestampMs];
      const [ageMs] = agesMs.sort((first, second) => Math.abs(first) - Math.abs(second));
      return Math.max(0, ageMs);
    },

    setTracking(newIsTracking) {
      // Settles any jump so far under the previous mode.
      now();
      isTracking = newIsTracking;
    },
  };
}
