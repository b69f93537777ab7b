import { isolate, purgeDate, type ManagedMember } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiPages } from '@/services/api';
import { formatDate } from '@/shared/format';
import { Button, Card, EmptyState, MemberHeading, PagedList, Screen, showToast } from '@/shared/ui';

function DeletionCard({ member }: { member: ManagedMember }) {
  const { t } = useTranslation('admin', { keyPrefix: 'deletions' });
  const name = member.displayName || t('unnamed');
  const purge = useApiMutation('purgeMemberNow', {
    question: {
      title: t('confirm.title', { name: isolate(name) }),
      message: t('confirm.message'),
      confirmLabel: t('purge'),
      destructive: true,
    },
    onSuccess: () => showToast(t('purged')),
  });
  const asked = member.deletionRequestedAt;
  if (!asked) return null;

  return (
    <Card>
      <MemberHeading
        member={member}
        name={name}
        detail={t('dates', { asked: formatDate(asked), due: formatDate(purgeDate(asked)) })}
      />
      <Button
        label={t('purge')}
        variant="danger"
        size="small"
        busy={purge.isPending}
        onPress={() => purge.mutate({ params: { id: member.id } })}
      />
    </Card>
  );
}

export function DeletionsScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'deletions' });
  const requests = useApiPages('listDeletionRequests', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={requests}
        renderItem={({ item }) => <DeletionCard member={item} />}
        empty={<EmptyState icon="trash-outline" tone="success" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
