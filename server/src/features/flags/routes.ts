import { flagRoutes } from '@boat-logging/core/flags/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';

export function registerFlagRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(flagRoutes.getFlags, () => Promise.resolve(services.settings.flags));
}
