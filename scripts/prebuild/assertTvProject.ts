import assert from 'node:assert/strict';

import {
  assertFileContains,
  assertFileExists,
  getPermissionNames,
  getUsageDescriptionKeys,
  type NativeProject,
} from './nativeProject';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'WAKE_LOCK',
];

/** The value of `android:required`, by feature name. */
const EXPECTED_FEATURES = {
  'android.hardware.camera': 'false',
  'android.hardware.camera.autofocus': 'false',
  'android.hardware.faketouch': 'false',
  'android.hardware.location': 'false',
  'android.hardware.location.gps': 'false',
  'android.hardware.location.network': 'false',
  'android.hardware.touchscreen': 'false',
  'android.hardware.wifi': 'false',
  'android.software.leanback': 'true',
};

function assertAndroidTvProject(project: NativeProject): void {
  const { manifest, application, activity } = project;
  const featureEntries = (manifest['uses-feature'] ?? []).map((feature) => [
    feature.$['android:name'],
    feature.$['android:required'],
  ]);
  assert.deepEqual(Object.fromEntries(featureEntries), EXPECTED_FEATURES);
  assert.deepEqual(getPermissionNames(project), EXPECTED_PERMISSIONS);
  assert.equal(application.service, undefined);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:banner'], '@drawable/tv_banner');
  assert.equal(activity.$['android:screenOrientation'], 'landscape');
  assertFileContains(project, 'android/app/src/main/AndroidManifest.xml', 'LEANBACK_LAUNCHER');
  assertFileExists(project, 'android/app/src/main/res/drawable/tv_banner.png');
}

function assertAppleTvProject(project: NativeProject): void {
  assert.equal(project.infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(getUsageDescriptionKeys(project), []);
  assert.deepEqual(project.entitlements, {});
  assertFileContains(project, 'ios/Podfile', 'platform :tvos');
  assertFileContains(project, 'ios/Beckon.xcodeproj/project.pbxproj', 'SDKROOT = appletvos');
  assertFileContains(project, 'ios/Beckon/SplashScreen.storyboard', 'targetRuntime="AppleTV"');
  assertFileExists(project, 'ios/Beckon/Images.xcassets/TVAppIcon.brandassets');
}

export function assertTvProject(project: NativeProject): void {
  assertAndroidTvProject(project);
  assertAppleTvProject(project);
}
