import { AD_NEXT_STATES, isolate, type AdminAd, type AdState } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { confirm, showToast, type MenuAction } from '@/shared/ui';
import { openAd } from './links';

/** What can be done to an ad in its present state. An action that does not apply is `false`. */
export function useAdActions(ad: AdminAd) {
  const { t } = useTranslation('adAdmin');
  const params = { id: ad.id };
  const move = useApiMutation('setAdState', {
    onSuccess: ({ state }) => showToast(t(`done.${state}`)),
  });
  const copy = useApiMutation('duplicateAd', {
    onSuccess(draft) {
      showToast(t('done.duplicated'));
      openAd(draft.id);
    },
  });

  const can = (state: AdState) => AD_NEXT_STATES[ad.state].includes(state);
  const moveTo = (state: AdState) => () => move.mutate({ params, body: { state } });
  const askToArchive = () =>
    confirm({
      title: t('archive.title'),
      message: t('archive.message', { advertiser: isolate(ad.advertiser) }),
      confirmLabel: t('archive.confirm'),
      destructive: true,
    });

  return {
    start: can('live') && {
      label: t(ad.state === 'draft' ? 'actions.publish' : 'actions.resume'),
      icon: 'play-outline',
      onPress: moveTo('live'),
    },
    pause: can('paused') && { label: t('actions.pause'), icon: 'pause-outline', onPress: moveTo('paused') },
    edit: ad.state !== 'archived' && {
      label: t('actions.edit'),
      icon: 'create-outline',
      href: `/admin/ads/${ad.id}/edit`,
    },
    duplicate: {
      label: t('actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => copy.mutate({ params }),
    },
    archive: can('archived') && {
      label: t('actions.archive'),
      icon: 'archive-outline',
      destructive: true,
      onPress: () => void askToArchive().then((agreed) => agreed && moveTo('archived')()),
    },
  } satisfies Record<string, MenuAction | false>;
}
