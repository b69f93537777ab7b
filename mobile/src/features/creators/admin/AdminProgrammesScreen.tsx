import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { Button, Card, EmptyState, PagedList, Screen } from '@/shared/ui';
import { ProgrammeHeading } from '../ProgrammeHeading';

export function AdminProgrammesScreen() {
  const { t } = useTranslation('creators');
  const programmes = useApiPages('listAdminProgrammes', { query: {} });
  return (
    <Screen
      title={t('programmes')}
      footer={<Button icon="add" label={t('admin.new')} href="/admin/programmes/new" />}
    >
      <PagedList
        query={programmes}
        renderItem={({ item }) => (
          <Card role="link" href={`/admin/programmes/${item.id}`}>
            <ProgrammeHeading programme={item} />
          </Card>
        )}
        empty={<EmptyState icon="sparkles-outline" title={t('empty')} hint={t('admin.emptyHint')} />}
      />
    </Screen>
  );
}
