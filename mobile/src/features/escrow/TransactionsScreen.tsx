import { isolate, type Escrow } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { formatDate, formatPrice, memberName } from '@/shared/format';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  flex,
  Hint,
  MemberBadges,
  PagedList,
  Row,
  Screen,
  Text,
} from '@/shared/ui';
import { useMe } from '@/store/session';
import { StateBadge } from './StateBadge';

function TransactionRow({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow');
  const buying = escrow.buyerId === useMe().id;
  const other = buying ? escrow.seller : escrow.buyer;
  const who = t(buying ? 'transactions.buying' : 'transactions.selling', {
    name: isolate(memberName(other)),
  });

  return (
    <Card href={`/escrow/${escrow.id}`}>
      <Row gap="md">
        <Avatar member={other} />
        <Column gap="xxs" style={flex.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {escrow.title || t('untitled')}
          </Text>
          <Row wrap gap="xs">
            <Hint style={flex.shrink}>{who}</Hint>
            <MemberBadges member={other} />
          </Row>
        </Column>
      </Row>
      <Row wrap>
        <Text variant="price">{formatPrice(escrow.amount, escrow.currency)}</Text>
        <Hint style={flex.grow}>{formatDate(escrow.createdAt)}</Hint>
        <StateBadge state={escrow.state} />
      </Row>
    </Card>
  );
}

export function TransactionsScreen() {
  const { t } = useTranslation('escrow', { keyPrefix: 'transactions' });
  const escrows = useApiPages('listEscrows', { query: {} });
  const browse = { label: t('browse'), onPress: () => router.dismissTo('/market') };
  return (
    <Screen title={t('title')}>
      <PagedList
        query={escrows}
        renderItem={({ item }) => <TransactionRow escrow={item} />}
        empty={<EmptyState icon="receipt-outline" title={t('empty')} hint={t('emptyHint')} action={browse} />}
      />
    </Screen>
  );
}
