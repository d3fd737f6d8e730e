import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '../constants/theme.js';

const TASK_NAME = 'flagfall-location';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android cannot restart updates from the background, so they always run at the trip rate.
  timeInterval: TRIP_PING_INTERVAL_MS,
  // Without these two, a parked driver stops producing fixes.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, updates continue in the background without the "always" permission.
  foregroundService: {
    notificationTitle: 'You’re online',
    notificationBody: 'Flagfall is using your location for offers and the meter.',
    notificationColor: colors.amber,
  },
};

function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports an unknown heading as 0.
    heading: coords.heading || null,
    speedKmh: coords.speed === null ? null : coords.speed * 3.6,
    accuracyM: coords.accuracy,
    isMocked: mocked,
    timestamp,
  };
}

/** Resolves to 'always', 'whileInUse', 'denied' or 'undetermined'. */
async function getPermission() {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  // An approximate fix is kilometres off, which is useless for matching and for the meter.
  if (foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced') {
    return 'denied';
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

/**
 * In the background, Android fires timers only while a task is running. Awaiting a new timer keeps
 * the task running until those that are due, such as a reconnection, have fired.
 */
function runDueTimers() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export const location = {
  getPermission,

  async requestPermission({ isBackground = false } = {}) {
    if (isBackground) await Location.requestBackgroundPermissionsAsync();
    else await Location.requestForegroundPermissionsAsync();
    return getPermission();
  },

  setFixHandler(handleFixes) {
    defineTask(TASK_NAME, async ({ data, error }) => {
      if (!error) await handleFixes(data.locations.map(toFix));
      await runDueTimers();
    });
  },

  /** Restarts updates that are running. Android rejects it in the background, and leaves them on. */
  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),

  // It rejects when updates are not running.
  stopUpdates: () => Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => {}),

  /** Resolves to null if there is no permission or no fix. */
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toFix, () => null),
};
