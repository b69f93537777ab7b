import { escrowReference, isolate, type Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { formatPrice, memberName } from '@/shared/format';
import { Card, EmptyState, flex, Hint, PagedList, Row, Screen, Text } from '@/shared/ui';
import { DisputeWords, Subject } from '../parts';
import { StateBadge } from '../StateBadge';

export const DisputeSummary = ({ escrow }: { escrow: Escrow }) => (
  <>
    <Row wrap>
      <Text variant="heading" heading={false} tone="primary" style={flex.grow}>
        {formatPrice(escrow.amount, escrow.currency)}
      </Text>
      <StateBadge state={escrow.state} />
    </Row>
    <Subject escrow={escrow} />
    <DisputeWords escrow={escrow} />
  </>
);

function DisputeCard({ escrow }: { escrow: Escrow }) {
  const names = [escrow.buyer, escrow.seller].map((party) => isolate(memberName(party)));
  return (
    <Card role="link" href={`/admin/disputes/${escrow.id}`}>
      <DisputeSummary escrow={escrow} />
      <Hint>{[escrowReference(escrow.id), ...names].join(' · ')}</Hint>
    </Card>
  );
}

export function DisputesScreen() {
  const { t } = useTranslation('escrow', { keyPrefix: 'disputes' });
  const disputes = useApiPages('listDisputes', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={disputes}
        renderItem={({ item }) => <DisputeCard escrow={item} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('empty')}
            hint={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}
