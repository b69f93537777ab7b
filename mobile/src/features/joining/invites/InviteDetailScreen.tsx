import {
  API_PREFIX,
  endpoints,
  fillPath,
  invitePath,
  spacedInviteCode,
  type Invite,
} from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useApiMutation, useApiPages, useApiQuery } from '@/services/api';
import { serverUrl } from '@/shared/serverUrl';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Hint,
  MemberName,
  Picture,
  QueryView,
  Row,
  Screen,
  Section,
  ShowMore,
  showToast,
  Text,
} from '@/shared/ui';
import { InviteSummary } from './InviteSummary';
import { shareLink } from './shareLink';

const QR_SIDE = 216;

function Handout({ invite: { code } }: { invite: Invite }) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  return (
    <>
      <Divider />
      <Picture
        uri={API_PREFIX + fillPath(endpoints.getInviteQr.path, { code })}
        label={t('qr')}
        style={styles.qr}
      />
      <Text variant="subheading" heading={false} align="center" selectable>
        {spacedInviteCode(code)}
      </Text>
      <Hint align="center" selectable>
        {serverUrl(invitePath(code))}
      </Hint>
      <Button
        icon={Platform.OS === 'web' ? 'copy-outline' : 'share-outline'}
        label={t(Platform.OS === 'web' ? 'copy' : 'share')}
        onPress={() => shareLink(invitePath(code))}
      />
    </>
  );
}

function Arrivals({ id }: { id: string }) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  const invited = useApiPages('listInvited', { params: { id }, query: {} });
  return (
    <Section title={t('arrivals')}>
      <QueryView query={invited}>
        {() => (
          <Card>
            {invited.items.length === 0 && <Text tone="secondary">{t('noArrivals')}</Text>}
            {invited.items.map((member) => (
              <Row key={member.id} gap="md">
                <Avatar member={member} size="xs" />
                <MemberName
                  member={{ ...member, displayName: member.displayName || t('inSetup') }}
                  variant="bodyStrong"
                />
              </Row>
            ))}
            <ShowMore query={invited} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

export function InviteDetailScreen() {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getInvite', { params: { id } });
  const revoke = useApiMutation('revokeInvite', {
    question: {
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      destructive: true,
    },
    onSuccess: () => showToast(t('revoked')),
  });

  return (
    <Screen scroll title={t('one')}>
      <QueryView query={query}>
        {(invite) => (
          <>
            <Card>
              <InviteSummary invite={invite} />
              {invite.state === 'valid' && <Handout invite={invite} />}
            </Card>
            <Arrivals id={id} />
            {invite.state === 'valid' && (
              <Button
                variant="danger"
                label={t('revoke')}
                busy={revoke.isPending}
                onPress={() => revoke.mutate({ params: { id } })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ qr: { alignSelf: 'center', width: QR_SIDE, height: QR_SIDE } });
