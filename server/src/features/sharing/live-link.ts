import { sql } from 'kysely';
import type { Position } from '@boat-logging/core/positions/position';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import { batchQueries } from '../../database/batch-queries';
import type { ServerServices } from '../../services';
import { isShareToken, matchLinkPosition, matchOwnTrip } from './queries';

/** Every poll reads this row, so it is flat and has only what a watcher can be shown. */
type LiveLink = Pick<ShareLink, 'options' | 'dueAt'> &
  Pick<ShareView, 'expiresAt' | 'skipperName' | 'units' | 'timezone'> &
  ShareView['boat'] &
  (Position | { updatedAt: null });

const findUnendedLink = batchQueries(async (database, tokens: readonly string[]) => {
  // `limit` keeps the planner from scanning whole tables. The aliases replace the costly plugin.
  const { rows } = await sql<LiveLink | { options: null }>`
    select found.* from unnest(${tokens}::text[]) with ordinality as request (token, index)
    left join lateral (
      select options, due_at as "dueAt", expires_at as "expiresAt",
        display_name as "skipperName", units, timezone,
        coalesce(name, boat_snapshot->>'name') as name,
        coalesce(type, boat_snapshot->>'type') as type,
        case when boats.id is null then (boat_snapshot->>'lengthM')::float8 else length_m end
          as "lengthM",
        lat, lon, sog_kn as "sogKn", cog_deg as "cogDeg", updated_at as "updatedAt"
      from share_links as link
      join users on users.id = link.user_id
      left join boats on boats.id = link.boat_id
      left join positions on ${matchLinkPosition}
      where link.token = request.token and ended_at is null and ${matchOwnTrip}
      limit 1
    ) as found on true
    order by index
  `.execute(database.withoutPlugins());
  return rows.map((row) => (row.options ? row : null));
});

/** Null if `token` is malformed or unknown, or if its link has ended. */
export async function findLiveLink(
  { database, clock }: ServerServices,
  token: string,
): Promise<LiveLink | null> {
  const link = isShareToken(token) ? await findUnendedLink(database, token) : null;
  return link && clock.now() < (link.expiresAt ?? Infinity) ? link : null;
}
