import { missingProfileSteps, UNNAMED_COMMUNITY } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useApiQuery } from '@/services/api';
import { colors, space } from '@/shared/tokens';
import { Card, Column, flex, IconButton, MenuRow, ProgressBar, Row, Text, type IconName } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';
import { useCommunity } from '@/store/community';
import { useMe } from '@/store/session';

const useDismissed = createAccountStore('nextSteps', () => ({ admin: false, member: false }));

interface Step {
  label: string;
  icon: IconName;
  href: string;
  done: boolean;
}

interface Placed {
  style?: StyleProp<ViewStyle>;
}

const FIRST = { query: { limit: 1 } };
const QUIET = { quiet: true };

/** Lists what is left to do, and goes once nothing is. */
function StepsCard({ of, steps, style }: Placed & { of: 'admin' | 'member'; steps: Step[] }) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const left = steps.filter(({ done }) => !done);
  const done = steps.length - left.length;
  if (left.length === 0) return null;
  return (
    <Card role="group" aria-label={t(of)} style={[styles.card, style]}>
      <Row>
        <Text variant="strong" heading={2} style={flex.fill}>
          {t(of)}
        </Text>
        <IconButton
          icon="close"
          variant="muted"
          label={t('dismiss')}
          onPress={() => void useDismissed.setState({ [of]: true })}
          style={styles.dismiss}
        />
      </Row>
      <ProgressBar
        value={done / steps.length}
        label={t('progress', { done, total: steps.length })}
        color={colors.success}
      />
      <Column style={styles.rows}>
        {left.map(({ label, icon, href }) => (
          <MenuRow key={label} icon={icon} label={label} onPress={() => router.navigate(href)} />
        ))}
      </Column>
    </Card>
  );
}

function MemberSteps({ style }: Placed) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const me = useMe();
  const listings = useApiQuery('listMyListings', FIRST, QUIET).data;
  const chats = useApiQuery('listConversations', FIRST, QUIET).data;
  if (!listings || !chats) return null;
  const steps: Step[] = [
    {
      label: t('profile'),
      icon: 'person-circle-outline',
      href: '/profile/edit',
      done: missingProfileSteps(me).length === 0,
    },
    { label: t('listing'), icon: 'pricetag-outline', href: '/listing/new', done: listings.items.length > 0 },
    { label: t('market'), icon: 'storefront-outline', href: '/market', done: chats.items.length > 0 },
  ];
  return <StepsCard of="member" steps={steps} style={style} />;
}

function AdminSteps({ style, otherwise }: Placed & { otherwise: ReactNode }) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const community = useCommunity();
  const invites = useApiQuery('listInvites', FIRST, QUIET).data;
  if (!community || !invites) return null;
  const { name, logo, welcome, homeTown, currency } = community;
  const href = '/admin/community';
  const steps: Step[] = [
    { label: t('name'), icon: 'flag-outline', href, done: name !== UNNAMED_COMMUNITY },
    { label: t('welcome'), icon: 'image-outline', href, done: logo !== null && welcome !== '' },
    { label: t('town'), icon: 'location-outline', href, done: homeTown !== null && currency !== null },
    { label: t('invite'), icon: 'ticket-outline', href: '/admin/invites', done: invites.items.length > 0 },
  ];
  return steps.every(({ done }) => done) ? otherwise : <StepsCard of="admin" steps={steps} style={style} />;
}

/** One card at a time: an admin first sets up the community, and then gets what any newcomer gets. */
export function NextSteps({ style }: Placed) {
  const isAdmin = useMe().role === 'admin';
  const dismissed = useDismissed();
  const forMember = !dismissed.member && <MemberSteps style={style} />;
  return isAdmin && !dismissed.admin ? <AdminSteps style={style} otherwise={forMember} /> : forMember;
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  dismiss: { margin: -space.md, marginLeft: 0 },
  rows: { gap: 0, marginTop: -space.xs },
});
