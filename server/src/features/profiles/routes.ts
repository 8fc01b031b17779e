import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { requireFeedEnabled } from '../../access/feed-access';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { followUser, getFollows, unfollowUser } from './follows';
import { getProfileDetail } from './queries';

export function registerProfileRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  const { database } = services;
  registerRoute(profileRoutes.getProfile, ({ userId, params }) =>
    getProfileDetail(database, userId, params.id),
  );
  registerRoute(profileRoutes.getFollows, ({ userId }) => {
    requireFeedEnabled(services);
    return getFollows(database, userId);
  });
  registerRoute(profileRoutes.followUser, async ({ userId, params }) => {
    requireFeedEnabled(services);
    await followUser(database, userId, params.id);
    return {};
  });
  registerRoute(profileRoutes.unfollowUser, async ({ userId, params }) => {
    requireFeedEnabled(services);
    await unfollowUser(database, userId, params.id);
    return {};
  });
}
