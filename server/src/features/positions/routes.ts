import { positionRoutes } from '@boat-logging/core/positions/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { storePosition } from './store-position';

export function registerPositionRoutes(
  registerRoute: RegisterRoute,
  { database, clock }: ServerServices,
): void {
  registerRoute(positionRoutes.publishPosition, async ({ userId, body }) => {
    const receivedAt = clock.now();
    // A fix dated in the future would make every later one look late.
    const updatedAt = Math.min(body.updatedAt, receivedAt);
    await storePosition(database, { ...body, userId, updatedAt, receivedAt });
    return {};
  });
}
