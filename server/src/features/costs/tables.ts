import type { JSONColumnType } from 'kysely';
import type { Cost, Weights } from '@boat-logging/core/costs/cost';

interface CostTable extends Omit<Cost, 'authorId' | 'weights'> {
  /** The author. */
  userId: string;
  weights: JSONColumnType<Weights>;
}

export interface CostTables {
  costs: CostTable;
}
