import { isolate, UNNAMED_COMMUNITY } from '@marketplace/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadDataRow } from '@/features/deletion';
import { call, signOut, useApiMutation, useFreshMe } from '@/services/api';
import {
  Button,
  Card,
  Column,
  ContactRow,
  IconDisc,
  MenuRow,
  promptText,
  RowGroup,
  Screen,
  showToast,
  Text,
} from '@/shared/ui';
import { i18n } from '@/shared/translations';
import { useCommunity } from '@/store/community';
import { setMe, useMe, useSession } from '@/store/session';
import { InviteNotice } from './invites/InviteNotice';

/** An applicant has no socket, so the app asks. */
const ASK_EVERY_MS = 3000;
const MAX_PASTED_LENGTH = 500;

function useDecision() {
  useFreshMe({ everyMs: ASK_EVERY_MS });
  useEffect(
    () => () => {
      if (useSession.getState().me?.admission === 'admitted') showToast(i18n.t('welcome', { ns: 'joining' }));
    },
    [],
  );
}

/** Where an applicant stays until an admin or an invite lets them in. */
export function WaitingScreen() {
  const { t } = useTranslation(['joining', 'me']);
  const me = useMe();
  const community = useCommunity();
  const refused = me.admission === 'refused';
  const state = refused ? 'refused' : 'waiting';
  const apply = useApiMutation('applyAgain', { onSuccess: setMe });
  useDecision();

  const enterCode = () =>
    promptText({
      title: t('code.title'),
      label: t('code.label'),
      limits: { min: 1, max: MAX_PASTED_LENGTH },
      submitLabel: t('code.submit'),
      onSubmit: (code) => call('acceptInvite', { body: { code } }).then(setMe),
    });

  return (
    <Screen large scroll title={community?.name ?? UNNAMED_COMMUNITY}>
      <Card>
        <Column gap="sm" aria-live="polite" style={styles.status}>
          <IconDisc
            icon={refused ? 'hand-left-outline' : 'hourglass-outline'}
            tone={refused ? 'danger' : 'info'}
            size="lg"
          />
          <Text variant="heading" align="center">
            {t(`${state}.title`)}
          </Text>
          <Text tone="secondary" align="center" style={styles.words}>
            {t(`${state}.hint`, { name: isolate(me.displayName) })}
          </Text>
        </Column>
        {refused && (
          <>
            {me.refusalReason ? (
              <Card tone="danger">
                <Text variant="label">{t('refused.reason')}</Text>
                <Text selectable>{me.refusalReason}</Text>
              </Card>
            ) : null}
            <Button label={t('refused.again')} busy={apply.isPending} onPress={() => apply.mutate({})} />
          </>
        )}
      </Card>
      <InviteNotice />
      <RowGroup>
        <MenuRow icon="create-outline" label={t('editApplication')} href="/profile/edit" />
        <MenuRow icon="ticket-outline" label={t('code.title')} onPress={enterCode} />
        {community?.contact ? <ContactRow label={t('contact')} contact={community.contact} /> : null}
      </RowGroup>
      <RowGroup>
        <DownloadDataRow />
        <MenuRow icon="trash-outline" label={t('me:requestDeletion')} href="/delete-account" />
      </RowGroup>
      <Button
        label={t('me:signOut.action')}
        variant="danger"
        icon="log-out-outline"
        onPress={() => void signOut()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' }, words: { maxWidth: '100%' } });
