import { loadAsync } from 'expo-font';
import { watchConnection } from '@/features/connection';
import { saveQueriesPerAccount } from '@/services/api';
import { reportCrash, startCrashReports } from '@/shared/crashReports';
import { fontAssets } from '@/shared/fonts';
import { usePreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session';
import { destinationStore } from './destination';

/** All that the first screen needs. None of it waits for the server, and no failure keeps the app shut. */
export async function startApp() {
  startCrashReports();
  saveQueriesPerAccount();
  watchConnection();
  const steps = [
    loadAsync(fontAssets),
    restoreSession(),
    usePreferences.persist.rehydrate(),
    destinationStore.persist.rehydrate(),
  ];
  await Promise.all(steps.map((step) => Promise.resolve(step).catch(reportCrash)));
}
