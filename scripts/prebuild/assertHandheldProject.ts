import assert from 'node:assert/strict';

import {
  assertFileContains,
  assertFileExists,
  getPermissionNames,
  getUsageDescriptionKeys,
  type NativeProject,
} from './nativeProject';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
const EXPECTED_SOUND_FILES = ['priority1.wav', 'priority2.wav', 'priority3.wav', 'warning.wav'];
const EXPECTED_LANGUAGES = ['en', 'es', 'fr'];

function assertAndroidProject(project: NativeProject): void {
  const { application, activity } = project;
  assert.deepEqual(getPermissionNames(project), EXPECTED_PERMISSIONS);
  assert.deepEqual(
    application.service?.map((service) => service.$),
    [
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'specialUse|location',
      },
    ],
  );
  assertFileContains(
    project,
    'android/app/src/main/AndroidManifest.xml',
    'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
  );
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(activity.$['android:screenOrientation'], undefined);
  assertFileContains(project, 'android/gradle.properties', 'edgeToEdgeEnabled=true');
  assertFileExists(project, 'android/app/src/main/res/drawable-xhdpi/notification_icon.png');
  for (const fileName of EXPECTED_SOUND_FILES) {
    assertFileExists(project, `android/app/src/main/res/raw/${fileName}`);
  }
}

function assertIosProject(project: NativeProject): void {
  const { infoPlist, entitlements } = project;
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'location']);
  assert.deepEqual(getUsageDescriptionKeys(project), EXPECTED_USAGE_KEYS);
  assert.deepEqual(entitlements, {
    'com.apple.developer.networking.wifi-info': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  assert.match(String(infoPlist['UISupportedInterfaceOrientations~ipad']), /Portrait.*Landscape/);
  for (const fileName of EXPECTED_SOUND_FILES) {
    assertFileContains(project, 'ios/Beckon.xcodeproj/project.pbxproj', `${fileName} in Resources`);
  }
  for (const language of EXPECTED_LANGUAGES) {
    for (const key of EXPECTED_USAGE_KEYS) {
      assertFileContains(project, `ios/Beckon/Supporting/${language}.lproj/InfoPlist.strings`, key);
    }
  }
}

export function assertHandheldProject(project: NativeProject): void {
  assertAndroidProject(project);
  assertIosProject(project);
}
