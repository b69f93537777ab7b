import type { MemberProgramme } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshScreen, useApiPages, useApiQuery } from '@/services/api';
import { formatPrice } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  flex,
  PagedList,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
} from '@/shared/ui';
import { EligibilityTerms, useCreatorEligible } from './eligibility';
import { canJoin, JoinButton } from './JoinButton';
import { ProgrammeHeading } from './ProgrammeHeading';
import { RecordRows } from './RecordRows';

function Earnings() {
  const { t } = useTranslation('creators');
  const earnings = useApiQuery('getCreatorEarnings', {});
  return (
    <Card tone="success" style={styles.earnings}>
      <Text variant="overline" tone="success" heading={2}>
        {t('earnings')}
      </Text>
      <QueryView query={earnings} skeleton={<Skeleton width="50%" height={space.xxl} />}>
        {({ totals }) =>
          totals.length === 0 ? (
            <Text>{t('noRecords')}</Text>
          ) : (
            totals.map(({ amount, currency }) => (
              <Text key={currency} variant="title" heading={false}>
                {formatPrice(amount, currency)}
              </Text>
            ))
          )
        }
      </QueryView>
    </Card>
  );
}

function ProgrammeCard({ programme, eligible }: { programme: MemberProgramme; eligible: boolean }) {
  const { t } = useTranslation('creators');
  return (
    <Card>
      <ProgrammeHeading programme={programme} />
      {programme.description !== '' && <Text numberOfLines={3}>{programme.description}</Text>}
      {eligible && programme.joinedAt && (
        <>
          <Divider />
          <RecordRows record={programme.record} />
        </>
      )}
      <Row wrap style={flex.spread}>
        <Button variant="link" label={t('details')} href={`/programme/${programme.id}`} />
        {canJoin(programme) && <JoinButton size="small" programme={programme} />}
      </Row>
    </Card>
  );
}

export function CreatorHubScreen() {
  const { t } = useTranslation('creators');
  const eligible = useCreatorEligible();
  const programmes = useApiPages('listProgrammes', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={{ ...programmes, refetch: refreshScreen }}
        renderItem={({ item }) => <ProgrammeCard programme={item} eligible={eligible} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            {eligible ? <Earnings /> : <EligibilityTerms />}
            <Section title={t('programmes')} />
          </Column>
        }
        empty={<EmptyState icon="sparkles-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  earnings: { gap: space.xs },
});
