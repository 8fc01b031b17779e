import { syncRoutes } from '@boat-logging/core/sync/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { pullChanges } from './pull';
import { pushEntries } from './push';

export function registerSyncRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(syncRoutes.push, async ({ userId, body }) => ({
    outcomes: await pushEntries(services, userId, body.entries),
  }));
  registerRoute(syncRoutes.pull, (request) => pullChanges(services.database, request));
}
