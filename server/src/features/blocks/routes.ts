import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';

export function registerBlockRoutes(registerRoute: RegisterRoute, services: ServerServices): void {}
