import { isolate, type AdminLogEntry } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { formatDateTime } from '@/shared/format';
import { Card, Column, EmptyState, PagedList, Screen, Text } from '@/shared/ui';

function EntryCard({ entry: { admin, action, targetId, at } }: { entry: AdminLogEntry }) {
  const { t } = useTranslation(['admin', 'common']);
  const actions: Record<string, string | undefined> = t('log.actions', { returnObjects: true });
  const who = admin ? admin.displayName || t('common:deletedMember') : t('log.commandLine');
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="bodyStrong">{actions[action] ?? action}</Text>
        <Text variant="small" tone="secondary">{`${isolate(who)} · ${formatDateTime(at)}`}</Text>
        {targetId && (
          <Text variant="caption" tone="secondary" selectable>
            {targetId}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function AdminLogScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'log' });
  const log = useApiPages('listAdminLog', { query: {} }, { staleTime: 0 });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={log}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={<EmptyState icon="document-text-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
