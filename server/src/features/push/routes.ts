import { pushRoutes } from '@boat-logging/core/push/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { registerPushToken } from './push-tokens';

export function registerPushRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(pushRoutes.registerToken, async ({ sessionId, body }) => {
    await registerPushToken(services.database, sessionId, body.token);
    return {};
  });
}
