import { moderationRoutes } from '@boat-logging/core/moderation/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { createReport } from './create-report';

export function registerModerationRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(moderationRoutes.createReport, async (request) => {
    await createReport(services, request);
    return {};
  });
}
