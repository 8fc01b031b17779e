import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { PUSH_MAX_BYTES } from '@boat-logging/core/sync/routes';
import { handleError } from './http/error-handler';
import { createNotFoundError } from './http/request-error';
import { registerStatusRoutes } from './http/status-routes';
import type { ServerServices } from './services';

/** The instance is neither ready nor listening, so an entry point can still add plugins. */
export async function buildServer(services: ServerServices): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const server = fastify({
    loggerInstance,
    bodyLimit: PUSH_MAX_BYTES,
    trustProxy: services.settings.trustedProxies,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError('Not found');
  });

  registerStatusRoutes(server, services);
  return server;
}
