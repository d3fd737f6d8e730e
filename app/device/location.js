import { KMH_PER_MPS } from '@flagfall/rules/geo.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { colors } from '../constants/theme.js';
import { detectHeadlessLaunch, retainHeadlessRuntime } from './headlessRuntime.js';
import { notifications } from './notifications.js';

const TASK_NAME = 'flagfall-location';
// Android runs each task as a job, and limits the daily total. An upload continues without it.
const TASK_TIMEOUT_MS = 100;

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android cannot restart updates from the background, so they always run at the trip rate.
  timeInterval: TRIP_PING_INTERVAL_MS,
  // A parked driver must keep producing fixes, so distanceInterval is also left unset. That means
  // kCLDistanceFilterNone on iOS, and 0 m at this accuracy on Android.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

// With a foreground service, updates continue in the background without the "always" permission.
function getForegroundServiceOptions() {
  return {
    notificationTitle: t('native.tracking.title'),
    notificationBody: t('native.tracking.body'),
    notificationColor: colors.amber,
  };
}

function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports an unknown heading as 0.
    heading: coords.heading || null,
    speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_MPS,
    accuracyM: coords.accuracy,
    isMocked: mocked,
    timestamp,
  };
}

/** Resolves to 'always', 'whileInUse', 'denied', 'undetermined' or 'servicesDisabled'. */
async function getPermission() {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  // An approximate fix is kilometres off, which is useless for matching and for the meter.
  if (foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced') {
    return 'denied';
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

async function requestForegroundAccess() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    // Shows the system's dialog for the Location switch, and rejects if the driver declines.
    await Location.enableNetworkProviderAsync().catch(() => {});
  }
}

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export const location = {
  getPermission,

  async requestPermission({ isBackground = false } = {}) {
    if (isBackground) await Location.requestBackgroundPermissionsAsync();
    else await requestForegroundAccess();
    return getPermission();
  },

  setFixHandler(handleFixes) {
    async function processFixes({ data, error }) {
      if (!error) {
        await Promise.race([handleFixes(data.locations.map(toFix)), sleep(TASK_TIMEOUT_MS)]);
      }
      // In the background, Android fires timers only during a task. This lets the due ones fire.
      await sleep(0);
    }

    detectHeadlessLaunch();
    defineTask(TASK_NAME, async (event) => {
      const retention = retainHeadlessRuntime(notifications.cancelAllNotifications);
      await processFixes(event).finally(() => retention);
    });
  },

  /** Restarts updates that are running. Android rejects it in the background, and leaves them on. */
  async startUpdates() {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      foregroundService: getForegroundServiceOptions(),
    });
    // Android resolves although it has requested no fixes, and does not request them later.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('Location services are disabled.');
    }
  },

  // It rejects when updates are not running.
  stopUpdates: () => Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => {}),

  /** Resolves to null if there is no permission or no fix. */
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toFix, () => null),
};
