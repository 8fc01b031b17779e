import { positionRoutes } from '@boat-logging/core/positions/routes';
import { getClockLagMs } from '../../http/clock-lag';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { storePosition } from './store-position';

export function registerPositionRoutes(
  registerRoute: RegisterRoute,
  { database, clock }: ServerServices,
): void {
  registerRoute(positionRoutes.publishPosition, async ({ userId, body }) => {
    const receivedAt = clock.now();
    const { boatId, lat, lon, sogKn, cogDeg, sentAt } = body;
    // A fix dated in the future would make every later one look late.
    const reportedAt = Math.min(body.updatedAt, receivedAt);
    const updatedAt = Math.min(reportedAt + getClockLagMs(sentAt, receivedAt), receivedAt);
    const upload = { userId, boatId, lat, lon, sogKn, cogDeg, updatedAt, reportedAt, receivedAt };
    await storePosition(database, upload);
    return {};
  });
}
