import Constants from 'expo-constants';
import { Platform } from 'react-native';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/**
 * Reports carry a stack, the app's version and the system's, and nothing about the member. Breadcrumbs are off because they
 * hold addresses and console output, and on the web the page's address can hold an ID token.
 */
async function startSentry() {
  // On the web this is a file of its own, which can fail to load.
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    // The native SDKs put an install ID on their own reports, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    release: Constants.expoConfig?.version,
    initialScope: { tags: { platform: Platform.OS, system: Platform.Version } },
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: (event) => ({ ...event, user: undefined, request: undefined, breadcrumbs: undefined }),
  });
  return Sentry;
}

let started: Promise<Awaited<ReturnType<typeof startSentry>> | undefined> | undefined;

/** After a failure, the next report tries again. */
const sentry = () => (started ??= startSentry().catch(() => (started = undefined)));

export function startCrashReports() {
  if (dsn) void sentry();
}

export function reportCrash(error: unknown): void {
  if (dsn) void sentry().then((Sentry) => Sentry?.captureException(error));
}
