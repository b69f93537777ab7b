import type { ListingCard } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { confirm, haptic, showMenu, showToast } from '@/shared/ui';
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
    onSuccess() {
      haptic('success');
      showToast(t('manage.deleted'));
      onDeleted?.();
    },
  });

  async function askToDelete(id: string) {
    const agreed = await confirm({
      icon: 'trash-outline',
      title: t('manage.deleteTitle'),
      message: t('manage.deleteMessage'),
      confirmLabel: t('manage.delete'),
      destructive: true,
    });
    if (agreed) deletion.mutate({ params: { id } });
  }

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
          onPress: () => void askToDelete(id),
        },
      ],
    });

  return { manage, askToDelete };
}
