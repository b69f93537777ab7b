import { missingProfileSteps, UNNAMED_COMMUNITY } from '@marketplace/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/services/api';
import { colors, space } from '@/shared/tokens';
import { Card, Column, flex, IconButton, MenuRow, ProgressBar, Row, Text, type IconName } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';
import { useCommunity } from '@/store/community';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';

const useDismissed = createAccountStore('nextSteps', () => ({ admin: false, member: false }));

interface Step {
  label: string;
  icon: IconName;
  href: string;
  done: boolean;
}

const FIRST = { query: { limit: 1 } };
const hasAny = ({ data }: { data?: { items: unknown[] } }) => Boolean(data?.items.length);

/** Lists what is left to do, and goes once nothing is. */
function StepsCard({ of, steps }: { of: 'admin' | 'member'; steps: Step[] }) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const left = steps.filter(({ done }) => !done);
  const done = steps.length - left.length;
  if (left.length === 0) return null;
  return (
    <Card role="group" aria-label={t(of)} style={styles.card}>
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

function useMemberSteps(enabled: boolean) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const me = useMe();
  const listings = useApiQuery('listMyListings', FIRST, { quiet: true, enabled });
  const chats = useApiQuery('listConversations', FIRST, { quiet: true, enabled });
  const steps: Step[] = [
    {
      label: t('profile'),
      icon: 'person-circle-outline',
      href: '/profile/edit',
      done: missingProfileSteps(me).length === 0,
    },
    { label: t('listing'), icon: 'pricetag-outline', href: '/listing/new', done: hasAny(listings) },
    { label: t('market'), icon: 'storefront-outline', href: '/market', done: hasAny(chats) },
  ];
  return { steps: enabled && listings.data && chats.data ? steps : [], queries: [listings, chats] };
}

function useAdminSteps(enabled: boolean) {
  const { t } = useTranslation('joining', { keyPrefix: 'steps' });
  const community = useCommunity();
  const invites = useApiQuery('listInvites', FIRST, { quiet: true, enabled });
  if (!enabled || !community || !invites.data) return { steps: [], queries: [invites] };
  const { name, logo, welcome, homeTown, currency } = community;
  const href = '/admin/community';
  const steps: Step[] = [
    { label: t('name'), icon: 'flag-outline', href, done: name !== UNNAMED_COMMUNITY },
    { label: t('welcome'), icon: 'image-outline', href, done: logo !== null && welcome !== '' },
    { label: t('town'), icon: 'location-outline', href, done: homeTown !== null && currency !== null },
    { label: t('invite'), icon: 'ticket-outline', href: '/admin/invites', done: hasAny(invites) },
  ];
  return { steps, queries: [invites] };
}

/**
 * One card at a time: an admin first sets up the community, and then gets what any newcomer gets.
 * What lies under the card waits while it is `undecided`, so that its arrival moves nothing.
 */
export function useNextSteps() {
  const isAdmin = useMe().role === 'admin';
  const dismissed = useDismissed();
  const admin = useAdminSteps(isAdmin && !dismissed.admin);
  const member = useMemberSteps(!dismissed.member);
  const of = admin.steps.some(({ done }) => !done) ? 'admin' : 'member';
  // An outage ends the wait for good: the saved list shows at once, and stays when the network returns.
  const online = useOnline();
  const [mayWait, setMayWait] = useState(online);
  if (mayWait && !online) setMayWait(false);
  const undecided =
    mayWait &&
    [...admin.queries, ...member.queries].some(
      ({ isLoading, failureCount, errorUpdateCount }) => isLoading && failureCount + errorUpdateCount === 0,
    );
  return { undecided, card: undecided ? null : <StepsCard of={of} steps={{ admin, member }[of].steps} /> };
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, marginBottom: space.md },
  dismiss: { margin: -space.md, marginLeft: 0 },
  rows: { gap: 0, marginTop: -space.xs },
});
