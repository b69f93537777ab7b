import { partyActions, type Escrow, type EscrowParty, type PartyAction } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/services/api';
import { Button, Notice, Row } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useEscrowActions } from './useEscrowActions';
import { usePayments } from './usePayments';

const SIDE_ACTIONS: PartyAction[] = ['dispute', 'cancel'];
const CONFIRMATION_POLL_MS = 3000;

/** The confirmation normally comes as a frame. Asking as well covers a socket that is down. */
function AwaitingConfirmation({ escrowId }: { escrowId: string }) {
  const { t } = useTranslation('escrow');
  useApiQuery('getEscrow', { params: { id: escrowId } }, { refetchInterval: CONFIRMATION_POLL_MS });
  return <Notice icon="time" message={t('payment.confirming')} />;
}

export function EscrowActions({ escrow, party }: { escrow: Escrow; party: EscrowParty }) {
  const { t } = useTranslation('escrow');
  const online = useOnline();
  const { act, running, payment } = useEscrowActions(escrow, party);
  const unpayable = !usePayments() && escrow.state === 'requested';
  const actions = partyActions(escrow.state, party).filter((action) => action !== 'pay' || !unpayable);
  if (payment === 'paid') return <AwaitingConfirmation escrowId={escrow.id} />;

  return (
    <>
      {unpayable && <Notice tone="neutral" message={t('notSetUp')} />}
      {!online && <Notice tone="neutral" icon="cloud-offline" message={t('offline')} />}
      {online && payment && (
        <Notice tone="danger" title={t('payment.notCompleted')} message={t(`payment.${payment}`)} />
      )}
      <Row wrap>
        {actions.map((action) => (
          <Button
            key={action}
            label={t(`actions.${action}`)}
            variant={SIDE_ACTIONS.includes(action) ? 'secondary' : 'primary'}
            style={SIDE_ACTIONS.includes(action) ? styles.side : styles.main}
            busy={running === action}
            disabled={!online || (running !== undefined && running !== action)}
            onPress={() => act(action)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexShrink: 1 },
  side: { flexGrow: 1, flexShrink: 1 },
});
