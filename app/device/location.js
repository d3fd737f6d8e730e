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
  foregroundService: {
    notificationTitle: 'You’re online',
    notificationBody: 'Flagfall is using your location for offers and the meter.',
    notificationColor: colors.amber,
  },
};

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: coords.heading,
    speedKmh: coords.speed === null ? null : coords.speed * 3.6,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

/** Resolves to 'always', 'whileInUse', 'denied' or 'undetermined'. */
async function getPermission() {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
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
    });
  },

  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),

  // It rejects when updates are not running.
  stopUpdates: () => Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => {}),

  /** Resolves to null if there is no permission or no fix. */
  getCurrentFix: () => Location.getCurrentPositionAsync().then(toFix, () => null),
};
