import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ConnectionRecovery } from '@/features/connection';
import { useFreshCommunity, useHeldInvite } from '@/features/joining';
import { queryClient, useFreshMe } from '@/services/api';
import { colors } from '@/shared/tokens';
import { GestureHandlerRootView, KeyboardProvider, Overlays, PictureSession } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { SessionGate } from './SessionGate';
import { startApp } from './startApp';

void preventAutoHideAsync();
const started = startApp();

function App() {
  const language = usePreferences((preferences) => preferences.language);
  const token = useSession((session) => session.token);
  useFreshMe();
  useFreshCommunity();
  useHeldInvite();
  useEffect(() => void hideAsync(), []);
  useEffect(() => {
    // A browser's screen reader takes its voice from the page.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <PictureSession value={token}>
      <ConnectionRecovery>
        <SessionGate />
      </ConnectionRecovery>
      <Overlays />
    </PictureSession>
  );
}

export function RootLayout() {
  const [ready, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>{ready && <App />}</QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
