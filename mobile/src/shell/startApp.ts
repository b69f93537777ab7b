import { Image } from 'expo-image';
import { watchConnection } from '@/features/connection';
import { resumeSignOuts, saveQueriesPerAccount } from '@/services/api';
import { reportCrash, startCrashReports } from '@/shared/crashReports';
import { loadFonts } from '@/shared/fonts';
import { communityStore } from '@/store/community';
import { destinationStore } from '@/store/destination';
import { usePreferences } from '@/store/preferences';
import { restoreSession, useSession } from '@/store/session';

/** A chat's pictures are private, and the image cache is shared by every account. */
const forgetPictures = () =>
  void Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch(reportCrash);

/** All that the first screen needs. None of it waits for the server, and no failure keeps the app shut. */
export async function startApp() {
  startCrashReports();
  saveQueriesPerAccount();
  watchConnection();
  useSession.subscribe(({ me }, before) => before.me && !me && forgetPictures());
  const steps = [
    loadFonts(),
    restoreSession(),
    resumeSignOuts(),
    usePreferences.persist.rehydrate(),
    communityStore.persist.rehydrate(),
    destinationStore.persist.rehydrate(),
  ];
  await Promise.all(steps.map((step) => Promise.resolve(step).catch(reportCrash)));
}
