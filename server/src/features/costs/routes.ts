import { costRoutes } from '@boat-logging/core/costs/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { getFormerBalances } from './former-balances';

export function registerCostRoutes(
  registerRoute: RegisterRoute,
  { database }: ServerServices,
): void {
  registerRoute(costRoutes.getFormerBalances, async ({ userId }) => ({
    boats: await getFormerBalances(database, userId),
  }));
}
