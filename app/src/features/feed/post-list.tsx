import type { Post } from '@boat-logging/core/feed/post';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { ComponentProps } from 'react';
import { useNow } from '../../hooks/use-now';
import { PagedList } from '../../ui/paged-list';
import { PostRow } from './post-row';

export function PostList(list: Omit<ComponentProps<typeof PagedList<Post>>, 'renderItem'>) {
  const now = useNow(MINUTE_MS);
  return <PagedList {...list} renderItem={({ item }) => <PostRow post={item} now={now} />} />;
}
