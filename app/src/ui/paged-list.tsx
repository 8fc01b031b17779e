import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, type FlatListProps } from 'react-native';
import { useAction } from '../hooks/use-action';
import { Button } from './button';
import { QueryState } from './query-state';

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

/** Shows that a page is loading, and retries one that failed. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Load more"
      variant="plain"
      isBusy={query.isFetching}
      onPress={() => loadNextPage(query)}
    />
  );
}

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** From `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A list that loads its next page near its end, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({ query, ...list }: PagedListProps<Item>) {
  const [refreshList, isRefreshing] = useAction(() => query.refetch());
  return (
    <QueryState query={query}>
      {(items) => (
        <FlatList
          data={items}
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshList}
          onEndReached={() => loadNextPage(query)}
          ListFooterComponent={<NextPageButton query={query} />}
          {...list}
        />
      )}
    </QueryState>
  );
}
