import type { Page } from '@marketplace/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { pagesKey, type ItemOf, type PagedName } from './queries';
import { queryClient } from './queryClient';

/** A thing's card from the lists that the app holds, to show while the whole of it loads. */
export const findCard = <Name extends PagedName>(lists: Name[], id: string) =>
  lists
    .flatMap((name) =>
      queryClient.getQueriesData<InfiniteData<Page<ItemOf<Name> & { id: string }>>>({
        queryKey: pagesKey(name),
      }),
    )
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((card) => card.id === id);
