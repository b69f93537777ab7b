import { escrowReference, partyActions, partyOf, type Escrow, type EscrowParty } from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/services/api';
import { formatDateTime, formatPrice } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Card,
  Divider,
  IconButton,
  IconDisc,
  isGone,
  MemberHeading,
  Notice,
  QueryView,
  Screen,
  Text,
} from '@/shared/ui';
import { useMe } from '@/store/session';
import { Breakdown } from './Breakdown';
import { Statements } from './dispute/Statements';
import { EscrowActions } from './EscrowActions';
import { DisputeWords } from './parts';
import { LinkedSubject, SoldQuestion } from './SaleListing';
import { STATE_LOOKS } from './StateBadge';
import { Timeline } from './Timeline';

const WITHOUT_PAYOUT: Escrow['state'][] = ['refunded', 'cancelled', 'expired'];

interface ViewProps {
  escrow: Escrow;
  party: EscrowParty;
}

function StatusCard({ escrow: { state, deadline, amount, currency }, party }: ViewProps) {
  const { t } = useTranslation('escrow');
  return (
    <Card aria-live="polite" style={styles.status}>
      <IconDisc {...STATE_LOOKS[state]} size="md" />
      <Text variant="subheading" align="center">
        {t(`states.${state}`)}
      </Text>
      <Text variant="title" heading={false} tone="primary" align="center">
        {formatPrice(amount, currency)}
      </Text>
      <Text tone="secondary" align="center">
        {t(`status.${party}.${state}`)}
      </Text>
      {deadline && (state === 'requested' || state === 'delivered') && (
        <Text variant="label" tone="warning" align="center">
          {t(`deadline.${state}`, { when: formatDateTime(deadline) })}
        </Text>
      )}
    </Card>
  );
}

function Details({ escrow, party }: ViewProps) {
  const { t } = useTranslation('escrow');
  const { refundOwed, currency, disputeReason, resolutionNote } = escrow;
  const other = party === 'buyer' ? 'seller' : 'buyer';
  return (
    <>
      <StatusCard escrow={escrow} party={party} />
      {escrow[other].suspended && (escrow.state === 'funded' || escrow.state === 'delivered') && (
        <Notice tone="warning" message={t(`suspended.${other}`)} />
      )}
      <SoldQuestion escrow={escrow} party={party} />
      {refundOwed > 0 && (
        <Notice tone="warning" message={t('refundOwed', { amount: formatPrice(refundOwed, currency) })} />
      )}
      {disputeReason || resolutionNote ? (
        <Card>
          <DisputeWords escrow={escrow} />
        </Card>
      ) : null}
      <Statements escrow={escrow} asParty />
      <Card>
        <LinkedSubject escrow={escrow} />
        {!WITHOUT_PAYOUT.includes(escrow.state) && <Breakdown {...escrow} forSeller={party === 'seller'} />}
        <Divider />
        <MemberHeading
          member={escrow[other]}
          detail={t(other)}
          trailing={
            <IconButton
              icon="chatbubble-outline"
              label={t('openChat')}
              href={`/chat/${escrow.conversationId}`}
            />
          }
        />
      </Card>
      <Card>
        <Text variant="strong" heading={2}>
          {t('timeline')}
        </Text>
        <Timeline state={escrow.state} events={escrow.events} />
      </Card>
    </>
  );
}

export function EscrowScreen() {
  const { t } = useTranslation('escrow');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { id: ownId } = useMe();
  const query = useApiQuery('getEscrow', { params: { id } });
  const escrow = isGone(query) ? undefined : query.data;
  const party = escrow && partyOf(escrow, ownId);
  const seeAll = { label: t('transactions.title'), onPress: () => router.dismissTo('/transactions') };

  return (
    <Screen
      scroll
      title={t('title')}
      subtitle={escrow && t('reference', { reference: escrowReference(escrow.id) })}
      onRefresh={query.refetch}
      footer={
        party &&
        partyActions(escrow.state, party).length > 0 && <EscrowActions escrow={escrow} party={party} />
      }
    >
      <QueryView query={query} gone={{ icon: 'receipt-outline', title: t('gone'), action: seeAll }}>
        {(loaded) => party && <Details escrow={loaded} party={party} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', gap: space.sm } });
