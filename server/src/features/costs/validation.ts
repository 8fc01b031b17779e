import type { CostDetails, Weights } from '@boat-logging/core/costs/cost';
import { findCostError, findSharesError } from '@boat-logging/core/costs/cost-rules';
import type { Database } from '../../database/connect';
import { createFieldError } from '../../http/request-error';
import { getBoatMembers } from '../members/queries';

export function validateShares(shares: Weights): void {
  const error = findSharesError(shares);
  if (error) throw createFieldError(error.field, error.message);
}

/** Former members are allowed, because a cost can be entered offline before its members change. */
export async function validateCost(
  database: Database,
  boatId: string,
  cost: CostDetails,
): Promise<void> {
  const error = findCostError(cost);
  if (error) throw createFieldError(error.field, error.message);

  const members = await getBoatMembers(database, boatId);
  const userIds = new Set(members.map(({ userId }) => userId));
  if (!userIds.has(cost.payerId)) {
    throw createFieldError('payerId', 'The payer must be a member of the boat');
  }
  if (!cost.weights.every(({ userId }) => userIds.has(userId))) {
    throw createFieldError('weights', 'A cost can be split only among members of the boat');
  }
}
