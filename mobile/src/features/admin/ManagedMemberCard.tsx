import { DELETION_DAYS, isolate, type ManagedMember, type MemberStanding } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { formatDate } from '@/shared/format';
import { Badge, Card, confirm, IconButton, Row, showMenu, SwitchRow } from '@/shared/ui';
import { adjustPointsOf } from './adjustPoints';
import { confirmSanction } from './confirmSanction';
import { MemberHeading } from './MemberHeading';

export function ManagedMemberCard({ member }: { member: ManagedMember }) {
  const { t } = useTranslation(['admin', 'common']);
  const params = { id: member.id };
  const name = isolate(member.displayName);
  const joined = t('members.joined', { date: formatDate(member.createdAt) });
  const standing = useApiMutation('updateMemberStanding');
  const deletion = useApiMutation('requestDeletionFor');
  const change = (body: MemberStanding) => standing.mutate({ params, body });

  async function suspend() {
    if (await confirmSanction('suspendMember', member)) change({ suspended: true });
  }

  async function requestDeletion() {
    const agreed = await confirm({
      title: t('members.confirmDeletion.title', { name }),
      message: t('members.confirmDeletion.message', { days: DELETION_DAYS }),
      confirmLabel: t('members.requestDeletion'),
      destructive: true,
    });
    if (agreed) deletion.mutate({ params });
  }

  const openMenu = () =>
    showMenu({
      title: member.displayName,
      actions: [
        {
          label: t(member.verified ? 'members.unverify' : 'members.verify'),
          icon: member.verified ? 'close-circle-outline' : 'checkmark-circle-outline',
          onPress: () => change({ verified: !member.verified, verifiedName: member.displayName }),
        },
        {
          label: t('members.adjustPoints'),
          icon: 'trophy-outline',
          onPress: () => void adjustPointsOf(member),
        },
        member.suspended
          ? {
              label: t('members.reinstate'),
              icon: 'refresh-outline',
              onPress: () => change({ suspended: false }),
            }
          : member.role !== 'admin' && {
              label: t('reports.suspendMember'),
              icon: 'ban-outline',
              destructive: true,
              onPress: () => void suspend(),
            },
        !member.deletionRequestedAt && {
          label: t('members.requestDeletion'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => void requestDeletion(),
        },
      ],
    });

  return (
    <Card role="group" aria-label={member.displayName}>
      <MemberHeading
        member={member}
        detail={member.city ? `${isolate(member.city)} · ${joined}` : joined}
        trailing={
          <IconButton icon="ellipsis-horizontal" label={t('members.actions', { name })} onPress={openMenu} />
        }
      />
      <Row wrap>
        <Badge label={t('common:points', { count: member.points })} icon="trophy" tone="warning" />
        {member.suspended && <Badge label={t('members.suspended')} tone="danger" />}
        {member.deletionRequestedAt && <Badge label={t('members.leaving')} tone="danger" />}
      </Row>
      <SwitchRow
        label={t('members.eligible')}
        value={member.creatorEligible}
        disabled={standing.isPending}
        onChange={(creatorEligible) => change({ creatorEligible })}
      />
    </Card>
  );
}
