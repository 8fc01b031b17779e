import { feedRoutes } from '@boat-logging/core/feed/routes';
import { requireFeedEnabled } from '../../access/feed-access';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { deletePost, savePost } from './change-posts';
import { getAuthorPage, getFeedPage, getPost } from './queries';

export function registerFeedRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  const { database } = services;
  const registerFeedRoute: RegisterRoute = (route, handleRequest) =>
    registerRoute(route, (request) => {
      requireFeedEnabled(services);
      return handleRequest(request);
    });

  registerFeedRoute(feedRoutes.getFeed, ({ userId, query }) =>
    getFeedPage(database, userId, query.cursor),
  );
  registerFeedRoute(feedRoutes.getAuthorPosts, ({ userId, params, query }) =>
    getAuthorPage(database, userId, params.id, query.cursor),
  );
  registerFeedRoute(feedRoutes.getPost, ({ userId, params }) =>
    getPost(database, userId, params.id),
  );
  registerFeedRoute(feedRoutes.savePost, async (request) => {
    await savePost(services, request);
    return {};
  });
  registerFeedRoute(feedRoutes.deletePost, async (request) => {
    await deletePost(services, request);
    return {};
  });
}
