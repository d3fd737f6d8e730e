import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, before, test } from 'node:test';
import plistModule from '@expo/plist';
import { APP_VERSION } from '@flagfall/app/constants/version.js';
import { getBuildNumber } from '@flagfall/app/nativeConfig.js';
import configPlugins from 'expo/config-plugins.js';
import { copyReleaseProject } from './releaseProject.js';

const { Manifest } = configPlugins.AndroidConfig;

let project;
let manifest;
let infoPlist;

before(async () => {
  project = await copyReleaseProject();
  await project.runPrebuild('https://api.example.com');
  const manifestPath = project.getPath('android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await Manifest.readAndroidManifestAsync(manifestPath));
  infoPlist = await readPlist('ios/Flagfall/Info.plist');
});
after(() => project.remove());

async function readPlist(filePath) {
  return plistModule.default.parse(await project.readFile(filePath, 'utf8'));
}

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

for (const apiUrl of [undefined, 'http://api.example.com', 'api.example.com']) {
  test(`a release refuses EXPO_PUBLIC_API_URL=${apiUrl ?? ''}`, async () => {
    await assert.rejects(project.runPrebuild(apiUrl), /EXPO_PUBLIC_API_URL must be .* https:/);
  });
}

test('both projects have the build number of the app’s version', async () => {
  const buildScript = await project.readFile('android/app/build.gradle', 'utf8');
  const expected = String(getBuildNumber(APP_VERSION));
  assert.equal(/versionCode (\d+)/.exec(buildScript)[1], expected);
  assert.equal(infoPlist.CFBundleVersion, expected);
});

test('the build number grows with the version and the revision', () => {
  assert.deepEqual(
    [getBuildNumber('1.1.0', 0), getBuildNumber('1.1.0', 1), getBuildNumber('1.10.2', 0)],
    [1_010_000, 1_010_001, 1_100_200],
  );
});

test('Android’s requests use HTTP/1.1, whose connection a timeout closes', async () => {
  const sourcePath = 'android/app/src/main/java/app/flagfall/driver/MainApplication.kt';
  assert.match(
    await project.readFile(sourcePath, 'utf8'),
    /super\.onCreate\(\)[^]*setCustomClientBuilder .*Protocol\.HTTP_1_1[^]*loadReactNative\(this\)/,
  );
});

test('Android declares only the permissions that the app uses', () => {
  assert.deepEqual(listPermissions({ isBlocked: false }), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android blocks the unused permissions that libraries merge in', () => {
  assert.deepEqual(listPermissions({ isBlocked: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android neither backs up nor transfers the app’s data', () => {
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('Gradle has the Maven repository that holds notifee’s core', async () => {
  const properties = await project.readFile('android/gradle.properties', 'utf8');
  const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)[1]);
  assert.ok(existsSync(`${url}/app/notifee/core`));
});

test('Android has the notification icon and the offer sound as resources', () => {
  const resourceDirectory = project.getPath('android/app/src/main/res');
  assert.ok(existsSync(`${resourceDirectory}/drawable-xxxhdpi/notification_icon.png`));
  assert.ok(existsSync(`${resourceDirectory}/raw/offer_notification.wav`));
});

test('Android’s text views break lines as React Native measures them', async () => {
  const styles = await project.readFile('android/app/src/main/res/values/styles.xml', 'utf8');
  assert.match(styles, /xmlns:tools=/);
  assert.match(styles, /"android:textViewStyle">@style\/FlagfallTextView</);
  assert.match(styles, /"FlagfallTextView".*\s*<item name="android:useBoundsForWidth".*>false</);
});

test('iOS uses the scene life cycle', () => {
  assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
});

test('iOS has the app’s own purpose strings, for the camera, location and motion only', () => {
  const keys = Object.keys(infoPlist)
    // expo-dev-client's build phase removes its key from a release.
    .filter((key) => key !== 'NSLocalNetworkUsageDescription')
    .filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys, [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  for (const key of keys) assert.match(infoPlist[key], /Flagfall/);
});

test('iOS runs in the background for audio and location only', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'location']);
});

test('iOS may show time-sensitive notifications, and has no other entitlement', async () => {
  assert.deepEqual(Object.keys(await readPlist('ios/Flagfall/Flagfall.entitlements')), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('iOS excludes the document directory from backups', async () => {
  const appDelegate = await project.readFile('ios/Flagfall/AppDelegate.swift', 'utf8');
  assert.match(appDelegate, /documentsDirectory.*isExcludedFromBackupKey/);
});

test('iOS has the offer sound as a resource', async () => {
  const xcodeProject = await project.readFile('ios/Flagfall.xcodeproj/project.pbxproj', 'utf8');
  assert.match(xcodeProject, /offer_notification\.wav in Resources/);
  assert.ok(existsSync(project.getPath('ios/Flagfall/offer_notification.wav')));
});
