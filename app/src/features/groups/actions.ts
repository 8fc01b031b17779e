import type { RouteInput } from '@boat-logging/core/api/route';
import type { Group, Membership } from '@boat-logging/core/groups/group';
import { formatInviteCode } from '@boat-logging/core/groups/invite-code';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Account } from '../../runtime/account';
import { invalidateRoutes } from '../realtime/invalidate-routes';

const BOAT_SYNC_TIMEOUT_MS = 5 * SECOND_MS;

function refreshGroups({ queryClient }: Account): Promise<void> {
  return invalidateRoutes(queryClient, [groupRoutes.getGroups, groupRoutes.getGroup]);
}

async function saveMembership(
  account: Account,
  { boatId }: Partial<Membership>,
  sendRequest: () => Promise<Group>,
): Promise<Group> {
  // A boat that was just added may not have reached the server.
  if (boatId) await account.sync.requestSyncWithin(BOAT_SYNC_TIMEOUT_MS);
  const group = await sendRequest();
  await refreshGroups(account);
  if (group.isPositionShared && group.boatId) account.publisher.publishOnce(group.boatId);
  return group;
}

export function createGroup(
  account: Account,
  body: RouteInput<typeof groupRoutes.createGroup>['body'],
): Promise<Group> {
  return saveMembership(account, body, () =>
    account.api.sendRequest(groupRoutes.createGroup, { body }),
  );
}

export function joinGroup(
  account: Account,
  body: RouteInput<typeof groupRoutes.joinGroup>['body'],
): Promise<Group> {
  return saveMembership(account, body, () =>
    account.api.sendRequest(groupRoutes.joinGroup, { body }),
  );
}

export function updateMembership(account: Account, id: string, body: Partial<Membership>) {
  return saveMembership(account, body, () =>
    account.api.sendRequest(groupRoutes.updateMembership, { params: { id }, body }),
  );
}

export async function renewInviteCode(account: Account, id: string): Promise<void> {
  await account.api.sendRequest(groupRoutes.renewInviteCode, { params: { id }, body: {} });
  await refreshGroups(account);
}

export async function removeGroupMember(account: Account, id: string, userId: string) {
  await account.api.sendRequest(groupRoutes.removeGroupMember, { params: { id, userId } });
  void refreshGroups(account);
}

export function shareInviteCode({ services }: Account, { name, inviteCode }: Group) {
  return services.shareSheet.shareText(
    `Join ${name} on Boat Logging. Open Community, then Groups, and enter the code ${formatInviteCode(inviteCode)}`,
  );
}
