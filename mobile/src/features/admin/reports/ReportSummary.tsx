import { isolate, type ReportSummary as Report } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatRelative, memberName } from '@/shared/format';
import { Badge, Column, Hint, MemberBadges, MemberHeading, Row, Text } from '@/shared/ui';

export function ReportSummary({ report }: { report: Report }) {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const { targetType, subject, reporter, decision } = report;
  const when = formatRelative(report.at);
  const approved = !reporter && decision?.outcome === 'dismiss';
  return (
    <>
      <Row wrap gap="xs">
        <Badge label={t(`kind.${targetType}`)} tone="warning" />
        {!reporter && !decision && <Badge label={t('held')} tone="danger" />}
        {decision && <Badge label={t(`done.${approved ? 'approve' : decision.outcome}`)} />}
      </Row>
      <MemberHeading
        member={subject}
        name={report.listingTitle ?? subject.displayName}
        detail={targetType === 'listing' ? t('listedBy', { name: isolate(subject.displayName) }) : undefined}
      />
      <Column gap="xxs">
        <Row wrap gap="xs">
          <Hint>
            {reporter ? t('from', { name: isolate(reporter.displayName), when }) : t('fromFilter', { when })}
          </Hint>
          {reporter && <MemberBadges member={reporter} />}
        </Row>
        <Text>{report.reason}</Text>
      </Column>
      {decision && (
        <Column gap="xxs">
          <Hint>
            {t('decidedBy', { name: isolate(memberName(decision.by)), when: formatRelative(decision.at) })}
          </Hint>
          {decision.reason ? <Text>{decision.reason}</Text> : null}
        </Column>
      )}
    </>
  );
}
