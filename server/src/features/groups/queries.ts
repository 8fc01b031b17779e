import { sql } from 'kysely';
import type { Group } from '@boat-logging/core/groups/group';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { matchBlockBetween } from '../../access/community-access';
import type { Database } from '../../database/connect';
import { createNotFoundError } from '../../http/request-error';
import { boatColumn, positionColumn } from '../nearby/vessel-columns';

/** The fix that a phone publishes when sharing starts can be dated slightly before that. */
const FIX_TIME_TOLERANCE_MS = MINUTE_MS;

/** `boatMembers` is absent if the member chose no boat, or no longer belongs to it. */
function selectMemberships(database: Database) {
  return database
    .selectFrom('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .leftJoin('boatMembers', (join) =>
      join
        .onRef('boatMembers.boatId', '=', 'groupMembers.boatId')
        .onRef('boatMembers.userId', '=', 'groupMembers.userId')
        .on('boatMembers.leftAt', 'is', null),
    );
}

function selectGroups(database: Database, userId: string) {
  const memberCount = sql<number>`(select count(*) from group_members where group_id = groups.id)`;
  return selectMemberships(database)
    .select(['groups.id', 'ownerId', 'name', 'description', 'inviteCode'])
    .select(['boatMembers.boatId', 'isPositionShared', memberCount.as('memberCount')])
    .where('groupMembers.userId', '=', userId);
}

export function getGroups(database: Database, userId: string): Promise<Group[]> {
  return selectGroups(database, userId).orderBy('groupMembers.joinedAt', 'desc').execute();
}

/** Throws a 404 unless `userId` is a member. */
export function getGroup(database: Database, userId: string, groupId: string): Promise<Group> {
  return selectGroups(database, userId)
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow(() => createNotFoundError('You are not in this group'));
}

/**
 * Empty unless `viewerId` is a member. Blocked and suspended members are listed only for the owner,
 * who must be able to remove them, and never with a position. One who blocks the owner is anonymous.
 */
export async function getGroupVessels(
  database: Database,
  viewerId: string,
  groupId: string,
): Promise<Vessel[]> {
  const isVisible = sql<boolean>`(
    users.suspended_at is null and not ${matchBlockBetween(viewerId, sql.ref('users.id'))}
  )`;
  const isAnonymous = sql<boolean>`exists (
    select from blocks where blocker_id = users.id and blocked_id = ${viewerId}
  )`;
  // An earlier fix was published for another audience.
  const earliestFixAt = sql<number>`group_members.shared_since - ${FIX_TIME_TOLERANCE_MS}`;
  const viewerGroupIds = database
    .selectFrom('groupMembers')
    .select('groupId')
    .where('userId', '=', viewerId);

  const rows = await selectMemberships(database)
    .innerJoin('users', 'users.id', 'groupMembers.userId')
    .leftJoin('boats', 'boats.id', 'boatMembers.boatId')
    .leftJoin('positions', (join) =>
      join
        .onRef('positions.userId', '=', 'users.id')
        .onRef('positions.boatId', '=', 'boats.id')
        .on('positions.updatedAt', '>=', earliestFixAt)
        .on('groupMembers.isPositionShared', '=', true)
        .on(isVisible),
    )
    .select([
      'users.id',
      'users.displayName',
      boatColumn,
      positionColumn,
      isAnonymous.as('isAnonymous'),
    ])
    .where('groups.id', '=', groupId)
    .where('groups.id', 'in', viewerGroupIds)
    .where((eb) => eb.or([isVisible, eb('groups.ownerId', '=', viewerId)]))
    .orderBy('groupMembers.joinedAt')
    .execute();
  return rows.map(({ isAnonymous, ...vessel }) =>
    isAnonymous
      ? { id: vessel.id, displayName: '', boat: null, position: null, isAnonymous }
      : vessel,
  );
}

/** The members who receive what `senderId` writes to the group. */
export function selectGroupRecipients(database: Database, groupId: string, senderId: string) {
  return database
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('userId', '!=', senderId)
    .where((eb) => eb.not(matchBlockBetween(senderId, eb.ref('userId'))));
}

/** In the order of joining. */
export async function getGroupMemberIds(database: Database, groupId: string): Promise<string[]> {
  const members = await database
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .orderBy('joinedAt')
    .execute();
  return members.map(({ userId }) => userId);
}
