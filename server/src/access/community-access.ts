import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connect';

/** An id, or a column such as `sql.ref('users.id')`. */
type UserIdOperand = string | Expression<unknown>;

/** An SQL predicate that holds if either user has blocked the other. */
export function matchBlockBetween(firstId: UserIdOperand, secondId: UserIdOperand) {
  return sql<boolean>`exists (
    select from blocks
    where (blocker_id = ${firstId} and blocked_id = ${secondId})
      or (blocker_id = ${secondId} and blocked_id = ${firstId})
  )`;
}

/** An SQL predicate that holds for the rows of `users` that `viewerId` may find in Nearby. */
export function matchPublicUsers(viewerId: string) {
  return sql<boolean>`(
    users.visibility = 'public' and users.suspended_at is null and users.id != ${viewerId}
    and not ${matchBlockBetween(viewerId, sql.ref('users.id'))}
  )`;
}

export async function isBlockedBetween(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const { isBlocked } = await database
    .selectNoFrom(matchBlockBetween(firstId, secondId).as('isBlocked'))
    .executeTakeFirstOrThrow();
  return isBlocked;
}

export async function isGroupMember(
  database: Database,
  userId: string,
  groupId: string,
): Promise<boolean> {
  const member = await database
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member !== undefined;
}
