import { purgeDate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { signOut, useApiMutation } from '@/services/api';
import { formatDate } from '@/shared/format';
import { Button, EmptyState, Screen } from '@/shared/ui';
import { setMe, useMe } from '@/store/session';

export function RestoreScreen() {
  const { t } = useTranslation('deletion', { keyPrefix: 'restore' });
  const { deletionRequestedAt } = useMe();
  const restore = useApiMutation('withdrawDeletion', { onSuccess: setMe });
  if (!deletionRequestedAt) return null;

  return (
    <Screen
      title={t('title')}
      large
      scroll
      footer={
        <>
          <Button label={t('action')} busy={restore.isPending} onPress={() => restore.mutate({})} />
          <Button label={t('signOut')} variant="secondary" onPress={() => void signOut()} />
        </>
      }
    >
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title={t('heading')}
        hint={t('text', { date: formatDate(purgeDate(deletionRequestedAt)) })}
      />
    </Screen>
  );
}
