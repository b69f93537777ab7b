import type { AdminAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '@/shared/ui';

export function AdProgress({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation('adAdmin');
  const { totalViews, totalCap, viewsToday, dailyCap } = ad;
  const total = totalCap
    ? t('progress.ofCap', { views: totalViews, count: totalCap })
    : t('views', { count: totalViews });
  const today = t(dailyCap ? 'progress.todayOfCap' : 'progress.today', { views: viewsToday, cap: dailyCap });
  return (
    <Column gap="xs">
      <Text variant="label">{total}</Text>
      {totalCap !== null && <ProgressBar value={totalViews / totalCap} label={total} />}
      <Text variant="small" tone="secondary">
        {today} · {t('clicks', { count: ad.totalClicks })}
      </Text>
    </Column>
  );
}
