import { isolate, type MemberSummary } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiPages } from '@/services/api';
import { memberName } from '@/shared/format';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  flex,
  MemberName,
  PagedList,
  Row,
  Screen,
  showToast,
} from '@/shared/ui';

function BlockedMember({ member }: { member: MemberSummary }) {
  const { t } = useTranslation('me');
  const name = memberName(member);
  const unblock = useApiMutation('unblockMember', {
    onSuccess: () => {
      showToast(t('blocked.done', { name: isolate(name) }));
    },
  });

  return (
    <Card style={styles.row}>
      <Row gap="md" style={styles.member}>
        <Avatar member={member} />
        <MemberName member={member} variant="bodyStrong" numberOfLines={2} style={flex.shrink} />
      </Row>
      <Button
        label={t('blocked.unblock')}
        aria-label={t('blocked.unblockNamed', { name: isolate(name) })}
        variant="outline"
        size="small"
        busy={unblock.isPending}
        onPress={() => unblock.mutate({ params: { memberId: member.id } })}
      />
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation('me', { keyPrefix: 'blocked' });
  const blocked = useApiPages('listBlocked', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={blocked}
        renderItem={({ item }) => <BlockedMember key={item.id} member={item} />}
        empty={<EmptyState icon="ban-outline" tone="neutral" title={t('emptyTitle')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The button moves to a line of its own before it squeezes the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  member: { flexGrow: 1, flexShrink: 1 },
});
