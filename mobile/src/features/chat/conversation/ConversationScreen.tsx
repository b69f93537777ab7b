import type { MemberSummary } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentRequestSheet, usePayments } from '@/features/escrow';
import { reportInChat, useBlock } from '@/features/reports';
import { useApiQuery } from '@/services/api';
import { memberName } from '@/shared/format';
import { Avatar, IconButton, MemberBadges, Notice, Screen, showMenu } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { useHistory } from '../history';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SellerBar } from './SellerBar';
import { useReading } from './useReading';

/** The listing under discussion, if the member is the one selling it. */
function useOwnListing(listingId: string | null | undefined) {
  const me = useMe();
  const request = { params: { id: listingId ?? '' } };
  const { data, error } = useApiQuery('getListing', request, { enabled: Boolean(listingId), quiet: true });
  return !error?.refused && data?.ownerId === me.id && data.status === 'active' ? data : undefined;
}

function Conversation({ id }: { id: string }) {
  const { t } = useTranslation(['chat', 'common', 'moderation']);
  const online = useOnline();
  const [requesting, setRequesting] = useState(false);
  const [atEnd, setAtEnd] = useState(true);
  const payments = usePayments();
  const block = useBlock();
  const history = useHistory(id);
  const { data, error } = useApiQuery('getConversation', { params: { id } });
  // After a block, what was loaded before it is not shown either.
  const denial = error?.status === 403 || error?.status === 404 ? error : undefined;
  const conversation = denial ? undefined : data;
  const listing = useOwnListing(conversation?.listingId);
  const partner = conversation?.partner;
  const name = partner ? memberName(partner) : t('conversation');
  const closed =
    denial?.message ??
    (conversation?.canMessage === false &&
      t(partner?.suspended ? 'suspended' : partner?.held ? 'held' : 'closed'));
  const news = conversation?.escrowNews;
  useReading(id, { messages: history.items, news, partnerName: name, atEnd });

  const requestPayment = () => setRequesting(true);
  const openMenu = (member: MemberSummary) =>
    showMenu({
      title: name,
      actions: [
        !closed && {
          label: t('viewProfile'),
          icon: 'person-outline',
          href: `/people/${member.id}`,
        },
        !closed && {
          label: t('requestPayment'),
          icon: 'cash-outline',
          disabled: !online,
          onPress: requestPayment,
        },
        {
          label: t('moderation:chat.report'),
          icon: 'flag-outline',
          onPress: () => reportInChat(member.id, history.items),
        },
        {
          label: t('moderation:chat.block'),
          icon: 'ban-outline',
          destructive: true,
          onPress: () => void block(member),
        },
      ],
    });

  const footer = closed ? <Notice tone="neutral" message={closed} /> : <Composer conversationId={id} />;

  return (
    <Screen
      title={name}
      badges={partner && <MemberBadges member={partner} />}
      leading={partner && <Avatar member={partner} size="xs" />}
      actions={
        // Hiding an account must not keep its messages from being reported.
        partner &&
        (!closed || history.items.some(({ senderId }) => senderId === partner.id)) && (
          <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={() => openMenu(partner)} />
        )
      }
      footer={denial?.status !== 404 && footer}
    >
      {listing && payments && !closed && (
        <SellerBar title={listing.title} onRequest={online ? requestPayment : undefined} />
      )}
      <MessageList
        conversationId={id}
        history={history}
        partnerName={name}
        hidden={Boolean(denial)}
        news={news}
        onAtEnd={setAtEnd}
      />
      {requesting && (
        <PaymentRequestSheet conversationId={id} attached={listing} onClose={() => setRequesting(false)} />
      )}
    </Screen>
  );
}

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Conversation key={id} id={id} />;
}
