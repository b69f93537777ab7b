import { inviteProblems } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { currentLanguage } from '@/shared/translations';
import { Notice } from '@/shared/ui';
import { useCommunity } from '@/store/community';
import { useSession } from '@/store/session';
import { dropInviteCode, useInviteCode } from './useHeldInvite';

/** Says what the opened invite is worth, and before sign-in whether joining needs approval. */
export function InviteNotice() {
  const { t } = useTranslation('joining');
  const code = useInviteCode();
  const signedOut = useSession((session) => session.me === null);
  const byApproval = useCommunity()?.joining === 'approval';
  const check = useApiQuery(
    'checkInvite',
    { params: { code: code ?? '' } },
    { enabled: code !== null, quiet: true },
  );
  const state = check.error?.status === 404 ? 'unknown' : check.data?.state;

  if (code && state && state !== 'valid') {
    const otherWay = signedOut ? t(byApproval ? 'invite.orApply' : 'invite.orJoin') : '';
    const message = `${inviteProblems[state][currentLanguage()]}. ${otherWay}`.trim();
    return <Notice tone="warning" message={message} onDismiss={dropInviteCode} />;
  }
  if (!signedOut) return null;
  if (code) return state && <Notice tone="success" icon="ticket" message={t('invite.valid')} />;
  return byApproval && <Notice icon="key" message={t('byApproval')} />;
}
