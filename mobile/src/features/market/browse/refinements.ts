import { issue, LISTING_TYPES, listingQuery, type ListingFilters } from '@marketplace/contract';
import { z } from 'zod';
import { readMoney, typedMoney } from '@/shared/ui';
import { ownCurrency } from '../habits';

/** The filters that the sheet sets. */
export type Refinements = Pick<ListingFilters, 'type' | 'currency' | 'minPrice' | 'maxPrice' | 'km'>;

export const refinementsForm = z
  .object({
    type: z.enum(LISTING_TYPES).nullable(),
    currency: z.string(),
    minPrice: z.string(),
    maxPrice: z.string(),
    km: z.number().nullable(),
  })
  .transform((typed, context): z.input<typeof listingQuery> => {
    const [minPrice, maxPrice] = (['minPrice', 'maxPrice'] as const).map((name) => {
      if (!typed[name].trim()) return undefined;
      const { amount, problem } = readMoney(typed[name], typed.currency);
      if (problem) context.addIssue(issue(problem, [name]));
      return amount;
    });
    const currency = (minPrice ?? maxPrice) === undefined ? undefined : typed.currency;
    return { type: typed.type ?? undefined, currency, minPrice, maxPrice, km: typed.km ?? undefined };
  })
  .pipe(listingQuery)
  .transform(({ type, currency, minPrice, maxPrice, km }): Refinements => ({
    type,
    currency,
    minPrice,
    maxPrice,
    km,
  }));

export function typedRefinements(applied: Refinements) {
  const { type = null, currency = ownCurrency(), minPrice, maxPrice, km = null } = applied;
  const typed = (amount?: number) => (amount === undefined ? '' : typedMoney(amount, currency));
  return { type, currency, minPrice: typed(minPrice), maxPrice: typed(maxPrice), km };
}
