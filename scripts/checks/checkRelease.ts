// Asserts the privacy settings of the release from Expo's config introspection and autolinking. Neither needs a
// native SDK, and both precede Gradle's merge of the library manifests.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runCli } from './runCli';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';
const BARCODE_PROPERTY = 'expo.camera.barcode-scanner-enabled';

function introspectConfig(appVariant: string) {
  const config = JSON.parse(runCli(['expo', 'config', '--type', 'introspect', '--json'], appVariant));
  return config._internal.modResults;
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(runCli(['expo-modules-autolinking', command, '--platform', platform, '--json']));
}

function listPermissions(manifest: { 'uses-permission': { $: Record<string, string> }[] }) {
  const entries = manifest['uses-permission'].map(({ $ }) => ({
    name: $['android:name']?.replace('android.permission.', ''),
    isBlocked: $['tools:node'] === 'remove',
  }));
  return {
    declared: entries.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name),
    blocked: entries.filter(({ isBlocked }) => isBlocked).map(({ name }) => name),
  };
}

const { android, ios } = introspectConfig('');
const { manifest } = android.manifest;
const appleModules: { packageName: string; debugOnly: boolean }[] = runAutolinking(
  'resolve',
  'apple',
).modules;
const findAppleModule = (name: string) => appleModules.find(({ packageName }) => packageName === name);

test('Android declares only the camera and vibration permissions', () => {
  assert.deepEqual(listPermissions(manifest).declared.sort(), ['CAMERA', 'VIBRATE']);
});

for (const name of ['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
  test(`Android blocks ${name} in library manifests`, () => {
    assert.ok(listPermissions(manifest).blocked.includes(name));
  });
}

test('the development variant has INTERNET, for Metro', () => {
  const developmentManifest = introspectConfig('development').android.manifest.manifest;
  assert.ok(listPermissions(developmentManifest).declared.includes('INTERNET'));
});

test('Android backup and device transfer are off', () => {
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('iOS has no entitlement, so no push and no iCloud', () => {
  assert.deepEqual(ios.entitlements, {});
});

test('iOS can ask only for the camera and photos', () => {
  const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(promptKeys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('expo-dev-client adds no URL scheme or network setting', () => {
  assert.doesNotMatch(
    JSON.stringify([manifest, ios.infoPlist]),
    /exp\+|NSBonjourServices|NSAppTransportSecurity/,
  );
});

test('the iOS dev launcher and dev menu link only into debug builds', () => {
  assert.equal(findAppleModule('expo-dev-launcher')?.debugOnly, true);
  assert.equal(findAppleModule('expo-dev-menu')?.debugOnly, true);
});

test('the barcode scanner is off on both platforms', () => {
  const gradleProperties: { key?: string; value?: string }[] = android.gradleProperties;
  assert.equal(gradleProperties.find(({ key }) => key === BARCODE_PROPERTY)?.value, 'false');
  assert.equal(ios.podfileProperties[BARCODE_PROPERTY], 'false');
});

test('Android builds expo-camera from source, because the prebuilt library ignores the barcode setting', () => {
  assert.ok(runAutolinking('resolve', 'android').configuration.buildFromSource.includes('expo-camera'));
});

test('ML Kit links on Android only', () => {
  assert.ok(ML_KIT_PACKAGE in runAutolinking('react-native-config', 'android').dependencies);
  assert.ok(!(ML_KIT_PACKAGE in runAutolinking('react-native-config', 'ios').dependencies));
});

test('iOS links the module that recognizes text and excludes files from iCloud backup', () => {
  assert.ok(findAppleModule('tillday-ios'));
});
