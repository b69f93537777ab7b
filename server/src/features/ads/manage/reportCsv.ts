import {
  AD_FIGURES,
  type AdFigures,
  type AdReport,
  type Language,
  type Wording,
} from '@marketplace/contract';
import { stringify } from 'csv-stringify/sync';

const WORDS = {
  advertiser: { en: 'Advertiser', es: 'Anunciante' },
  ad: { en: 'Ad', es: 'Anuncio' },
  day: { en: 'Day', es: 'Día' },
  served: { en: 'Served', es: 'Servidos' },
  views: { en: 'Views', es: 'Vistas' },
  clicks: { en: 'Clicks', es: 'Clics' },
  clickRate: { en: 'Click rate', es: 'Tasa de clics' },
  reach: { en: 'Reach', es: 'Alcance' },
  hides: { en: 'Hides', es: 'Ocultado' },
  reports: { en: 'Reports', es: 'Denuncias' },
  timeZone: { en: 'Time zone', es: 'Zona horaria' },
  allAds: { en: 'All ads', es: 'Todos los anuncios' },
  version: { en: 'Version', es: 'Versión' },
  subtotal: { en: 'Subtotal', es: 'Subtotal' },
  total: { en: 'Total', es: 'Total' },
} satisfies Record<string, Wording>;

/** A spreadsheet that writes decimals with a comma splits columns at semicolons. */
const MARKS = {
  en: { column: ',', decimal: '.' },
  es: { column: ';', decimal: ',' },
} satisfies Record<Language, object>;

/** A row for each day, one for each ad and each version where there are several, and the total. */
export function reportCsv(report: AdReport, language: Language): string {
  const { advertiser, days, ads, versions, totals, timeZones } = report;
  const { column, decimal } = MARKS[language];
  const word = (name: keyof typeof WORDS) => WORDS[name][language];
  const row = (subject: string, period: string, figures: Partial<AdFigures>) => [
    advertiser,
    subject,
    period,
    ...AD_FIGURES.map((name) => {
      const value = figures[name];
      const isRate = name === 'clickRate' && typeof value === 'number';
      return isRate ? `${(value * 100).toFixed(2).replace('.', decimal)}%` : value;
    }),
    timeZones.join(' '),
  ];

  const [onlyAd] = ads.length === 1 ? ads : [];
  const subject = onlyAd?.text ?? word('allAds');
  const hasSeveral = (adId: string) => versions.filter((version) => version.adId === adId).length > 1;
  return stringify(
    [
      (['advertiser', 'ad', 'day', ...AD_FIGURES, 'timeZone'] as const).map(word),
      ...days.map((figures) => row(subject, figures.day, figures)),
      ...versions
        .filter(({ adId }) => hasSeveral(adId))
        .map((version) => row(version.text, `${word('version')} ${version.number}`, version)),
      ...(onlyAd ? [] : ads).map((ad) => row(ad.text, word('subtotal'), ad)),
      row(subject, word('total'), totals),
    ],
    // Excel needs the mark to read accents. Quotes keep a name whole where it splits on the other sign.
    {
      bom: true,
      delimiter: column,
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: /;|,(?!\d\d%$)/,
    },
  );
}
