import { createDrafts, NEW_RECORD } from '@/features/editing';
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
export const ownCurrency = () => listingHabits.getState().lastCurrency ?? defaultCurrency();
