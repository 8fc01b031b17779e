import type { Boat } from '@boat-logging/core/boats/boat';
import type { Database } from '../../database/connect';

export function loadBoats(database: Database, ids: string[]): Promise<Boat[]> {
  return database
    .selectFrom('boats')
    .innerJoin('boatMembers', 'boatMembers.boatId', 'boats.id')
    .selectAll('boats')
    .select('boatMembers.userId as ownerId')
    .where('boatMembers.role', '=', 'owner')
    .where('boats.id', 'in', ids)
    .execute();
}

export async function getBoatName(database: Database, boatId: string): Promise<string> {
  const { name } = await database
    .selectFrom('boats')
    .select('name')
    .where('id', '=', boatId)
    .executeTakeFirstOrThrow();
  return name;
}

/** Maps present members' ids to roles. Empty if there is no such boat, as each has an owner. */
export async function getMemberRoles(database: Database, boatId: string) {
  const members = await database
    .selectFrom('boatMembers')
    .select(['userId', 'role'])
    .where('boatId', '=', boatId)
    .where('leftAt', 'is', null)
    .execute();
  return new Map(members.map(({ userId, role }) => [userId, role]));
}

export function selectMemberBoatIds(database: Database, userId: string) {
  return database
    .selectFrom('boatMembers')
    .select('boatId')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null);
}
