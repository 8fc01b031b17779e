import type { Cost } from '@boat-logging/core/costs/cost';
import type { Database } from '../../database/connect';

/** Selects the columns of a `Cost`. */
export function selectCosts(database: Database) {
  return database
    .selectFrom('costs')
    .select(['id', 'boatId', 'userId as authorId', 'createdAt', 'payerId', 'amount', 'currency'])
    .select(['category', 'date', 'note', 'split', 'period', 'weights']);
}

export function loadCosts(database: Database, ids: string[]): Promise<Cost[]> {
  return selectCosts(database).where('id', 'in', ids).execute();
}

export function getBoatCosts(database: Database, boatId: string): Promise<Cost[]> {
  return selectCosts(database).where('boatId', '=', boatId).execute();
}
