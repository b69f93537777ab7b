import type { AdminAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Column, Hint, ProgressBar, Text } from '@/shared/ui';
import { viewsText } from './words';

export function AdProgress({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation('adAdmin');
  const { totalViews, totalCap, viewsToday, dailyCap } = ad;

  const total = viewsText(totalViews, totalCap);
  return (
    <Column gap="xs">
      <Text variant="label">
        {total} · {t('clicks', { count: ad.totalClicks })}
      </Text>
      {totalCap !== null && <ProgressBar value={totalViews / totalCap} label={total} />}
      <Hint>{t('progress.today', { views: viewsText(viewsToday, dailyCap) })}</Hint>
    </Column>
  );
}
