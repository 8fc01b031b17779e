import type { Post } from '@boat-logging/core/feed/post';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { ComponentProps } from 'react';
import { useNow } from '../../hooks/use-now';
import { PagedList } from '../../ui/paged-list';
import { PostRow } from './post-row';

/** In screens. Every mounted post downloads its photos, and the default is 21. */
const WINDOW_SIZE = 5;

export function PostList(list: Omit<ComponentProps<typeof PagedList<Post>>, 'renderItem'>) {
  const now = useNow(MINUTE_MS);
  return (
    <PagedList
      {...list}
      windowSize={WINDOW_SIZE}
      renderItem={({ item }) => <PostRow post={item} now={now} />}
    />
  );
}
