import * as Sentry from '@sentry/react-native';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/**
 * Reports carry a stack and a device model, and nothing about the member. Breadcrumbs are off because they
 * hold addresses and console output, and on the web the page's address can hold an ID token.
 */
export function startCrashReports() {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: (event) => ({ ...event, user: undefined, request: undefined, breadcrumbs: undefined }),
  });
}

export function reportCrash(error: unknown): void {
  if (dsn) Sentry.captureException(error);
}
