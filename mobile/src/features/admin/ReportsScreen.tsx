import { isolate, type OpenReport, type ReportOutcome } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiPages } from '@/services/api';
import { formatRelative } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  PagedList,
  Row,
  Screen,
  showToast,
  Text,
} from '@/shared/ui';
import { confirmSanction } from './confirmSanction';
import { MemberHeading } from './MemberHeading';

function ReportCard({ report }: { report: OpenReport }) {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const { id, targetType, targetId, subject, reporter } = report;
  const resolve = useApiMutation('resolveReport', {
    onSuccess: (_, { body }) => showToast(t(`done.${body.outcome}`)),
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
      <Row wrap style={styles.top}>
        <Badge label={t(`kind.${targetType}`)} tone="warning" />
        <Button
          label={t(`view.${targetType}`)}
          variant="link"
          onPress={() => router.push(isListing ? `/listing/${targetId}` : `/people/${targetId}`)}
        />
      </Row>
      <MemberHeading
        member={subject}
        name={report.listingTitle ?? subject.displayName}
        detail={isListing ? t('listedBy', { name: isolate(subject.displayName) }) : undefined}
      />
      <Column gap="xxs">
        <Text variant="small" tone="secondary">
          {t('from', { name: isolate(reporter.displayName), when: formatRelative(report.at) })}
        </Text>
        <Text>{report.reason}</Text>
      </Column>
      <Row wrap>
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
  const reports = useApiPages('listOpenReports', { query: {} });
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

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', marginVertical: -space.sm },
  action: { flexGrow: 1 },
});
