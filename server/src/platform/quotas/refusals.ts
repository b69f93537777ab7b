import type { Wording } from '@marketplace/contract';
import { DAY, HOUR, MINUTE, SECOND } from '../clock';
import { reason, Refusal } from '../refusal';

function inWords(ms: number): Wording {
  const [count, unit] = ms > HOUR ? [ms / HOUR, 'hour' as const] : [ms / MINUTE, 'minute' as const];
  const say = (language: string) => new Intl.RelativeTimeFormat(language).format(Math.ceil(count), unit);
  return { en: say('en'), es: say('es') };
}

/** `what` follows the limit's number, as in "100 new listings". */
export function refuseUntilTomorrow(now: Date, limit: number, what: Wording): Refusal {
  const waitMs = DAY - (now.getTime() % DAY);
  const wait = inWords(waitMs);
  return new Refusal({
    ...reason(429, 'quota_reached', {
      en: `You've reached the daily limit of ${limit} ${what.en}. It lifts ${wait.en}`,
      es: `Has alcanzado el límite diario de ${limit} ${what.es}. Se restablece ${wait.es}`,
    }),
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
  });
}
