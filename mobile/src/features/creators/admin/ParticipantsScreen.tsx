import { isolate, type ProgrammeParticipant } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiPages, useApiQuery } from '@/services/api';
import { space } from '@/shared/tokens';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  flex,
  MemberName,
  PagedList,
  Row,
  Screen,
  Section,
} from '@/shared/ui';
import { ProgrammeHeading } from '../ProgrammeHeading';
import { RecordRows } from '../RecordRows';
import { RecordSheet } from './RecordSheet';

function ParticipantCard({
  participant,
  onEnter,
}: {
  participant: ProgrammeParticipant;
  onEnter: () => void;
}) {
  const { t } = useTranslation('creators');
  const { member, creatorEligible, record } = participant;
  return (
    <Card>
      <Row wrap>
        <MemberName member={member} variant="strong" style={flex.shrink} />
        <Badge
          tone={creatorEligible ? 'success' : 'neutral'}
          label={t(creatorEligible ? 'admin.eligible' : 'admin.notEligible')}
        />
      </Row>
      <RecordRows record={record} />
      <Button
        size="small"
        variant="secondary"
        label={t('admin.enter')}
        aria-label={t('admin.enterFor', { name: isolate(member.displayName) })}
        onPress={onEnter}
      />
    </Card>
  );
}

export function ParticipantsScreen() {
  const { t } = useTranslation('creators');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [entering, setEntering] = useState<ProgrammeParticipant>();
  const programme = useApiQuery('getAdminProgramme', { params: { id } });
  const participants = useApiPages('listProgrammeParticipants', { params: { id }, query: {} });

  async function reread(seen: ProgrammeParticipant) {
    const { data } = await participants.refetch({ throwOnError: true });
    return (
      data?.pages.flatMap(({ items }) => items).find(({ member }) => member.id === seen.member.id) ?? seen
    );
  }

  return (
    <Screen title={t('programme')}>
      <PagedList
        query={participants}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <ParticipantCard participant={item} onEnter={() => setEntering(item)} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            {programme.data && (
              <Card>
                <ProgrammeHeading programme={programme.data} />
                <Button
                  size="small"
                  variant="outline"
                  label={t('admin.edit')}
                  href={`/admin/programmes/${id}/edit`}
                />
              </Card>
            )}
            <Section title={t('admin.participants')} hint={t('admin.participantsHint')} />
          </Column>
        }
        empty={<EmptyState icon="people-outline" title={t('admin.nobody')} hint={t('admin.nobodyHint')} />}
      />
      {entering && (
        <RecordSheet
          programmeId={id}
          participant={entering}
          reread={reread}
          onClose={() => setEntering(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
