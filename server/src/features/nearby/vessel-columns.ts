import { sql } from 'kysely';
import type { Vessel } from '@boat-logging/core/positions/vessel';

/** Selects `Vessel.boat` from the joined `boats` row, which may be absent. */
export const boatColumn = sql<Vessel['boat']>`
  case when boats.id is not null then json_build_object('name', boats.name, 'type', boats.type) end
`.as('boat');

/** Selects `Vessel.position` from the joined `positions` row, which may be absent. */
export const positionColumn = sql<Vessel['position']>`
  case when positions.user_id is not null then json_build_object(
    'lat', positions.lat, 'lon', positions.lon, 'sogKn', positions.sog_kn,
    'cogDeg', positions.cog_deg, 'updatedAt', positions.updated_at
  ) end
`.as('position');
