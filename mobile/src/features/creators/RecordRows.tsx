import { CREATOR_METRICS, type CreatorRecord } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatPrice } from '@/shared/format';
import { Column, KeyValueRow, Text } from '@/shared/ui';

export function RecordRows({ record }: { record: CreatorRecord | null }) {
  const { t } = useTranslation('creators');
  if (!record) return <Text tone="secondary">{t('noRecords')}</Text>;
  return (
    <Column gap="xs">
      {CREATOR_METRICS.map((metric) => (
        <KeyValueRow
          key={metric}
          label={t(`metrics.${metric}`)}
          value={formatNumber(record.metrics[metric])}
        />
      ))}
      <KeyValueRow
        strong
        tone="success"
        label={t('earned')}
        value={formatPrice(record.earnings, record.currency)}
      />
    </Column>
  );
}
