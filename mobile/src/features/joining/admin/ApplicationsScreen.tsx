import { isolate, JOINING_LIMITS, shownContact, type Application } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { call, useApiMutation, useApiPages } from '@/services/api';
import { formatRelative, shownInterest, shownProfession, shownTown } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  LabelledText,
  MemberHeading,
  PagedList,
  promptText,
  Screen,
  SegmentedControl,
  showToast,
} from '@/shared/ui';
import { useCommunity } from '@/store/community';

const QUEUES = ['waiting', 'refused'] as const;

const listed = (parts: string[]) => parts.filter(Boolean).map(isolate).join(' · ');

function ApplicationCard({ application }: { application: Application }) {
  const { t } = useTranslation('joining', { keyPrefix: 'applications' });
  const { id, profession, business, refusalReason } = application;
  const name = isolate(application.displayName);
  const approve = useApiMutation('approveApplication', {
    onSuccess: () => showToast(t('approved', { name })),
  });

  const refuse = () =>
    promptText({
      title: t('refuseTitle', { name }),
      message: t('refuseHint'),
      label: t('reason'),
      limits: JOINING_LIMITS.reason,
      submitLabel: t('refuse'),
      destructive: true,
      onSubmit: (reason) => call('refuseApplication', { params: { id }, body: { reason } }),
      done: t('refused', { name }),
    });

  return (
    <Card role="group" aria-label={application.displayName}>
      <MemberHeading
        member={application}
        detail={listed([
          shownProfession(profession),
          shownTown(application),
          formatRelative(application.createdAt),
        ])}
      />
      <LabelledText label={t('note')} text={application.note} />
      <LabelledText
        label={t('about')}
        text={[application.bio, listed(application.interests.map(shownInterest))].filter(Boolean).join('\n')}
      />
      {business && (
        <LabelledText
          label={t('business')}
          text={listed([shownContact(business.website), business.phone, business.openingHours])}
        />
      )}
      <LabelledText label={t('reason')} text={refusalReason} />
      <ButtonRow>
        {!refusalReason && <Button label={t('refuse')} variant="danger" onPress={refuse} />}
        <Button
          label={t('approve')}
          variant="outline"
          busy={approve.isPending}
          onPress={() => approve.mutate({ params: { id } })}
        />
      </ButtonRow>
    </Card>
  );
}

export function ApplicationsScreen() {
  const { t } = useTranslation('joining', { keyPrefix: 'applications' });
  const [admission, setAdmission] = useState<(typeof QUEUES)[number]>('waiting');
  const applications = useApiPages('listApplications', { query: { admission } });
  const isOpen = useCommunity()?.joining === 'open';
  const toSettings = { label: t('toSettings'), href: '/admin/community' };
  return (
    <Screen title={t('title')}>
      <View style={styles.queues}>
        <SegmentedControl
          label={t('title')}
          options={QUEUES.map((value) => ({ value, label: t(`queues.${value}`) }))}
          value={admission}
          onChange={setAdmission}
        />
      </View>
      <PagedList
        key={admission}
        query={applications}
        renderItem={({ item }) => <ApplicationCard key={item.id} application={item} />}
        empty={
          <EmptyState
            icon="person-add-outline"
            title={t(`empty.${admission}`)}
            hint={t(isOpen ? 'openHint' : 'emptyHint')}
            action={isOpen ? toSettings : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: { paddingHorizontal: space.lg, paddingTop: space.md },
});
