import { FEE_PERCENT, type Escrow } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatPrice } from '@/shared/format';
import { Column, Divider, KeyValueRow } from '@/shared/ui';

interface BreakdownProps extends Pick<Escrow, 'amount' | 'fee' | 'currency'> {
  forSeller: boolean;
}

export function Breakdown({ amount, fee, currency, forSeller }: BreakdownProps) {
  const { t } = useTranslation('escrow');
  return (
    <Column gap="sm">
      <KeyValueRow label={t('amount')} value={formatPrice(amount, currency)} />
      <KeyValueRow label={t('fee', { percent: FEE_PERCENT })} value={formatPrice(-fee, currency)} />
      <Divider />
      <KeyValueRow
        strong
        label={t(forSeller ? 'ownPayout' : 'payout')}
        value={formatPrice(amount - fee, currency)}
      />
    </Column>
  );
}
