import { uniqBy } from 'es-toolkit/array';
import type { RouteResponse } from '@boat-logging/core/api/route';
import type { profileRoutes } from '@boat-logging/core/profiles/routes';
import {
  canFollowUser,
  matchFollowableUsers,
  selectFollowedIds,
  selectPeerIds,
} from '../../access/profile-access';
import type { Database } from '../../database/connect';
import { loadProfiles } from './load-profiles';
import { createProfileNotFoundError } from './queries';

const MAX_SUGGESTION_COUNT = 10;
/** Bounds the work of suggesting public users. */
const NEWEST_USER_COUNT = 200;

export async function followUser(database: Database, followerId: string, followedId: string) {
  if (!(await canFollowUser(database, followerId, followedId))) throw createProfileNotFoundError();
  await database
    .insertInto('follows')
    .values({ followerId, followedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollowUser(database: Database, followerId: string, followedId: string) {
  await database
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followedId }))
    .execute();
}

/** Those who share a boat or a group come first, and then the newest public users. */
async function findSuggestedUsers(database: Database, viewerId: string) {
  const candidates = database
    .selectFrom('users')
    .select('id')
    .where(matchFollowableUsers(viewerId))
    .where('id', 'not in', selectFollowedIds(database, viewerId))
    .orderBy('createdAt', 'desc')
    .limit(MAX_SUGGESTION_COUNT);
  const newestPublicIds = database
    .selectFrom('users')
    .select('id')
    .where('visibility', '=', 'public')
    .orderBy('createdAt', 'desc')
    .limit(NEWEST_USER_COUNT);
  const peers = await candidates.where('id', 'in', selectPeerIds(viewerId)).execute();
  const publicUsers = await candidates.where('id', 'in', newestPublicIds).execute();
  return uniqBy([...peers, ...publicUsers], (user) => user.id).slice(0, MAX_SUGGESTION_COUNT);
}

async function listProfiles(database: Database, users: { id: string }[]) {
  const userIds = users.map((user) => user.id);
  const profiles = await loadProfiles(database, userIds);
  return userIds.flatMap((id) => profiles.get(id) ?? []);
}

export async function getFollows(
  database: Database,
  viewerId: string,
): Promise<RouteResponse<typeof profileRoutes.getFollows>> {
  const followedUsers = await selectFollowedIds(database, viewerId)
    .orderBy('displayName')
    .execute();
  return {
    followed: await listProfiles(database, followedUsers),
    suggested: await listProfiles(database, await findSuggestedUsers(database, viewerId)),
  };
}
