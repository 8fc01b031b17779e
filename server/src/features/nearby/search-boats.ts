import { sql } from 'kysely';
import type { Profile } from '@boat-logging/core/profiles/profile';
import type { Database } from '../../database/connect';
import { selectPublicBoats } from './queries';

const MAX_RESULT_COUNT = 30;

/** Names that start with `name` come first, and among them the shortest. */
export function searchBoats(
  database: Database,
  viewerId: string,
  name: string,
): Promise<Profile[]> {
  const text = name.trim().replace(/\s+/g, ' ');
  // As a subquery it is evaluated once instead of for every row.
  const searchKey = sql`(select lower(unaccent(${text})))`;
  // Unlike LIKE, strpos has no wildcard characters.
  const matchOffset = sql<number>`strpos(lower(unaccent(boats.name)), ${searchKey})`;
  return selectPublicBoats(database, viewerId)
    .where(matchOffset, '>', 0)
    .orderBy(matchOffset)
    .orderBy(sql`length(boats.name)`)
    .orderBy('users.id')
    .limit(MAX_RESULT_COUNT)
    .execute();
}
