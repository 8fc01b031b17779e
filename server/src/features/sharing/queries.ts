import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { isLinkActive } from '@boat-logging/core/sharing/link-status';
import { ShareToken, type ShareLink } from '@boat-logging/core/sharing/share-link';
import { batchQueries } from '../../database/batch-queries';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { compileJsonValidator } from '../../http/validation';
import type { ServerServices } from '../../services';

export type LinkDetails = Awaited<ReturnType<typeof getLinkDetails>>;

const validateToken = compileJsonValidator(ShareToken);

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
    .select(['expiresAt', 'alertedDueAt'])
    .select(['displayName as skipperName', 'email as skipperEmail', 'units', 'users.timezone'])
    .select((eb) => [
      sql<BoatDetails>`coalesce(to_jsonb(boats), boat_snapshot)`.as('boat'),
      jsonObjectFrom(
        eb
          .selectFrom('positions')
          .select(['lat', 'lon', 'sogKn', 'cogDeg', 'updatedAt'])
          .whereRef('positions.userId', '=', 'link.userId')
          .whereRef('positions.boatId', '=', 'link.boatId')
          .whereRef('reportedAt', '>=', 'link.createdAt'),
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

const findLinkByToken = batchQueries(async (database, tokens: readonly string[]) => {
  const links = await selectLinkDetails(database)
    .leftJoin('trips', 'trips.id', 'link.tripId')
    .where('token', '=', matchAnyId(tokens))
    // A link can arrive before its trip, when the author cannot be checked yet.
    .where((eb) => eb('trips.id', 'is', null).or('trips.userId', '=', eb.ref('link.userId')))
    .execute();
  const linksByToken = new Map(links.map((link) => [link.token, link]));
  return tokens.map((token) => linksByToken.get(token));
});

/** Null if `token` is malformed or unknown, or if its link has ended. */
export async function findActiveLink(
  { database, clock }: ServerServices,
  token: string,
): Promise<LinkDetails | null> {
  if (validateToken(token) !== null) return null;
  const link = await findLinkByToken(database, token);
  return link && isLinkActive(link, clock.now()) ? link : null;
}

/** The links that show their user's position at `now`. */
export function selectLiveLinks(database: Database, now: number) {
  return database
    .selectFrom('shareLinks')
    .select(['userId', 'boatId', 'createdAt'])
    .where('endedAt', 'is', null)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
    .where(sql`options->>'kind'`, '!=', 'trip');
}
