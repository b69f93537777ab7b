import {
  partyOf,
  RESOLUTION_NOTE,
  type Dispute,
  type DisputeResolution,
  type Escrow,
} from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChatCopyCard, ListingCopyCard } from '@/features/evidence';
import { call, useApiQuery } from '@/services/api';
import { formatDateTime, formatPrice } from '@/shared/format';
import {
  Button,
  ButtonRow,
  Card,
  Divider,
  MemberHeading,
  Notice,
  promptText,
  QueryView,
  Screen,
  Section,
} from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { Timeline } from '../Timeline';
import { DisputeSummary } from './DisputesScreen';
import { Statements } from './Statements';

function Verdicts({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow', { keyPrefix: 'disputes' });
  const online = useOnline();

  function decide(outcome: DisputeResolution['outcome']) {
    const amount = formatPrice(outcome === 'released' ? escrow.payout : escrow.amount, escrow.currency);
    promptText({
      title: t(`${outcome}.title`, { amount }),
      label: t('note'),
      submitLabel: t(`${outcome}.submit`),
      limits: RESOLUTION_NOTE,
      onSubmit: (note) => call('resolveDispute', { params: { id: escrow.id }, body: { outcome, note } }),
      done: t(`${outcome}.done`),
    });
  }

  return (
    <ButtonRow>
      {(['refunded', 'released'] as const).map((outcome) => (
        <Button
          key={outcome}
          label={t(`${outcome}.action`)}
          variant="outline"
          disabled={!online}
          onPress={() => decide(outcome)}
        />
      ))}
    </ButtonRow>
  );
}

function Case({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation(['moderation', 'escrow']);
  const { listing, chat } = dispute.copy;
  return (
    <>
      <Card>
        <DisputeSummary escrow={dispute} />
        <Divider />
        <MemberHeading member={dispute.buyer} detail={t('escrow:buyer')} />
        <MemberHeading member={dispute.seller} detail={t('escrow:seller')} />
      </Card>
      <Statements escrow={dispute} />
      {listing && (
        <Section quiet title={t('copy.listing')} hint={t('copy.asOf', { when: formatDateTime(listing.at) })}>
          <ListingCopyCard listing={listing} />
        </Section>
      )}
      {chat ? (
        <Section quiet title={t('copy.chatUpToDispute')}>
          <ChatCopyCard chat={chat} left={dispute.buyer} right={dispute.seller} />
        </Section>
      ) : (
        <Notice tone="neutral" message={t('copy.noneForDispute')} />
      )}
      <Section quiet title={t('escrow:timeline')}>
        <Card>
          <Timeline state={dispute.state} events={dispute.events} />
        </Card>
      </Section>
    </>
  );
}

export function DisputeScreen() {
  const { t } = useTranslation(['escrow', 'moderation']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useApiQuery('getDispute', { params: { id } });
  const dispute = query.data;
  return (
    <Screen
      scroll
      title={t('moderation:dispute')}
      subtitle={dispute && t('reference', { reference: dispute.reference })}
      onRefresh={query.refetch}
      footer={
        dispute?.state === 'disputed' &&
        (partyOf(dispute, me.id) ? <Notice message={t('disputes.own')} /> : <Verdicts escrow={dispute} />)
      }
    >
      <QueryView query={query}>{(loaded) => <Case dispute={loaded} />}</QueryView>
    </Screen>
  );
}
