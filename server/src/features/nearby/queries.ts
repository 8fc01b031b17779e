import { sql } from 'kysely';
import {
  EARTH_RADIUS_M,
  METRES_PER_NM,
  toDegrees,
  type Coordinates,
} from '@boat-logging/core/geo/coordinates';
import { NEARBY_MAX_AGE_MS } from '@boat-logging/core/nearby/nearby';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { matchPublicUsers } from '../../access/community-access';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { boatColumn, positionColumn } from './vessel-columns';

/** Holds a regatta of 400 boats, in a snapshot of about 130 KB. */
const MAX_VESSEL_COUNT = 500;

/** One `Profile` for each boat of each user whom `viewerId` may find. */
export function selectPublicBoats(database: Database, viewerId: string) {
  return database
    .selectFrom('users')
    .innerJoin('boatMembers', 'boatMembers.userId', 'users.id')
    .innerJoin('boats', 'boats.id', 'boatMembers.boatId')
    .select(['users.id', 'users.displayName', boatColumn])
    .where('boatMembers.leftAt', 'is', null)
    .where(matchPublicUsers(viewerId));
}

const isLatestPosition = sql<boolean>`not exists (
  select from positions as later
  where later.user_id = positions.user_id
    and (later.updated_at, later.boat_id) > (positions.updated_at, positions.boat_id)
)`;

/** One `Vessel` for each user whom `viewerId` may find: the boat that published last. */
export function selectPublicVessels(database: Database, viewerId: string) {
  return selectPublicBoats(database, viewerId)
    .innerJoin('positions', (join) =>
      join.onRef('positions.userId', '=', 'users.id').onRef('positions.boatId', '=', 'boats.id'),
    )
    .select(positionColumn)
    .where(isLatestPosition);
}

/** The nearest first. The viewer's own vessel is omitted. */
export function findNearbyVessels(
  { database, clock, settings }: ServerServices,
  viewerId: string,
  { lat, lon }: Coordinates,
): Promise<Vessel[]> {
  const radiusRad = (settings.flags.nearbyRadiusNm * METRES_PER_NM) / EARTH_RADIUS_M;
  // It grows with distance and is periodic in longitude, so the antimeridian is no special case.
  const haversine = sql<number>`
    sind((positions.lat - ${lat}) / 2) ^ 2
    + cosd(positions.lat) * cosd(${lat}) * sind((positions.lon - ${lon}) / 2) ^ 2
  `;
  return selectPublicVessels(database, viewerId)
    .where('positions.updatedAt', '>=', clock.now() - NEARBY_MAX_AGE_MS)
    .where('positions.lat', '>=', lat - toDegrees(radiusRad))
    .where('positions.lat', '<=', lat + toDegrees(radiusRad))
    .where(haversine, '<=', Math.sin(radiusRad / 2) ** 2)
    .orderBy(haversine)
    .limit(MAX_VESSEL_COUNT)
    .execute();
}
