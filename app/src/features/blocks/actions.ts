import { blockRoutes } from '@boat-logging/core/blocks/routes';
import type { Account } from '../../runtime/account';
import { evictNearbyVessel } from '../nearby/nearby-cache';

export async function setUserBlocked(
  { api, queryClient }: Account,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  const route = isBlocked ? blockRoutes.blockUser : blockRoutes.unblockUser;
  await api.sendRequest(route, { params: { id: userId } });
  if (isBlocked) evictNearbyVessel(queryClient, userId);
  // A block changes the result of nearly every community query.
  await queryClient.invalidateQueries();
}
