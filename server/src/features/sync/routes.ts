import { syncRoutes } from '@boat-logging/core/sync/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { validateEpoch } from './epoch';
import { pullChanges } from './pull';
import { pushEntries } from './push';

export function registerSyncRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(syncRoutes.push, async ({ userId, body }) => {
    if (body.epoch) await validateEpoch(services.database, body.epoch);
    return { outcomes: await pushEntries(services, userId, body.entries) };
  });
  registerRoute(syncRoutes.pull, (request) => pullChanges(services.database, request));
}
