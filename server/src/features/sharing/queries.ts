import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { ShareToken, type ShareLink } from '@boat-logging/core/sharing/share-link';
import type { Database } from '../../database/connect';
import { compileJsonValidator } from '../../http/validation';
import type { ServerServices } from '../../services';

export type LinkDetails = Awaited<ReturnType<typeof getLinkDetails>>;

const validateToken = compileJsonValidator(ShareToken);

export function isShareToken(token: string): boolean {
  return validateToken(token) === null;
}

/** An SQL predicate that holds for the row of `positions` that `link` may show. */
export const matchLinkPosition = sql<boolean>`
  positions.user_id = link.user_id and positions.boat_id = link.boat_id
  and positions.reported_at >= link.created_at
`;

/** An SQL predicate on `link`, which can arrive before its trip's author can be checked. */
export const matchOwnTrip = sql<boolean>`(
  link.trip_id is null
  or (select user_id = link.user_id from trips where trips.id = link.trip_id) is not false
)`;

/** An SQL predicate that holds for a link that has neither ended nor expired at `now`. */
function matchActiveLink(now: number) {
  return sql<boolean>`ended_at is null and (expires_at is null or expires_at > ${now})`;
}

/** Selects the columns of a `ShareLink`. */
function selectLinks(database: Database) {
  return database
    .selectFrom('shareLinks as link')
    .select(['link.id', 'link.userId', 'link.boatId', 'link.createdAt'])
    .select(['token', 'dueAt', 'link.endedAt', 'options']);
}

function selectLinkDetails(database: Database) {
  return selectLinks(database)
    .innerJoin('users', 'users.id', 'link.userId')
    .leftJoin('boats', 'boats.id', 'link.boatId')
    .select(['displayName as skipperName', 'email as skipperEmail', 'units', 'users.timezone'])
    .select((eb) => [
      sql<BoatDetails>`coalesce(to_jsonb(boats), boat_snapshot)`.as('boat'),
      jsonObjectFrom(
        eb
          .selectFrom('positions')
          .select(['lat', 'lon', 'sogKn', 'cogDeg', 'updatedAt'])
          .where(matchLinkPosition),
      ).as('position'),
    ]);
}

export function loadShareLinks(database: Database, ids: string[]): Promise<ShareLink[]> {
  return selectLinks(database).where('id', 'in', ids).execute();
}

/** The link with its skipper, its boat and the latest position that it may show. */
export function getLinkDetails(database: Database, id: string) {
  return selectLinkDetails(database).where('link.id', '=', id).executeTakeFirstOrThrow();
}

/** Null if `token` is malformed or unknown, or if its link has ended. */
export async function findActiveLink(
  { database, clock }: ServerServices,
  token: string,
): Promise<ShareLink | null> {
  if (!isShareToken(token)) return null;
  const link = await selectLinks(database)
    .where('token', '=', token)
    .where(matchOwnTrip)
    .where(matchActiveLink(clock.now()))
    .executeTakeFirst();
  return link ?? null;
}

/** The links that show their user's position at `now`. */
export function selectLiveLinks(database: Database, now: number) {
  return database
    .selectFrom('shareLinks')
    .select(['userId', 'boatId', 'createdAt'])
    .where(matchActiveLink(now))
    .where(sql`options->>'kind'`, '!=', 'trip');
}
