import { isInUse } from '@marketplace/contract';
import { useEffect } from 'react';
import { createDrafts, NEW_RECORD } from '@/features/editing';
import { useApiQuery } from '@/services/api';
import { createAccountStore } from '@/store/accountStore';
import { defaultCurrency } from './CurrencyButton';
import type { ListingDraft } from './editor/listingForm';

export const drafts = createDrafts<ListingDraft>('listingDrafts');

interface Habits {
  lastCurrency?: string;
}

export const listingHabits = createAccountStore(
  'listingDraft',
  (): Habits => ({}),
  ({ draft, lastCurrency }: Habits & { draft?: ListingDraft }) => {
    if (draft) void drafts.setState({ [NEW_RECORD]: { edits: draft } });
    return { lastCurrency };
  },
);

/** The one that the member last listed in, or else the community's or the device's. */
export function ownCurrency(): string {
  const { lastCurrency } = listingHabits.getState();
  return lastCurrency && isInUse(lastCurrency) ? lastCurrency : defaultCurrency();
}

/** On a device that the member has not listed from, learns the currency of their newest listing. */
export function useCurrencyHabit() {
  const enabled = listingHabits((known) => !known.lastCurrency);
  const { data } = useApiQuery(
    'listMyListings',
    { query: { limit: 1 } },
    { enabled, quiet: true, refetchInterval: false },
  );
  // A saved answer may be older than what this device knows.
  const lastCurrency = enabled ? data?.items[0]?.currency : undefined;
  useEffect(() => {
    if (lastCurrency) void listingHabits.setState({ lastCurrency });
  }, [lastCurrency]);
}
