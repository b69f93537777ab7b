import { partyOf, RESOLUTION_NOTE, type DisputeResolution, type Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call, useApiPages } from '@/services/api';
import { formatPrice } from '@/shared/format';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Notice,
  PagedList,
  promptText,
  Row,
  Screen,
  showToast,
  Text,
} from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { DisputeWords, PartyRow, Subject } from './parts';
import { StateBadge } from './StateBadge';
import { Timeline } from './Timeline';

function Verdicts({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow', { keyPrefix: 'disputes' });
  const online = useOnline();

  async function decide(outcome: DisputeResolution['outcome']) {
    const amount = formatPrice(outcome === 'released' ? escrow.payout : escrow.amount, escrow.currency);
    const decided = await promptText({
      title: t(`${outcome}.title`, { amount }),
      label: t('note'),
      submitLabel: t(`${outcome}.submit`),
      limits: RESOLUTION_NOTE,
      onSubmit: (note) => call('resolveDispute', { params: { id: escrow.id }, body: { outcome, note } }),
    });
    if (decided) showToast(t(`${outcome}.done`));
  }

  return (
    <Row wrap>
      {(['refunded', 'released'] as const).map((outcome) => (
        <Button
          key={outcome}
          label={t(`${outcome}.action`)}
          variant="outline"
          size="small"
          disabled={!online}
          style={styles.grow}
          onPress={() => void decide(outcome)}
        />
      ))}
    </Row>
  );
}

function DisputeCard({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('escrow');
  const isOwn = partyOf(escrow, useMe().id);
  return (
    <Card>
      <Row wrap>
        <Text variant="heading" heading={false} tone="primary" style={styles.grow}>
          {formatPrice(escrow.amount, escrow.currency)}
        </Text>
        <StateBadge state={escrow.state} />
      </Row>
      <Subject escrow={escrow} />
      <DisputeWords escrow={escrow} />
      <Divider />
      <PartyRow escrow={escrow} party="buyer" />
      <PartyRow escrow={escrow} party="seller" />
      <Divider />
      <Timeline state={escrow.state} events={escrow.events} />
      {isOwn ? <Notice message={t('disputes.own')} /> : <Verdicts escrow={escrow} />}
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
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DisputeCard escrow={item} />}
        empty={<EmptyState icon="scale-outline" tone="success" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
