import { getBalances } from '@boat-logging/core/costs/balances';
import type { Money } from '@boat-logging/core/costs/money';
import type { Database } from '../../database/connect';
import { getBoatCosts } from './queries';

export async function getUserBalances(
  database: Database,
  boatId: string,
  userId: string,
): Promise<Money[]> {
  return getBalances(await getBoatCosts(database, boatId))
    .filter((balance) => balance.userId === userId)
    .map(({ currency, amount }) => ({ currency, amount }));
}

/** The boats that the user has left with an open balance. */
export async function getFormerBalances(database: Database, userId: string) {
  const formerBoats = await database
    .selectFrom('boatMembers')
    .innerJoin('boats', 'boats.id', 'boatMembers.boatId')
    .select(['boats.id', 'name'])
    .where('userId', '=', userId)
    .where('leftAt', 'is not', null)
    .orderBy('name')
    .execute();
  const boats = await Promise.all(
    formerBoats.map(async (boat) => ({
      ...boat,
      balances: await getUserBalances(database, boat.id, userId),
    })),
  );
  return boats.filter(({ balances }) => balances.length > 0);
}
