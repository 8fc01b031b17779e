import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';

export function registerChatRoutes(registerRoute: RegisterRoute, services: ServerServices): void {}
