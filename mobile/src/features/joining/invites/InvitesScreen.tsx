import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { Button, Card, EmptyState, PagedList, Screen } from '@/shared/ui';
import { InviteSummary } from './InviteSummary';
import { askForNewInvite } from './newInvite';

export function InvitesScreen() {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  const invites = useApiPages('listInvites', { query: {} });
  return (
    <Screen title={t('title')} footer={<Button icon="add" label={t('new')} onPress={askForNewInvite} />}>
      <PagedList
        query={invites}
        renderItem={({ item }) => (
          <Card href={`/admin/invites/${item.id}`}>
            <InviteSummary invite={item} />
          </Card>
        )}
        empty={<EmptyState icon="ticket-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
