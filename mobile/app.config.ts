import type { Language } from '@marketplace/contract';
import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APP_ID ?? 'org.communitymarketplace.app';
const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : null;
const secureHost = server?.protocol === 'https:' ? server.hostname : null;

if (server && !secureHost && process.env.NODE_ENV === 'production') {
  throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, and ${server.origin} is not one.`);
}

const CANVAS = '#F0F2F8';
/** The server's own pages, such as its terms, stay in the browser. */
const PATHS_OPENED_BY_THE_APP = ['/oauthredirect', '/listing/', '/people/', '/programme/', '/invite/'];

/** What iOS shows when it asks for a permission. */
const PURPOSES = {
  en: {
    NSCameraUsageDescription: 'Take photos for your profile, your listings and your chats.',
    NSPhotoLibraryUsageDescription: 'Choose photos for your profile, your listings and your chats.',
    NSLocationWhenInUseUsageDescription:
      'Find people and listings near you. If you save your position in your profile, members can work out your area, about 2 km across.',
    // expo-location links Core Motion, and the App Store refuses an upload that links it without this text.
    NSMotionUsageDescription:
      'The part of the app that finds your position can also detect motion. The app never uses or stores it.',
  },
  es: {
    NSCameraUsageDescription: 'Haz fotos para tu perfil, tus publicaciones y tus chats.',
    NSPhotoLibraryUsageDescription: 'Elige fotos para tu perfil, tus publicaciones y tus chats.',
    NSLocationWhenInUseUsageDescription:
      'Encuentra personas y publicaciones cerca de ti. Si guardas tu posición en tu perfil, los miembros pueden deducir tu zona, de unos 2 km.',
    NSMotionUsageDescription:
      'La parte de la app que obtiene tu posición también puede detectar el movimiento. La app nunca lo usa ni lo guarda.',
  },
} satisfies Record<Language, object>;

const config: ExpoConfig = {
  name: 'Community Marketplace',
  slug: 'community-marketplace',
  version: '0.1.0',
  // Google sends iOS back to a scheme named after the bundle.
  scheme: ['communitymarketplace', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(PURPOSES).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: secureHost ? [`applinks:${secureHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PURPOSES.en,
      // The template lets plain http through on the local network, which only development needs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !secureHost },
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CANVAS },
    blockedPermissions: [
      // Positions are rounded, so the precise one is never needed.
      'android.permission.ACCESS_FINE_LOCATION',
      // The system's picker hands over the chosen photos without it.
      'android.permission.READ_EXTERNAL_STORAGE',
      // The template asks to draw over other apps.
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    // iOS 27 stops an app at launch that was built with its SDK and has no scene life cycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: false } },
    ],
    'expo-font',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: CANVAS }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    // The plugin uploads source maps during a build, which fails without Sentry's token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
