import type { ExpoConfig } from 'expo/config';
import type { AppSettings } from './src/config';

const { API_URL, GOOGLE_MAPS_API_KEY, LOCAL_MODE, SENTRY_DSN, SUPPORT_EMAIL } = process.env;

const APP_ID = 'app.runningroutes';
const BACKGROUND = '#080f19';

const USAGE_STRINGS = {
  en: {
    NSHealthShareUsageDescription:
      'Running Routes reads your runs and their routes to list them. A route leaves your phone only when you upload it.',
    // The App Store asks for this one of any app that links HealthKit's writing calls.
    NSHealthUpdateUsageDescription: 'Running Routes never writes to Apple Health.',
    NSLocationWhenInUseUsageDescription: 'Your location is used to find routes near you.',
  },
  de: {
    NSHealthShareUsageDescription:
      'Running Routes liest deine Läufe und ihre Routen, um sie anzuzeigen. Eine Route verlässt dein Handy nur, wenn du sie hochlädst.',
    NSHealthUpdateUsageDescription: 'Running Routes schreibt nichts in Apple Health.',
    NSLocationWhenInUseUsageDescription: 'Mit deinem Standort findest du Routen in deiner Nähe.',
  },
};

const settings: AppSettings = {
  apiUrl: API_URL?.replace(/\/+$/, '') ?? '',
  localMode: LOCAL_MODE === 'on',
  supportEmail: SUPPORT_EMAIL,
  privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  sentryDsn: SENTRY_DSN,
  hasAndroidMapKey: !!GOOGLE_MAPS_API_KEY,
  mapStyleUrl: process.env.MAP_STYLE_URL,
};

const config: ExpoConfig = {
  name: 'Running Routes',
  slug: 'running-routes',
  version: '1.0.0',
  scheme: 'runningroutes',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  locales: { en: { ios: USAGE_STRINGS.en }, de: { ios: USAGE_STRINGS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: USAGE_STRINGS.en,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND },
    // Stored runs are health data, and show where their runner lives.
    allowBackup: false,
    permissions: [
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_EXERCISE_ROUTES',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BACKGROUND },
  plugins: [
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_STRINGS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND },
    ],
    'react-native-health',
    'react-native-health-connect',
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: settings,
};

export default config;
