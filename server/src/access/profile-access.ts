import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { matchBlockBetween } from './community-access';

/** The ids of the users who share a boat or a group with `userId`. It can include `userId`. */
export function selectPeerIds(userId: string) {
  return sql<string>`(
    select peer.user_id from boat_members own join boat_members peer using (boat_id)
    where own.user_id = ${userId} and own.left_at is null and peer.left_at is null
    union
    select peer.user_id from group_members own join group_members peer using (group_id)
    where own.user_id = ${userId}
  )`;
}

/** An SQL predicate that holds for the rows of `users` that `viewerId` may see and follow. */
export function matchFollowableUsers(viewerId: string) {
  return sql<boolean>`(
    users.id != ${viewerId} and users.suspended_at is null
    and (users.visibility = 'public' or users.id in ${selectPeerIds(viewerId)})
    and not ${matchBlockBetween(viewerId, sql.ref('users.id'))}
  )`;
}

/** A follow has no effect for as long as the followed user is hidden from the follower. */
export function selectFollowedIds(database: Database, followerId: string) {
  return database
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'follows.followedId')
    .select('users.id')
    .where('followerId', '=', followerId)
    .where(matchFollowableUsers(followerId));
}

export async function canFollowUser(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(matchFollowableUsers(viewerId))
    .executeTakeFirst();
  return user !== undefined;
}

export async function hasBlockedUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const block = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .executeTakeFirst();
  return block !== undefined;
}

async function hasReceivedMessageFrom(
  database: Database,
  recipientId: string,
  senderId: string,
): Promise<boolean> {
  const userIds = [recipientId, senderId];
  const message = await database
    .selectFrom('threads')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .select('messages.id')
    .where('firstUserId', 'in', userIds)
    .where('secondUserId', 'in', userIds)
    .where((eb) => eb.and({ senderId, isDeleted: false }))
    .where((eb) => eb.not(matchBlockBetween(recipientId, senderId)))
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

/** Also true for a user who has messaged `viewerId` or is blocked by them, so they can be reported. */
export async function canViewProfile(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  return (
    viewerId === userId ||
    (await canFollowUser(database, viewerId, userId)) ||
    (await hasReceivedMessageFrom(database, viewerId, userId)) ||
    hasBlockedUser(database, viewerId, userId)
  );
}
