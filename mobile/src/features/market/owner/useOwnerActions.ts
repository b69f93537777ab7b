import type { ListingCard } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { haptic, showMenu, showToast } from '@/shared/ui';
import { useOnline } from '@/store/connection';

const STATUS_ICONS = {
  active: 'refresh-outline',
  paused: 'pause-outline',
  sold: 'checkmark-circle-outline',
} as const;
const STATUSES = ['active', 'paused', 'sold'] as const;

export const editListing = (id: string) => router.push(`/listing/${id}/edit`);

export function useOwnerActions(onDeleted?: () => void) {
  const { t } = useTranslation('market');
  const disabled = !useOnline();
  const update = useApiMutation('updateListing', {
    onSuccess(listing, { body: { status } }) {
      if (status === listing.status) showToast(t(`manage.now.${status}`));
    },
  });
  const deletion = useApiMutation('deleteListing', {
    question: {
      icon: 'trash-outline',
      title: t('manage.deleteTitle'),
      message: t('manage.deleteMessage'),
      confirmLabel: t('manage.delete'),
      destructive: true,
    },
    onSuccess() {
      haptic('success');
      showToast(t('manage.deleted'));
      onDeleted?.();
    },
  });
  const askToDelete = (id: string) => deletion.mutate({ params: { id } });

  const manage = ({ id, title, status: current }: ListingCard) =>
    showMenu({
      title,
      actions: [
        { label: t('manage.edit'), icon: 'create-outline', onPress: () => editListing(id) },
        ...STATUSES.filter((status) => status !== current && current !== 'held').map((status) => ({
          label: t(`manage.to.${status}`),
          icon: STATUS_ICONS[status],
          disabled,
          onPress: () => update.mutate({ params: { id }, body: { status } }),
        })),
        {
          label: t('manage.delete'),
          icon: 'trash-outline',
          destructive: true,
          disabled,
          onPress: () => askToDelete(id),
        },
      ],
    });

  return { manage, askToDelete };
}
