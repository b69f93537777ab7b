import type { EscrowState } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import type { Tint } from '@/shared/tokens';
import { Badge, type IconName } from '@/shared/ui';

export const STATE_LOOKS: Record<EscrowState, { tone: Tint; icon: IconName }> = {
  requested: { tone: 'warning', icon: 'time' },
  funded: { tone: 'info', icon: 'lock-closed' },
  delivered: { tone: 'info', icon: 'cube' },
  released: { tone: 'success', icon: 'checkmark-circle' },
  disputed: { tone: 'danger', icon: 'alert-circle' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'neutral', icon: 'hourglass' },
};

export function StateBadge({ state }: { state: EscrowState }) {
  const { t } = useTranslation('escrow');
  return <Badge label={t(`states.${state}`)} {...STATE_LOOKS[state]} />;
}
