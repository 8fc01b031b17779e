import { sql } from 'kysely';
import type { Profile } from '@boat-logging/core/profiles/profile';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';

/** The boat from which the user last published a position, or else their first. */
const profileBoat = sql<Profile['boat']>`(
  select json_build_object('name', boats.name, 'type', boats.type)
  from boat_members
  join boats on boats.id = boat_members.boat_id
  left join positions using (user_id, boat_id)
  where boat_members.user_id = users.id and boat_members.left_at is null
  order by positions.updated_at desc nulls last, boat_members.joined_at, boats.id
  limit 1
)`;

/** Maps user ids to profiles. It checks no access, and omits unknown ids. */
export async function loadProfiles(
  database: Database,
  userIds: string[],
): Promise<Map<string, Profile>> {
  const profiles = await database
    .selectFrom('users')
    .select(['id', 'displayName', profileBoat.as('boat')])
    .where('id', '=', matchAnyId(userIds))
    .execute();
  return new Map(profiles.map((profile) => [profile.id, profile]));
}
