import { isolate, type MemberSummary } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { memberName } from '@/shared/format';
import { confirm, showToast } from '@/shared/ui';

/** Asks, blocks, and returns to the tabs, since the screens between may be the blocked member's too. */
export function useBlock() {
  const { t } = useTranslation('discover', { keyPrefix: 'block' });
  const block = useApiMutation('blockMember');

  return async (member: MemberSummary) => {
    const name = isolate(memberName(member));
    function onSuccess() {
      showToast(t('done', { name }));
      if (router.canDismiss()) router.dismissAll();
      else router.replace('/');
    }
    const agreed = await confirm({
      icon: 'ban-outline',
      destructive: true,
      title: t('title', { name }),
      message: t('message'),
      confirmLabel: t('action'),
    });
    if (agreed) block.mutate({ params: { memberId: member.id } }, { onSuccess });
  };
}
