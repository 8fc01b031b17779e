import { profileRoutes } from '@boat-logging/core/profiles/routes';
import type { Account } from '../../runtime/account';
import { invalidatePosts } from '../feed/actions';

export async function setUserFollowed(account: Account, id: string, isFollowed: boolean) {
  const route = isFollowed ? profileRoutes.followUser : profileRoutes.unfollowUser;
  await account.api.sendRequest(route, { params: { id } });
  invalidatePosts(account);
  for (const { url } of [profileRoutes.getProfile, profileRoutes.getFollows]) {
    await account.queryClient.invalidateQueries({ queryKey: [url] });
  }
}
