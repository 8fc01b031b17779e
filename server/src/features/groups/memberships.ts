import { sql } from 'kysely';
import type { Group, Membership } from '@boat-logging/core/groups/group';
import type { groupRoutes } from '@boat-logging/core/groups/routes';
import { requireGroupOwner, requireOwnBoat } from '../../access/group-access';
import type { Database, DatabaseTransaction } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { changeGroup, publishGroupChange } from './group-changes';
import { replaceInviteCode } from './invite-codes';
import { getGroupMemberIds } from './queries';
import type { GroupMemberRow } from './tables';

function getMembershipUpdate({ boatId, isPositionShared }: Membership, now: number) {
  const sharedSince = sql<number>`case
    when group_members.boat_id = ${boatId} and group_members.is_position_shared = ${isPositionShared}
    then group_members.shared_since else ${now}
  end`;
  return { boatId, isPositionShared, sharedSince };
}

/** An existing member keeps their `joinedAt`. */
export async function saveMembership(
  transaction: DatabaseTransaction,
  member: Omit<GroupMemberRow, 'sharedSince'>,
) {
  const { groupId, userId, joinedAt } = member;
  await transaction
    .insertInto('groupMembers')
    .values({ ...member, sharedSince: joinedAt })
    .onConflict((conflict) =>
      conflict.columns(['groupId', 'userId']).doUpdateSet(getMembershipUpdate(member, joinedAt)),
    )
    .execute();
  await publishGroupChange(transaction, groupId, userId);
}

export function updateMembership(
  { database, clock }: ServerServices,
  request: RouteRequest<typeof groupRoutes.updateMembership>,
): Promise<Group> {
  const { userId, body } = request;
  return changeGroup(database, request, async (transaction, group) => {
    await requireOwnBoat(transaction, userId, body.boatId);
    const updatedGroup = { ...group, ...body };
    await transaction
      .updateTable('groupMembers')
      .set(getMembershipUpdate(updatedGroup, clock.now()))
      .where('groupId', '=', group.id)
      .where('userId', '=', userId)
      .execute();
    await publishGroupChange(transaction, group.id, userId);
    return updatedGroup;
  });
}

/** The member who joined first becomes the owner. A group without members is deleted. */
async function replaceOwner(transaction: DatabaseTransaction, groupId: string) {
  const [ownerId] = await getGroupMemberIds(transaction, groupId);
  if (ownerId) {
    await transaction.updateTable('groups').set({ ownerId }).where('id', '=', groupId).execute();
  } else {
    await transaction.deleteFrom('groups').where('id', '=', groupId).execute();
  }
}

/** Returns false if the user is not a member. The caller holds the group's lock. */
export async function deleteGroupMember(
  transaction: DatabaseTransaction,
  groupId: string,
  userId: string,
): Promise<boolean> {
  const group = await transaction
    .deleteFrom('groupMembers')
    .using('groups')
    .whereRef('groups.id', '=', 'groupId')
    .where((eb) => eb.and({ groupId, userId }))
    .returning('ownerId')
    .executeTakeFirst();
  if (!group) return false;
  if (group.ownerId === userId) await replaceOwner(transaction, groupId);
  await publishGroupChange(transaction, groupId, userId);
  return true;
}

export function removeGroupMember(
  database: Database,
  request: RouteRequest<typeof groupRoutes.removeGroupMember>,
): Promise<void> {
  const memberId = request.params.userId;
  const isLeaving = memberId === request.userId;
  return changeGroup(database, request, async (transaction, group) => {
    if (!isLeaving) requireGroupOwner(group, request.userId);
    const wasMember = await deleteGroupMember(transaction, group.id, memberId);
    // Otherwise the removed member could join again with the code that they know.
    if (wasMember && !isLeaving) await replaceInviteCode(transaction, group.id);
  });
}
