import {
  DELETION_DAYS,
  isolate,
  type ManagedMember,
  type MemberStanding,
  type ProfileRemoval,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call, useApiMutation } from '@/services/api';
import { formatMonth, shownTown } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Avatar,
  Badge,
  Column,
  flex,
  IconButton,
  MemberName,
  Row,
  showMenu,
  Text,
  useCramped,
} from '@/shared/ui';
import { adjustPointsOf } from './adjustPoints';
import { askSanction } from './askSanction';

export function ManagedMemberRow({ member }: { member: ManagedMember }) {
  const { t } = useTranslation(['admin', 'common']);
  const params = { id: member.id };
  const name = isolate(member.displayName);
  const joined = t('members.joined', { date: formatMonth(member.createdAt) });
  const standing = useApiMutation('updateMemberStanding');
  const deletion = useApiMutation('requestDeletionFor', {
    question: {
      title: t('members.confirmDeletion.title', { name }),
      message: t('members.confirmDeletion.message', { days: DELETION_DAYS }),
      confirmLabel: t('members.requestDeletion'),
      destructive: true,
    },
  });
  const change = (body: MemberStanding) => standing.mutate({ params, body });

  const suspend = () =>
    askSanction('suspendMember', member, (reason) =>
      call('updateMemberStanding', { params, body: { suspended: true, reason } }),
    );
  const removal = (outcome: ProfileRemoval) => ({
    label: t(`reports.${outcome}`),
    icon: 'close-circle-outline' as const,
    destructive: true,
    onPress: () =>
      askSanction(outcome, member, (reason) =>
        call('removeFromProfile', { params, body: { outcome, reason } }),
      ),
  });

  const openMenu = () =>
    showMenu({
      title: member.displayName,
      actions: [
        !member.deletionRequestedAt && {
          label: t('log.open.member'),
          icon: 'person-outline',
          href: `/people/${member.id}`,
        },
        {
          label: t(member.creatorEligible ? 'members.endEligibility' : 'members.makeEligible'),
          icon: 'sparkles-outline',
          onPress: () => change({ creatorEligible: !member.creatorEligible }),
        },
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
        Boolean(member.photoUrl) && removal('removePhoto'),
        Boolean(member.bio) && removal('removeBio'),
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
              onPress: suspend,
            },
        !member.deletionRequestedAt && {
          label: t('members.requestDeletion'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => deletion.mutate({ params }),
        },
      ],
    });

  const facts = [
    t('common:points', { count: member.points }),
    member.city && isolate(shownTown(member)),
    joined,
  ];
  return (
    <Row role="group" aria-label={member.displayName} style={styles.row}>
      <Avatar member={member} />
      <Column gap="xxs" style={flex.fill}>
        <Row wrap gap="xs">
          <MemberName member={member} variant="bodyStrong" numberOfLines={1} />
          {member.creatorEligible && <Badge label={t('members.eligible')} tone="warning" />}
          {member.held && <Badge label={t('reports.held')} tone="danger" />}
          {member.deletionRequestedAt && <Badge label={t('members.leaving')} tone="danger" />}
        </Row>
        <Text variant="caption" numberOfLines={useCramped() ? undefined : 1}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <IconButton icon="ellipsis-horizontal" label={t('members.actions', { name })} onPress={openMenu} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
