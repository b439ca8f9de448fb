import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { version } from './package.json';

// Release is the default. Only a development build may use the network, to load its code from Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';

// The separate identifier keeps a development build from replacing, or being submitted as, the release.
const identifier = isDevelopment ? 'app.tillday.dev' : 'app.tillday';

const DARK_BACKGROUND = '#070709';
const LIGHT_BACKGROUND = '#F2F2F7';

// Libraries and the project template declare these. The system pickers need no storage permission.
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: isDevelopment ? 'Tillday Dev' : 'Tillday',
  slug: 'tillday',
  scheme: 'tillday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: {
    en: './assets/locales/en.json',
    es: './assets/locales/es.json',
    'zh-Hans': './assets/locales/zh-Hans.json',
  },
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      // expo-notifications links Firebase Messaging, which declares this permission to receive pushes.
      'com.google.android.c2dm.permission.RECEIVE',
      // Without INTERNET, ML Kit cannot upload its usage metrics.
      ...(isDevelopment ? [] : ['android.permission.INTERNET']),
    ],
  },
  // A plugin that is listed earlier edits a native file later, so the removals come first.
  plugins: [
    './plugins/withoutPushEntitlement',
    ...(isDevelopment ? [] : ['./plugins/withoutLocalNetwork']),
    './plugins/withoutAndroidBackup',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-camera',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: english.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#22C55E' }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'zh-Hans'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
