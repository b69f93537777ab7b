import type { AdminLogEntry } from '@marketplace/contract';
import { formatNumber, formatPrice } from '@/shared/format';
import { i18n } from '@/shared/translations';

const SWITCHES = ['suspended', 'verified', 'creatorEligible'] as const;

/** What an entry decided, and over how much. */
export function logFacts({ details, money }: AdminLogEntry): string {
  const t = i18n.getFixedT(null, 'moderation', 'log');
  const outcomes: Record<string, string | undefined> = t('outcomes', { returnObjects: true });

  const { outcome, state, points, days, ...switches } = details;
  return [
    outcomes[outcome ?? state ?? ''],
    ...SWITCHES.map((name) => switches[name] !== undefined && t(`${name}.${switches[name] ? 'on' : 'off'}`)),
    points && t('points', { points: `${points > 0 ? '+' : ''}${formatNumber(points)}` }),
    days && t('days', { count: days }),
    money && formatPrice(money.amount, money.currency),
  ]
    .filter(Boolean)
    .join(' · ');
}
