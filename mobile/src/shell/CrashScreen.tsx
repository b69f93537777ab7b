import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/services/api';
import { reportCrash } from '@/shared/crashReports';
import { colors } from '@/shared/tokens';
import { EmptyState } from '@/shared/ui';

/** Replaces the root layout, so it leans on none of its providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['connection', 'common']);
  useEffect(() => {
    reportCrash(error);
    void hideAsync();
  }, [error]);

  function startOver() {
    // A cached answer may be the cause, and would crash the screen again.
    queryClient.clear();
    void retry();
  }

  return (
    <View role="main" style={styles.screen}>
      <EmptyState
        icon="bug-outline"
        tone="danger"
        title={t('crashed.title')}
        hint={t('crashed.hint')}
        action={{ label: t('common:retry'), onPress: startOver }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.canvas },
});
