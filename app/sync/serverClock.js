import { MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { createLiveFixDetector } from './liveFixDetector.js';

const OFFSET_KEY = 'clockOffsetMs';
const RECEIVER_OFFSET_KEY = 'receiverOffsetMs';
const UNCERTAIN_SINCE_KEY = 'clockUncertainSinceMs';
const JUMP_TOLERANCE_MS = SECOND_MS;
// The monotonic clock pauses in deep sleep, but tracking wakes the device well within this time.
const MAX_SLEEP_WHILE_TRACKING_MS = MINUTE_MS;
// Time is billed by the minute.
const ERROR_TOLERANCE_MS = MINUTE_MS;

export const systemClock = {
  getWallMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};

function isWithinTolerance(errorMs) {
  return Math.abs(errorMs) <= ERROR_TOLERANCE_MS;
}

/**
 * Estimates the server's time, whatever the device's clock says and even if it is changed.
 *
 * The estimate is uncertain after a pause that the monotonic clock did not measure (deep sleep, or
 * the app not running), until the server's time or satellite time shows how long the pause was.
 */
export async function loadServerClock(storage, deviceClock) {
  const getClockGapMs = () => deviceClock.getWallMs() - deviceClock.getMonotonicMs();
  const isLiveFix = createLiveFixDetector(deviceClock);
  let offsetMs = (await storage.readValue(OFFSET_KEY)) ?? 0;
  let receiverOffsetMs = (await storage.readValue(RECEIVER_OFFSET_KEY)) ?? 0;
  let uncertainSinceMs = (await storage.readValue(UNCERTAIN_SINCE_KEY)) ?? 0;
  let confirmedSinceMs = Infinity;
  let lastPingMs = -Infinity;
  let lastClockGapMs = getClockGapMs();
  let isTracking = false;
  let isVerified = false;

  function shiftOffset(deltaMs) {
    if (deltaMs === 0) return;
    offsetMs += Math.round(deltaMs);
    storage.cacheValue(OFFSET_KEY, offsetMs);
  }

  function markUncertain() {
    uncertainSinceMs ||= deviceClock.getWallMs() + offsetMs;
    storage.cacheValue(UNCERTAIN_SINCE_KEY, uncertainSinceMs);
  }

  function resolveUncertainty(errorMs) {
    if (!uncertainSinceMs) return;
    confirmedSinceMs = isWithinTolerance(errorMs) ? uncertainSinceMs : Infinity;
    uncertainSinceMs = 0;
    storage.cacheValue(UNCERTAIN_SINCE_KEY, uncertainSinceMs);
  }

  function now() {
    const clockGapMs = getClockGapMs();
    const jumpMs = clockGapMs - lastClockGapMs;
    lastClockGapMs = clockGapMs;
    if (jumpMs > JUMP_TOLERANCE_MS) isVerified = false;
    if (jumpMs < -JUMP_TOLERANCE_MS) shiftOffset(-jumpMs);
    if (isTracking && jumpMs > MAX_SLEEP_WHILE_TRACKING_MS) {
      shiftOffset(-jumpMs);
      markUncertain();
    }
    return deviceClock.getWallMs() + offsetMs;
  }

  return {
    now,

    /** Makes the smallest correction that agrees with a `serverTime` at most `maxAgeMs` old. */
    synchronize(serverTime, maxAgeMs = Infinity) {
      const ageMs = now() - toEpochMs(serverTime);
      const errorMs = ageMs > maxAgeMs ? ageMs - maxAgeMs / 2 : Math.min(ageMs, 0);
      shiftOffset(-errorMs);
      isVerified ||= isWithinTolerance(maxAgeMs) || ageMs <= JUMP_TOLERANCE_MS;
      if (isVerified) resolveUncertainty(errorMs);
    },

    /** Checks the estimate at launch against the last stored ping, which may be undefined. */
    resumeAfterPing(ping) {
      if (isVerified) return;
      if (ping) lastPingMs = toEpochMs(ping.recordedAt);
      const pauseMs = now() - lastPingMs;
      shiftOffset(Math.max(0, -pauseMs));
      if (!isWithinTolerance(pauseMs)) markUncertain();
    },

    /** A live fix on the receiver's own clock corrects an uncertain estimate, or else that clock. */
    observeFixTime(timestampMs) {
      const isOnDeviceClock = isWithinTolerance(timestampMs - deviceClock.getWallMs());
      if (!isLiveFix(timestampMs) || isOnDeviceClock) return;
      const fixMs = timestampMs + receiverOffsetMs;
      const errorMs = now() - fixMs;
      if (uncertainSinceMs && fixMs >= lastPingMs) {
        shiftOffset(-errorMs);
        resolveUncertainty(errorMs);
      } else if (!isWithinTolerance(errorMs)) {
        receiverOffsetMs += errorMs;
        storage.cacheValue(RECEIVER_OFFSET_KEY, receiverOffsetMs);
      }
    },

    /** False while a forward jump could be either deep sleep or a change of the device's clock. */
    isVerified: () => isVerified,

    isUncertain: () => Boolean(uncertainSinceMs),

    /** Returns whether `time`, stamped while the estimate was uncertain, has since proved right. */
    isConfirmed: (time) => toEpochMs(time) >= confirmedSinceMs && !uncertainSinceMs,

    /** Returns the age of a timestamp that is on either the device's clock or the receiver's. */
    getAgeMs(timestampMs) {
      const agesMs = [
        deviceClock.getWallMs() - timestampMs,
        now() - timestampMs - receiverOffsetMs,
      ];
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
