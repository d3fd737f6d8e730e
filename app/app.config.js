import { colors } from './constants/theme.js';

const LOCATION_PURPOSE =
  'Flagfall uses your location while you are online, to send you nearby rides and measure fares.';

export default {
  name: 'Flagfall',
  slug: 'flagfall',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.flagfall.driver' },
  android: {
    package: 'app.flagfall.driver',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.amber },
    // expo-task-manager schedules a persisted job, which crashes without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.page },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
  ],
};
