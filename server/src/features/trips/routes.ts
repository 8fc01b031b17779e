import { tripRoutes } from '@boat-logging/core/trips/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { getTripTrack } from './trip-chunks';

export function registerTripRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(tripRoutes.getTrack, ({ userId, params }) =>
    getTripTrack(services.database, userId, params.id),
  );
}
