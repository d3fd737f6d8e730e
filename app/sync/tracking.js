import {
  IDLE_PING_INTERVAL_MS,
  isAccurateFix,
  isGoodFix,
  MAX_FIX_AGE_MS,
  MAX_TRIP_FIX_AGE_MS,
  parsePing,
  TRIP_PING_INTERVAL_MS,
} from '@flagfall/rules/pings.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs, toIsoString } from '@flagfall/rules/time.js';

// Fixes requested every 5 s can arrive slightly early.
const PACING_TOLERANCE_MS = 500;
// The first fix of a shift can be a little older than the shift.
const SHIFT_START_TOLERANCE_MS = 5000;
const WATCHDOG_INTERVAL_MS = 5000;
// A stage's ping redates a fix, which would hide any longer gap from the meter.
const MAX_STAGE_FIX_AGE_MS = 2 * TRIP_PING_INTERVAL_MS;

/**
 * Runs location updates during a shift, and turns fixes into the position and paced pings.
 * A fix is {lat, lng, heading, speedKmh, accuracyM, isMocked, timestamp}.
 */
export function createTracking(
  { store, clock, events, platform, signal },
  { outbox, socket, actionQueue },
) {
  const { location, appState } = platform;
  let lastPingMs = -Infinity;
  let fixDeadlineMs = Infinity;
  let wasStartRejected = false;
  let watchdogTimer;

  function recordPing(position, timeMs) {
    const { lat, lng, heading, speedKmh, accuracyM } = position;
    const { trip } = store.getState();
    lastPingMs = timeMs;
    const ping = { lat, lng, heading, speedKmh, accuracyM, recordedAt: toIsoString(timeMs) };
    if (position.isMocked) ping.isMocked = true;
    return outbox.addPing(ping, isTripActive(trip) ? trip.id : null);
  }

  /** A fix that is delivered after a stage but predates it is not due: the server would lack it. */
  function isPingDue(timeMs) {
    const { trip, shift } = store.getState();
    if (timeMs < toEpochMs(shift.startedAt) - SHIFT_START_TOLERANCE_MS) return false;
    const intervalMs = isTripActive(trip) ? TRIP_PING_INTERVAL_MS : IDLE_PING_INTERVAL_MS;
    const isClockSetBack = lastPingMs > clock.now() + intervalMs;
    return isClockSetBack || timeMs - lastPingMs >= intervalMs - PACING_TOLERANCE_MS;
  }

  /** Stamps fixes on the server's clock. The system may deliver them late, or from its cache. */
  function toPositions(fixes) {
    const nowMs = clock.now();
    const getRecordedAt = (fix) => toIsoString(nowMs - clock.getAgeMs(fix.timestamp));
    return fixes
      .map((fix) => parsePing({ ...fix, recordedAt: getRecordedAt(fix) }))
      .filter(Boolean)
      .sort((first, second) => first.timeMs - second.timeMs);
  }

  /** An inaccurate fix is shown only until there has been an accurate one. */
  function updatePosition(positions) {
    const candidates = [store.getState().position, ...positions].filter(Boolean);
    store.setState({ position: candidates.findLast(isAccurateFix) ?? candidates.at(-1) });
  }

  function startUpdates() {
    fixDeadlineMs = clock.now() + MAX_FIX_AGE_MS;
    wasStartRejected = false;
    location.startUpdates().catch(() => {
      wasStartRejected = true;
      store.setState({ isGpsStale: true });
    });
  }

  function checkFixAge() {
    if (clock.now() < fixDeadlineMs) return;
    store.setState({ isGpsStale: true });
    // Android refuses to start location updates from the background.
    if (appState.isActive()) startUpdates();
  }

  /** After a rejected start, fixes can still arrive, but without Android's foreground service. */
  function checkUpdates() {
    checkFixAge();
    if (wasStartRejected && store.getState().shift && appState.isActive()) startUpdates();
  }

  function setTracking(isTracking) {
    clock.setTracking(isTracking);
    clearInterval(watchdogTimer);
    store.setState({ isGpsStale: false });
    lastPingMs = -Infinity;
    if (isTracking) {
      startUpdates();
      watchdogTimer = setInterval(checkUpdates, WATCHDOG_INTERVAL_MS);
    } else {
      fixDeadlineMs = Infinity;
      location.stopUpdates();
    }
  }

  const unsubscribe = store.subscribe((state) => Boolean(state.shift), setTracking, {
    fireImmediately: true,
  });
  events.on('stopped', () => {
    unsubscribe();
    setTracking(false);
  });

  return {
    checkUpdates,

    /** Resolves once a send has been tried. */
    async receiveFixes(fixes) {
      if (signal.aborted || !store.getState().shift) return location.stopUpdates();
      if (fixes.length > 0) clock.observeFixTime(fixes.at(-1).timestamp);
      const positions = toPositions(fixes);
      if (positions.length === 0) return;
      const writes = positions.map(
        (position) => isPingDue(position.timeMs) && recordPing(position, position.timeMs),
      );
      updatePosition(positions);
      if (positions.some((position) => isGoodFix(position, clock.now()))) {
        fixDeadlineMs = clock.now() + MAX_FIX_AGE_MS;
        store.setState({ isGpsStale: false });
      }
      socket.checkLiveness();
      await Promise.all(writes);
      if (writes.some(Boolean)) await actionQueue.flushOutbox();
    },

    /** Returns {lat, lng} if the position is good enough for a trip's action, or else null. */
    getGoodPosition() {
      const { position } = store.getState();
      if (!isGoodFix(position, clock.now(), MAX_TRIP_FIX_AGE_MS)) return null;
      return { lat: position.lat, lng: position.lng };
    },

    /** Records the current position at the time of a Start or a Complete. */
    async recordStagePing(time) {
      const { position } = store.getState();
      const timeMs = toEpochMs(time);
      lastPingMs = timeMs;
      if (!isGoodFix(position, timeMs, MAX_STAGE_FIX_AGE_MS)) return;
      await recordPing(position, timeMs);
      actionQueue.flushOutbox();
    },

    /** Shows where an offline driver is. The fix never leaves the phone. */
    async locateOnce() {
      const fix = await location.getCurrentFix();
      const [position] = fix ? toPositions([fix]) : [];
      if (position && !store.getState().shift) store.setState({ position });
    },
  };
}
