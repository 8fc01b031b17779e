import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { PUSH_MAX_BYTES } from '@boat-logging/core/sync/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { registerDeletionPageRoutes } from './features/account-deletion/page-routes';
import { registerAccountDeletionRoutes } from './features/account-deletion/routes';
import { registerAccountExportRoutes } from './features/account-export/routes';
import { registerAccountRoutes } from './features/accounts/routes';
import { authenticateUser } from './features/accounts/sessions';
import { registerBlockRoutes } from './features/blocks/routes';
import { registerChatRoutes } from './features/chat/routes';
import { registerCostRoutes } from './features/costs/routes';
import { registerFeedRoutes } from './features/feed/routes';
import { registerFlagRoutes } from './features/flags/routes';
import { registerGroupRoutes } from './features/groups/routes';
import { registerMemberRoutes } from './features/members/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerNearbyRoutes } from './features/nearby/routes';
import { registerPhotoRoutes } from './features/photos/routes';
import { registerPositionRoutes } from './features/positions/routes';
import { registerProfileRoutes } from './features/profiles/routes';
import { registerPushRoutes } from './features/push/routes';
import { stopPushSends } from './features/push/send-loop';
import { registerRequestRates } from './features/rate-limits/request-rates';
import { registerRealtimeRoutes } from './features/realtime/routes';
import { registerUnsubscribeRoutes } from './features/reports/unsubscribe-routes';
import { addRevocationExport } from './features/revocations/revoking-routes';
import { getShareUrlError, registerSharingRoutes } from './features/sharing/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerTripRoutes } from './features/trips/routes';
import { registerWatchRoutes } from './features/watch/routes';
import { registerWeatherRoutes } from './features/weather/routes';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { createRouteRegistrar } from './http/register-route';
import { createProxyCheck } from './http/request-client';
import { createNotFoundError } from './http/request-error';
import { registerStatusRoutes } from './http/status-routes';
import { RequestLogController } from './logger';
import type { ServerServices } from './services';

/** Long enough to receive the largest push, or a compressed photo, over a 30 kbit/s link. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** The instance is neither ready nor listening, so an entry point can still add plugins. */
export async function buildServer(services: ServerServices): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const server = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: PUSH_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: createProxyCheck(services.settings.trustedProxies),
    // The serializer validates only to choose a union's member, and does not know our formats.
    serializerOpts: { ajv: { validateFormats: false } },
    frameworkErrors: (error, request, reply) =>
      handleError(getShareUrlError(request.url) ?? error, request, reply),
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError('Not found');
  });
  server.addHook('onClose', () => stopPushSends(services));

  await registerRequestRates(server);
  await registerOpenApi(server);
  await registerRealtimeRoutes(server, services);
  registerStatusRoutes(server, services);
  registerUnsubscribeRoutes(server, services);
  registerDeletionPageRoutes(server, services);

  const registerRoute = addRevocationExport(
    createRouteRegistrar(server, (header) => authenticateUser(services, header)),
    services,
  );
  registerAccountRoutes(registerRoute, services);
  registerAccountDeletionRoutes(registerRoute, services);
  registerAccountExportRoutes(registerRoute, services);
  registerSyncRoutes(registerRoute, services);
  registerMemberRoutes(registerRoute, services);
  registerCostRoutes(registerRoute, services);
  registerTripRoutes(registerRoute, services);
  registerPhotoRoutes(registerRoute, services);
  registerWeatherRoutes(registerRoute, services);
  registerPositionRoutes(registerRoute, services);
  registerSharingRoutes(registerRoute, services);
  registerWatchRoutes(server, registerRoute, services);
  registerBlockRoutes(registerRoute, services);
  registerChatRoutes(registerRoute, services);
  registerFeedRoutes(registerRoute, services);
  registerFlagRoutes(registerRoute, services);
  registerGroupRoutes(registerRoute, services);
  registerModerationRoutes(registerRoute, services);
  registerNearbyRoutes(registerRoute, services);
  registerProfileRoutes(registerRoute, services);
  registerPushRoutes(registerRoute, services);
  return server;
}
