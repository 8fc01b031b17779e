import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, type FlatListProps } from 'react-native';
import { useAction } from '../hooks/use-action';
import { Button } from './button';
import { QueryState } from './query-state';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** From `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A list that loads its next page near its end, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({ query, ...list }: PagedListProps<Item>) {
  const [refreshList, isRefreshing] = useAction(() => query.refetch());

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const footer = query.hasNextPage ? (
    <Button label="Load more" variant="plain" isBusy={query.isFetching} onPress={loadNextPage} />
  ) : null;

  return (
    <QueryState query={query}>
      {(items) => (
        <FlatList
          data={items}
          contentContainerStyle={{ flexGrow: 1 }}
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshList}
          onEndReached={loadNextPage}
          ListFooterComponent={footer}
          {...list}
        />
      )}
    </QueryState>
  );
}
