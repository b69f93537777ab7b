import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/shared/tokens';
import { EmptyState } from '@/shared/ui';

export function NotFoundScreen() {
  const { t } = useTranslation('connection');
  return (
    <View role="main" style={styles.screen}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        hint={t('notFound.hint')}
        action={{ label: t('notFound.home'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.canvas },
});
