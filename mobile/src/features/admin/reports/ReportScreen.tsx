import {
  REPORT_OUTCOMES,
  type ReportCopy,
  type ReportDetail,
  type ReportOutcome,
} from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChatCopyCard, ListingCopyCard, ProfileCopyCard } from '@/features/evidence';
import { call, useApiMutation, useApiQuery } from '@/services/api';
import {
  Button,
  ButtonRow,
  Card,
  isGone,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Section,
  showToast,
} from '@/shared/ui';
import { askSanction } from '../askSanction';
import { ReportSummary } from './ReportSummary';

function Decisions({ report }: { report: ReportDetail }) {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const { id, subject, reporter, current } = report;
  const params = { id };
  const mildOutcome = reporter ? 'dismiss' : 'approve';
  const dismiss = useApiMutation('resolveReport', { onSuccess: () => showToast(t(`done.${mildOutcome}`)) });
  const possible: Record<ReportOutcome, unknown> = {
    dismiss: true,
    removeListing: current.listing,
    removePhoto: current.profile?.photos.length,
    removeBio: current.profile?.bio,
    suspendMember: !report.subjectSuspended && !subject.admin,
  };

  function decide(outcome: ReportOutcome) {
    if (outcome === 'dismiss') return dismiss.mutate({ params, body: { outcome } });
    askSanction(outcome, subject, (reason) => call('resolveReport', { params, body: { outcome, reason } }));
  }

  return (
    <ButtonRow>
      {REPORT_OUTCOMES[report.targetType]
        .filter((outcome) => possible[outcome])
        .map((outcome) => (
          <Button
            key={outcome}
            label={t(outcome === 'dismiss' ? mildOutcome : outcome)}
            variant={outcome === 'dismiss' ? 'secondary' : 'danger'}
            disabled={dismiss.isPending}
            onPress={() => decide(outcome)}
          />
        ))}
    </ButtonRow>
  );
}

function Copy({ title, copy: { listing, profile } }: { title: string; copy: ReportCopy }) {
  return (
    <Section quiet title={title}>
      {listing && <ListingCopyCard listing={listing} />}
      {profile && <ProfileCopyCard profile={profile} />}
    </Section>
  );
}

/** What a copy shows, whenever it was taken. */
function contentOf({ listing, profile }: ReportCopy) {
  const copy = listing ?? profile;
  return copy && JSON.stringify({ ...copy, at: undefined });
}

function Case({ report }: { report: ReportDetail }) {
  const { t } = useTranslation(['moderation', 'admin']);
  const { copy, current, subject, reporter, targetId } = report;
  const [then, now] = [contentOf(copy), contentOf(current)];
  return (
    <>
      <Card>
        <ReportSummary report={report} />
      </Card>
      {report.subjectSuspended && !report.decision && (
        <Notice tone="warning" message={t('admin:reports.stillOpen')} />
      )}
      {then && <Copy title={t('copy.asReported')} copy={copy} />}
      {copy.chat && reporter && (
        <Section quiet title={t('copy.asReported')}>
          <ChatCopyCard chat={copy.chat} left={subject} right={reporter} reportedId={targetId} />
        </Section>
      )}
      {!then && !copy.chat && <Notice tone="neutral" message={t('copy.noneForReport')} />}
      {now && now !== then && <Copy title={t('copy.asItIsNow')} copy={current} />}
      {!now && !copy.chat && <Notice tone="neutral" message={t('copy.gone')} />}
      <RowGroup>
        <MenuRow icon="person-outline" label={t('admin:log.open.member')} href={`/people/${subject.id}`} />
      </RowGroup>
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getReport', { params: { id } });

  const seeAll = { label: t('title'), onPress: () => router.dismissTo('/admin/reports') };
  const gone = { icon: 'flag-outline', title: t('gone'), hint: t('goneHint'), action: seeAll } as const;
  return (
    <Screen
      scroll
      title={t('one')}
      onRefresh={query.refetch}
      footer={!isGone(query) && query.data && !query.data.decision && <Decisions report={query.data} />}
    >
      <QueryView query={query} gone={gone}>
        {(report) => <Case report={report} />}
      </QueryView>
    </Screen>
  );
}
