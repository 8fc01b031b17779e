import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connect';
import type { ServerServices } from '../../services';
import type { MutationContext } from '../sync/mutation-handlers';
import { lockScope } from '../sync/scopes';
import { getMemberships } from './queries';

/** Keeps other transactions from adding the user to a boat. It precedes every scope lock. */
export async function lockMemberships(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(transaction);
}

/** Locks the scope of every boat that lists the user as a present or former member. */
export async function lockMemberBoats(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await lockMemberships(transaction, userId);
  for (const { boatId } of await getMemberships(transaction, userId)) {
    await lockScope(transaction, boatId);
  }
}

/** Runs a route's `applyChange` as a push runs a mutation: under the lock of the boat's scope. */
export function changeBoat(
  { database, clock }: ServerServices,
  { userId, boatId }: { userId: string; boatId: string },
  applyChange: (context: MutationContext) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockMemberships(transaction, userId);
    const { isNewScope } = await lockScope(transaction, boatId);
    await applyChange({ transaction, userId, now: clock.now(), isNewScope });
  });
}
