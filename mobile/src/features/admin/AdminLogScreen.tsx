import { isolate, type AdminLogEntry } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiPages } from '@/services/api';
import { formatDateTime } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Button, Card, Column, EmptyState, Hint, PagedList, Screen, Text } from '@/shared/ui';
import { logFacts } from './logFacts';
import { logTarget } from './logTarget';

function EntryCard({ entry }: { entry: AdminLogEntry }) {
  const { admin, action, targetName, at } = entry;
  const facts = logFacts(entry);
  const target = logTarget(entry);
  const { t } = useTranslation(['admin', 'common']);
  const actions: Record<string, string | undefined> = t('log.actions', { returnObjects: true });
  const who = admin ? admin.displayName || t('common:deletedMember') : t('log.commandLine');
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="bodyStrong">{actions[action] ?? action}</Text>
        {targetName ? <Text>{targetName}</Text> : null}
        {facts ? <Text>{facts}</Text> : null}
        <Hint>{`${isolate(who)} · ${formatDateTime(at)}`}</Hint>
      </Column>
      {target && (
        <Button variant="link" label={t(`log.open.${target.kind}`)} href={target.path} style={styles.link} />
      )}
    </Card>
  );
}

export function AdminLogScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'log' });
  const log = useApiPages('listAdminLog', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={log}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={<EmptyState icon="document-text-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.md, marginLeft: -space.xs },
});
