import { profileRoutes } from '@boat-logging/core/profiles/routes';
import type { Account } from '../../runtime/account';
import { invalidatePosts } from '../feed/actions';
import { invalidateRoutes } from '../realtime/invalidate-routes';

export async function setUserFollowed(account: Account, id: string, isFollowed: boolean) {
  const route = isFollowed ? profileRoutes.followUser : profileRoutes.unfollowUser;
  await account.api.sendRequest(route, { params: { id } });
  invalidatePosts(account);
  await invalidateRoutes(account.queryClient, [profileRoutes.getProfile, profileRoutes.getFollows]);
}
