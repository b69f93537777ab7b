import type { MemberProgramme } from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { Card, isGone, QueryView, Screen, Section, Text } from '@/shared/ui';
import { EligibilityTerms, useCreatorEligible } from './eligibility';
import { canJoin, JoinButton } from './JoinButton';
import { ProgrammeHeading } from './ProgrammeHeading';
import { RecordRows } from './RecordRows';

function Details({ programme }: { programme: MemberProgramme }) {
  const { t } = useTranslation('creators');
  const eligible = useCreatorEligible();
  return (
    <>
      <Card>
        <ProgrammeHeading programme={programme} />
        {programme.description !== '' && <Text>{programme.description}</Text>}
      </Card>
      {programme.rules !== '' && (
        <Section title={t('fields.rules')}>
          <Card>
            <Text>{programme.rules}</Text>
          </Card>
        </Section>
      )}
      {!eligible && <EligibilityTerms />}
      {eligible && programme.joinedAt && (
        <Section title={t('yourRecord')}>
          <Card>
            <RecordRows record={programme.record} />
          </Card>
        </Section>
      )}
    </>
  );
}

export function ProgrammeScreen() {
  const { t } = useTranslation('creators');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getProgramme', { params: { id } });

  const seeAll = { label: t('seeAll'), onPress: () => router.dismissTo('/creators') };
  return (
    <Screen
      scroll
      title={t('programme')}
      onRefresh={query.refetch}
      footer={!isGone(query) && query.data && canJoin(query.data) && <JoinButton programme={query.data} />}
    >
      <QueryView query={query} gone={{ icon: 'sparkles-outline', title: t('gone'), action: seeAll }}>
        {(programme) => <Details programme={programme} />}
      </QueryView>
    </Screen>
  );
}
