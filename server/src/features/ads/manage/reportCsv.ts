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
  hides: { en: 'Hides', es: 'Ocultaciones' },
  reports: { en: 'Reports', es: 'Denuncias' },
  allAds: { en: 'All ads', es: 'Todos los anuncios' },
  subtotal: { en: 'Subtotal', es: 'Subtotal' },
  total: { en: 'Total', es: 'Total' },
} satisfies Record<string, Wording>;

const cells = (figures: AdFigures) =>
  AD_FIGURES.map((name) => {
    const value = figures[name];
    return name === 'clickRate' && value !== null ? `${(value * 100).toFixed(2)}%` : value;
  });

/** A row for each day, one for each ad if there are several, and the total. */
export function reportCsv({ advertiser, days, ads, totals }: AdReport, language: Language): string {
  const word = (name: keyof typeof WORDS) => WORDS[name][language];
  const [onlyAd] = ads.length === 1 ? ads : [];
  const subject = onlyAd?.text ?? word('allAds');
  return stringify(
    [
      (['advertiser', 'ad', 'day', ...AD_FIGURES] as const).map(word),
      ...days.map((figures) => [advertiser, subject, figures.day, ...cells(figures)]),
      ...(onlyAd ? [] : ads).map((ad) => [advertiser, ad.text, word('subtotal'), ...cells(ad)]),
      [advertiser, subject, word('total'), ...cells(totals)],
    ],
    // Excel needs the mark to read accents, and where it splits on semicolons, one must not start a new cell.
    { bom: true, record_delimiter: 'windows', escape_formulas: true, quoted_match: /;/ },
  );
}
