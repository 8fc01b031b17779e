import { feedRoutes, type PostPage } from '@boat-logging/core/feed/routes';
import { useAccount } from '../../hooks/use-account';
import { usePagedQuery } from '../../hooks/use-paged-query';

function toListPage({ posts, nextCursor }: PostPage) {
  return { items: posts, nextCursor };
}

export function useFeed() {
  const { api } = useAccount();
  const route = feedRoutes.getFeed;
  return usePagedQuery([route.url], (cursor?: number) =>
    api.sendRequest(route, { query: { cursor } }).then(toListPage),
  );
}

export function useAuthorPosts(id: string) {
  const { api } = useAccount();
  const route = feedRoutes.getAuthorPosts;
  return usePagedQuery([route.url, id], (cursor?: number) =>
    api.sendRequest(route, { params: { id }, query: { cursor } }).then(toListPage),
  );
}
