import type { Page } from '@marketplace/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** The reader's page and the next one fill any screen. */
const PAGES_IN_REACH = 2;

/**
 * Where the reader is in a paged list, so that catching up costs two pages however far they have scrolled.
 * Pages above them wait until they scroll back, and pages below are dropped, to be loaded again as usual.
 */
export function readingPlace<Answer>(queryKey: QueryKey) {
  /** Unknown in a list that does not report its rows, which is then fetched whole. */
  let page: number | undefined;
  let firstFresh = 0;
  const held = () => queryClient.getQueryData<InfiniteData<Answer & Page<unknown>>>(queryKey);

  return {
    /** The page to show again without asking the server, if this cursor's lies above the reader. */
    pageAbove(cursor: string | undefined) {
      const { pages = [], pageParams = [] } = held() ?? {};
      const index = pageParams.findIndex((param) => (param ?? undefined) === (cursor ?? undefined));
      if (index < 0 || index >= Math.min(page ?? 0, pages.length - 1)) return undefined;
      firstFresh = index + 1;
      return pages[index];
    },

    /** Whether a catching up that has got this many pages can stop. */
    isCaughtUp: (count: number) =>
      count < (held()?.pages.length ?? 0) && count >= (page ?? Infinity) + PAGES_IN_REACH,

    /** Takes the rows in sight, from a FlashList or a FlatList. */
    follow: ({ viewableItems }: { viewableItems: { item: unknown }[] }) => {
      const inSight = viewableItems.map(({ item }) => item);
      const index =
        held()?.pages.findIndex(({ items }) => items.some((item) => inSight.includes(item))) ?? -1;
      if (index < 0) return;
      page = index;
      if (page >= firstFresh) return;
      firstFresh = 0;
      void queryClient.invalidateQueries({ queryKey, exact: true });
    },
  };
}
