import { nearbyRoutes } from '@boat-logging/core/nearby/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { findNearbyVessels } from './queries';
import { searchBoats } from './search-boats';

export function registerNearbyRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(nearbyRoutes.findNearbyVessels, async ({ userId, body }) => ({
    vessels: await findNearbyVessels(services, userId, body),
  }));
  registerRoute(nearbyRoutes.searchBoats, async ({ userId, query }) => ({
    profiles: await searchBoats(services.database, userId, query.name),
  }));
}
