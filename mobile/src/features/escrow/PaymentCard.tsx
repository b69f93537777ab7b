import { partyActions, partyOf, type Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/services/api';
import { formatPrice } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Card,
  Column,
  Divider,
  errorMessage,
  flex,
  Hint,
  Icon,
  Loading,
  Row,
  Skeleton,
  Text,
} from '@/shared/ui';
import { useMe } from '@/store/session';
import { StateBadge } from './StateBadge';
import { usePayments } from './usePayments';

const CARD_WIDTH = 260;

function Terms({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow');
  return (
    <Column gap="xxs">
      <Text variant="heading" heading={false} tone="primary">
        {formatPrice(escrow.amount, escrow.currency)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {escrow.title || t('untitled')}
      </Text>
      <Hint numberOfLines={3}>{escrow.description}</Hint>
    </Column>
  );
}

/** A payment request in a conversation. */
export function PaymentCard({ escrowId }: { escrowId: string }) {
  const { t } = useTranslation('escrow');
  const { data: escrow, error } = useApiQuery('getEscrow', { params: { id: escrowId } });
  const { id: ownId } = useMe();
  const party = escrow && partyOf(escrow, ownId);
  const payable = usePayments() && party && partyActions(escrow.state, party).includes('pay');

  return (
    <Card href={`/escrow/${escrowId}`} style={styles.card}>
      <Row wrap style={flex.spread}>
        <Text variant="label" tone="secondary">
          {t('card.title')}
        </Text>
        {escrow && <StateBadge state={escrow.state} />}
      </Row>
      {escrow && <Terms escrow={escrow} />}
      {!escrow && error && (
        <Text variant="small" tone="danger">
          {errorMessage(error)}
        </Text>
      )}
      {!escrow && !error && (
        <Loading>
          <Skeleton height={space.xxxl + space.xs} />
        </Loading>
      )}
      <Divider />
      <Row style={flex.spread}>
        <Text variant="label" tone="accent">
          {t(payable ? 'card.pay' : 'card.open')}
        </Text>
        <Icon name="chevron-forward" size="sm" tone="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, maxWidth: '100%', gap: space.sm, padding: space.md },
});
