import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APP_ID ?? 'org.communitymarketplace.app';
const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : null;
const secureHost = server?.protocol === 'https:' ? server.hostname : null;

if (server && !secureHost && process.env.NODE_ENV === 'production') {
  throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, and ${server.origin} is not one.`);
}

const CANVAS = '#F0F2F8';
/** The server's own pages, such as its terms, stay in the browser. */
const PATHS_OPENED_BY_THE_APP = ['/oauthredirect', '/listing/', '/people/', '/programme/'];

const config: ExpoConfig = {
  name: 'Community Marketplace',
  slug: 'community-marketplace',
  version: '0.1.0',
  // Google sends iOS back to a scheme named after the bundle.
  scheme: ['communitymarketplace', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: secureHost ? [`applinks:${secureHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CANVAS },
    // Positions are rounded to about 1 km, so the precise one is never needed.
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
    intentFilters: secureHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: PATHS_OPENED_BY_THE_APP.map((pathPrefix) => ({
              scheme: 'https',
              host: secureHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: CANVAS }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile, your listings and your chats.',
        cameraPermission: 'Take photos for your profile, your listings and your chats.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find people and listings near you. Your position is rounded to about 1 km, and members see only your city and a distance.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The plugin uploads source maps during a build, which fails without Sentry's token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
