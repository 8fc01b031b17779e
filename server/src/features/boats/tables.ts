import type { JSONColumnType } from 'kysely';
import type { Boat } from '@boat-logging/core/boats/boat';
import type { Weights } from '@boat-logging/core/costs/cost';

interface BoatTable extends Omit<Boat, 'ownerId' | 'shares'> {
  /** Written as JSON text, because pg encodes an array parameter as a PostgreSQL array. */
  shares: JSONColumnType<Weights | null, string | null | undefined, string | null>;
}

export interface BoatTables {
  boats: BoatTable;
}
