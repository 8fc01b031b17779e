import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';

type BlockPredicate = (userId: string, otherId: string) => boolean;

/** Returns `isBlockedBetween` for the pairs that include one of `userIds`, from one query. */
export async function loadBlocks(database: Database, userIds: string[]): Promise<BlockPredicate> {
  if (userIds.length === 0) return () => false;
  const ids = matchAnyId(userIds);
  const blocks = await database
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((eb) => eb('blockerId', '=', ids).or('blockedId', '=', ids))
    .execute();
  const blockedIdsByBlocker = new Map<string, Set<string>>();
  for (const { blockerId, blockedId } of blocks) {
    const blockedIds = blockedIdsByBlocker.get(blockerId) ?? new Set();
    blockedIdsByBlocker.set(blockerId, blockedIds.add(blockedId));
  }
  const hasBlocked = (blockerId: string, blockedId: string) =>
    blockedIdsByBlocker.get(blockerId)?.has(blockedId) ?? false;
  return (userId, otherId) => hasBlocked(userId, otherId) || hasBlocked(otherId, userId);
}

/** The groups that any of `userIds` belongs to. */
export async function getGroupIds(database: Database, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const memberships = await database
    .selectFrom('groupMembers')
    .select('groupId')
    .distinct()
    .where('userId', '=', matchAnyId(userIds))
    .execute();
  return memberships.map(({ groupId }) => groupId);
}
