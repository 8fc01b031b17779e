import type { Profile } from '@boat-logging/core/profiles/profile';
import type { ProfileDetail } from '@boat-logging/core/profiles/routes';
import { canFollowUser, canViewProfile, hasBlockedUser } from '../../access/profile-access';
import type { Database } from '../../database/connect';
import type { Tables } from '../../database/tables';
import { createNotFoundError, type RequestError } from '../../http/request-error';
import { loadProfiles } from './load-profiles';

/** The same for a hidden, a suspended, a blocking and an unknown user. */
export function createProfileNotFoundError(): RequestError {
  return createNotFoundError('This profile is private');
}

/** Throws a 404 unless `viewerId` may see the profile. */
export async function getProfile(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const isVisible = await canViewProfile(database, viewerId, userId);
  const profile = isVisible && (await loadProfiles(database, [userId])).get(userId);
  if (!profile) throw createProfileNotFoundError();
  return profile;
}

async function countFollows(database: Database, filter: Partial<Tables['follows']>) {
  const { followCount } = await database
    .selectFrom('follows')
    .select((eb) => eb.fn.countAll<number>().as('followCount'))
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return followCount;
}

export async function getProfileDetail(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<ProfileDetail> {
  return {
    profile: await getProfile(database, viewerId, userId),
    followerCount: await countFollows(database, { followedId: userId }),
    followingCount: await countFollows(database, { followerId: userId }),
    canFollow: await canFollowUser(database, viewerId, userId),
    isFollowed: (await countFollows(database, { followerId: viewerId, followedId: userId })) > 0,
    isBlocked: await hasBlockedUser(database, viewerId, userId),
  };
}
