import '@/shell/coveredScreens.css';
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { RootLayout as default } from '@/shell/RootLayout';

/** A screen opened from a link has the tabs behind it, so Back stays inside the app. */
export const unstable_settings = { anchor: '(tabs)' };
