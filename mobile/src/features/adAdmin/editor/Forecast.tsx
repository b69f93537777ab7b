import { OPEN_FORECAST_DAYS, type AdForecast } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { formatNumber } from '@/shared/format';
import { Notice, useDebounced } from '@/shared/ui';
import { forecastTermsOf, type AdForm } from './adForm';

function Answer({ forecast, hasEnd }: { forecast: AdForecast; hasEnd: boolean }) {
  const { t } = useTranslation('adDelivery');
  const { market, matching, sold, available, fits, cause } = forecast;
  const why = cause && t(`causes.${cause}`);
  if (market === null || matching === null || available === null) {
    const message = [t('noForecast'), why].filter(Boolean).join(' ');
    return <Notice tone={cause ? 'warning' : 'neutral'} title={t('forecast.unknown')} message={message} />;
  }
  const share = formatNumber(matching / market, { style: 'percent' });
  const sentences = [
    t('forecast.figures', { matching, sold, available }),
    !hasEnd && t('forecast.openEnded', { days: OPEN_FORECAST_DAYS }),
    matching < market && t('forecast.narrow', { share }),
    why,
  ];
  const isJudged = hasEnd && fits !== null;
  return (
    <Notice
      tone={cause ? 'warning' : isJudged ? 'success' : 'info'}
      title={
        isJudged
          ? t(fits ? 'forecast.fits' : 'forecast.tooMuch')
          : t('forecast.available', { count: available })
      }
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** What the dates and audience in the form should bring, before anything is saved. */
export function Forecast({ form, adId }: { form: AdForm; adId?: string }) {
  const { t } = useTranslation('adDelivery', { keyPrefix: 'forecast' });
  const terms = useDebounced(useWatch({ control: form.control, compute: forecastTermsOf }));
  const { data, isError, refetch } = useApiQuery(
    'forecastAd',
    { body: { ...terms, adId } },
    { quiet: true, enabled: terms !== null },
  );
  if (!terms) return <Notice tone="neutral" message={t('unfinished')} />;
  if (isError) {
    return (
      <Notice
        tone="warning"
        message={t('failed')}
        action={{ label: t('retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!data) return <Notice tone="neutral" message={t('loading')} />;
  return <Answer forecast={data} hasEnd={terms.endsAt !== null} />;
}
