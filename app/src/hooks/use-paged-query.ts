import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useIsFocused } from 'expo-router';
import { shouldRetry } from './use-server-query';

interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

function flattenPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item, unknown>>) {
  const items = pages.flatMap((page) => page.items);
  return uniqBy(items, (item) => item.id);
}

/** `useServerQuery` for a list with keyset paging. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item extends { id: string }, Cursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor | undefined) => Promise<Page<Item, Cursor>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, { cursor?: Cursor }>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam.cursor),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: flattenPages,
    retry: shouldRetry,
    subscribed: useIsFocused(),
  });
}
