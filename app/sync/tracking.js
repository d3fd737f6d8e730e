import {
  IDLE_PING_INTERVAL_MS,
  MAX_FIX_AGE_MS,
  parsePing,
  TRIP_PING_INTERVAL_MS,
} from '@flagfall/rules/pings.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs, toIsoString } from '@flagfall/rules/time.js';

// Fixes requested every 5 s can arrive slightly early.
const PACING_TOLERANCE_MS = 500;
const WATCHDOG_INTERVAL_MS = 5000;
const MAX_STAGE_FIX_AGE_MS = 15_000;

/**
 * Runs location updates during a shift, and turns fixes into the position and paced pings.
 * A fix is {lat, lng, heading, speedKmh, accuracyM, timestamp}, on the device's clock.
 */
export function createTracking({ store, clock, outbox, actionQueue, socket, platform, signal }) {
  const { location, appState } = platform;
  let lastPingMs = -Infinity;
  let fixDeadlineMs = Infinity;
  let watchdogTimer;

  function recordPing(position, timeMs) {
    const { lat, lng, heading, speedKmh, accuracyM } = position;
    const { trip } = store.getState();
    lastPingMs = timeMs;
    const ping = { lat, lng, heading, speedKmh, accuracyM, recordedAt: toIsoString(timeMs) };
    return outbox.addPing(ping, isTripActive(trip) ? trip.id : null);
  }

  function isPingDue(timeMs) {
    const intervalMs = isTripActive(store.getState().trip)
      ? TRIP_PING_INTERVAL_MS
      : IDLE_PING_INTERVAL_MS;
    return Math.abs(timeMs - lastPingMs) >= intervalMs - PACING_TOLERANCE_MS;
  }

  /** Stamps a batch on the server's clock, taking its newest fix as current. */
  function toPositions(fixes) {
    const offsetMs = clock.now() - Math.max(...fixes.map((fix) => fix.timestamp));
    return fixes
      .map((fix) => parsePing({ ...fix, recordedAt: toIsoString(fix.timestamp + offsetMs) }))
      .filter(Boolean)
      .sort((first, second) => first.timeMs - second.timeMs);
  }

  function startUpdates() {
    fixDeadlineMs = clock.now() + MAX_FIX_AGE_MS;
    location.startUpdates().catch(() => store.setState({ isGpsStale: true }));
  }

  function checkFixAge() {
    if (clock.now() < fixDeadlineMs) return;
    store.setState({ isGpsStale: true });
    // Android refuses to start location updates from the background.
    if (appState.isActive()) startUpdates();
  }

  function setTracking(isTracking) {
    clock.setTracking(isTracking);
    clearInterval(watchdogTimer);
    store.setState({ isGpsStale: false });
    lastPingMs = -Infinity;
    if (isTracking) {
      startUpdates();
      watchdogTimer = setInterval(checkFixAge, WATCHDOG_INTERVAL_MS);
    } else {
      location.stopUpdates();
    }
  }

  const unsubscribe = store.subscribe((state) => Boolean(state.shift), setTracking, {
    fireImmediately: true,
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    setTracking(false);
  });

  return {
    async receiveFixes(fixes) {
      if (signal.aborted || !store.getState().shift) return location.stopUpdates();
      const positions = toPositions(fixes);
      if (positions.length === 0) return;
      fixDeadlineMs = clock.now() + MAX_FIX_AGE_MS;
      const writes = positions.map(
        (position) => isPingDue(position.timeMs) && recordPing(position, position.timeMs),
      );
      store.setState({ position: positions.at(-1), isGpsStale: false });
      socket.checkLiveness();
      await Promise.all(writes);
      if (writes.some(Boolean)) actionQueue.flushOutbox();
    },

    /** Records the current position at the time of a Start or a Complete. */
    async recordStagePing(time) {
      const { position } = store.getState();
      const timeMs = toEpochMs(time);
      if (position && timeMs - position.timeMs <= MAX_STAGE_FIX_AGE_MS)
        await recordPing(position, timeMs);
    },

    /** Shows where an offline driver is. The fix never leaves the phone. */
    async locateOnce() {
      const fix = await location.getCurrentFix();
      const [position] = fix ? toPositions([fix]) : [];
      if (position && !store.getState().shift) store.setState({ position });
    },
  };
}
