import { createRequire } from 'node:module';
import path from 'node:path';
import { CATALOGUES, DEFAULT_LANGUAGE } from '@flagfall/rules/i18n/languages.js';
import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { colors } from './constants/theme.js';
import { APP_VERSION } from './constants/version.js';

// Raise it to upload another build of the same version.
const BUILD_REVISION = 0;

function getPermissionTexts(language) {
  return renderInLanguage(language, () => ({
    NSLocationWhenInUseUsageDescription: t('native.permissions.location'),
    NSLocationAlwaysAndWhenInUseUsageDescription: t('native.permissions.backgroundLocation'),
    NSCameraUsageDescription: t('native.permissions.camera'),
    // expo-location links Core Motion, and App Store Connect refuses such a build without this text.
    NSMotionUsageDescription: t('native.permissions.motion'),
  }));
}

const LANGUAGES = Object.keys(CATALOGUES);
const DEFAULT_TEXTS = getPermissionTexts(DEFAULT_LANGUAGE);

const NOTIFEE_MAVEN_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@notifee/react-native/package.json'),
  '../android/libs',
);

const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  // expo-task-manager schedules a persisted job, which crashes without this permission.
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

// Expo's template and the libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const LIBRARY_PLUGINS = [
  '@rnmapbox/maps',
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-build-properties',
    {
      android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] },
      // An app that Xcode 27 builds without scenes crashes at launch.
      ios: { enableSceneSupport: true },
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: DEFAULT_TEXTS.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: DEFAULT_TEXTS.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission:
        DEFAULT_TEXTS.NSLocationAlwaysAndWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      motionUsagePermission: DEFAULT_TEXTS.NSMotionUsageDescription,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
    },
  ],
  // Its backup rules also keep files and databases out of Android's device-to-device transfer.
  ['expo-secure-store', { faceIDPermission: false }],
];

/** The stores need a higher number for each upload. Each part after the first is at most 99. */
export function getBuildNumber(version, revision = BUILD_REVISION) {
  return [...version.split('.'), revision].reduce((number, part) => number * 100 + Number(part), 0);
}

/** Returns the Expo config of a phone build. `appDirectory` is this directory, from the project. */
export function createNativeConfig({ name, slug, applicationId, appDirectory }) {
  const getAssetPath = (fileName) => `${appDirectory}/assets/${fileName}`;
  return {
    name,
    slug,
    version: APP_VERSION,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.page,
    primaryColor: colors.amber,
    platforms: ['ios', 'android'],
    icon: getAssetPath('icon.png'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, { ios: getPermissionTexts(language) }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(getBuildNumber(APP_VERSION)),
      // expo-audio's own option for this would also add an unused media service on Android.
      infoPlist: { UIBackgroundModes: ['audio'] },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
      versionCode: getBuildNumber(APP_VERSION),
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: colors.amber,
      },
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ...LIBRARY_PLUGINS,
      [
        'expo-splash-screen',
        { image: getAssetPath('splash.png'), imageWidth: 120, backgroundColor: colors.page },
      ],
      [
        `${appDirectory}/plugins/withNotificationResources.js`,
        {
          iconPath: getAssetPath('notification-icon.png'),
          soundPath: getAssetPath('offer_notification.wav'),
        },
      ],
      `${appDirectory}/plugins/withAdvanceLineBreaks.js`,
      `${appDirectory}/plugins/withHttp1Requests.js`,
      `${appDirectory}/plugins/withoutBackgroundFetch.js`,
      `${appDirectory}/plugins/withoutDocumentBackup.js`,
    ],
  };
}
