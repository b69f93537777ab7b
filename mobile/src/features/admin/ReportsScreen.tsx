import { isolate, type OpenReport, type ReportOutcome } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiPages } from '@/services/api';
import { formatRelative } from '@/shared/format';
import { Badge, Button, Card, EmptyState, PagedList, Row, Screen, Text } from '@/shared/ui';
import { confirmSanction } from './confirmSanction';
import { MemberHeading } from './MemberHeading';

function ReportCard({ report }: { report: OpenReport }) {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const { id, targetType, targetId, subject, reporter } = report;
  const resolve = useApiMutation('resolveReport', {
    invalidates: ['listOpenReports', 'listManagedMembers', 'listListings', 'listAdminLog'],
  });
  const isListing = targetType === 'listing';
  const outcomes: ReportOutcome[] = isListing
    ? ['dismiss', 'removeListing', 'suspendMember']
    : ['dismiss', 'suspendMember'];

  async function decide(outcome: ReportOutcome) {
    const agreed = outcome === 'dismiss' || (await confirmSanction(outcome, subject));
    if (agreed) resolve.mutate({ params: { id }, body: { outcome } });
  }

  return (
    <Card>
      <Row>
        <Badge label={t(`kind.${targetType}`)} tone="warning" />
      </Row>
      <MemberHeading
        member={subject}
        name={report.listingTitle ?? subject.displayName}
        detail={t('from', { name: isolate(reporter.displayName), when: formatRelative(report.at) })}
      />
      <Text>{report.reason}</Text>
      <Row wrap>
        <Button
          label={t(`view.${targetType}`)}
          variant="secondary"
          size="small"
          onPress={() => router.push(isListing ? `/listing/${targetId}` : `/people/${targetId}`)}
          style={styles.action}
        />
        {outcomes.map((outcome) => (
          <Button
            key={outcome}
            label={t(outcome)}
            variant={outcome === 'dismiss' ? 'secondary' : 'danger'}
            size="small"
            disabled={resolve.isPending}
            onPress={() => void decide(outcome)}
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const reports = useApiPages('listOpenReports', { query: {} }, { staleTime: 0 });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReportCard report={item} />}
        empty={<EmptyState icon="flag-outline" tone="success" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
