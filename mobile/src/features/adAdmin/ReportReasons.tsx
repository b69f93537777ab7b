import type { ReportedAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { formatNumber } from '@/shared/format';
import { Card, Text } from '@/shared/ui';

export function Reasons({ reasons }: Pick<ReportedAd, 'reasons'>) {
  const { t } = useTranslation('ads');
  return reasons.map(({ reason, count }) => (
    <Text key={reason} variant="bodyStrong">
      {formatNumber(count)} × {t(`report.${reason}`)}
    </Text>
  ));
}

/** Everything that members have reported of an ad, which outlasts the queue. */
export function ReportReasons({ id }: { id: string }) {
  const { t } = useTranslation('adShops');
  const reasons = useApiQuery('listAdReportReasons', { params: { id } }).data?.items;
  if (!reasons?.length) return null;
  return (
    <Card>
      <Text variant="label" tone="secondary">
        {t('reasons')}
      </Text>
      <Reasons reasons={reasons} />
    </Card>
  );
}
