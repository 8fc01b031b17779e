import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { selectLiveLinks } from '../sharing/queries';

// `offset 0` makes each predicate an index lookup per row, where the planner would hash a table.

/** An SQL predicate that holds if a live link shows the position in the row `rowName`. */
export function matchLinkAudience(database: Database, rowName: string, now: number) {
  const row = sql.id(rowName);
  return sql<boolean>`exists (
    select from ${selectLiveLinks(database, now)} as link
    where link.user_id = ${row}.user_id and link.boat_id = ${row}.boat_id
      and link.created_at <= ${row}.reported_at
    offset 0
  )`;
}

/** An SQL predicate that holds if the row's user is public or shares the row's boat with a group. */
export function matchCommunityAudience(rowName: string) {
  const row = sql.id(rowName);
  return sql<boolean>`exists (
    select from boat_members join users on users.id = boat_members.user_id
    where boat_members.user_id = ${row}.user_id and boat_members.boat_id = ${row}.boat_id
      and boat_members.left_at is null
      and (users.visibility = 'public' or exists (
        select from group_members
        where group_members.user_id = users.id and group_members.boat_id = boat_members.boat_id
          and group_members.is_position_shared
      ))
    offset 0
  )`;
}
