import type { ExpoConfig } from 'expo/config';

import artworkColors from './assets/colors.json';
import { version } from './package.json';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER || 'app.townlane.mobile';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

/** A release build has no development server to derive the address from, and blocks plain HTTP. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL || undefined;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must be an https:// URL in a release build, received "${apiUrl ?? ''}". See docs/phone-builds.md.`,
    );
  }
  return apiUrl;
}

/** The plugin only adds upload steps to the native builds, which fail without a token. */
function getSentryPlugins(): NonNullable<ExpoConfig['plugins']> {
  if (!process.env.SENTRY_AUTH_TOKEN) return [];
  const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  return [['@sentry/react-native/expo', options]];
}

const config: ExpoConfig = {
  name: 'Townlane',
  slug: 'townlane',
  scheme: 'townlane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: artworkColors.accent,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    // Plain HTTP is for the development server on the local network only.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would hold the encrypted stores without their key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-router',
    // The app's text is English, so its layout stays left to right.
    ['expo-localization', { supportsRTL: false }],
    '@rnmapbox/maps',
    [
      './plugins/withAndroidAccentColor',
      { light: artworkColors.accent, dark: artworkColors.darkAccent },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Townlane uses your location to find your city, show how far places are and set a map pin.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Townlane uses the photos you choose in your listings, requests, messages and profiles.',
        cameraPermission:
          'Townlane uses the camera to take photos for your listings, requests, messages and profiles.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: artworkColors.accent,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: artworkColors.splashBackground,
      },
    ],
    ...getSentryPlugins(),
  ],
  extra: {
    apiUrl: getApiUrl(),
    apiPort: process.env.API_PORT || undefined,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || undefined,
    sentryDsn: process.env.SENTRY_DSN || undefined,
  },
};

export default config;
