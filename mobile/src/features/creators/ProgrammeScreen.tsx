import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { Card, QueryView, Screen, Section, Text } from '@/shared/ui';
import { EligibilityTerms, useCreatorEligible } from './eligibility';
import { canJoin, JoinButton } from './JoinButton';
import { ProgrammeHeading } from './ProgrammeHeading';
import { RecordRows } from './RecordRows';

export function ProgrammeScreen() {
  const { t } = useTranslation('creators');
  const { id } = useLocalSearchParams<{ id: string }>();
  const eligible = useCreatorEligible();
  const query = useApiQuery('getProgramme', { params: { id } }, { staleTime: 0 });
  return (
    <Screen
      scroll
      title={t('programme')}
      onRefresh={query.refetch}
      footer={query.data && canJoin(query.data) && <JoinButton programme={query.data} />}
    >
      <QueryView query={query}>
        {(programme) => (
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
        )}
      </QueryView>
    </Screen>
  );
}
