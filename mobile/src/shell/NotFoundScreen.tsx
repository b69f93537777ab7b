import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, flex, Screen } from '@/shared/ui';

export function NotFoundScreen() {
  const { t } = useTranslation('connection');
  return (
    <Screen contentStyle={flex.centre}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        hint={t('notFound.hint')}
        action={{ label: t('notFound.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
