import { positionRoutes } from '@boat-logging/core/positions/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { storePosition } from './store-position';

/** A shorter lag is attributed to the network, not to the phone's clock. */
const MIN_CLOCK_LAG_MS = 30 * SECOND_MS;

function getClockLagMs(sentAt: number, receivedAt: number): number {
  const lagMs = receivedAt - sentAt;
  return lagMs >= MIN_CLOCK_LAG_MS ? lagMs : 0;
}

export function registerPositionRoutes(
  registerRoute: RegisterRoute,
  { database, clock }: ServerServices,
): void {
  registerRoute(positionRoutes.publishPosition, async ({ userId, body }) => {
    const receivedAt = clock.now();
    const { boatId, lat, lon, sogKn, cogDeg, sentAt = receivedAt } = body;
    // A fix dated in the future would make every later one look late.
    const reportedAt = Math.min(body.updatedAt, receivedAt);
    const updatedAt = Math.min(reportedAt + getClockLagMs(sentAt, receivedAt), receivedAt);
    const upload = { userId, boatId, lat, lon, sogKn, cogDeg, updatedAt, reportedAt, receivedAt };
    await storePosition(database, upload);
    return {};
  });
}
